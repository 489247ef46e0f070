import { useDeferredValue, useEffect, useState } from 'react';
import { useCache } from '../store/cache';
import { pagesOf, refresh } from '../store/queries';
import { submissionsQuery, taskQuery } from '../store/resources';
import { shownTasks } from '../store/shownTask';
import { useUndo } from '../store/undo';

// Fetched ahead, so that each decision shows the next submission at once.
const READ_AHEAD = 3;

async function loadSubmissions() {
  await refresh(submissionsQuery);
  const [page] = pagesOf(submissionsQuery);
  return page && shownTasks(page.taskIds).filter((task) => task.status === 'submitted');
}

/**
 * One pass through the submissions, as they were when it began. `decisions` holds, by task, the
 * edit that was queued for it, or `{ action: 'skip' | 'elsewhere' }`.
 */
export function useReviewRun() {
  const [submissions, setSubmissions] = useState();
  const [decisions, setDecisions] = useState({});
  const undoneIds = useUndo((state) => state.undoneIds);
  const error = useCache((cache) => cache.queries[submissionsQuery.key]?.error);

  useEffect(() => {
    loadSubmissions().then(setSubmissions);
  }, []);

  const isDecided = ({ id }) => id in decisions && !undoneIds.includes(decisions[id].id);
  const index = submissions?.findIndex((task) => !isDecided(task)) ?? -1;

  const shownIndex = useDeferredValue(index);
  useEffect(() => {
    if (shownIndex < 0) return;
    submissions
      ?.slice(shownIndex + 1, shownIndex + 1 + READ_AHEAD)
      .filter(({ id }, ahead) => ahead === 0 || !useCache.getState().logs[id])
      .forEach(({ id }) => refresh(taskQuery(id)));
  }, [submissions, shownIndex]);

  async function restart() {
    setSubmissions(await loadSubmissions());
    setDecisions({});
  }

  return {
    submissions,
    index,
    decisions,
    decide: (id, decision) => setDecisions((made) => ({ ...made, [id]: decision })),
    restart,
    query: { error, refresh: restart },
  };
}
