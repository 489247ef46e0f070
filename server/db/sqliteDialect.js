import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

// A prepared statement takes memory in proportion to its text.
const CACHED_CHARACTERS = 100_000;

const toBindings = (parameters) =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/**
 * Gives a function that makes a row of an array of values. better-sqlite3's own rows are slow to
 * read and copy, and hold booleans as 0 and 1.
 */
function rowMaker(columns) {
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (values) => {
    const row = { ...blank };
    columns.forEach(({ name, type }, index) => {
      const value = values[index];
      if (value !== null) row[name] = type === 'boolean' ? value === 1 : value;
    });
    return row;
  };
}

/** A statement that takes and gives real booleans. */
function withBooleans(statement) {
  const toRow = statement.reader && rowMaker(statement.raw().columns());
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(toBindings(parameters)),
    all: (parameters) => statement.all(toBindings(parameters)).map(toRow),
  };
}

/** Preparing a statement over the scoped views costs more than running it. */
function withStatementCache(connection) {
  const statements = new LRUCache({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: (statement, text) => text.length,
    // Precompiled statements number their parameters, each once and in order.
    memoMethod: (text) => withBooleans(connection.prepare(text.replace(/\$\d+/g, '?'))),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => connection.close(),
    // Tells Kysely when SQLite has rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

class LockingDriver extends SqliteDriver {
  // A writer that starts without the lock fails at once if another process writes first.
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // SQLite can roll a schema change back, so an interrupted migration need leave nothing behind.
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Kysely's SQLite dialect, made to behave as its PostgreSQL one does. */
export class TunedSqliteDialect extends SqliteDialect {
  #config;

  constructor(connect) {
    const config = { database: async () => withStatementCache(connect()) };
    super(config);
    this.#config = config;
  }

  createDriver() {
    return new LockingDriver(this.#config);
  }

  createAdapter() {
    return new TransactionalAdapter();
  }
}
