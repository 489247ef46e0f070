import { useState } from 'react';
import { MESSAGES } from '../../rules/messages.js';
import { AuthFrame } from '../components/auth/AuthFrame';
import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';
import { PasswordStep } from '../components/auth/PasswordStep';
import { ServerStep } from '../components/auth/ServerStep';
import { SetupSteps } from '../components/auth/SetupSteps';
import { LinkButton } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { Unanswered } from '../components/ui/States';
import { useServerStatus } from '../hooks/useServerStatus';
import { canChooseServer } from '../platform/serverAddress';
import { useSession } from '../store/session';

const STEPS = { email: EmailStep, code: CodeStep, password: PasswordStep };
const START = { step: 'email', email: '' };

function Steps() {
  const status = useServerStatus();
  const wasDisabled = useSession((session) => session.wasDisabled);
  const [place, goTo] = useState(START);
  if (!status.data) return <Unanswered query={status} cards={2} />;

  const { needsSetup, mailEnabled } = status.data;
  const CurrentStep = needsSetup ? SetupSteps : STEPS[place.step];
  return (
    <>
      {wasDisabled && place === START && (
        <Callout role="alert" hue="red" icon="lock" title={MESSAGES.disabled} />
      )}
      <CurrentStep {...place} mailEnabled={mailEnabled} goTo={goTo} />
    </>
  );
}

export function SignInScreen() {
  const server = useSession((session) => session.server);
  const [isChoosingServer, setChoosingServer] = useState(!server);
  return (
    <AuthFrame>
      {isChoosingServer ? (
        <ServerStep server={server} onChosen={() => setChoosingServer(false)} />
      ) : (
        <Steps />
      )}
      {canChooseServer && !isChoosingServer && (
        <LinkButton
          tone="muted"
          title={`Server: ${server.replace('https://', '')}`}
          onPress={() => setChoosingServer(true)}
        />
      )}
    </AuthFrame>
  );
}
