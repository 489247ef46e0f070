// What must always hold, written apart from rules/ so that a mistake there cannot agree with itself.
import assert from 'node:assert/strict';

export const STATUSES = ['todo', 'in_progress', 'blocked', 'submitted', 'done', 'cancelled'];
export const ASSIGNEE_MOVES = [
  'todo > in_progress',
  'in_progress > blocked',
  'blocked > in_progress',
  'in_progress > submitted',
];
export const REVIEWER_MOVES = [
  'submitted > done',
  'submitted > in_progress',
  'done > in_progress',
  'todo > cancelled',
  'in_progress > cancelled',
  'blocked > cancelled',
  'submitted > cancelled',
  'done > cancelled',
];

const EDITABLE_FIELDS = ['title', 'instructions', 'priority', 'dueAt', 'assigneeId', 'managerId'];

const does = (user, task) => user.active && task.assigneeId === user.id;

const reviews = (user, task) =>
  user.active &&
  (user.role === 'admin' ||
    (user.role === 'manager' && task.managerId === user.id && !does(user, task)));

export const sees = (user, task) => does(user, task) || reviews(user, task);

/** Takes the result of `storedRows`. */
export function assertLegalState({ users, tasks }) {
  const byId = new Map(users.map((user) => [user.id, user]));
  const leads = (id) => byId.get(id).active && byId.get(id).role !== 'employee';
  assert.ok(users.some(({ active, role }) => active && role === 'admin'));

  for (const user of users) {
    const chain = [user.id];
    for (let id = user.supervisorId; id; id = byId.get(id).supervisorId) {
      assert.ok(leads(id) && !chain.includes(id), 'A chain of supervisors is broken or circular.');
      chain.push(id);
    }
  }
  for (const { status, ...task } of tasks) {
    assert.equal(task.completedAt !== null, status === 'done');
    if (['submitted', 'done'].includes(status)) assert.equal(task.progress, 100);
    if (['submitted', 'done', 'cancelled'].includes(status)) assert.equal(task.reopenReason, null);
    if (!['done', 'cancelled'].includes(status)) assert.ok(leads(task.managerId));
  }
}

/** Checks that the actor was allowed to make an event, and gives the fields that it sets. */
function replay(actor, task, { type, field, fromValue, toValue, text }) {
  if (type === 'comment') {
    assert.ok(sees(actor, task));
    return {};
  }
  if (type === 'progress') {
    assert.ok(does(actor, task));
    return { progress: Number(toValue) };
  }
  if (type === 'status') {
    const move = `${task.status} > ${toValue}`;
    const isReview = REVIEWER_MOVES.includes(move) && reviews(actor, task);
    assert.ok(isReview || (ASSIGNEE_MOVES.includes(move) && does(actor, task)), move);
    assert.equal(fromValue, task.status);
    if (isReview && toValue === 'in_progress') assert.match(text, /\S/);
    return { status: toValue, ...(toValue === 'submitted' && { progress: 100 }) };
  }
  assert.ok(reviews(actor, task) && task.status !== 'cancelled');
  return { [field]: field === 'dueAt' ? Date.parse(toValue) : toValue };
}

/** Checks that the events of one request by `actor` explain every change to every task. */
export function assertChangesAreLogged(actor, before, after) {
  const lastEventId = before.task_events.at(-1).id;
  for (const task of after.tasks) {
    const old = before.tasks.find(({ id }) => id === task.id);
    const events = after.task_events.filter(
      ({ id, taskId }) => id > lastEventId && taskId === task.id
    );
    const types = events.map(({ type }) => type);
    assert.ok(events.every(({ actorId }) => actorId === actor.id));
    if (!old) {
      assert.deepEqual(types, ['created']);
      continue;
    }

    const explained = Object.assign(
      { ...old },
      ...events.map((event) => replay(actor, old, event))
    );
    if (types.includes('reassigned')) {
      const assignee = before.users.find(({ id }) => id === task.assigneeId);
      explained.managerId = assignee.supervisorId ?? actor.id;
    }
    for (const field of [...EDITABLE_FIELDS, 'status', 'progress']) {
      assert.equal(task[field], explained[field], `No event explains the ${field}.`);
    }
    const isNewVersion = types.some((type) => type !== 'comment');
    assert.equal(Math.sign(task.updatedAt - old.updatedAt), Number(isNewVersion));
  }
}
