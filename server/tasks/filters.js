import { sql } from 'kysely';
import { OPEN_STATUSES, PRIORITIES, STATUSES } from '../../rules/tasks.js';
import { allOf, contains, isOneOf } from '../db/conditions.js';
import { priorityRank } from './store.js';

export const isPastDue = (now) => sql`"dueAt" < ${now}`;

/** The `tasks` view already guards this. Saying it again lets the planner pick the role's index. */
function inScopeOf({ id, role }) {
  if (role === 'admin') return undefined;
  const assigned = sql`"assigneeId" = ${id}`;
  return role === 'manager' ? sql`("managerId" = ${id} or ${assigned})` : assigned;
}

/** The tasks that the actor reviews, which are those that their Dashboard counts. */
export const inTeamOf = ({ id, role }) =>
  role === 'admin' ? sql`true` : sql`("managerId" = ${id} and "assigneeId" <> ${id})`;

function possibleStatuses({ status = STATUSES, overdue, assigneeInactive, completedFrom }) {
  return status
    .filter((value) => !(overdue || assigneeInactive) || OPEN_STATUSES.includes(value))
    .filter((value) => completedFrom === undefined || value === 'done');
}

const compare = (column, operator, value) =>
  value !== undefined && sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`;

/**
 * The indexes reach due order only through status and priority, so both are listed even when any
 * will do. The priority sort is the indexes' own order, and its cursor seeks best with no list.
 */
function hasPriority({ priority, sort }) {
  if (!priority && sort === 'priority') return undefined;
  return isOneOf('priorityRank', (priority ?? PRIORITIES).map(priorityRank));
}

function matching({ actor, now }, filters) {
  const statuses = possibleStatuses(filters);
  if (statuses.length === 0) return sql`false`;
  return allOf(
    filters.team ? inTeamOf(actor) : inScopeOf(actor),
    isOneOf('status', statuses),
    hasPriority(filters),
    compare('assigneeId', '=', filters.assigneeId),
    compare('managerId', '=', filters.managerId),
    compare('dueAt', '>=', filters.dueFrom),
    compare('dueAt', '<=', filters.dueTo),
    compare('updatedAt', '>=', filters.updatedFrom),
    compare('completedAt', '>=', filters.completedFrom),
    filters.overdue && isPastDue(now),
    filters.assigneeInactive && sql`"assigneeId" in (select id from directory where not active)`,
    filters.q && contains('foldedTitle', filters.q)
  );
}

/** The tasks that pass `filters`. Lists and counts share this, so they always agree. */
export const tasksMatching = (context, filters) =>
  context.db.selectFrom('tasks').where(matching(context, filters));
