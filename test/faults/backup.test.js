import assert from 'node:assert/strict';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { TABLES } from '../../server/backup/tables.js';
import { assertFails, assertSucceeds } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { openServer } from '../support/fixtures.js';
import { DEFAULT_ENGINE } from '../support/postgres.js';
import { runCli } from '../support/serverProcess.js';
import { fillWithSampleWork } from './support/sampleWork.js';
import {
  backUp,
  emptyStorage,
  inDatabase,
  officeAt,
  openOffice,
  restore,
  rowsIn,
  serve,
  unusedPath,
} from './support/servers.js';
import { assertHoldsWrites, writeDuring } from './support/workload.js';

const ENGINES = new Set(['sqlite', DEFAULT_ENGINE]);

const SHORT_LIVED_TABLES = ['all_attempts', 'all_setup_codes', 'all_sign_in_codes'];
const TITLE_INDEX_TABLES = [
  'all_titles',
  ...['', '_config', '_data', '_docsize', '_idx'].map((part) => `all_title_trigrams${part}`),
];
const DERIVED_TABLES = [
  'all_directory_version',
  'all_task_tallies',
  ...(DEFAULT_ENGINE === 'sqlite' ? TITLE_INDEX_TABLES : []),
];

/** Every column of every copied table, the derived ones included. */
const copiedRowsIn = (env) =>
  inDatabase(env, ({ withoutActor: db }) =>
    Promise.all(
      TABLES.map(
        async ({ baseTable }) => new Set(await db.selectFrom(baseTable).selectAll().execute())
      )
    )
  );

test('each table is either in a backup or known to be left out', async (t) => {
  const { database } = await openServer(t);
  const names = (await database.withoutActor.introspection.getTables()).map(({ name }) => name);

  assert.deepEqual(
    new Set(names.filter((name) => name.startsWith('all_'))),
    new Set([...TABLES.map(({ baseTable }) => baseTable), ...SHORT_LIVED_TABLES, ...DERIVED_TABLES])
  );
});

test(`every row and figure survives a move to ${[...ENGINES].join(' and back to ')}`, async (t) => {
  let server = await serve(t);
  const company = await fillWithSampleWork(server);
  const readDashboard = () => ok(officeAt(server, company).admin.api.get('/dashboard'));
  const dashboard = await readDashboard();
  const rows = await copiedRowsIn(server.env);
  assert.ok(rows.every((table) => table.size > 0));

  for (const engine of ENGINES) {
    const env = await emptyStorage(t, engine);
    await assertSucceeds(restore(await backUp(t, server.env), env));
    assert.deepEqual(await copiedRowsIn(env), rows);

    server = await serve(t, { engine, env });
    assert.deepEqual(await readDashboard(), dashboard);
  }
});

for (const engine of ENGINES) {
  test(`a backup of ${engine} under load restores whole into ${DEFAULT_ENGINE}`, async (t) => {
    const office = await openOffice(t, { engine });
    const file = await unusedPath(t);
    const env = await emptyStorage(t);
    const after = 300;

    const acknowledged = await writeDuring(office, { after }, () =>
      assertSucceeds(office.server.run('backup', file))
    );
    await assertSucceeds(restore(file, env));

    assertHoldsWrites(await rowsIn(env), acknowledged.slice(0, after));
  });
}

test('a backup is for its owner only, and never replaces a file', async (t) => {
  const server = await serve(t);
  const file = await backUp(t, server.env);
  const first = await readFile(file);

  await assertFails(server.run('backup', file), /already exists/);
  await assertFails(server.run('backup', `${file}.d/new`), /Cannot write .*ENOENT/);

  assert.equal((await stat(file)).mode & 0o777, 0o600);
  assert.deepEqual(await readFile(file), first);
  assert.deepEqual(await readdir(path.dirname(file)), [path.basename(file)]);
});

test('with no database to copy, `backup` fails and creates nothing', async (t) => {
  const env = await emptyStorage(t);
  const cwd = path.dirname(env.DATA_DIR);

  await assertFails(runCli(['backup', 'new'], { env, cwd }), /Cannot open the database at /);

  assert.deepEqual(await readdir(cwd), []);
});

// Both engines are read and written in the same batches.
if (DEFAULT_ENGINE === 'sqlite') {
  test('more data than fits in memory is backed up and restored', async (t) => {
    const { server, postTask } = await openOffice(t);
    await ok(postTask({ instructions: '📦'.repeat(4000) }));
    await server.kill();
    const [task] = (await rowsIn(server.env)).tasks;
    // 5,000 copies of 16 KB.
    await inDatabase(server.env, async ({ withoutActor: db }) => {
      for (let batch = 0; batch < 10; batch++) {
        const copies = Array.from({ length: 500 }, (_, i) => ({ ...task, id: `${batch}-${i}` }));
        await db.insertInto('all_tasks').values(copies).execute();
      }
    });
    const NODE_OPTIONS = '--max-old-space-size=64';
    const env = await emptyStorage(t);

    const file = await backUp(t, { ...server.env, NODE_OPTIONS });
    await assertSucceeds(restore(file, { ...env, NODE_OPTIONS }));

    const restored = await inDatabase(env, ({ withoutActor: db }) =>
      db
        .selectFrom('all_tasks')
        .select('id')
        .where('instructions', '=', task.instructions)
        .execute()
    );
    assert.equal(restored.length, 5001);
  });
}
