import { useDeferredValue } from 'react';
import { useCache } from '../store/cache';
import { isUnsent, useOutbox } from '../store/outbox';
import { taskCountsQuery } from '../store/resources';
import { useQuery } from './useQuery';

const submittedCount = taskCountsQuery({ team: true, status: 'submitted' });

/** How many submissions wait for this reviewer. The tab bar keeps it `live` for everyone else. */
export function useReviewCount(live = false) {
  const submitted = useQuery(submittedCount, live).data?.total ?? 0;
  const edits = useOutbox((outbox) => outbox.edits);
  const decidedHere = useCache(({ tasks }) => {
    const decisions = edits.filter((edit) => isUnsent(edit) && edit.event.type === 'status');
    const ids = new Set(decisions.map((edit) => edit.taskId));
    return [...ids].filter((id) => tasks[id]?.status === 'submitted').length;
  });
  // The count can wait until a tap on Approve has shown its result.
  return useDeferredValue(Math.max(0, submitted - decidedHere));
}
