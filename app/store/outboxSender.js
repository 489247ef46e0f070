import { postEvent } from '../api/tasks';
import { explainRefusal } from '../format/refusals';
import { onReturn } from '../platform/appPresence';
import { stopAll } from '../platform/stopAll';
import { restoreDraft } from './drafts';
import { onReconnect } from './network';
import { showProblem } from './notices';
import {
  adoptStoredEdits,
  allEdits,
  isUnsent,
  markAccepted,
  markRefused,
  useOutbox,
} from './outbox';
import { whenStored } from './outboxStorage';
import { writeTask } from './taskWrites';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

let sending = null;
let retryTimer;
let retryDelay = FIRST_RETRY_MS;

// An edit that waits for Undo holds back only the later edits of its own task.
function nextEdit() {
  const heldTasks = new Set();
  return allEdits().find((edit) => {
    if (edit.held) heldTasks.add(edit.taskId);
    return isUnsent(edit) && !heldTasks.has(edit.taskId);
  });
}

function refuse(edit, error) {
  const refusal = explainRefusal(error);
  for (const { taskId, action, event } of markRefused(edit, refusal)) {
    restoreDraft(taskId, action, event.text);
  }
  showProblem({ ...refusal, subject: edit.taskTitle });
}

async function send(edit) {
  await whenStored();
  if (!allEdits().includes(edit)) return;
  try {
    const { appliedAt } = await writeTask(edit.taskId, edit.updatedAt, (updatedAt) =>
      postEvent(edit.taskId, { ...edit.event, updatedAt, requestId: edit.id })
    );
    markAccepted(edit, appliedAt);
  } catch (error) {
    if (error.isTemporary) throw error;
    refuse(edit, error);
  }
}

async function drain() {
  clearTimeout(retryTimer);
  try {
    for (let edit = nextEdit(); edit; edit = nextEdit()) await send(edit);
    retryDelay = FIRST_RETRY_MS;
  } catch {
    if (nextEdit()) retryTimer = setTimeout(sendOutbox, retryDelay);
    retryDelay = Math.min(retryDelay * 2, LONGEST_RETRY_MS);
  } finally {
    sending = null;
  }
}

/** Sends what is waiting, one edit at a time. Settles when it is sent or must wait for a retry. */
export function sendOutbox() {
  if (!sending && nextEdit()) sending = drain();
  return sending;
}

/** Keeps the outbox of `account` moving, until the returned function is called. */
export function keepSending(account) {
  const stop = stopAll([
    useOutbox.subscribe(sendOutbox),
    onReconnect(sendOutbox),
    onReturn(() => adoptStoredEdits(account)),
    () => clearTimeout(retryTimer),
  ]);
  retryDelay = FIRST_RETRY_MS;
  sendOutbox();
  return stop;
}
