import { INPUTS } from '../../../rules/inputs.js';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { signIn } from '../../store/session';
import { LinkButton } from '../ui/Button';
import { PasswordField } from './PasswordField';
import { EmailField, Step } from './Step';

export function PasswordStep({ email, goTo }) {
  const form = useCheckedForm({
    inputs: { email: INPUTS.email, password: INPUTS.password },
    defaultValues: { email, password: '' },
    save: signIn,
  });
  const byCode = (
    <LinkButton
      title="Forgot it? Use a code"
      onPress={() => goTo({ step: 'email', email: form.getValues('email') })}
    />
  );
  return (
    <Step title="Sign in" form={form} action="Sign in" links={byCode}>
      <EmailField form={form} />
      <PasswordField form={form} name="password" label="Password" autoComplete="current-password" />
    </Step>
  );
}
