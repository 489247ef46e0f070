import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { verifyBackup } from '../../server/backup/file.js';
import { assertFails, assertSucceeds, assertUnauthorized } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { signInAs } from '../support/company.js';
import {
  assertEmpty,
  backUp,
  emptyStorage,
  officeAt,
  openOffice,
  restore,
  rowsIn,
  runSql,
  serve,
} from './support/servers.js';

const DAMAGED = /damaged, cut short or not a Doneby backup/;

const rewritten = (pattern, replacement) => (bytes) =>
  gzipSync(gunzipSync(bytes).toString().replace(pattern, replacement));

const DAMAGE = {
  empty: () => '',
  'not compressed': () => 'Dear diary',
  'of another program': () => gzipSync('{"version":7}\n'),
  'cut in half': (bytes) => bytes.subarray(0, bytes.length / 2),
  'short of its last byte': (bytes) => bytes.subarray(0, -1),
  'one bit off': (bytes) => bytes.with(200, bytes[200] ^ 1),
  'short of a row': rewritten(/.*"table":"users".*\n/, ''),
  'short of its checksum': rewritten(/.*"sha256".*\n/, ''),
  edited: rewritten('Acme Ops', 'Acme Inc'),
  'written twice over': (bytes) => Buffer.concat([bytes, bytes]),
};

test('an unsound file is refused before any database is created', async (t) => {
  const { server } = await openOffice(t);
  const file = await backUp(t, server.env);
  const sound = await readFile(file);
  const env = await emptyStorage(t);

  for (const [damage, spoil] of Object.entries(DAMAGE)) {
    await writeFile(file, spoil(sound));
    await assert.rejects(verifyBackup(file), DAMAGED, damage);
  }
  await assertFails(restore(file, env), DAMAGED);
  await writeFile(file, rewritten(/"version":\d+/, '"version":999')(sound));
  await assertFails(restore(file, env), /newer release/);
  await assertFails(restore(`${file}.missing`, env), /Cannot read .*ENOENT/);

  await assert.rejects(rowsIn(env), /no such file|not set up/);
});

test('a restore that fails on its very last row saves nothing', async (t) => {
  const { server, postTask } = await openOffice(t);
  await ok(postTask());
  await ok(postTask());
  const { env } = await serve(t);
  await runSql(env, sql`create unique index only_one on all_notifications (type)`);

  const { exitCode, output } = await restore(await backUp(t, server.env), env);

  assert.equal(exitCode, 1);
  assert.match(output, /unique/i);
  await assertEmpty(env);
});

test('a database that has data is refused, and left as it was', async (t) => {
  const { server, postTask } = await openOffice(t);
  const file = await backUp(t, server.env);
  await ok(postTask());
  const before = await rowsIn(server.env);

  await assertFails(restore(file, server.env), /already has data/);

  assert.deepEqual(await rowsIn(server.env), before);
});

test('a server that was only started counts as empty, and its setup code is voided', async (t) => {
  const office = await openOffice(t);
  const fresh = await serve(t);

  await assertSucceeds(restore(await backUp(t, office.server.env), fresh.env));

  const claim = { email: 'mal@example.com', name: 'Mal', organizationName: 'Mine' };
  await assertUnauthorized(fresh.api.post('/auth/sign-in', { ...claim, code: fresh.setupCode }));
  assert.equal((await ok(officeAt(fresh, office).admin.api.get('/org'))).name, 'Acme Ops');
});

test('a device that heard news after the backup misses none after the restore', async (t) => {
  const poll = async ({ server, employee }, after) =>
    ok((await signInAs(server, employee.email)).api.get('/notifications', { after }));
  const office = await openOffice(t);
  await ok(office.postTask());
  const file = await backUp(t, office.server.env);
  await ok(office.postTask({ title: 'Lost with the old disk' }));
  const { latestId } = await poll(office, 0);

  const env = await emptyStorage(t);
  await assertSucceeds(restore(file, env));
  const restored = officeAt(await serve(t, { env }), office);
  await ok(restored.postTask({ title: 'Back in business' }));

  const titles = (await poll(restored, latestId)).items.map(({ title }) => title);
  assert.deepEqual(titles, ['Back in business']);
});
