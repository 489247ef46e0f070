import { sql } from 'kysely';
import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { OPEN_STATUSES } from '../../rules/tasks.js';
import { countWhere } from '../db/conditions.js';
import { inOrder, onePage, sortKey, toPage } from '../db/paging.js';
import { isPastDue, tasksMatching } from './filters.js';
import { selectTasks } from './store.js';

const NEVER = Number.MAX_SAFE_INTEGER;
const BY_DUE = [sortKey('dueAt', z.int()), sortKey('tasks.id', id())];
const SUBMITTED_OR_LAST = {
  expression: sql`coalesce("submittedAt", ${sql.lit(NEVER)})`,
  valueIn: (task) => task.submittedAt ?? NEVER,
  schema: z.int(),
};

const ORDERS = {
  due: BY_DUE,
  priority: [sortKey('priorityRank', z.int32()), ...BY_DUE],
  submitted: [SUBMITTED_OR_LAST, ...BY_DUE],
};

export async function listTasks(context, query) {
  const order = ORDERS[query.sort];
  // The page is chosen from an index alone. Only its own rows are then read and given names.
  const ids = onePage(tasksMatching(context, query).select('id'), order, query);
  const rows = await inOrder(selectTasks(context.db).where('tasks.id', 'in', ids), order).execute();
  return toPage(rows, order, query);
}

export async function countMatching(context, filters) {
  const { total } = await tasksMatching(context, filters)
    .select(sql`count(*)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

/** The length of a list, and of those behind its Open, To review, Overdue and Blocked pills. */
export async function countTasks(context, filters) {
  const { status, overdue, completedFrom, ...shared } = filters;
  const pills = await tasksMatching(context, { ...shared, status: OPEN_STATUSES })
    .select([
      sql`count(*)`.as('open'),
      countWhere(sql`status = 'submitted'`).as('submitted'),
      countWhere(sql`status = 'blocked'`).as('blocked'),
      countWhere(isPastDue(context.now)).as('overdue'),
    ])
    .executeTakeFirstOrThrow();
  return { total: await countMatching(context, filters), ...pills };
}
