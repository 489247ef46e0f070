// Android holds 2 MB in one value and 6 MB in all, and a character takes up to 3 bytes. Staying
// under this leaves room for the outbox, which matters more.
const BUDGET_CHARACTERS = 600_000;
const LARGEST_ENTRY = BUDGET_CHARACTERS / 3;
const MOST_QUERIES = 100;

const taskIdsOf = ({ pages }) => pages.flatMap((page) => page.taskIds ?? []);

/** The first of each list, then the second of each, so that a long list crowds out no other. */
const inTurns = (lists) =>
  lists
    .flatMap((ids) => ids.map((id, place) => ({ id, place })))
    .sort((a, b) => a.place - b.place)
    .map(({ id }) => id);

/** As much of the cache as fits on the device, most recently used first. */
export function snapshotOf({ tasks, logs, queries }) {
  const snapshot = { tasks: {}, logs: {}, queries: {} };
  let room = BUDGET_CHARACTERS;

  function keep(shelf, key, value) {
    if (!value || snapshot[shelf][key] || room < 0) return;
    const size = JSON.stringify([key, value]).length;
    if (size > LARGEST_ENTRY) return;
    room -= size;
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
  for (const id of inTurns(recent.map(([, entry]) => taskIdsOf(entry)))) {
    keep('tasks', id, tasks[id]);
    keep('logs', id, logs[id]);
  }
  return snapshot;
}
