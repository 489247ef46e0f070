import NetInfo from '@react-native-community/netinfo';
import { checkHealth } from '../api/account';
import { stopAll } from '../platform/stopAll';
import { createAccountStore } from './accountStore';

const PROBE_MS = 5000;
const RECONNECT_GAP_MS = 3000;

/** Online means that our own server answered the latest call, whatever the device believes. */
export const useNetwork = createAccountStore({ online: true });

export const useIsOnline = () => useNetwork((state) => state.online);

export const setOnline = (online) => useNetwork.setState({ online });

/**
 * Calls `listener` when the server answers again, but at most once in RECONNECT_GAP_MS. Where reads
 * get through and writes do not, each would otherwise set off the other without end.
 */
export function onReconnect(listener) {
  let calledAt = 0;
  let timer;

  function call() {
    calledAt = Date.now();
    listener();
  }

  const unsubscribe = useNetwork.subscribe((state, before) => {
    if (!state.online || before.online) return;
    clearTimeout(timer);
    const gapLeft = Math.min(calledAt - Date.now(), 0) + RECONNECT_GAP_MS;
    if (gapLeft > 0) timer = setTimeout(call, gapLeft);
    else call();
  });
  return stopAll([unsubscribe, () => clearTimeout(timer)]);
}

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
  return stopAll([stopListening, () => clearInterval(timer)]);
}
