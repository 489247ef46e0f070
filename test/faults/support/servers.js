import assert from 'node:assert/strict';
import path from 'node:path';
import { issuePrintedCode } from '../../../server/auth/service.js';
import { openDatabase } from '../../../server/db/database.js';
import { parseSettings } from '../../../server/settings.js';
import { assertSucceeds, storedRows } from '../../support/assertions.js';
import { createClient, ok } from '../../support/client.js';
import { DAY, iso } from '../../support/clock.js';
import { foundOrganization } from '../../support/company.js';
import { during, temporaryFolder } from '../../support/fixtures.js';
import { storageFor } from '../../support/postgres.js';
import { runCli, startServerProcess } from '../../support/serverProcess.js';

/** `doneby serve` for one test, on a new port and with the rate limit out of reach. */
export async function serve(t, { env, ...options } = {}) {
  const settings = { ...env, PORT: '0', RATE_LIMIT: '1000000' };
  const server = await during(t, startServerProcess({ env: settings, ...options }));
  // Saves starting a process for each sign-in.
  const codeFor = (email) =>
    inDatabase(server.env, (database) => issuePrintedCode({ database, clock: Date }, email));
  return { ...server, codeFor };
}

/** An office's people at `server`. `postTask(fields)` has the Admin give the Employee a task. */
export function officeAt(server, { admin, employee }) {
  const api = createClient(server.url, admin.token);
  const task = { title: 'Lock up', assigneeId: employee.id, dueAt: iso(Date.now() + 9 * DAY) };
  const postTask = (fields) => api.post('/tasks', { ...task, ...fields });
  return { server, admin: { ...admin, api }, employee, postTask };
}

/** Makes an office of an empty server: an organization with one Admin and one Employee. */
export async function staff(server) {
  const admin = await foundOrganization(server);
  const employee = await ok(admin.api.post('/users', { name: 'Eli', email: 'eli@example.com' }));
  return officeAt(server, { admin, employee });
}

export const openOffice = async (t, options) => staff(await serve(t, options));

/** The settings of a database on `engine` that Doneby has never opened. */
export async function emptyStorage(t, engine) {
  const storage = await storageFor(engine);
  t.after(() => storage?.drop());
  return { DATA_DIR: path.join(await temporaryFolder(t), 'data'), ...storage?.env };
}

/** Runs `work(database)` on the database that `env` names, beside any server that has it open. */
export async function inDatabase(env, work) {
  const database = await openDatabase(parseSettings(env));
  return work(database).finally(database.close);
}

export const runSql = (env, statement) =>
  inDatabase(env, ({ withoutActor }) => statement.execute(withoutActor));

export const rowsIn = (env) => inDatabase(env, (database) => storedRows({ database }));

export async function assertEmpty(env) {
  assert.deepEqual(Object.values(await rowsIn(env)).flat(), []);
}

export const unusedPath = async (t) => path.join(await temporaryFolder(t), 'file');

/** Gives the path of a new backup of the database that `env` names. */
export async function backUp(t, env) {
  const file = await unusedPath(t);
  await assertSucceeds(runCli(['backup', file], { env }));
  return file;
}

export const restore = (file, env) => runCli(['restore', file], { env });
