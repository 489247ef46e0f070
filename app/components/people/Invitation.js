import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CODE_MINUTES } from '../../../rules/inputs.js';
import { codeCommand } from '../../format/commands';
import { useServerStatus } from '../../hooks/useServerStatus';
import { showFailure } from '../../store/notices';
import { resendInvitation } from '../../store/people';
import { useMe } from '../../store/profile';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FILL } from '../ui/Layout';
import { Quote } from '../ui/Quote';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function CodeByHand({ person }) {
  if (useMe().role !== 'admin') {
    return <Text variant="meta">Ask your Admin to give {person.name} a sign-in code.</Text>;
  }
  return (
    <>
      <Text variant="meta">
        To let {person.name} in without mail, run this in Doneby's folder on the server, and pass on
        the code within {CODE_MINUTES} minutes.
      </Text>
      <Quote>
        <Text selectable variant="label">
          {codeCommand(person.email)}
        </Text>
      </Quote>
    </>
  );
}

function lookOf({ email }, { invitationSent, invitationError }) {
  if (invitationError)
    return {
      hue: 'red',
      icon: 'alert-circle',
      title: 'Invitation not sent',
      text: invitationError,
    };
  if (invitationSent)
    return { hue: 'green', icon: 'check', title: 'Invitation sent', text: `It went to ${email}.` };
  return { icon: 'mail', title: 'Invited', text: 'They have not signed in yet.' };
}

/** Where a person's invitation stands, with the ways to get them in. */
export function Invitation({ person }) {
  const hasNoMail = useServerStatus().data?.mailEnabled === false;
  const [outcome, setOutcome] = useState(person);
  const [isSending, setSending] = useState(false);

  async function resend() {
    setSending(true);
    await resendInvitation(person.id).then(setOutcome, (error) => showFailure(error, resend));
    setSending(false);
  }

  return (
    <Callout aria-live="polite" {...lookOf(person, outcome)}>
      {(hasNoMail || Boolean(outcome.invitationError)) && <CodeByHand person={person} />}
      <Button
        small
        kind="outline"
        title="Resend invitation"
        busy={isSending}
        onPress={resend}
        style={styles.resend}
      />
    </Callout>
  );
}

/** For an Admin, on a server with no mail: how to let someone back in. */
export function SignInHelp({ person }) {
  const hasNoMail = useServerStatus().data?.mailEnabled === false;
  if (useMe().role !== 'admin' || !hasNoMail) return null;
  return (
    <Callout hue="blue" icon="key" title="Locked out?">
      <CodeByHand person={person} />
    </Callout>
  );
}

export const InvitationSheet = ({ person, onAnswer }) => (
  <Sheet
    title={`${person.name} is saved`}
    footer={<Button title="Done" onPress={onAnswer} style={FILL} />}>
    <Invitation person={person} />
  </Sheet>
);

const styles = StyleSheet.create({ resend: { alignSelf: 'flex-start', marginTop: 4 } });
