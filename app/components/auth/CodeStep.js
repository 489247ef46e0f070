import { useEffect, useState } from 'react';
import { CODE_DIGITS, CODE_MINUTES, INPUTS } from '../../../rules/inputs.js';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { showFailure } from '../../store/notices';
import { requestCode, signIn } from '../../store/session';
import { LinkButton } from '../ui/Button';
import { FormText } from '../ui/FormParts';
import { Row, SHRINK } from '../ui/Layout';
import { Text } from '../ui/Text';
import { CodeBoxes } from './CodeBoxes';
import { Step } from './Step';

const RESEND_SECONDS = 30;

function ResendLink({ email, wasMailed }) {
  const [wait, setWait] = useState(wasMailed ? RESEND_SECONDS : 0);

  useEffect(() => {
    if (wait === 0) return;
    const timer = setTimeout(() => setWait(wait - 1), 1000);
    return () => clearTimeout(timer);
  }, [wait]);

  function resend() {
    setWait(RESEND_SECONDS);
    requestCode(email).catch((error) => showFailure(error, resend));
  }

  return (
    <LinkButton
      title={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
      disabled={wait > 0}
      onPress={resend}
    />
  );
}

export function CodeStep({ email, wasMailed, mailEnabled, goTo }) {
  const form = useCheckedForm({
    inputs: { code: INPUTS.code },
    defaultValues: { code: '' },
    save: ({ code }) =>
      signIn({ email, code }).catch((error) => {
        // Makes room to type or paste the right one.
        if (error.code === 'unauthorized') form.setValue('code', '');
        throw error;
      }),
  });
  const source = wasMailed
    ? 'If this address has an account, a code is on its way.'
    : 'Type the code that you were given.';
  return (
    <Step
      title="Enter your code"
      text={`${source} It has ${CODE_DIGITS} digits and lasts ${CODE_MINUTES} minutes.`}
      form={form}
      action="Sign in"
      links={mailEnabled && <ResendLink email={email} wasMailed={wasMailed} />}>
      <Row gap={12}>
        <Text variant="strong" numberOfLines={1} style={SHRINK}>
          {email}
        </Text>
        <LinkButton title="Change" onPress={() => goTo({ step: 'email', email })} />
      </Row>
      <FormText as={CodeBoxes} form={form} name="code" onComplete={form.submit} />
    </Step>
  );
}
