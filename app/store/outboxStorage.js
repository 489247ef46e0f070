import AsyncStorage from '@react-native-async-storage/async-storage';
import AsyncLock from 'async-lock';

// Each edit has a key of its own, so that two browser tabs never overwrite each other's. Stored
// edits must open in every later release: a new shape needs a new number, and a migration.
const prefixOf = (account) => `doneby/${account}/outbox-1/`;

const turns = new AsyncLock({ maxPending: Infinity });
const inOrder = (operation) => turns.acquire('outbox', operation);

const keysOf = async (account) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));

const readEdit = async (key) => JSON.parse(await AsyncStorage.getItem(key));

/** What cannot be read is left where it is, so that it stops neither the app nor other edits. */
export const loadEdits = (account) =>
  inOrder(async () => {
    const keys = await keysOf(account).catch(() => []);
    const readings = await Promise.allSettled(keys.map(readEdit));
    return readings.map(({ value }) => value).filter(Boolean);
  });

// The wait for Undo is not stored: after a restart the edit goes at once.
export const storeEdit = (account, { held, ...edit }) =>
  inOrder(() => AsyncStorage.setItem(prefixOf(account) + edit.id, JSON.stringify(edit)));

export const eraseEdit = (account, { id }) =>
  inOrder(() => AsyncStorage.removeItem(prefixOf(account) + id));

export const eraseAllEdits = (account) =>
  inOrder(async () => AsyncStorage.multiRemove(await keysOf(account)));

export const whenStored = () => inOrder(() => {});
