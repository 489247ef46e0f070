import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const KEY = 'doneby/server';

/** The web app belongs to the server that served it. A phone can be pointed at any. */
export const canChooseServer = Platform.OS !== 'web';

/** Takes a bare host name, or the whole link from an invitation. */
export const serverInput = {
  clean(typed) {
    const address = typed
      .trim()
      .toLowerCase()
      .replace(/([^/])\/(app(\/.*)?)?$/, '$1');
    return address.includes('://') ? address : `https://${address}`;
  },
  check(address) {
    if (!/^https?:\/\/[^\s/?#@]+$/.test(address)) {
      return 'Enter the address from your invitation, like tasks.example.com.';
    }
    if (address.startsWith('http://') && !__DEV__) {
      return 'The phone app needs HTTPS. Ask your admin for an https:// address.';
    }
  },
};

function builtInServer() {
  const address = serverInput.clean(Constants.expoConfig.extra?.serverUrl ?? '');
  return serverInput.check(address) ? null : address;
}

export async function recallServer() {
  if (!canChooseServer) return location.origin;
  return (await AsyncStorage.getItem(KEY).catch(() => null)) ?? builtInServer();
}

// On a full device the address is asked for again at the next launch.
export const rememberServer = (server) => AsyncStorage.setItem(KEY, server).catch(() => {});
