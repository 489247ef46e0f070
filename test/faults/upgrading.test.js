import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { parseSettings } from '../../server/settings.js';
import { assertFails, assertHas, assertSucceeds, idsOf } from '../support/assertions.js';
import { DEFAULT_ENGINE } from '../support/postgres.js';
import { filesOf, readRecords, RELEASES, signInAsAdmin } from './support/releases.js';
import { backUp, emptyStorage, inDatabase, restore, runSql, serve } from './support/servers.js';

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

async function unpackDatabase(t, file) {
  const env = await emptyStorage(t);
  await mkdir(env.DATA_DIR);
  await writeFile(parseSettings(env).sqliteFile, gunzipSync(await readFile(file)));
  return env;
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
      const env = await unpackDatabase(t, database);

      await assertShowsRecords(await serve(t, { env }), records);
    });
  }
}

test('a database from a newer release is refused before anything is migrated', async (t) => {
  const server = await serve(t);
  await server.kill();

  await inDatabase(server.env, async ({ withoutActor: db }) => {
    await sql`update kysely_migration set name = '999-future' where name like '001%'`.execute(db);
    const history = () => db.selectFrom('kysely_migration').selectAll().orderBy('name').execute();
    const before = await history();

    await assertFails(server.run('serve'), /newer release/);
    await assertFails(server.run('code', 'ada@example.com'), /newer release/);

    assert.deepEqual(await history(), before);
  });
});

if (DEFAULT_ENGINE === 'sqlite') {
  test('every task from before the title index is found by a search', async (t) => {
    const env = await unpackDatabase(t, filesOf('1.0.0').database);
    const old = new Database(parseSettings(env).sqliteFile);
    old.exec('create temp table copy as select * from all_tasks limit 1');
    for (let number = 0; number < 200; number++) {
      old.exec(`update copy set id = 'copy-${number}', title = 'Wax', "foldedTitle" = 'wax';
        insert into all_tasks select * from copy`);
    }
    old.close();

    const admin = await signInAsAdmin(await serve(t, { env }));

    assert.equal((await admin.api.list('/tasks', { q: 'wax' })).length, 200);
  });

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
