import { set } from 'date-fns/set';

// Both work on the wall clock, so 09:00 stays 09:00 across a daylight-saving change.

/** `moment` moved to the calendar day of `day`, at the same time of day. */
export const onDay = (moment, day) =>
  set(moment, { year: day.getFullYear(), month: day.getMonth(), date: day.getDate() });

/** `moment` moved to the time of day of `time`, on the same day. */
export const atTime = (moment, time) =>
  set(moment, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 });
