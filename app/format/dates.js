import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';

const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const nearDay = (date, now) => NEAR_DAYS[differenceInCalendarDays(date, now)];

const monthDay = (date, now) => format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');

export const timeText = (date) => format(date, hour12 ? 'h:mm\u00a0a' : 'HH:mm');

/** "Fri, Mar 12". */
export const dateText = (date, now = Date.now()) =>
  `${format(date, 'EEE')}, ${monthDay(date, now)}`;

/** "Tomorrow", or "Fri, Mar 12". */
export const dayText = (date, now = Date.now()) => nearDay(date, now) ?? dateText(date, now);

/** "Tomorrow, 17:00", or "Fri, Mar 12, 17:00". */
export const momentText = (date, now) => `${dayText(date, now)}, ${timeText(date)}`;

/** "Mar 12, 17:00", which stays true however long it is kept. */
export const fixedMomentText = (date) => `${monthDay(date, Date.now())}, ${timeText(date)}`;

/** For a row: the time matters only on the day itself. */
export function briefMomentText(date, now) {
  const day = nearDay(date, now) ?? monthDay(date, now);
  return day === 'Today' ? `Today ${timeText(date)}` : day;
}

/** "3 hours". */
export const elapsedText = (since, now) =>
  now - new Date(since) < 60_000
    ? 'under a minute'
    : formatDistanceStrict(since, now, { roundingMethod: 'floor' });

export const timeZoneName = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone.replaceAll('_', ' ');
