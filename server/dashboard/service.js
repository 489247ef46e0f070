import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { isLeader } from '../../rules/people.js';
import {
  COMPLETION_WINDOW_DAYS,
  completionRate,
  OPEN_STATUSES,
  STATUSES,
} from '../../rules/tasks.js';
import { forbidden } from '../errors.js';
import { inTeamOf, tasksMatching } from '../tasks/filters.js';
import { countMatching } from '../tasks/lists.js';

const teamTallies = ({ db, actor }) => db.selectFrom('task_tallies').where(inTeamOf(actor));

const tasksIn = (statuses) => sql`coalesce(sum(${sql.join(statuses.map(sql.ref), sql` + `)}), 0)`;

const countByStatus = (context) =>
  teamTallies(context)
    .select(STATUSES.map((status) => tasksIn([status]).as(status)))
    .executeTakeFirstOrThrow();

async function countOverdueByAssignee(context) {
  const rows = await tasksMatching(context, { team: true, overdue: true })
    .select(['assigneeId', sql`count(*)`.as('overdue')])
    .groupBy('assigneeId')
    .execute();
  return new Map(rows.map(({ assigneeId, overdue }) => [assigneeId, overdue]));
}

async function listAssignees(context) {
  const workloads = teamTallies(context)
    .select(['assigneeId', tasksIn(OPEN_STATUSES).as('open'), tasksIn(['done']).as('done')])
    .groupBy('assigneeId');
  const assignees = await context.db
    .selectFrom(workloads.as('workload'))
    .innerJoin('directory', 'directory.id', 'workload.assigneeId')
    .select(['id', 'name', 'active', 'open', 'done'])
    .orderBy(sql`"foldedName", id`)
    .execute();
  const overdue = await countOverdueByAssignee(context);
  return assignees.map((assignee) => ({ ...assignee, overdue: overdue.get(assignee.id) ?? 0 }));
}

async function recentCompletionRate(context) {
  const since = context.now - COMPLETION_WINDOW_DAYS * millisecondsInDay;
  return completionRate({
    completed: await countMatching(context, { team: true, completedFrom: since }),
    missed: await countMatching(context, { team: true, overdue: true, dueFrom: since }),
  });
}

export async function readDashboard(context) {
  if (!isLeader(context.actor)) throw forbidden();
  const assignees = await listAssignees(context);
  return {
    counts: await countByStatus(context),
    overdue: assignees.reduce((sum, { overdue }) => sum + overdue, 0),
    completionRate: await recentCompletionRate(context),
    assignees,
  };
}
