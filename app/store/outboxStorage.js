import AsyncStorage from '@react-native-async-storage/async-storage';
import AsyncLock from 'async-lock';

// Each edit has a key of its own, so that two browser tabs never overwrite each other's. Stored
// edits must open in every later release: a new shape needs a new number, and a migration.
const prefixOf = (account) => `doneby/${account}/outbox-1/`;

const turns = new AsyncLock({ maxPending: Infinity });
const inOrder = (operation) => turns.acquire('outbox', operation);

const keysOf = async (account) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(account)));

export const loadEdits = (account) =>
  inOrder(async () => {
    const entries = await AsyncStorage.multiGet(await keysOf(account));
    return entries.map(([, saved]) => JSON.parse(saved)).filter(Boolean);
  });

// The wait for Undo is not stored: after a restart the edit goes at once.
export const storeEdit = (account, { held, ...edit }) =>
  inOrder(() => AsyncStorage.setItem(prefixOf(account) + edit.id, JSON.stringify(edit)));

export const eraseEdit = (account, { id }) =>
  inOrder(() => AsyncStorage.removeItem(prefixOf(account) + id));

export const eraseAllEdits = (account) =>
  inOrder(async () => AsyncStorage.multiRemove(await keysOf(account)));

export const whenStored = () => inOrder(() => {});
