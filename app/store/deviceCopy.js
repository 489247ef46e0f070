import AsyncStorage from '@react-native-async-storage/async-storage';
import { isInBackground, onLeave } from '../platform/appPresence';
import { stopAll } from '../platform/stopAll';
import { useCache } from './cache';
import { snapshotOf } from './cacheSnapshot';
import { useDrafts } from './drafts';
import { useProfile } from './profile';

const SAVE_DELAY_MS = 1000;

// What a cold start with no signal needs. The outbox is stored apart, and outlives a session.
const PARTS = [
  { name: 'profile', store: useProfile },
  { name: 'drafts', store: useDrafts },
  { name: 'cache', store: useCache, trim: snapshotOf },
];

const keyOf = (account, { name }) => `doneby/${account}/${name}`;

export async function loadDeviceCopy(account) {
  for (const part of PARTS) {
    try {
      const saved = await AsyncStorage.getItem(keyOf(account, part));
      if (saved) part.store.setState(JSON.parse(saved));
    } catch {
      // An unreadable copy is replaced by the next save.
    }
  }
}

async function savePart(account, part) {
  const state = part.store.getState();
  try {
    await AsyncStorage.setItem(keyOf(account, part), JSON.stringify(part.trim?.(state) ?? state));
  } catch {
    // On a full device the app carries on from memory.
  }
}

export const saveDeviceCopy = (account) =>
  Promise.all(PARTS.map((part) => savePart(account, part)));

/** Saves each part shortly after it changes, until the returned function is called. */
export function keepDeviceCopy(account) {
  const changed = new Set();
  let timer;

  function saveChanged() {
    clearTimeout(timer);
    changed.forEach((part) => savePart(account, part));
    changed.clear();
  }

  function noteChange(part) {
    if (changed.size === 0) timer = setTimeout(saveChanged, SAVE_DELAY_MS);
    changed.add(part);
    // In the background timers stop, and the system may end the app without notice.
    if (isInBackground()) saveChanged();
  }

  return stopAll([
    ...PARTS.map((part) => part.store.subscribe(() => noteChange(part))),
    onLeave(saveChanged),
    () => clearTimeout(timer),
  ]);
}

export const wipeDeviceCopy = (account) =>
  AsyncStorage.multiRemove(PARTS.map((part) => keyOf(account, part)));
