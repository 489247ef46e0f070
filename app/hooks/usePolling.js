import { useEffect, useEffectEvent } from 'react';
import { isInBackground, onReturn } from '../platform/appPresence';
import { stopAll } from '../platform/stopAll';
import { onReconnect } from '../store/network';

const POLL_MS = 15_000;

/**
 * Runs `poll` now, at intervals while the app is in front, and when the app or the connection
 * comes back. It starts over when `subject` changes, and rests while that is false.
 */
export function usePolling(poll, subject = true, every = POLL_MS) {
  const run = useEffectEvent(poll);

  useEffect(() => {
    if (!subject) return;
    // The screen is drawn first.
    const first = setTimeout(() => run());
    const timer = setInterval(() => isInBackground() || run(), every);
    return stopAll([
      onReturn(() => run()),
      onReconnect(() => run()),
      () => clearTimeout(first),
      () => clearInterval(timer),
    ]);
  }, [subject, every]);
}
