import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isLeader } from '../../rules/people.js';
import { usePolling } from '../hooks/usePolling';
import { OrgSettingsScreen } from '../screens/OrgSettingsScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { PersonEditorScreen } from '../screens/PersonEditorScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { TaskEditorScreen } from '../screens/TaskEditorScreen';
import { TaskScreen } from '../screens/TaskScreen';
import { closeDialog } from '../store/dialogs';
import { refreshProfile, useMe } from '../store/profile';
import { useColors } from '../theme';
import { navigator } from './destinations';
import { linking } from './linking';
import { Tabs } from './Tabs';

const PROFILE_POLL_MS = 60_000;

const Stack = createNativeStackNavigator();

// Swiping back from anywhere on the screen would fight with the progress slider.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

const byId = ({ params }) => params.id;

const documentTitle = {
  formatter: (options) => [options?.title, 'Doneby'].filter(Boolean).join(' · '),
};

/** Each role is given only its own screens. */
export function SignedIn() {
  const me = useMe();
  const { isDark, accent, page, card, text, border, brand } = useColors();
  usePolling(refreshProfile, true, PROFILE_POLL_MS);

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background: page, card, text, border, notification: brand },
  };
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onStateChange={closeDialog}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Task" component={TaskScreen} getId={byId} />
        <Stack.Screen name="EditPerson" component={PersonEditorScreen} getId={byId} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        {isLeader(me) && (
          <>
            <Stack.Screen name="NewTask" component={TaskEditorScreen} />
            <Stack.Screen name="EditTask" component={TaskEditorScreen} getId={byId} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="NewPerson" component={PersonEditorScreen} />
          </>
        )}
        {me.role === 'admin' && <Stack.Screen name="OrgSettings" component={OrgSettingsScreen} />}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
