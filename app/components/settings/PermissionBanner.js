import { Linking, Platform } from 'react-native';
import { useMe } from '../../store/profile';
import { usePushPermission } from '../../store/pushPermission';
import { LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

const IS_WEB = Platform.OS === 'web';

export function PermissionBanner() {
  const isDenied = usePushPermission((state) => state.permission === 'denied');
  if (!useMe().notificationsEnabled || !isDenied) return null;
  return (
    <Callout
      icon="bell-off"
      title="Notifications are blocked"
      action={
        !IS_WEB && (
          <LinkButton title="Settings" tone="amber" onPress={() => Linking.openSettings()} />
        )
      }>
      <Text variant="meta">
        You won't be told of new tasks or reminded of due ones. Allow notifications for Doneby in
        your {IS_WEB ? "browser's site" : "phone's"} settings.
      </Text>
    </Callout>
  );
}
