// Android holds 2 MB in one value and 6 MB in all, and a character takes up to 3 bytes. Staying
// under this leaves room for the outbox, which matters more.
const BUDGET_CHARACTERS = 600_000;
const MOST_QUERIES = 100;

/** As much of the cache as fits on the device, most recently used first. */
export function snapshotOf({ tasks, logs, queries }) {
  const snapshot = { tasks: {}, logs: {}, queries: {} };
  let room = BUDGET_CHARACTERS;

  function keep(shelf, key, value) {
    if (!value || snapshot[shelf][key] || room < 0) return;
    room -= JSON.stringify([key, value]).length;
    if (room >= 0) snapshot[shelf][key] = value;
  }

  const recent = Object.entries(queries)
    .filter(([, entry]) => entry.pages)
    .sort(([, a], [, b]) => b.usedAt - a.usedAt)
    .slice(0, MOST_QUERIES);

  for (const [key, { pages, usedAt }] of recent) {
    // Without ETags, the next start fetches the tasks that did not fit.
    keep('queries', key, { usedAt, pages: pages.map(({ etag, ...page }) => page) });
  }
  const pages = recent.flatMap(([, entry]) => entry.pages);
  for (const id of pages.flatMap((page) => page.taskIds ?? [])) {
    keep('tasks', id, tasks[id]);
    keep('logs', id, logs[id]);
  }
  return snapshot;
}
