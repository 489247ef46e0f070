import { Platform } from 'react-native';
import { listenToSystem, tellApp } from './process';

export const AppState = { currentState: 'active', addEventListener: listenToSystem };

function enter(state) {
  AppState.currentState = state;
  return tellApp('change', state);
}

export async function leaveApp() {
  if (Platform.OS === 'ios') await enter('inactive');
  await enter('background');
}

export const returnToApp = () => enter('active');
