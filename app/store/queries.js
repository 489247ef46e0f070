import AsyncLock from 'async-lock';
import { updateQuery, useCache } from './cache';

// The first page is small so that it shows soon. Later ones are large so that polls stay few.
const LATER_PAGE_SIZE = 200;
const SETTLE_MS = 200;

const turns = new AsyncLock();
const waiting = new Map();
const watchers = new Set();
let settleTimer;

export const pagesOf = (query) => useCache.getState().queries[query.key]?.pages ?? [];

const cursorAfter = (pages) => pages.at(-1)?.body.nextCursor;

async function fetchPage({ read, params, absorb }, cursor, known) {
  const paging = cursor && { cursor, limit: LATER_PAGE_SIZE };
  const answer = await read({ ...params, ...paging }, known?.etag);
  return answer ? { ...answer, ...absorb?.(answer.body) } : known;
}

async function refetchPages(query) {
  const known = pagesOf(query);
  const pages = [];
  do {
    pages.push(await fetchPage(query, cursorAfter(pages), known[pages.length]));
  } while (cursorAfter(pages) && (query.whole || pages.length < known.length));
  return pages;
}

async function store(query, fetching) {
  try {
    const pages = await fetching;
    const firstUse = pagesOf(query).length === 0 && { usedAt: Date.now() };
    updateQuery(query.key, { pages, error: null, ...firstUse });
  } catch (error) {
    if (error.code === 'signed_out') return;
    const { code, message, isDenied } = error;
    updateQuery(query.key, {
      error: { code, message, isDenied },
      ...(isDenied && { pages: null }),
    });
    if (isDenied) query.onDenied?.();
  }
}

/** Fetches again what is loaded of `query`. A failure is kept beside its data, not thrown. */
export function refresh(query) {
  const { key } = query;
  if (waiting.has(key)) return waiting.get(key);
  const mustWait = turns.isBusy(key);
  const done = turns.acquire(key, () => {
    waiting.delete(key);
    return store(query, refetchPages(query));
  });
  if (mustWait) waiting.set(key, done);
  return done;
}

export function loadNextPage(query) {
  const loaded = pagesOf(query).length;
  return turns.acquire(query.key, () => {
    const pages = pagesOf(query);
    if (pages.length > loaded || !cursorAfter(pages)) return;
    const extended = fetchPage(query, cursorAfter(pages)).then((page) => [...pages, page]);
    return store(query, extended);
  });
}

/** Marks `query` as on screen, until the returned function is called. */
export function watch(query) {
  const watcher = { query };
  watchers.add(watcher);
  updateQuery(query.key, { usedAt: Date.now() });
  return () => {
    watchers.delete(watcher);
  };
}

/** Refreshes what is on screen once a burst of writes has settled. */
export function refreshWatched() {
  clearTimeout(settleTimer);
  settleTimer = setTimeout(() => watchers.forEach(({ query }) => refresh(query)), SETTLE_MS);
}
