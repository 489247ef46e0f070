import { INPUTS } from '../../../rules/inputs.js';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { requestCode } from '../../store/session';
import { LinkButton } from '../ui/Button';
import { EmailField, Step } from './Step';

export function EmailStep({ email, mailEnabled, goTo }) {
  const form = useCheckedForm({
    inputs: { email: INPUTS.email },
    defaultValues: { email },
    async save(values) {
      if (mailEnabled) await requestCode(values.email);
      goTo({ step: 'code', ...values, wasMailed: mailEnabled });
    },
  });
  const enterCode = form.handleSubmit((values) => goTo({ step: 'code', ...values }));

  const links = (
    <>
      <LinkButton
        title="Use a password"
        onPress={() => goTo({ step: 'password', ...form.getValues() })}
      />
      {mailEnabled && <LinkButton title="I have a code" onPress={enterCode} />}
    </>
  );
  return (
    <Step
      title="Sign in"
      text={
        mailEnabled
          ? "We'll e-mail you a one-time code."
          : 'This server sends no mail. Ask your Admin for a sign-in code, or use your password.'
      }
      form={form}
      action={mailEnabled ? 'Send me a code' : 'I have a code'}
      links={links}>
      <EmailField form={form} />
    </Step>
  );
}
