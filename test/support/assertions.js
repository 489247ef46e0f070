import assert from 'node:assert/strict';

const BUSINESS_TABLES = ['organizations', 'users', 'tasks', 'task_events', 'notifications'];

export const idsOf = (rows) => rows.map(({ id }) => id);

export const assertSameRows = (actual, expected, message) =>
  assert.deepEqual(idsOf(actual).sort(), idsOf(expected).sort(), message);

/** Compares only the fields that `expected` has. */
export function assertHas(actual, expected) {
  const fields = Object.keys(expected).map((field) => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

/** Checks that a call is refused, and where `field` is given that it names just that field. */
export async function assertRefused(call, status, code, field) {
  const { body, ...response } = await call;
  assert.deepEqual([response.status, body.code], [status, code], JSON.stringify(body));
  assert.match(body.message, /\w/);
  if (field) assert.deepEqual(Object.keys(body.fields), [field]);
  return body;
}

export const assertInvalid = (call, field) => assertRefused(call, 400, 'invalid', field);

export const assertUnauthorized = (call) => assertRefused(call, 401, 'unauthorized');

export const assertForbidden = (call) => assertRefused(call, 403, 'forbidden');

/** Checks that a command fails with `message`, and gives its output. */
export async function assertFails(running, message) {
  const { exitCode, output } = await running;
  assert.equal(exitCode, 1, output);
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m, 'An operator gets a message, not a stack.');
  return output;
}

export async function assertSucceeds(running) {
  const { exitCode, output } = await running;
  assert.equal(exitCode, 0, output);
}

/** The stored rows, read past the scoped views. */
export const storedRows = (server) =>
  server.database.read(null, async (db) => {
    const rows = {};
    for (const table of BUSINESS_TABLES) {
      rows[table] = await db.selectFrom(`all_${table}`).selectAll().orderBy('id').execute();
    }
    return rows;
  });

export async function assertWritesNothing(server, action) {
  const before = await storedRows(server);
  await action();
  assert.deepEqual(await storedRows(server), before);
}
