import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { isLeader } from '../../rules/people.js';
import { COMPLETION_WINDOW_DAYS, completionRate, isOpen, STATUSES } from '../../rules/tasks.js';
import { forbidden } from '../errors.js';
import { inTeamOf, matching } from '../tasks/filters.js';
import { countMatching } from '../tasks/lists.js';

const byName = new Intl.Collator('en').compare;

const countPer = (db, columns, condition) =>
  db
    .selectFrom('tasks')
    .select([...columns, sql`count(*)`.as('count')])
    .where(condition)
    .groupBy(columns)
    .execute();

async function recentCompletionRate(context) {
  const since = context.now - COMPLETION_WINDOW_DAYS * millisecondsInDay;
  return completionRate({
    completed: await countMatching(context, { team: true, completedFrom: since }),
    missed: await countMatching(context, { team: true, overdue: true, dueFrom: since }),
  });
}

export async function readDashboard(context) {
  const { db, actor } = context;
  if (!isLeader(actor)) throw forbidden();

  const tallies = await countPer(db, ['assigneeId', 'status'], inTeamOf(actor));
  const late = await countPer(db, ['assigneeId'], matching(context, { team: true, overdue: true }));
  const people = await db.selectFrom('directory').select(['id', 'name', 'active']).execute();
  const ids = new Set(tallies.map((t) => t.assigneeId));
  const assignees = new Map(
    people.filter((p) => ids.has(p.id)).map((p) => [p.id, { ...p, open: 0, overdue: 0, done: 0 }])
  );
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0]));
  let overdue = 0;
  for (const tally of tallies) {
    counts[tally.status] += tally.count;
    if (isOpen(tally)) assignees.get(tally.assigneeId).open += tally.count;
    if (tally.status === 'done') assignees.get(tally.assigneeId).done = tally.count;
  }
  for (const { assigneeId, count } of late) {
    overdue += count;
    assignees.get(assigneeId).overdue = count;
  }
  return {
    counts,
    overdue,
    completionRate: await recentCompletionRate(context),
    assignees: [...assignees.values()].sort((a, b) => byName(a.name, b.name)),
  };
}
