import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';

// Never connects. It only writes statements, in the form that both engines accept.
const writer = new Kysely({ dialect: new PostgresDialect({}) });

/**
 * For the statements of everyday requests, which take Kysely longer to build than SQLite to run.
 * Gives `(db, values) => rows`. `build(slots, writer)` is called once for each set of keys in
 * `values`, with a slot in place of each value, so it must bind nothing but slots.
 */
export function precompiled(build) {
  const statementByKeys = new Map();

  function compile(keys) {
    const slots = Object.fromEntries(keys.map((key) => [key, key]));
    const statement = build(slots, writer).compile(writer);
    statementByKeys.set(keys.join(), statement);
    return statement;
  }

  return async (db, values) => {
    const keys = Object.keys(values);
    const { sql, parameters: slots } = statementByKeys.get(keys.join()) ?? compile(keys);
    const parameters = slots.map((key) => values[key] ?? null);
    return (await db.executeQuery(CompiledQuery.raw(sql, parameters))).rows;
  };
}

/** Gives `(db, row)`, which inserts the row. */
export const inserterFor = (view) => precompiled((row, db) => db.insertInto(view).values(row));

/** Gives `(db, key) => row or undefined`, for a statement made by `build(keySlot, writer)`. */
export function finder(build) {
  const select = precompiled(({ key }, db) => build(key, db));
  return async (db, key) => (await select(db, { key }))[0];
}
