import NetInfo from '@react-native-community/netinfo';
import { checkHealth } from '../api/account';
import { createAccountStore } from './accountStore';

const PROBE_MS = 5000;

/** Online means that our own server answered the latest call, whatever the device believes. */
export const useNetwork = createAccountStore({ online: true });

export const useIsOnline = () => useNetwork((state) => state.online);

export const setOnline = (online) => useNetwork.setState({ online });

export const onReconnect = (listener) =>
  useNetwork.subscribe((state, before) => state.online && !before.online && listener());

// The client reports the outcome through setOnline.
const probe = () => checkHealth().catch(() => {});

export function watchNetwork(server) {
  // Left alone, NetInfo asks Google whether there is a connection.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(probe);
  const timer = setInterval(() => useNetwork.getState().online || probe(), PROBE_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
