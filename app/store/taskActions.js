import { effectOf, moveBetween, MOVES, refuseEvent } from '../../rules/transitions.js';
import { newRequestId } from '../platform/newRequestId';
import { saveDraft } from './drafts';
import { addEdit, chainOf, releaseEdit, removeEdits } from './outbox';
import { endUndo, offerUndo } from './undo';

/** Sends this task's approval now, because something is about to build on it. */
export const endHold = (taskId) => chainOf(taskId).forEach((edit) => endUndo(edit.id));

function queue(task, { id = newRequestId(), action, event, held }) {
  if (action !== 'comment') endHold(task.id);
  saveDraft(task.id, action, '');
  return addEdit(task, { id, action, event, held });
}

const statusEdit = (action, text) => ({
  action,
  event: { type: 'status', toValue: MOVES[action].to, text: text || undefined },
});

export const setProgress = (task, progress) =>
  queue(task, { action: 'progress', event: { type: 'progress', toValue: String(progress) } });

export const addComment = (task, text) =>
  queue(task, { action: 'comment', event: { type: 'comment', text } });

/** Shows as approved at once, but waits in the outbox for as long as Undo is on offer. */
function approveTask(task) {
  const edit = queue(task, { ...statusEdit('approve'), held: true });
  offerUndo({
    id: edit.id,
    message: 'Approved',
    subject: task.title,
    onEnd: () => releaseEdit(edit),
    onUndo: () => removeEdits([edit]),
  });
  return edit;
}

export const moveTask = (task, move, note) =>
  move === 'approve' ? approveTask(task) : queue(task, statusEdit(move, note));

/** Those of a task's refused edits that `me` could make again, one after another, on `task`. */
export function stillAllowed(me, task, refusedEdits) {
  let state = task;
  return refusedEdits.filter(({ action, event, madeAt }) => {
    // Start, Resume and Reopen all lead to in progress; one must not turn into another.
    if (event.type === 'status' && moveBetween(state.status, event.toValue) !== action)
      return false;
    if (refuseEvent(me, state, event)) return false;
    state = { ...state, ...effectOf(state, event, madeAt) };
    return true;
  });
}

// An edit keeps its id, so it is applied once even if the refusal was a server fault after saving.
export const applyAgain = (task, edits) =>
  edits.forEach(({ id, action, event }) => queue(task, { id, action, event }));
