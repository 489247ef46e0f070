import { useSettled } from './useSettled';

/** True once `condition` has held for a moment, so that a quick send does not flash a label. */
export const useLingering = (condition) => useSettled(condition || null) && Boolean(condition);
