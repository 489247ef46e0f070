import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCache } from '../store/cache';
import { loadNextPage, refresh, watch } from '../store/queries';
import { usePolling } from './usePolling';

/** The cached answer to `query`, kept fresh while `live`. A list of tasks has their ids as items. */
export function useQuery(query, live = true) {
  const { key } = query;
  const pages = useCache((cache) => cache.queries[key]?.pages);
  const error = useCache((cache) => cache.queries[key]?.error ?? null);

  usePolling(() => refresh(query), live && key);
  const startWatching = useEffectEvent(() => watch(query));
  useEffect(() => (live ? startWatching() : undefined), [key, live]);

  // A row that moves between the requests for two pages is on both.
  const items = useMemo(
    () => pages && [...new Set(pages.flatMap((page) => page.taskIds ?? page.body.items ?? []))],
    [pages]
  );

  return {
    data: pages?.[0].body,
    items,
    error,
    hasMore: Boolean(pages?.at(-1).body.nextCursor),
    refresh: () => refresh(query),
    loadMore: () => loadNextPage(query),
  };
}
