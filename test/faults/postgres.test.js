import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { patchTask, reloadTask } from '../support/company.js';
import { during } from '../support/fixtures.js';
import { createPostgresDatabase, DEFAULT_ENGINE, startPostgres } from '../support/postgres.js';
import {
  emptyStorage,
  inDatabase,
  officeAt,
  rowsIn,
  runSql,
  serve,
  staff,
} from './support/servers.js';
import { until } from './support/until.js';

/** Starts two processes together on one database. `admins` is the one Admin, at each of them. */
async function openPair(t, env) {
  const servers = await Promise.all([serve(t, { env }), serve(t, { env })]);
  const office = await staff(servers[0]);
  const admins = servers.map((server) => officeAt(server, office).admin);
  return { servers, admins, postTask: office.postTask };
}

/** Runs `work` while writes to notifications stall. `untilWaiting(n)` awaits n stalled writers. */
const whileNotificationsAreLocked = (env, work) =>
  inDatabase(env, ({ withoutActor: db }) => {
    const waiting = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    const untilWaiting = (count) =>
      until(async () => (await waiting.execute(db)).rows.length >= count);

    return db.transaction().execute(async (holder) => {
      await sql`lock table all_notifications in exclusive mode`.execute(holder);
      await work(untilWaiting);
    });
  });

if (DEFAULT_ENGINE === 'postgres') {
  test('two processes that start together migrate once, and a conflict has one winner', async (t) => {
    const { servers, admins, postTask } = await openPair(t, await emptyStorage(t));
    let task = await ok(postTask());

    for (let round = 1; round <= 25; round++) {
      const answers = await Promise.all(
        admins.map((admin, index) => patchTask(admin, task, { title: `Edit ${round}.${index}` }))
      );
      const [won, lost] = answers.sort((a, b) => a.status - b.status);
      task = await ok(won);
      assert.equal((await assertRefused(lost, 409, 'conflict')).task.title, task.title);
      assert.equal(task.events.length, 1 + round);
    }
    for (const server of servers) assert.doesNotMatch(server.output(), /"level"/);
  });

  test('two processes that sweep at the same moment make one reminder', async (t) => {
    const env = await emptyStorage(t);
    const { servers, postTask } = await openPair(t, env);
    await ok(postTask());

    await whileNotificationsAreLocked(env, async (untilWaiting) => {
      await runSql(env, sql`update all_tasks set "dueAt" = ${Date.now() + HOUR}`);
      await untilWaiting(2);
    });
    // A server finishes its sweep before it stops.
    await Promise.all(servers.map((server) => server.kill()));

    const types = (await rowsIn(env)).notifications.map(({ type }) => type);
    assert.deepEqual(types, ['assigned', 'reminder']);
  });

  test('both answer 503 while PostgreSQL is away, then take up writes and reminders', async (t) => {
    const cluster = await during(t, startPostgres());
    const { env } = await createPostgresDatabase(cluster.url);
    const { admins, postTask } = await openPair(t, env);
    const task = await ok(postTask());

    await cluster.pause();
    for (const admin of admins) {
      await assertRefused(admin.api.get('/health'), 503, 'unavailable');
      await assertRefused(admin.api.get('/tasks'), 503, 'unavailable');
      await assertRefused(patchTask(admin, task, { priority: 'low' }), 503, 'unavailable');
    }

    await cluster.resume();
    await ok(admins[1].api.get('/health'));
    await ok(patchTask(admins[0], task, { dueAt: iso(Date.now() + HOUR) }));
    await until(async () => (await reloadTask(admins[1], task)).reminderSent);
  });

  test('a process that freezes in the middle of a write does not stop the other', async (t) => {
    const env = await emptyStorage(t);
    const { servers, admins, postTask } = await openPair(t, env);

    let frozenWrite;
    await whileNotificationsAreLocked(env, async (untilWaiting) => {
      frozenWrite = postTask();
      // The write, and behind it each process's sweep.
      await untilWaiting(3);
      process.kill(servers[0].pid, 'SIGSTOP');
    });
    await ok(admins[1].api.patch('/org', { name: 'Acme Logistics' }));
    process.kill(servers[0].pid, 'SIGCONT');

    await assertRefused(frozenWrite, 503, 'unavailable');
    assert.deepEqual(await admins[0].api.list('/tasks'), []);
  });
}
