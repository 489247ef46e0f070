import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { useMemo } from 'react';
import { groupByDue, RECENTLY_CLOSED_DAYS } from '../../rules/grouping.js';
import { CLOSED_STATUSES, OPEN_STATUSES } from '../../rules/tasks.js';
import { useCache } from '../store/cache';
import { tasksQuery } from '../store/resources';
import { useClock } from './useClock';
import { useScreenQuery } from './useScreenQuery';
import { useSteadyRows } from './useSteadyRows';

const openQuery = tasksQuery({ status: OPEN_STATUSES.join(), limit: 200 }, { whole: true });

// One key for every day, so that yesterday's copy still shows with no signal.
const closedQuery = (updatedFrom) =>
  tasksQuery(
    { status: CLOSED_STATUSES.join(), updatedFrom, limit: 200 },
    { whole: true, key: 'recentlyClosed' }
  );

/** A row is a task's id, or a heading written "group:count". */
const rowsOf = (groups, isDoneShown) =>
  Object.entries(groups)
    .filter(([, tasks]) => tasks.length > 0)
    .flatMap(([group, tasks]) => [
      `${group}:${tasks.length}`,
      ...(group === 'done' && !isDoneShown ? [] : tasks.map((task) => task.id)),
    ]);

export function useMyTasks(isDoneShown) {
  const closedSince = useClock((now) =>
    startOfDay(subDays(now, RECENTLY_CLOSED_DAYS)).toISOString()
  );
  const open = useScreenQuery(openQuery);
  const closed = useScreenQuery(closedQuery(closedSince));
  const known = useCache((cache) => cache.tasks);

  const ids = new Set([...(open.items ?? []), ...(closed.items ?? [])]);
  const tasks = [...ids].map((id) => known[id]).filter(Boolean);
  const layout = useClock(
    (now) => open.items && JSON.stringify(rowsOf(groupByDue(tasks, now), isDoneShown))
  );
  const latestRows = useMemo(() => layout && JSON.parse(layout), [layout]);
  const [rows, touchHandlers] = useSteadyRows(latestRows, isDoneShown);

  const refresh = () => Promise.all([open.refresh(), closed.refresh()]);
  return { rows, touchHandlers, query: { ...open, refresh } };
}
