import { sql } from 'kysely';
import { writeBackup } from './file.js';
import { BATCH_ROWS, TABLES } from './tables.js';

async function* batchesOf(db, { name, baseTable, key, columns }) {
  const order = sql.join(key.map(sql.ref));
  const first = db.selectFrom(baseTable).select(columns).orderBy(order).limit(sql.lit(BATCH_ROWS));
  const after = (row) => first.where(sql`(${order}) > (${sql.join(key.map((part) => row[part]))})`);

  let rows = await first.execute();
  while (rows.length > 0) {
    yield { table: name, rows };
    rows = await after(rows.at(-1)).execute();
  }
}

async function* allBatches(db) {
  for (const table of TABLES) yield* batchesOf(db, table);
}

/** Copies one snapshot of the database to a new file. It holds up no writer. */
export const dumpTo = (database, file) =>
  database.read(null, (db) => writeBackup(file, allBatches(db)));
