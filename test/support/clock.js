export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const iso = (time) => new Date(time).toISOString();

/** A clock that stands still until it is moved. */
export function createClock(start = '2027-03-01T09:00:00Z') {
  let time = new Date(start).getTime();
  return {
    now: () => time,
    set(instant) {
      time = new Date(instant).getTime();
    },
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}
