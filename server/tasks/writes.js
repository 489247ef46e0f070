import { MESSAGES } from '../../rules/messages.js';
import { ApiError, refusedField } from '../errors.js';
import { appendEvents, findAppliedRequest, withEvents } from './events.js';
import { requireTask, saveTask } from './store.js';

// The steps that every write to a task shares. They are taken in the order scope, repeat, version,
// rules: a conflict must not show a task to an outsider, nor refuse a write that already landed.

/** The task as it now is, with the version that the caller's own write produced. */
export async function answerFor(context, taskId, appliedAt) {
  const task = await requireTask(context.db, taskId);
  task.appliedAt = appliedAt;
  return withEvents(context, task);
}

/**
 * The answer to a write that was applied before, or null for a new one. The earlier write must
 * have logged one of `types`, on `taskId` where that is known.
 */
export async function answerIfRepeated(context, requestId, { types, taskId }) {
  const earlier = requestId && (await findAppliedRequest(context.db, requestId));
  if (!earlier) return null;
  if (!types.includes(earlier.type) || (taskId && taskId !== earlier.taskId)) {
    throw refusedField('invalid', 'requestId', 'This id was already used for a different write.');
  }
  return answerFor(context, earlier.taskId, earlier.type === 'comment' ? null : earlier.at);
}

export async function requireVersion(context, task, updatedAt) {
  if (updatedAt === task.updatedAt) return;
  const current = await withEvents(context, task);
  throw new ApiError({ code: 'conflict', message: MESSAGES.conflict, task: current });
}

/** Saves `changes` together with the events that explain them, and gives the new `updatedAt`. */
export async function saveVersion(context, task, { changes, events, requestId }) {
  // Grows even within one millisecond, or when the clock is set back.
  const updatedAt = Math.max(context.now, task.updatedAt + 1);
  await saveTask(context.db, { id: task.id, updatedAt, ...changes });
  await appendEvents(context, events, { taskId: task.id, at: updatedAt, requestId });
  return updatedAt;
}
