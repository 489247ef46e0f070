import { sql } from 'kysely';
import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { columnsOf, isAfterCursor, rowLimit, toPage } from '../db/paging.js';
import { passesApartFromStatus, possibleStatuses } from './filters.js';
import { STAMP } from './jsonCache.js';
import { narrowSearch } from './search.js';

const BY_DUE = { dueAt: z.int(), id: id() };

const ORDERS = {
  due: BY_DUE,
  priority: { priorityRank: z.int32(), ...BY_DUE },
  submitted: { submissionRank: z.int(), ...BY_DUE },
};

/**
 * Finds the stamps of a page's tasks in an index alone. The index holds each status as a run that is
 * already in order, so the database merges the runs and stops when the page is full.
 */
async function findPage(context, query, order) {
  const isAhead = isAfterCursor(order, query);
  const keys = columnsOf(order);
  const columns = sql`${keys}, "updatedAt", "reminderSent"`;
  const runs = possibleStatuses(query).map(
    (status) => sql`select * from (
      select ${columns} from matching
      where status = ${sql.lit(status)} and ${isAhead} order by ${keys}
    ) run`
  );
  if (runs.length === 0) return [];

  // Candidates are fetched once, and not again for each run.
  const { rows } = await sql`
    with matching as ${query.candidateIds ? sql`materialized` : sql`not materialized`} (
      select status, ${columns} from tasks where ${passesApartFromStatus(context, query)}
    )
    select ${STAMP} as stamp from (
      ${sql.join(runs, sql` union all `)} order by ${keys} limit ${rowLimit(query)}
    ) page order by ${keys}
  `.execute(context.db);
  return rows.map(({ stamp }) => stamp);
}

/** A page whose items are the JSON of each task. */
export async function listTasks(context, query, jsonCache) {
  const order = ORDERS[query.sort];
  const stamps = await findPage(context, await narrowSearch(context, query), order);
  const tasks = await jsonCache.read(context.db, stamps);
  const { items, nextCursor } = toPage(tasks, order, query);
  return { items: items.map(({ json }) => json), nextCursor };
}
