import { INPUTS, PASSWORD_MIN, RECENT_SIGN_IN_MINUTES } from '../../rules/inputs.js';
import { PasswordField } from '../components/auth/PasswordField';
import { LinkButton } from '../components/ui/Button';
import { SaveFooter } from '../components/ui/FormParts';
import { Screen, ScreenScroll } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { TabTitle, TopBar } from '../components/ui/TopBar';
import { useCheckedForm } from '../hooks/useCheckedForm';
import { showSuccess } from '../store/notices';
import { savePassword, useMe } from '../store/profile';
import { closePasswordPrompt, useSession } from '../store/session';

const INTRODUCTIONS = {
  required: 'This server cannot mail sign-in codes yet, so you need a password to get back in.',
  optional:
    'With a password you can sign in without waiting for a code. You can also set one later, in Profile.',
};

/** Opens from Profile, and by itself after a first sign-in. */
export function PasswordScreen({ navigation }) {
  const { hasPassword } = useMe();
  const prompt = useSession((session) => session.passwordPrompt);
  const form = useCheckedForm({
    inputs: { password: INPUTS.newPassword, ...(hasPassword && { currentPassword: {} }) },
    defaultValues: { password: '', currentPassword: '' },
    async save({ password, currentPassword }) {
      await savePassword({ password, currentPassword: currentPassword || undefined });
      showSuccess('Password saved');
      if (prompt) closePasswordPrompt();
      else navigation.goBack();
    },
  });

  const skip = (prompt === 'optional' || form.failure) && (
    <LinkButton title="Not now" onPress={closePasswordPrompt} />
  );
  return (
    <Screen
      header={
        prompt ? <TabTitle title="Choose a password" action={skip} /> : <TopBar title="Password" />
      }
      footer={<SaveFooter form={form} title="Save password" />}>
      <ScreenScroll>
        <Text tone="muted">
          {INTRODUCTIONS[prompt] ?? 'Saving a new password signs you out on your other devices.'}
        </Text>
        {hasPassword && (
          <PasswordField
            form={form}
            name="currentPassword"
            label="Current password"
            hint={`Forgot it? Sign in with a code, and leave this empty within ${RECENT_SIGN_IN_MINUTES} minutes.`}
            autoComplete="current-password"
          />
        )}
        <PasswordField
          form={form}
          name="password"
          label="New password"
          hint={`At least ${PASSWORD_MIN} characters. A few unrelated words work well.`}
          autoComplete="new-password"
        />
      </ScreenScroll>
    </Screen>
  );
}
