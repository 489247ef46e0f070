import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { parseSettings } from '../../server/settings.js';
import { assertFails, assertHas, assertSucceeds, idsOf } from '../support/assertions.js';
import { DEFAULT_ENGINE } from '../support/postgres.js';
import { filesOf, readRecords, RELEASES, signInAsAdmin } from './support/releases.js';
import { backUp, emptyStorage, restore, runSql, serve } from './support/servers.js';

/** A later release may add fields, but must show and find all that the earlier one did. */
async function assertShowsRecords(server, file) {
  const expected = (await readFile(file, 'utf8')).trim().split('\n');
  const admin = await signInAsAdmin(server);
  const actual = await readRecords(admin);
  assert.equal(actual.length, expected.length);
  for (const [index, line] of expected.entries()) assertHas(actual[index], JSON.parse(line));
  for (const { id, title } of await admin.api.list('/tasks')) {
    assert.ok(idsOf(await admin.api.list('/tasks', { q: title })).includes(id), title);
  }
}

for (const version of await readdir(RELEASES)) {
  const { database, backup, records } = filesOf(version);

  test(`a backup from release ${version} is restored`, async (t) => {
    const env = await emptyStorage(t);
    await assertSucceeds(restore(backup, env));

    await assertShowsRecords(await serve(t, { env }), records);
  });

  if (DEFAULT_ENGINE === 'sqlite') {
    test(`a database from release ${version} is opened`, async (t) => {
      const env = await emptyStorage(t);
      await mkdir(env.DATA_DIR);
      await writeFile(parseSettings(env).sqliteFile, gunzipSync(await readFile(database)));

      await assertShowsRecords(await serve(t, { env }), records);
    });
  }
}

if (DEFAULT_ENGINE === 'sqlite') {
  test('no command changes a byte of a database from a newer release', async (t) => {
    const server = await serve(t);
    const backup = await backUp(t, server.env);
    await server.kill();
    await runSql(server.env, sql`insert into kysely_migration values ('999-future', '')`);
    const readDatabase = () => readFile(parseSettings(server.env).sqliteFile);
    const before = await readDatabase();

    for (const command of [['serve'], ['backup', `${backup}.2`], ['restore', backup]]) {
      await assertFails(server.run(...command), /newer release/);
    }

    assert.ok(before.equals(await readDatabase()));
  });
}
