import { effectOf } from '../../rules/transitions.js';
import { useCache } from './cache';
import { useFieldEdits } from './fieldEdits';
import { isUnsent, useOutbox } from './outbox';

export const unsentEditsOf = ({ edits }, id) =>
  edits.filter((edit) => edit.taskId === id && isUnsent(edit));

export const patchesOf = ({ patches }, id) => patches.filter((patch) => patch.taskId === id);

export function withLocalChanges(task, edits, patches) {
  if (!task || edits.length + patches.length === 0) return task;
  const shown = { ...task, hasUnsentEdits: edits.length > 0 };
  edits.forEach(({ event, madeAt }) => Object.assign(shown, effectOf(shown, event, madeAt)));
  return Object.assign(shown, ...patches.map((patch) => patch.shownAs));
}

/** The task as it is on screen right now. */
export const shownTask = (id) =>
  withLocalChanges(
    useCache.getState().tasks[id],
    unsentEditsOf(useOutbox.getState(), id),
    patchesOf(useFieldEdits.getState(), id)
  );

export const shownTasks = (ids) => ids.map(shownTask).filter(Boolean);
