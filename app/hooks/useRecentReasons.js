import { useOutbox } from '../store/outbox';
import { reopenReasonsQuery } from '../store/resources';
import { useQuery } from './useQuery';

const MOST_REASONS = 4;

/** The reasons that this reviewer last gave for reopening, unsent ones included, newest first. */
export function useRecentReasons() {
  const saved = useQuery(reopenReasonsQuery).items ?? [];
  const unsent = useOutbox(({ edits }) => edits)
    .filter((edit) => edit.action === 'reopen')
    .map((edit) => edit.event.text)
    .reverse();
  return [...new Set([...unsent, ...saved])].slice(0, MOST_REASONS);
}
