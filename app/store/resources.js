import { readServerStatus } from '../api/account';
import { readPeople } from '../api/people';
import {
  readDashboard,
  readReopenReasons,
  readTask,
  readTaskCounts,
  readTasks,
} from '../api/tasks';
import { evictTask, receiveTasks, receiveTaskWithLog } from './cache';

/**
 * A query names something that the server can be asked for. `whole` loads every page, and
 * `absorb` moves an answer's tasks into the cache and leaves their ids.
 */
const defineQuery = (name, read, params = {}, options = {}) => ({
  key: `${name}${JSON.stringify(params)}`,
  read,
  params,
  ...options,
});

export const tasksQuery = (params, options) =>
  defineQuery('tasks', readTasks, params, {
    ...options,
    absorb({ items, nextCursor }) {
      receiveTasks(items);
      return { body: { nextCursor }, taskIds: items.map((task) => task.id) };
    },
  });

export const taskQuery = (id) =>
  defineQuery(
    'task',
    readTask,
    { id },
    {
      absorb(task) {
        receiveTaskWithLog(task);
        return { body: {}, taskIds: [id] };
      },
      onDenied: () => evictTask(id),
    }
  );

export const taskCountsQuery = (params) => defineQuery('counts', readTaskCounts, params);

export const dashboardQuery = defineQuery('dashboard', readDashboard);

export const reopenReasonsQuery = defineQuery('reasons', readReopenReasons);

export const peopleQuery = defineQuery('people', readPeople, { limit: 200 }, { whole: true });

export const submissionsQuery = tasksQuery({
  team: true,
  status: 'submitted',
  sort: 'submitted',
  limit: 200,
});

export const serverStatusQuery = (server) => defineQuery('server', readServerStatus, { server });
