import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely } from 'kysely';
import { sharedTransactions } from './sharedTransactions.js';
import { TunedSqliteDialect } from './sqliteDialect.js';

const UNAVAILABLE_CODES = /^SQLITE_(BUSY|CANTOPEN|FULL|IOERR|NOMEM|READONLY)/;

function createPrivateFile(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, '', { flag: 'a', mode: 0o600 });
}

function connect(file, create) {
  if (file !== ':memory:' && !existsSync(file)) {
    if (!create) throw new Error('there is no such file. Check DATA_DIR.');
    createPrivateFile(file);
  }
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Else the undo log of a write spills into a new temporary file.
  connection.pragma('temp_store = MEMORY');
  // Copying the log back every 100 MB, not every 4, writes a busy page once instead of many times.
  connection.pragma('wal_autocheckpoint = 25000');
  // The system caches the file too, so the driver's default of 16 MB gains little.
  connection.pragma('cache_size = -6000');
  return connection;
}

const block = (statements) => `begin ${statements.join('; ')}; end`;

/** Triggers that stand in for PostgreSQL's updatable views and their `WITH CHECK OPTION`. */
function writableView({ name, table, columns, primaryKey, allows }) {
  const list = (names, format, separator = ', ') =>
    names.map((column) => format(`"${column}"`)).join(separator);
  const trigger = (operation, ...statements) =>
    `create trigger ${name}_${operation} instead of ${operation} on ${name} ${block(statements)}`;

  const check = `select raise(abort, 'new row violates check option for view "${name}"')
    where (${allows('new')}) is not true`;
  const sameRow = list(primaryKey, (column) => `${column} = old.${column}`, ' and ');
  // Setting a key, even to its own value, makes SQLite search every table that refers to it.
  const changeable = columns.filter((column) => !primaryKey.includes(column));
  const assignments = list(changeable, (column) => `${column} = new.${column}`);
  const values = list(columns, (column) => `new.${column}`);

  return [
    `create view ${name} as select * from ${table} where ${allows(table)}`,
    trigger('insert', check, `insert into ${table} values (${values})`),
    trigger('update', check, `update ${table} set ${assignments} where ${sameRow}`),
    trigger('delete', `delete from ${table} where ${sameRow}`),
  ];
}

const afterEachRow = ({ name, table, operation, when, statements }) => [
  `create trigger ${name} after ${operation} on ${table} when ${when} ${block(statements)}`,
];

/**
 * SQLite gathers no statistics by itself, and fixed ones give every installation the same plans.
 * `noskipscan` keeps it from using an index whose first key the query leaves open.
 */
const assumeStatistics = ({ table, index, rowCounts }) => [
  // The first of these creates the table of statistics, and the second loads it.
  'analyze sqlite_schema',
  `insert into sqlite_stat1 values ('${table}', '${index}', '${rowCounts.join(' ')} noskipscan')`,
  'analyze sqlite_schema',
];

export function sqliteEngine(file, { create }) {
  // There is one connection, and a transaction holds it from start to end.
  let currentActorId = null;
  const dialect = new TunedSqliteDialect(() =>
    connect(file, create).function('actor_id', { deterministic: true }, () => currentActorId)
  );
  const db = new Kysely({ dialect });

  const { read, write } = sharedTransactions(db);

  const actingAs = (actorId, work) => async (transaction) => {
    currentActorId = actorId;
    try {
      return await work(transaction);
    } finally {
      currentActorId = null;
    }
  };

  return {
    db,
    location: file,
    lookUp: read,
    read: (actorId, work) => read(actingAs(actorId, work)),
    write: (actorId, work) => write(actingAs(actorId, work)),
    isUnavailable: (error) => UNAVAILABLE_CODES.test(error.code),
    ddl: {
      key: 'text',
      serialPrimaryKey: 'integer primary key autoincrement',
      functions: [],
      hasFts5: true,
      writableView,
      afterEachRow,
      assumeStatistics,
    },
  };
}
