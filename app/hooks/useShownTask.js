import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCache } from '../store/cache';
import { useFieldEdits } from '../store/fieldEdits';
import { useOutbox } from '../store/outbox';
import { useMe } from '../store/profile';
import { patchesOf, unsentEditsOf, withLocalChanges } from '../store/shownTask';

const useUnsentEdits = (id) => useOutbox(useShallow((outbox) => unsentEditsOf(outbox, id)));

/** A task as the server last had it, with this person's unanswered changes on top. */
export function useShownTask(id) {
  const task = useCache((cache) => cache.tasks[id]);
  const edits = useUnsentEdits(id);
  const patches = useFieldEdits(useShallow((state) => patchesOf(state, id)));
  return useMemo(() => withLocalChanges(task, edits, patches), [task, edits, patches]);
}

/** A task's events, followed by the edits that are still to be sent. */
export function useShownLog(id) {
  const me = useMe();
  const saved = useCache((cache) => cache.logs[id]);
  const edits = useUnsentEdits(id);

  const events = useMemo(() => {
    // An edit whose answer was lost is in the log already.
    const unsent = edits
      .filter((edit) => !saved?.some((event) => event.requestId === edit.id))
      .map((edit) => ({
        ...edit.event,
        id: edit.id,
        action: edit.action,
        at: edit.madeAt,
        actorId: me.id,
        actorName: me.name,
        unsent: true,
      }));
    return [...(saved ?? []), ...unsent];
  }, [saved, edits, me]);

  // A list can bring a newer version of the task than the log that was fetched earlier.
  const isCurrent = useCache(({ tasks }) => saved?.some(({ at }) => at >= tasks[id]?.updatedAt));

  return { events, isLoaded: Boolean(saved), isCurrent };
}
