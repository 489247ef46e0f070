import { MESSAGES } from '../../rules/messages.js';
import { canSupervise, isLeader } from '../../rules/people.js';
import {
  canAssignTo,
  canDeleteTask,
  isReviewer,
  managerIdFor,
  refuseEdit,
} from '../../rules/taskAccess.js';
import { effectOf, moveBetween, refuseEvent } from '../../rules/transitions.js';
import { enforce, forbidden, refusedField } from '../errors.js';
import { announceAssignment, announceEdit, announceMove } from '../notifications/announce.js';
import { readOrg } from '../org/service.js';
import { findColleague, findPerson } from '../people/store.js';
import { changesTo, idAt, isEmpty } from '../records.js';
import { appendEvents, editEvents, valuesOf, withEvents } from './events.js';
import { eraseTask, findOpenTasks, insertTask, requireTask } from './store.js';
import { answerFor, answerIfRepeated, requireVersion, saveVersion } from './writes.js';

/** The fields that assigning a task to this person sets. */
async function assignmentTo({ db, actor }, assigneeId) {
  const assignee = await findPerson(db, assigneeId);
  if (assignee && canAssignTo(actor, assignee)) {
    return { assigneeId, managerId: managerIdFor(actor, assignee), reminderSent: false };
  }
  const message =
    assignee?.active === false
      ? `${assignee.name} is disabled. Choose someone else.`
      : 'You cannot assign tasks to this person. Choose someone in your team.';
  throw refusedField('bad_assignee', 'assigneeId', message);
}

/** A closed task stays with a manager who has stepped down, until it is reopened. */
async function replacementManager({ db, actor }, task) {
  if (canSupervise(await findColleague(db, task.managerId))) return {};
  return { managerId: managerIdFor(actor, await findPerson(db, task.assigneeId)) };
}

export const readTask = async (context, taskId) =>
  withEvents(context, await requireTask(context.db, taskId));

export async function createTask(context, { requestId, ...fields }) {
  const { db, actor, now } = context;
  if (!isLeader(actor)) throw forbidden();
  const repeated = await answerIfRepeated(context, requestId, { types: ['created'] });
  if (repeated) return repeated;
  if (fields.dueAt <= now) throw refusedField('invalid', 'dueAt', MESSAGES.dueInPast);

  const task = {
    ...fields,
    ...(await assignmentTo(context, fields.assigneeId)),
    id: idAt(now),
    orgId: actor.orgId,
    status: 'todo',
    progress: 0,
    createdBy: actor.id,
    createdAt: now,
    updatedAt: now,
    submittedAt: null,
  };
  await insertTask(db, task);
  await appendEvents(context, [{ type: 'created' }], { taskId: task.id, at: now, requestId });
  await announceAssignment(context, task);
  return answerFor(context, task.id, now);
}

export async function editTask(context, taskId, { updatedAt, requestId, ...fields }) {
  const task = await requireTask(context.db, taskId);
  const types = ['edited', 'reassigned'];
  const repeated = await answerIfRepeated(context, requestId, { types, taskId });
  if (repeated) return repeated;
  await requireVersion(context, task, updatedAt);

  if (!isReviewer(context.actor, task)) throw forbidden();
  const edits = changesTo(task, fields);
  const assignment = edits.assigneeId && (await assignmentTo(context, edits.assigneeId));
  enforce(refuseEdit(context.actor, task, Object.keys(edits)));
  if (isEmpty(edits)) return answerFor(context, taskId, task.updatedAt);

  const appliedAt = await saveVersion(context, task, {
    changes: { ...edits, ...assignment, ...('dueAt' in edits && { reminderSent: false }) },
    events: editEvents(task, edits),
    requestId,
  });
  await announceEdit(context, task, edits);
  return answerFor(context, taskId, appliedAt);
}

/** Applies a status or progress event, and gives the version that it leaves the task at. */
async function advance(context, task, { updatedAt, requestId, ...event }) {
  const { type, toValue, text } = event;
  await requireVersion(context, task, updatedAt);
  enforce(refuseEvent(context.actor, task, event));
  if (type === 'progress' && toValue === task.progress && !text) return task.updatedAt;

  const move = type === 'status' && moveBetween(task.status, toValue);
  const handOver = move === 'reopen' ? await replacementManager(context, task) : {};
  const appliedAt = await saveVersion(context, task, {
    changes: { ...handOver, ...effectOf(task, event, context.now) },
    events: [...editEvents(task, handOver), { type, text, ...valuesOf(task, type, toValue) }],
    requestId,
  });
  if (move) await announceMove(context, task, move, text);
  return appliedAt;
}

export async function addEvent(context, taskId, event) {
  const { type, text, requestId } = event;
  const task = await requireTask(context.db, taskId);
  const repeated = await answerIfRepeated(context, requestId, { types: [type], taskId });
  if (repeated) return repeated;
  if (type !== 'comment') return answerFor(context, taskId, await advance(context, task, event));

  await appendEvents(context, [{ type, text }], { taskId, at: context.now, requestId });
  return answerFor(context, taskId, null);
}

export async function removeTask(context, taskId, { updatedAt }) {
  const task = await requireTask(context.db, taskId);
  if (updatedAt !== undefined) await requireVersion(context, task, updatedAt);
  if (!canDeleteTask(context.actor, task, await readOrg(context))) throw forbidden();
  await eraseTask(context.db, taskId);
}

/** Makes `managerId` the manager of the open tasks in `match`, and logs it on each. */
export async function handOverOpenTasks(context, match, managerId) {
  const tasks = await findOpenTasks(context.db, match);
  const changes = { managerId };
  for (const task of tasks.filter((candidate) => candidate.managerId !== managerId)) {
    await saveVersion(context, task, { changes, events: editEvents(task, changes) });
  }
}
