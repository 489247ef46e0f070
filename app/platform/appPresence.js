import { AppState } from 'react-native';

function onStateChange(matches, listener) {
  const subscription = AppState.addEventListener('change', (state) => matches(state) && listener());
  return () => subscription.remove();
}

export const isInBackground = () => AppState.currentState === 'background';

export const onReturn = (listener) => onStateChange((state) => state === 'active', listener);

export const onLeave = (listener) => onStateChange((state) => state !== 'active', listener);
