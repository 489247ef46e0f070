import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { isLeader } from '../../rules/people.js';
import { COMPLETION_WINDOW_DAYS, completionRate, OPEN_STATUSES } from '../../rules/tasks.js';
import { forbidden } from '../errors.js';
import { countByStatus, countMatching, talliesMatching, tasksIn } from '../tasks/counts.js';
import { tasksMatching } from '../tasks/filters.js';

const TEAM = { team: true };

const totalOf = (rows, column) => rows.reduce((total, row) => total + row[column], 0);

/** Each assignee's overdue tasks, and how many of those were `missed` at `since` or later. */
const countOverdue = (context, since) =>
  tasksMatching(context, { ...TEAM, overdue: true })
    .select([
      'assigneeId',
      sql`count(*)`.as('overdue'),
      sql`count(*) filter (where "dueAt" >= ${since})`.as('missed'),
    ])
    .groupBy('assigneeId')
    .execute();

function listAssignees(context) {
  const workloads = talliesMatching(context, TEAM)
    .select(['assigneeId', tasksIn(OPEN_STATUSES).as('open'), tasksIn(['done']).as('done')])
    .groupBy('assigneeId');
  return context.db
    .selectFrom(workloads.as('workload'))
    .innerJoin('directory', 'directory.id', 'workload.assigneeId')
    .select(['id', 'name', 'active', 'open', 'done'])
    .orderBy(sql`"foldedName", id`)
    .execute();
}

export async function readDashboard(context) {
  if (!isLeader(context.actor)) throw forbidden();
  const since = context.now - COMPLETION_WINDOW_DAYS * millisecondsInDay;
  const late = await countOverdue(context, since);
  const overdueById = new Map(late.map(({ assigneeId, overdue }) => [assigneeId, overdue]));
  const assignees = await listAssignees(context);

  return {
    counts: await countByStatus(context, TEAM),
    overdue: totalOf(late, 'overdue'),
    completionRate: completionRate({
      completed: await countMatching(context, { ...TEAM, completedFrom: since }),
      missed: totalOf(late, 'missed'),
    }),
    assignees: assignees.map((person) => ({ ...person, overdue: overdueById.get(person.id) ?? 0 })),
  };
}
