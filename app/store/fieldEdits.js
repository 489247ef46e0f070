import { offlineError } from '../api/ApiError';
import { deleteTask, patchTask, postTask } from '../api/tasks';
import { newRequestId } from '../platform/newRequestId';
import { createAccountStore } from './accountStore';
import { evictTask, receiveTaskWithLog } from './cache';
import { chainOf } from './outbox';
import { sendOutbox } from './outboxSender';
import { refreshWatched } from './queries';
import { endHold } from './taskActions';
import { writeTask } from './taskWrites';

/** Field changes on their way to the server. They show at once, and go if they are refused. */
export const useFieldEdits = createAccountStore({ patches: [] });

// A queued Reopen must arrive before the reassignment that depends on it.
async function afterQueuedEdits(task, send) {
  if (chainOf(task.id).length > 0) {
    endHold(task.id);
    await sendOutbox();
    if (chainOf(task.id).length > 0) throw offlineError();
  }
  return writeTask(task.id, task.updatedAt, send);
}

export async function changeFields(task, changes, shownAs = changes) {
  const patch = { taskId: task.id, shownAs };
  useFieldEdits.setState(({ patches }) => ({ patches: [...patches, patch] }));
  try {
    await afterQueuedEdits(task, (updatedAt) =>
      patchTask(task.id, { ...changes, updatedAt, requestId: newRequestId() })
    );
  } catch (error) {
    // After a lost answer, a second try conflicts with the first.
    const isAlreadySo = Object.keys(changes).every((name) => error.task?.[name] === changes[name]);
    if (!isAlreadySo) throw error;
  } finally {
    useFieldEdits.setState(({ patches }) => ({ patches: patches.filter((one) => one !== patch) }));
  }
}

export async function addTask(fields, requestId) {
  const task = await postTask({ ...fields, requestId });
  receiveTaskWithLog(task);
  refreshWatched();
  return task;
}

export async function removeTask(task) {
  await afterQueuedEdits(task, (updatedAt) => deleteTask(task.id, { updatedAt }));
  evictTask(task.id);
}
