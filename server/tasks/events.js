import { sql } from 'kysely';
import { MOVES } from '../../rules/transitions.js';
import { isOneOf } from '../db/conditions.js';
import { finder, inserterFor, precompiled } from '../db/precompiled.js';
import { nameOf } from '../people/store.js';

const PEOPLE_FIELDS = ['assigneeId', 'managerId'];
const RECENT_REASONS = 5;

const asText = (field, value) => (field === 'dueAt' ? new Date(value).toISOString() : `${value}`);

/** What the log keeps of one field of `task` taking a new value. */
export const valuesOf = (task, field, value) => ({
  fromValue: asText(field, task[field]),
  toValue: asText(field, value),
});

/** One event for each field in `changes`. */
export const editEvents = (task, changes) =>
  Object.entries(changes).map(([field, value]) => ({
    type: field === 'assigneeId' ? 'reassigned' : 'edited',
    field,
    ...valuesOf(task, field, value),
  }));

const insertEvent = inserterFor('task_events');

export async function appendEvents({ db, actor }, events, { taskId, at, requestId }) {
  for (const event of events) {
    await insertEvent(db, { taskId, actorId: actor.id, at, requestId, ...event });
  }
}

const nameIfPerson = (column) =>
  sql`case when ${isOneOf('field', PEOPLE_FIELDS)} then ${nameOf(column)} end`;

const selectEvents = precompiled(
  ({ taskId, readerId }) => sql`
    select id, "taskId", "actorId", type, field, "fromValue", "toValue", text, at,
      ${nameOf('actorId')} as "actorName",
      ${nameIfPerson('fromValue')} as "fromName", ${nameIfPerson('toValue')} as "toName",
      case when "actorId" = ${readerId} then "requestId" end as "requestId"
    from task_events where "taskId" = ${taskId} order by id`
);

/** Adds `events` to a task that was just read, in place: V8 is slow to extend a spread copy. */
export async function withEvents({ db, actor }, task) {
  task.events = await selectEvents(db, { taskId: task.id, readerId: actor.id });
  return task;
}

/** An event of the actor's earlier write with this `requestId`, or undefined. */
export const findAppliedRequest = finder((requestId, db) =>
  db.selectFrom('applied_requests').selectAll().where('requestId', '=', requestId)
);

export async function listReopenReasons({ db, actor }) {
  const reasons = await db
    .selectFrom('task_events')
    .select('text')
    .where('actorId', '=', actor.id)
    .where(sql`type = 'status' and "toValue" = ${sql.lit(MOVES.reopen.to)}`)
    .where(isOneOf('fromValue', MOVES.reopen.from))
    .groupBy('text')
    .orderBy(sql`max(id)`, 'desc')
    .limit(sql.lit(RECENT_REASONS))
    .execute();
  return { items: reasons.map(({ text }) => text), nextCursor: null };
}
