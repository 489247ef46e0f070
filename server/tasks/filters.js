import { sql } from 'kysely';
import { OPEN_STATUSES, STATUSES } from '../../rules/tasks.js';
import { allOf, contains, isAmong, isOneOf } from '../db/conditions.js';
import { END_OF_TIME, priorityRank } from './store.js';

/** The views already guard this. Saying it again lets the planner pick the role's index. */
function inScopeOf({ id, role }) {
  if (role === 'admin') return undefined;
  const assigned = sql`"assigneeId" = ${id}`;
  return role === 'manager' ? sql`("managerId" = ${id} or ${assigned})` : assigned;
}

/** The tasks that the actor reviews, which are those that their Dashboard counts. */
const inTeamOf = ({ id, role }) =>
  role !== 'admin' && sql`"managerId" = ${id} and "assigneeId" <> ${id}`;

/** Both ends are always given, because the planner takes a range with one end to be wide. */
const isWithin = (column, from, to) =>
  (from ?? to) !== undefined &&
  sql`${sql.ref(column)} between ${from ?? 0} and ${to ?? END_OF_TIME}`;

// A task passes the filters when its status, its people and its details do. Lists and counts are
// built from the same three parts, so they always agree.

export const possibleStatuses = ({ status = STATUSES, overdue, assigneeInactive, completedFrom }) =>
  (overdue || assigneeInactive ? OPEN_STATUSES : STATUSES)
    .filter((value) => status.includes(value))
    .filter((value) => completedFrom === undefined || value === 'done');

export const peopleConditions = ({ actor }, { team, assigneeId, managerId, assigneeInactive }) => [
  team ? inTeamOf(actor) : inScopeOf(actor),
  assigneeId && sql`"assigneeId" = ${assigneeId}`,
  managerId && sql`"managerId" = ${managerId}`,
  assigneeInactive && sql`"assigneeId" in (select id from directory where not active)`,
];

export const detailConditions = ({ now }, filters) => [
  filters.priority && isOneOf('priorityRank', filters.priority.map(priorityRank)),
  filters.overdue && sql`"dueAt" < ${now}`,
  isWithin('dueAt', filters.dueFrom, filters.dueTo),
  // Completing a task updates it, so one index serves both times.
  isWithin('updatedAt', filters.updatedFrom ?? filters.completedFrom),
  isWithin('completedAt', filters.completedFrom),
  filters.q && contains('foldedTitle', filters.q),
  filters.candidateIds && isAmong('id', filters.candidateIds),
];

export const passesApartFromStatus = (context, filters) =>
  allOf(...peopleConditions(context, filters), ...detailConditions(context, filters));

export const tasksMatching = (context, filters) =>
  context.db
    .selectFrom('tasks')
    .where(isOneOf('status', possibleStatuses(filters)))
    .where(passesApartFromStatus(context, filters));
