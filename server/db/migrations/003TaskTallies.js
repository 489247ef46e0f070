import { taskInScope } from './002ScopedViews.js';
import { runStatements } from './runStatements.js';

// The number of tasks in each status, for each pair of assignee and manager. Without it, all-time
// counts would read every task there has ever been. Only the triggers below write to it, so it is
// always exact, and a copy of the database rebuilds it from the tasks.

const STATUSES = ['todo', 'in_progress', 'blocked', 'submitted', 'done', 'cancelled'];

const perStatus = (format) => STATUSES.map(format).join(', ');

const add = (amount, task) => `
  insert into all_task_tallies values (
    ${task}."assigneeId", ${task}."managerId",
    ${perStatus((status) => `case ${task}.status when '${status}' then ${amount} else 0 end`)}
  )
  on conflict ("assigneeId", "managerId") do update
  set ${perStatus((status) => `${status} = all_task_tallies.${status} + excluded.${status}`)}`;

const COUNTS_ELSEWHERE = `(old."assigneeId", old."managerId", old.status)
  <> (new."assigneeId", new."managerId", new.status)`;

export function createTaskTallies(db, { key, afterEachRow }) {
  const tallyOn = (operation, statements, when = 'true') =>
    afterEachRow({ name: `tally_${operation}`, table: 'all_tasks', operation, when, statements });

  return runStatements(db, [
    `create table all_task_tallies (
      "assigneeId" ${key} not null,
      "managerId" ${key} not null,
      ${perStatus((status) => `${status} integer not null`)},
      primary key ("assigneeId", "managerId")
    )`,
    `create index tallies_by_manager on all_task_tallies ("managerId", "assigneeId")`,
    ...tallyOn('insert', [add(1, 'new')]),
    ...tallyOn('update', [add(-1, 'old'), add(1, 'new')], COUNTS_ELSEWHERE),
    ...tallyOn('delete', [add(-1, 'old')]),
    `create view task_tallies as
      select tally.* from actor cross join all_task_tallies tally
      where ${STATUSES.join(' + ')} > 0 and (${taskInScope('tally')})`,
  ]);
}
