import { useDebounce } from 'use-debounce';
import { paramsOf, useListFilters } from '../store/listFilters';
import { useMe } from '../store/profile';
import { taskCountsQuery, tasksQuery } from '../store/resources';
import { useScreenQuery } from './useScreenQuery';
import { useSteadyRows } from './useSteadyRows';

const TYPING_MS = 200;

export function useTaskList() {
  const filters = useListFilters();
  const [search] = useDebounce(filters.search, TYPING_MS);
  const params = paramsOf({ ...filters, search: filters.search && search }, useMe());
  const list = tasksQuery({ ...params, sort: filters.sort });

  const query = useScreenQuery(list);
  const counts = useScreenQuery(taskCountsQuery(params)).data;
  const [ids, touchHandlers] = useSteadyRows(query.items, list.key);
  return { filters, listKey: list.key, query, counts, ids, touchHandlers };
}
