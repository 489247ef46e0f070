import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';
import { App } from './App';
import { startCrashReports } from './crashReports/crashReports';

// Without a deadline, web lists draw more rows only in idle time, which Chrome may never grant.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

startCrashReports();
registerRootComponent(App);
