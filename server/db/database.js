import { sql } from 'kysely';
import { OperatorError } from '../errors.js';
import { migrateToLatest, requireLatest } from './migrate.js';

/** Opens the database in `settings`. Only with `migrate` is it created or upgraded. */
export async function openDatabase({ databaseUrl, sqliteFile }, { migrate = false } = {}) {
  // The driver that is not used would still take memory.
  const engine = databaseUrl
    ? (await import('./postgres.js')).postgresEngine(databaseUrl)
    : (await import('./sqlite.js')).sqliteEngine(sqliteFile, { create: migrate });
  const { db, location, lookUp, read, write, isUnavailable } = engine;

  try {
    await (migrate ? migrateToLatest(engine) : requireLatest(engine));
  } catch (cause) {
    await db.destroy();
    const reason = cause.message || cause.code;
    throw new OperatorError(`Cannot open the database at ${location}: ${reason}`, { cause });
  }

  return {
    engineName: databaseUrl ? 'postgres' : 'sqlite',
    /** Where the data is, fit to print: it holds no password. */
    location,
    /** Outside any transaction, for tools and tests. The scoped views are empty here. */
    withoutActor: db,
    /** `lookUp(work)` runs `work(db)`, which is one read with no actor, in the cheapest way. */
    lookUp,
    /** `read(actorId, work)` runs `work(db)` on one snapshot, with the views scoped to the actor. */
    read,
    /** `write(actorId, work)` does so as the only writer, and commits unless `work` throws. */
    write,
    /** Whether an error means that the database is away or its disk is full. */
    isUnavailable,
    ping: () => sql`select 1 from all_organizations`.execute(db),
    close: () => db.destroy(),
  };
}
