import { sql } from 'kysely';
import { needsSetup, voidSetupCodes } from '../auth/setup.js';
import { OperatorError } from '../errors.js';
import { readBackup } from './file.js';
import { BATCH_ROWS, TABLES } from './tables.js';

const SET_LAST_ID = {
  async sqlite(db, table, id) {
    await db.deleteFrom('sqlite_sequence').where('name', '=', table).execute();
    await db.insertInto('sqlite_sequence').values({ name: table, seq: id }).execute();
  },
  async postgres(db, table, id) {
    await sql`select setval(pg_get_serial_sequence(${table}, 'id'), ${id})`.execute(db);
  },
};

/**
 * Devices ask for what follows the last id that they saw, which may be later than the backup. Ids
 * are used up more slowly than milliseconds pass, so carrying on from the time clears them all.
 */
async function skipUsedIds(db, engineName) {
  for (const { baseTable } of TABLES.filter(({ numbered }) => numbered)) {
    const { last } = await db
      .selectFrom(baseTable)
      .select(sql`coalesce(max(id), 0)`.as('last'))
      .executeTakeFirstOrThrow();
    await SET_LAST_ID[engineName](db, baseTable, Math.max(last, Date.now()));
  }
}

async function* inBatches(records) {
  let batch;
  for await (const { table, row } of records) {
    if (table !== batch?.table || batch.rows.length === BATCH_ROWS) {
      if (batch) yield batch;
      batch = { table, rows: [] };
    }
    batch.rows.push(row);
  }
  if (batch) yield batch;
}

function insertBatch(db, { table, rows }) {
  const { baseTable, withDerived } = TABLES.find(({ name }) => name === table);
  return db.insertInto(baseTable).values(rows.map(withDerived)).execute();
}

/** Fills a database that has no organization with all of a backup, or with none of it. */
export const loadFrom = (database, file) =>
  database.write(null, async (db) => {
    if (!(await needsSetup(db))) {
      throw new OperatorError(
        `The database at ${database.location} already has data. Restore into an empty one.`
      );
    }
    await voidSetupCodes(db);
    for await (const batch of inBatches(readBackup(file))) await insertBatch(db, batch);
    await skipUsedIds(db, database.engineName);
  });
