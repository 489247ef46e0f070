import { setTimeout as pause } from 'node:timers/promises';

const POLL_MS = 10;
// Only ends a wait that would never end. No test depends on how fast the machine is.
const GIVE_UP_MS = 120_000;

/** Waits for `condition()` to hold. */
export async function until(condition) {
  const signal = AbortSignal.timeout(GIVE_UP_MS);
  while (!(await condition())) await pause(POLL_MS, null, { signal });
}
