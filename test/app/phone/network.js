import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { listenToSystem, native, tellApp } from './process';

// What lies under axios and NetInfo, which both run for real. No request leaves this process.

const CONNECTION_EVENT = 'netInfo.networkStatusDidChange';

/**
 * `hosts` maps an origin to the function that answers for it. `fateOf(request)` gives 'answered',
 * 'request lost', 'answer lost', or 'ignored' for a server that accepts and then stays silent.
 */
export const network = {};

beforeEach(() => {
  Object.assign(network, {
    hosts: new Map(),
    requests: [],
    hasSignal: true,
    hasInternet: true,
    fateOf: () => 'answered',
  });
});

const transmit = native(async (request) => {
  network.requests.push(request);
  const answerFor = network.hosts.get(new URL(request.url).origin);
  const fate = network.hasSignal && answerFor ? network.fateOf(request) : 'request lost';
  const arrives = fate === 'answered' || fate === 'answer lost';
  return { fate, answer: arrives && (await answerFor(request)) };
});

async function exchange(request) {
  const { fate, answer } = await transmit(request);
  if (fate === 'ignored') return new Promise(() => {});
  if (fate !== 'answered') throw new TypeError('Network request failed');
  return answer;
}

globalThis.fetch = (url, { method }) => exchange({ method, url, headers: {} });

globalThis.XMLHttpRequest = class {
  onloadend = null;

  open(method, url) {
    this.request = { method, url, headers: {} };
  }

  setRequestHeader(name, value) {
    this.request.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.headers)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  send(body) {
    exchange({ ...this.request, body }).then(
      ({ status, headers, text }) => {
        Object.assign(this, { status, headers, responseText: text });
        this.onloadend?.();
      },
      (error) => this.onerror?.(error)
    );
  }

  abort() {
    this.onloadend = this.onerror = null;
  }
};

const connection = () => ({
  type: network.hasSignal ? 'wifi' : 'none',
  isConnected: network.hasSignal,
  // Only Android has an opinion of its own on this.
  ...(Platform.OS === 'android' && {
    isInternetReachable: network.hasSignal && network.hasInternet,
  }),
});

Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  getCurrentState: native(connection),
  addListener(event) {
    // The emitter outlives a launch, and would still call the NetInfo of the one before.
    DeviceEventEmitter.removeAllListeners(event);
    listenToSystem(event, (state) => DeviceEventEmitter.emit(event, state));
  },
  removeListeners() {},
});

function setSignal(hasSignal) {
  network.hasSignal = hasSignal;
  return tellApp(CONNECTION_EVENT, connection());
}

export const loseSignal = () => setSignal(false);

export const regainSignal = () => setSignal(true);
