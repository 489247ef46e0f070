import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

const TICK_MS = 5000;

const listeners = new Set();
let timer;

function subscribe(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** A text, number or flag derived from the time. The caller renders again only when it changes. */
export const useClock = (derive) => useSyncExternalStore(subscribe, () => derive(Date.now()));

export const useToday = () => useClock((now) => startOfDay(now).getTime());
