import { sql } from 'kysely';
import { OPEN_STATUSES, STATUSES } from '../../rules/tasks.js';
import { allOf } from '../db/conditions.js';
import { detailConditions, peopleConditions, possibleStatuses, tasksMatching } from './filters.js';
import { narrowSearch } from './search.js';

/** The tallies of the people that `filters` select. */
export const talliesMatching = (context, filters) =>
  context.db.selectFrom('task_tallies').where(allOf(...peopleConditions(context, filters)));

/** Adds up tallies. */
export const tasksIn = (statuses) =>
  sql`coalesce(sum(${sql.join(statuses.map(sql.ref), sql` + `)}), 0)`;

/** `{ status: count }` for the tasks that pass `filters`. A status with none may be left out. */
export async function countByStatus(context, filters) {
  const statuses = possibleStatuses(filters);
  if (statuses.length === 0) return {};

  // Tallies spare reading the tasks, but know only their people and status.
  if (!detailConditions(context, filters).some(Boolean)) {
    return talliesMatching(context, filters)
      .select(statuses.map((status) => tasksIn([status]).as(status)))
      .executeTakeFirstOrThrow();
  }
  const rows = await tasksMatching(context, filters)
    .select(['status', sql`count(*)`.as('count')])
    .groupBy('status')
    .execute();
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

const sumOf = (counts, statuses) =>
  statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0);

export const countMatching = async (context, filters) =>
  sumOf(await countByStatus(context, filters), STATUSES);

/** The length of a list, and of those behind its Open, To review, Overdue and Blocked pills. */
export async function countTasks(context, query) {
  const filters = await narrowSearch(context, query);
  const { status = STATUSES, overdue, completedFrom, ...shared } = filters;
  // A list that differs from the pills only by status is counted in the same pass.
  const isByStatus = !overdue && completedFrom === undefined;
  const counts = await countByStatus(context, {
    ...shared,
    status: isByStatus ? [...OPEN_STATUSES, ...status] : OPEN_STATUSES,
  });
  return {
    total: isByStatus ? sumOf(counts, status) : await countMatching(context, filters),
    open: sumOf(counts, OPEN_STATUSES),
    submitted: sumOf(counts, ['submitted']),
    blocked: sumOf(counts, ['blocked']),
    overdue: await countMatching(context, { ...shared, overdue: true }),
  };
}
