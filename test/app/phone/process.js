import { act, cleanupAsync } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';

// The app's process. Its clock moves only in `wait`, and only once all native work has finished,
// so no test depends on the speed of the machine.

const TICK_MS = 250;

const underWay = new Set();
const systemEvents = new EventEmitter().setMaxListeners(0);
let current = { isAlive: false };

const haltIfKilled = (caller) => caller.isAlive || new Promise(() => {});

/** Makes `work` an asynchronous native method. An app that was killed never gets its answer. */
export const native =
  (work) =>
  async (...input) => {
    const caller = current;
    await haltIfKilled(caller);
    const call = nextTurn().then(() => caller.isAlive && work(...input));
    underWay.add(call);
    return call.finally(() => {
      underWay.delete(call);
      return haltIfKilled(caller);
    });
  };

export function listenToSystem(event, listener) {
  systemEvents.on(event, listener);
  return { remove: () => systemEvents.off(event, listener) };
}

export async function tellApp(event, detail) {
  act(() => void systemEvents.emit(event, detail));
  await settle();
}

/** Lets storage, requests and rendering finish, while no time passes. */
export async function settle() {
  do {
    await act(async () => {
      jest.advanceTimersByTime(0);
      await Promise.allSettled(underWay);
      await nextTurn();
    });
  } while (underWay.size > 0);
}

export async function wait(milliseconds) {
  await settle();
  for (let passed = 0; passed < milliseconds; passed += TICK_MS) {
    act(() => jest.advanceTimersByTime(TICK_MS));
    await settle();
  }
}

/** Runs `load` with none of the app's modules loaded yet, and gives what it returns. */
export function startProcess(load) {
  let loaded;
  current = { isAlive: true };
  jest.isolateModules(() => (loaded = load()));
  return loaded;
}

export const isRunning = () => current.isAlive;

/** Stops the app in the middle of whatever it is doing. `killProcess` clears up after it. */
export function freezeProcess() {
  current.isAlive = false;
  systemEvents.removeAllListeners();
}

export async function killProcess() {
  freezeProcess();
  await cleanupAsync();
  await settle();
  jest.clearAllTimers();
}
