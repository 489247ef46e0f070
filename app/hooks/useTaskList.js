import { useDebounce } from 'use-debounce';
import { paramsOf, useListFilters, viewOf, VIEWS } from '../store/listFilters';
import { useMe } from '../store/profile';
import { taskCountsQuery, tasksQuery } from '../store/resources';
import { useToday } from './useClock';
import { useScreenQuery } from './useScreenQuery';
import { useSteadyRows } from './useSteadyRows';

const TYPING_MS = 200;

export function useTaskList() {
  const me = useMe();
  const today = useToday();
  const filters = useListFilters();
  const [typed] = useDebounce(filters.search, TYPING_MS);
  const settled = { ...filters, search: filters.search && typed };

  const list = tasksQuery({ ...paramsOf(settled, me, today), sort: filters.sort });
  const query = useScreenQuery(list);
  const [ids, touchHandlers] = useSteadyRows(query.items, list.key);

  // The pills share one set of counts, which does not blink as they are switched.
  const view = viewOf(filters);
  const counts = useScreenQuery(
    taskCountsQuery(paramsOf({ ...settled, ...(view && VIEWS.open) }, me, today))
  ).data;

  return {
    filters,
    listKey: list.key,
    query,
    counts,
    total: counts?.[view ?? 'total'],
    ids,
    touchHandlers,
  };
}
