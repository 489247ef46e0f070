import { taskQuery } from '../store/resources';
import { useScreenQuery } from './useScreenQuery';
import { useShownLog, useShownTask } from './useShownTask';

/** One task and its log, kept fresh. A task from a list shows before its log has loaded. */
export const useTask = (id) => ({
  task: useShownTask(id),
  log: useShownLog(id),
  query: useScreenQuery(taskQuery(id), Boolean(id)),
});
