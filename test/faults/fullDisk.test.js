// A limit on the size of a process's files makes the kernel cut writes short and then refuse them,
// as a full disk does. Linux lets any user set and lift that limit on their own running process.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import {
  assertFails,
  assertRefused,
  assertSameRows,
  assertSucceeds,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { DEFAULT_ENGINE } from '../support/postgres.js';
import { runCli } from '../support/serverProcess.js';
import {
  assertEmpty,
  backUp,
  emptyStorage,
  openOffice,
  restore,
  rowsIn,
  unusedPath,
} from './support/servers.js';
import { assertHoldsWrites } from './support/workload.js';

const ON_LINUX = { skip: process.platform !== 'linux' && 'It needs prlimit.' };
const LONG_TASK = { title: 'Confidential merger', instructions: '📦'.repeat(4000) };

const sizeLimit = (bytes) => `--fsize=${bytes}:`;
const limitFiles = ({ pid }, bytes) => execFileSync('prlimit', [`--pid=${pid}`, sizeLimit(bytes)]);
const runWithin = (bytes, args, env) =>
  runCli(args, { env, launcher: ['prlimit', sizeLimit(bytes)] });

test('a backup that runs out of room says so, and leaves no file', ON_LINUX, async (t) => {
  const { server } = await openOffice(t);
  const file = await unusedPath(t);

  await assertFails(runWithin(100, ['backup', file], server.env), /Cannot write .*EFBIG/);

  assert.deepEqual(await readdir(path.dirname(file)), []);
});

// PostgreSQL's files belong to its own process.
if (DEFAULT_ENGINE === 'sqlite') {
  test('on a full disk writes fail whole, reads go on, and room cures it', ON_LINUX, async (t) => {
    const { server, admin, postTask } = await openOffice(t);
    const saved = [await ok(postTask())];
    const journal = path.join(server.env.DATA_DIR, 'doneby.sqlite-wal');

    for (const room of [0, 100, 5_000, 30_000]) {
      limitFiles(server, (await stat(journal)).size + room);
      const { message } = await assertRefused(postTask(LONG_TASK), 503, 'unavailable');
      assert.match(message, /disk is full/);
      assertSameRows(await admin.api.list('/tasks'), saved);

      limitFiles(server, 'unlimited');
      saved.push(await ok(postTask(LONG_TASK)));
    }

    await server.kill('SIGKILL');
    const rows = await rowsIn(server.env);
    assertSameRows(rows.tasks, saved);
    assertHoldsWrites(rows, []);
    assert.match(server.output(), /SQLITE_(FULL|IOERR)/);
    assert.doesNotMatch(server.output(), /Confidential|📦/);
  });

  test('a log file on the full disk does not bring the server down', ON_LINUX, async (t) => {
    const log = await unusedPath(t);
    const launcher = ['sh', '-c', 'exec "$@" 2>>"$0"', log];
    const { server, postTask } = await openOffice(t, { launcher });

    limitFiles(server, 0);
    await assertRefused(postTask(), 503, 'unavailable');
    await assertRefused(postTask(), 503, 'unavailable');
    // Enough for a log, but not for the database.
    limitFiles(server, 10_000);
    await assertRefused(postTask(), 503, 'unavailable');

    assert.match(await readFile(log, 'utf8'), /A request failed/);
  });

  test(
    'a restore that runs out of room saves nothing, and can be repeated',
    ON_LINUX,
    async (t) => {
      const { server, postTask } = await openOffice(t);
      for (let i = 0; i < 100; i++) await ok(postTask(LONG_TASK));
      const file = await backUp(t, server.env);
      const env = await emptyStorage(t);

      await assertFails(runWithin(1_000_000, ['restore', file], env), /out of space/);
      await assertEmpty(env);

      await assertSucceeds(restore(file, env));
      assert.equal((await rowsIn(env)).tasks.length, 100);
    }
  );
}
