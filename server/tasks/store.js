import { sql } from 'kysely';
import { OPEN_STATUSES, PRIORITIES } from '../../rules/tasks.js';
import { foldText } from '../../rules/text.js';
import { isAmong, isOneOf } from '../db/conditions.js';
import { finder, inserterFor, precompiled } from '../db/precompiled.js';
import { forbidden, notFound } from '../errors.js';

export const END_OF_TIME = Number.MAX_SAFE_INTEGER;

export const priorityRank = (priority) => PRIORITIES.indexOf(priority);

/** Adds the columns that lists search and sort by. */
export const toColumns = (fields) => ({
  ...fields,
  ...(fields.title && { foldedTitle: foldText(fields.title) }),
  ...(fields.priority && { priorityRank: priorityRank(fields.priority) }),
  ...('submittedAt' in fields && { submissionRank: fields.submittedAt ?? END_OF_TIME }),
});

const withNames = (condition) => sql`
  select tasks.*, assignee.name as "assigneeName", assignee.active as "assigneeActive",
    creator.name as "creatorName"
  from tasks
  join directory assignee on assignee.id = "assigneeId"
  join directory creator on creator.id = "createdBy"
  where ${condition}`;

const findTask = finder((id) => withNames(sql`tasks.id = ${id}`));

/** Those of the tasks that are in the actor's scope, with the names of their people. */
export async function findTasks(db, ids) {
  if (ids.length === 0) return [];
  return (await withNames(isAmong('tasks.id', ids)).execute(db)).rows;
}

/** A task in the actor's scope. Throws 403 for someone else's, and 404 for one that is gone. */
export async function requireTask(db, id) {
  const task = await findTask(db, id);
  if (task) return task;
  const exists = await db
    .selectFrom('task_ids')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  throw exists ? forbidden() : notFound('This task does not exist. It may have been deleted.');
}

/** The open tasks whose columns have the values in `match`. */
export const findOpenTasks = (db, match) =>
  db
    .selectFrom('tasks')
    .select(['id', 'managerId', 'updatedAt'])
    .where((eb) => eb.and(match))
    .where(isOneOf('status', OPEN_STATUSES))
    .execute();

const insertRow = inserterFor('tasks');

export const insertTask = (db, task) => insertRow(db, toColumns(task));

const updateRow = precompiled(({ id, ...columns }, db) =>
  db.updateTable('tasks').set(columns).where('id', '=', id)
);

/** Sets the other fields of the task with this `id`. */
export const saveTask = (db, fields) => updateRow(db, toColumns(fields));

/** Its events and notifications go with it. */
export const eraseTask = (db, id) => db.deleteFrom('tasks').where('id', '=', id).execute();
