import assert from 'node:assert/strict';
import { readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { assertFails } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { foundOrganization, signInAs } from '../support/company.js';
import { during, temporaryFolder } from '../support/fixtures.js';
import { codeIn } from '../support/mailer.js';
import { runCli, startServerProcess } from '../support/serverProcess.js';

/** Gives the Admin a task that is due soon, and their reminders once its own has come. */
async function awaitReminder(admin) {
  const task = { title: 'Lock up', assigneeId: admin.id, dueAt: iso(Date.now() + HOUR) };
  const { id } = await ok(admin.api.post('/tasks', task));
  while (!(await ok(admin.api.get(`/tasks/${id}`))).reminderSent) await pause(200);
  return admin.api.list('/notifications');
}

test(
  'a restart keeps data and sessions, and repeats no reminder',
  { timeout: 60_000 },
  async (t) => {
    const first = await during(t, startServerProcess());
    assert.match(first.output(), /^Setup code: \w{4}-\w{4}-\w{4}$/m);
    assert.match(first.output(), /HOST=0\.0\.0\.0/);
    const admin = await foundOrganization(first);
    assert.equal((await awaitReminder(admin)).length, 1);

    assert.equal(await first.kill('SIGTERM'), 0);
    const second = await during(t, startServerProcess({ env: first.env }));

    assert.equal(second.setupCode, null);
    assert.equal((await awaitReminder(admin)).length, 2);
  }
);

test('`code` prints a sign-in code while the server runs', async (t) => {
  const server = await during(t, startServerProcess());
  const admin = await foundOrganization(server);

  const { output } = await server.run('code', ' ADA@example.com');

  assert.equal((await signInAs(server, admin.email, { code: codeIn(output) })).id, admin.id);
  await assertFails(server.run('code', 'bo@example.com'), /Nobody here has the address bo@/);
  await assertFails(server.run('code', 'bo'), /valid e-mail address/);
});

test('`code` creates no database, and names the path that .env led it to', async (t) => {
  const cwd = await temporaryFolder(t);
  await writeFile(path.join(cwd, '.env'), 'DATA_DIR=elsewhere\n');

  const output = await assertFails(runCli(['code', 'ada@example.com'], { cwd }), /no such file/);

  assert.ok(output.includes(path.join(cwd, 'elsewhere', 'doneby.sqlite')));
  assert.deepEqual(await readdir(cwd), ['.env']);
});

test('`serve` keeps the data to its owner, and says why it cannot start', async (t) => {
  const server = await during(t, startServerProcess({ engine: 'sqlite' }));
  const modeOf = async (name) => (await stat(path.join(server.env.DATA_DIR, name))).mode & 0o777;
  assert.deepEqual([await modeOf('.'), await modeOf('doneby.sqlite')], [0o700, 0o600]);

  await assertFails(server.run('serve'), /Cannot listen on 127\.0\.0\.1:\d+ \(EADDRINUSE\)/);
  await assertFails(runCli(['serve'], { env: { PORT: 'eighty' } }), /^PORT: /);

  await server.kill();
  const env = { DATABASE_URL: `postgres://ada:hunter2@127.0.0.1:${server.env.PORT}/doneby` };
  const output = await assertFails(runCli(['serve'], { env }), /Cannot open.*ECONNREFUSED/);
  assert.doesNotMatch(output, /hunter2/);
});
