import { MESSAGES } from './messages.js';
import { badTransition, FORBIDDEN, isAssignee, isReviewer } from './taskAccess.js';
import { OPEN_STATUSES, STATUS_LABELS } from './tasks.js';

/** Every status change there is, and whose it is to make. */
export const MOVES = {
  start: { from: ['todo'], to: 'in_progress', by: isAssignee },
  block: { from: ['in_progress'], to: 'blocked', by: isAssignee },
  resume: { from: ['blocked'], to: 'in_progress', by: isAssignee },
  submit: { from: ['in_progress'], to: 'submitted', by: isAssignee },
  approve: { from: ['submitted'], to: 'done', by: isReviewer },
  reopen: { from: ['submitted', 'done'], to: 'in_progress', by: isReviewer },
  cancel: { from: [...OPEN_STATUSES, 'done'], to: 'cancelled', by: isReviewer },
};

/** The statuses in which the work is in the hands of its assignee. */
export const WORKING_STATUSES = ['todo', 'in_progress', 'blocked'];

/** The name of the move between two statuses, or undefined when there is none. */
export const moveBetween = (from, to) =>
  Object.keys(MOVES).find((name) => MOVES[name].to === to && MOVES[name].from.includes(from));

export const canMove = (actor, task, name) =>
  MOVES[name].from.includes(task.status) && MOVES[name].by(actor, task);

function refuseStatus(actor, task, { toValue, text }) {
  const move = moveBetween(task.status, toValue);
  if (!move) {
    return badTransition(
      `A task cannot go from ${STATUS_LABELS[task.status]} to ${STATUS_LABELS[toValue]}.`
    );
  }
  if (!canMove(actor, task, move)) return FORBIDDEN;
  if (move === 'reopen' && !text?.trim()) {
    const message = MESSAGES.reasonRequired;
    return { code: 'invalid', message, fields: { text: message } };
  }
  return null;
}

function refuseProgress(actor, task) {
  if (!WORKING_STATUSES.includes(task.status)) {
    return badTransition(`Progress cannot change once a task is ${task.status}.`);
  }
  return isAssignee(actor, task) ? null : FORBIDDEN;
}

export const canSetProgress = (actor, task) => !refuseProgress(actor, task);

/** Why `actor`, who can see `task`, may not add this status, progress or comment event, or null. */
export function refuseEvent(actor, task, event) {
  if (event.type === 'status') return refuseStatus(actor, task, event);
  if (event.type === 'progress') return refuseProgress(actor, task);
  return null;
}

/** The fields of `task` that an allowed event, made at `at`, sets. */
export function effectOf(task, { type, toValue, text }, at) {
  if (type === 'comment') return {};
  if (type === 'progress') return { progress: Number(toValue) };
  const sideEffects = {
    submit: { progress: 100, submittedAt: at, reopenReason: null },
    approve: { completedAt: at },
    reopen: { completedAt: null, submittedAt: null, reopenReason: text },
    cancel: { completedAt: null, reopenReason: null },
  };
  return { status: toValue, ...sideEffects[moveBetween(task.status, toValue)] };
}
