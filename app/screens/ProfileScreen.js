import Constants from 'expo-constants';
import { View } from 'react-native';
import { ROLE_LABELS } from '../../rules/people.js';
import { NotificationSwitch } from '../components/settings/NotificationSwitch';
import { PermissionBanner } from '../components/settings/PermissionBanner';
import { Avatar } from '../components/ui/Avatar';
import { Card } from '../components/ui/Card';
import { Row, Stack } from '../components/ui/Layout';
import { Screen, ScreenScroll } from '../components/ui/Screen';
import { SettingRow } from '../components/ui/SettingRow';
import { Text } from '../components/ui/Text';
import { TabTitle } from '../components/ui/TopBar';
import { signOutSafely } from '../flows/signOutSafely';
import { openPersonEditor } from '../navigation/destinations';
import { useProfile } from '../store/profile';

export function ProfileScreen({ navigation }) {
  const { me, org } = useProfile();
  return (
    <Screen header={<TabTitle title="Profile" subtitle={org.name} />}>
      <ScreenScroll>
        <Card>
          <Row gap={14}>
            <Avatar name={me.name} size={64} />
            <Stack fill gap={2}>
              <Text variant="heading">{me.name}</Text>
              <Text variant="meta" tone="muted">
                {[me.jobTitle, ROLE_LABELS[me.role]].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="meta" tone="muted">
                {me.email}
              </Text>
            </Stack>
          </Row>
        </Card>
        <PermissionBanner />
        <View>
          <SettingRow
            icon="user"
            title="Your details"
            help="Your name and job title."
            onPress={() => openPersonEditor(me.id)}
          />
          <NotificationSwitch />
          <SettingRow
            icon="key"
            title={me.hasPassword ? 'Change password' : 'Set a password'}
            help="Sign in without waiting for a code."
            onPress={() => navigation.navigate('Password')}
          />
          {me.role === 'admin' && (
            <SettingRow
              icon="briefcase"
              title="Org settings"
              help="Name, reminders and Manager permissions."
              onPress={() => navigation.navigate('OrgSettings')}
            />
          )}
          <SettingRow
            icon="log-out"
            title="Sign out"
            help="Removes your tasks from this device."
            onPress={signOutSafely}
          />
        </View>
        <Text center variant="meta" tone="muted">
          Doneby {Constants.expoConfig.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
