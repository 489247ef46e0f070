import { registerRootComponent } from 'expo';
import { App } from './App';
import { startCrashReports } from './crashReports/crashReports';

startCrashReports();
registerRootComponent(App);
