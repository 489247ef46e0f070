import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, storedRows } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { DAY, HOUR, iso } from '../support/clock.js';
import { patchPerson, patchTask, reloadTask } from '../support/company.js';
import { addCopies } from '../support/copies.js';
import { openCompany } from '../support/fixtures.js';

/** Sweeps, and gives every reminder that has been made so far. */
async function sweep(server) {
  await server.sweepReminders();
  return (await storedRows(server)).notifications.filter(({ type }) => type === 'reminder');
}

test('one reminder is made at the lead time, and leaves the version alone', async (t) => {
  const { server, admin, employee, assign, clock } = await openCompany(t);
  await ok(admin.api.patch('/org', { reminderLeadHours: 2 }));
  const task = await assign();

  clock.set(Date.parse(task.dueAt) - 2 * HOUR - 1);
  assert.equal((await sweep(server)).length, 0);
  clock.advance(1);
  await Promise.all([sweep(server), sweep(server)]);

  assert.equal((await sweep(server)).length, 1);
  assertHas((await employee.api.list('/notifications')).at(-1), {
    type: 'reminder',
    taskId: task.id,
    title: task.title,
    body: 'Due in 2 hours.',
  });
  assertHas(await reloadTask(employee, task), { reminderSent: true, updatedAt: task.updatedAt });
});

test('a new due time or assignee arms exactly one more reminder, and other edits none', async (t) => {
  const { server, manager, employee, teammate, assign, clock } = await openCompany(t);
  const recipients = async () => (await sweep(server)).map(({ userId }) => userId);
  let task = await assign({ dueAt: iso(clock.now() + HOUR) });
  assert.deepEqual(await recipients(), [employee.id]);

  task = await ok(patchTask(manager, task, { priority: 'urgent' }));
  assert.deepEqual(await recipients(), [employee.id]);

  task = await ok(patchTask(manager, task, { dueAt: iso(clock.now() + 7 * DAY + HOUR) }));
  assert.deepEqual(await recipients(), [employee.id]);
  clock.advance(7 * DAY);
  assert.deepEqual(await recipients(), [employee.id, employee.id]);

  await ok(patchTask(manager, task, { assigneeId: teammate.id }));
  assert.deepEqual(await recipients(), [employee.id, employee.id, teammate.id]);
});

test('there is no reminder of submitted, closed or overdue work, or for the inactive', async (t) => {
  const { server, manager, teammate, assign, clock } = await openCompany(t);
  for (const status of ['submitted', 'done', 'cancelled']) await assign({ status });
  await assign({ dueAt: iso(clock.now() + HOUR) });
  await assign({ to: teammate });
  await ok(patchPerson(manager, teammate, { active: false }));
  const blocked = await assign({ status: 'blocked' });

  clock.set(Date.parse(blocked.dueAt) - HOUR);

  assert.deepEqual(
    (await sweep(server)).map(({ taskId }) => taskId),
    [blocked.id]
  );
});

test('one sweep clears a backlog of hundreds', async (t) => {
  const { server, assign, clock } = await openCompany(t);
  await assign({ dueAt: iso(clock.now() + HOUR) });
  await addCopies(server, 'Lock up', 449);

  assert.equal((await sweep(server)).length, 450);
});
