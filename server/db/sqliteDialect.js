import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LruMap } from 'toad-cache';

const CACHED_STATEMENTS = 300;

const toBindings = (parameters) =>
  parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));

/** SQLite stores booleans as 0 and 1. This statement takes and gives real ones. */
function withBooleans(statement) {
  const columns = statement.reader ? statement.columns() : [];
  const flags = columns.filter(({ type }) => type === 'boolean');
  return {
    reader: statement.reader,
    run: (parameters) => statement.run(toBindings(parameters)),
    all(parameters) {
      const rows = statement.all(toBindings(parameters));
      for (const { name } of flags) {
        for (const row of rows) row[name] = row[name] === null ? null : row[name] === 1;
      }
      return rows;
    },
  };
}

/** Preparing a statement over the scoped views costs more than running it. */
function withStatementCache(connection) {
  const statements = new LruMap(CACHED_STATEMENTS);
  return {
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) {
        statement = withBooleans(connection.prepare(text));
        statements.set(text, statement);
      }
      return statement;
    },
    close: () => connection.close(),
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
