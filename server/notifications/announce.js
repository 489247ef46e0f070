import { canSeeTask } from '../../rules/taskAccess.js';
import { FIELD_LABELS } from '../../rules/tasks.js';
import { inserterFor } from '../db/precompiled.js';
import { findColleague } from '../people/store.js';

// Starting and resuming work are not news.
const NEWS_BY_MOVE = {
  block: { type: 'blocked', to: 'managerId', did: 'is blocked on this task' },
  submit: { type: 'submitted', to: 'managerId', did: 'submitted this task for review' },
  approve: { type: 'approved', to: 'assigneeId', did: 'approved this task' },
  reopen: { type: 'reopened', to: 'assigneeId', did: 'reopened this task' },
  cancel: { type: 'changed', to: 'assigneeId', did: 'cancelled this task' },
};

const inWords = new Intl.ListFormat('en');

const insertNotification = inserterFor('sent_notifications');

/** Tells the person in the task's `to` field, if they did not do it themselves and want to hear. */
async function notify({ db, actor, now }, task, { type, to = 'assigneeId', body }) {
  const { id: taskId, title, [to]: userId } = task;
  if (userId === actor.id) return;
  const recipient = await findColleague(db, userId);
  if (!recipient.active || !recipient.notificationsEnabled || !canSeeTask(recipient, task)) return;
  await insertNotification(db, { userId, senderId: actor.id, taskId, type, title, body, at: now });
}

export function announceAssignment(context, task) {
  const body = `${context.actor.name} assigned this task to you.`;
  return notify(context, task, { type: 'assigned', body });
}

/** `task` is as it was before the edits, which is all that a former assignee may know of it. */
export async function announceEdit(context, task, edits) {
  const edited = { ...task, ...edits };
  if (edits.assigneeId) {
    const body = 'This task is no longer assigned to you.';
    await notify(context, task, { type: 'unassigned', body });
    await announceAssignment(context, edited);
  } else {
    const fields = inWords.format(Object.keys(edits).map((field) => FIELD_LABELS[field]));
    const body = `${context.actor.name} changed the ${fields}.`;
    await notify(context, edited, { type: 'changed', body });
  }
}

export async function announceMove(context, task, move, note) {
  const news = NEWS_BY_MOVE[move];
  if (!news) return;
  const body = `${context.actor.name} ${news.did}${note ? `: ${note}` : '.'}`;
  await notify(context, task, { ...news, body });
}
