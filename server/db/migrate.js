import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { createTables } from './migrations/001Tables.js';
import { createScopedViews } from './migrations/002ScopedViews.js';
import { createTaskTallies } from './migrations/003TaskTallies.js';
import { createTitleIndex } from './migrations/004TitleIndex.js';

// A released migration never changes. Each takes a transaction and the engine's own DDL.
const MIGRATIONS = {
  '001-tables': createTables,
  '002-scoped-views': createScopedViews,
  '003-task-tallies': createTaskTallies,
  '004-title-index': createTitleIndex,
};

async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];

  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  if (applied.some(({ name }) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new Error('it comes from a newer release of Doneby. Upgrade Doneby to use it.');
  }
  return applied;
}

const isLatest = async (db) =>
  (await appliedMigrations(db)).length === Object.keys(MIGRATIONS).length;

export async function requireLatest({ db }) {
  if (!(await isLatest(db))) {
    throw new Error('it is not set up for this release. Run `doneby serve` first.');
  }
}

/** Applies what is missing in one transaction. Processes that start together take turns. */
export async function migrateToLatest({ db, ddl }) {
  if (await isLatest(db)) return;

  const migrations = Object.entries(MIGRATIONS).map(([name, migration]) => [
    name,
    { up: (transaction) => migration(transaction, ddl) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
