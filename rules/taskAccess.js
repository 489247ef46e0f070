import { MESSAGES } from './messages.js';

// A refusal is `{ code, message }`, the body of an API error. Null means "allowed".
export const FORBIDDEN = { code: 'forbidden', message: MESSAGES.forbidden };
export const badTransition = (message) => ({ code: 'bad_transition', message });

export const isAssignee = (actor, task) => task.assigneeId === actor.id;

/** A Manager never reviews their own task; an Admin may. */
export const isReviewer = (actor, task) =>
  actor.role === 'admin' ||
  (actor.role === 'manager' && task.managerId === actor.id && !isAssignee(actor, task));

export const canSeeTask = (actor, task) => isAssignee(actor, task) || isReviewer(actor, task);

export const canAssignTo = (actor, person) =>
  Boolean(person.active) &&
  (actor.role === 'admin' ||
    (actor.role === 'manager' && person.role === 'employee' && person.supervisorId === actor.id));

/** Who manages a task that `actor` assigns to `assignee`. */
export const managerIdFor = (actor, assignee) => assignee.supervisorId ?? actor.id;

export const canDeleteTask = (actor, task, org) =>
  isReviewer(actor, task) && (actor.role === 'admin' || Boolean(org.managerCanDeleteTasks));

export const mustReopenToReassign = (task) => ['submitted', 'done'].includes(task.status);

/** Why `actor` may not change the named fields of `task`, or null. */
export function refuseEdit(actor, task, changedFields = []) {
  if (!isReviewer(actor, task)) return FORBIDDEN;
  if (task.status === 'cancelled') return badTransition('A cancelled task cannot be edited.');
  if (changedFields.includes('assigneeId') && mustReopenToReassign(task)) {
    return badTransition('Reopen this task before you reassign it.');
  }
  return null;
}

export const canEditTask = (actor, task) => !refuseEdit(actor, task);
