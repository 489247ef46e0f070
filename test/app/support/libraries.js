import { webcrypto } from 'node:crypto';
import { AppState } from '../phone/appState';
import '../phone/datePicker';
import { SecureStore } from '../phone/keychain';
import '../phone/network';
import { Notifications } from '../phone/notifications';
import { AsyncStorage } from '../phone/storage';

// Each launch loads the app afresh. These libraries are loaded once and shared between launches:
// React because the renderer must use the same copy, and the others to save time.
const SHARED = [
  'react',
  'react/jsx-runtime',
  'react-native',
  'react-native-svg',
  'react-native-toast-message',
  '@expo/vector-icons/Feather',
  '@react-native-community/datetimepicker',
  '@react-native-community/slider',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'axios',
  'expo-font',
  'expo-linear-gradient',
  'expo-status-bar',
];

const FAKES = {
  '@react-native-async-storage/async-storage': AsyncStorage,
  '@sentry/react-native': { init: jest.fn(), setUser: jest.fn(), captureException: jest.fn() },
  expo: { ...require('expo'), registerRootComponent: jest.fn() },
  'expo-crypto': { getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) },
  'expo-notifications': Notifications,
  'expo-secure-store': SecureStore,
  'expo-splash-screen': { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  'react-native-safe-area-context': require('react-native-safe-area-context/jest/mock').default,
};

const provide = (name, library) => jest.doMock(name, () => library);

const ReactNative = require('react-native');
Object.defineProperties(ReactNative, {
  AppState: { value: AppState },
  // Its getter would give each launch a new copy, without the phone's fake native modules.
  NativeModules: { value: ReactNative.NativeModules },
});

Object.entries(FAKES).forEach(([name, fake]) => provide(name, fake));
SHARED.forEach((name) => provide(name, jest.requireActual(name)));

// Read at each launch, so that a test can choose the build settings.
jest.doMock('expo-constants', () => ({ expoConfig: require('../../../app/app.config') }));
