import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { isLeader } from '../../rules/people.js';
import { COMPLETION_WINDOW_DAYS, completionRate, OPEN_STATUSES } from '../../rules/tasks.js';
import { forbidden } from '../errors.js';
import { countByStatus, countMatching, talliesMatching, tasksIn } from '../tasks/counts.js';
import { tasksMatching } from '../tasks/filters.js';

const TEAM = { team: true };

function listAssignees(context) {
  const workloads = talliesMatching(context, TEAM)
    .select(['assigneeId', tasksIn(OPEN_STATUSES).as('open'), tasksIn(['done']).as('done')])
    .groupBy('assigneeId');
  const arrears = tasksMatching(context, { ...TEAM, overdue: true })
    .select(['assigneeId', sql`count(*)`.as('overdue')])
    .groupBy('assigneeId');
  return context.db
    .selectFrom(workloads.as('workload'))
    .innerJoin('directory', 'directory.id', 'workload.assigneeId')
    .leftJoin(arrears.as('arrears'), 'arrears.assigneeId', 'workload.assigneeId')
    .select(['id', 'name', 'active', 'open', 'done', sql`coalesce(overdue, 0)`.as('overdue')])
    .orderBy(sql`"foldedName", id`)
    .execute();
}

export async function readDashboard(context) {
  if (!isLeader(context.actor)) throw forbidden();
  const since = context.now - COMPLETION_WINDOW_DAYS * millisecondsInDay;
  // `overdue` implies the upper end, but without it SQLite reads on through every later due time.
  const dueSince = { dueFrom: since, dueTo: context.now };
  const assignees = await listAssignees(context);

  return {
    counts: await countByStatus(context, TEAM),
    overdue: assignees.reduce((total, { overdue }) => total + overdue, 0),
    completionRate: completionRate({
      completed: await countMatching(context, { ...TEAM, completedFrom: since }),
      missed: await countMatching(context, { ...TEAM, ...dueSince, overdue: true }),
    }),
    assignees,
  };
}
