import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { createClient, ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask, reloadTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

// A server keeps the JSON of the tasks that it has listed. These tests list through a second server
// on the same database, which sees none of the writes go by.

async function openSecondServer(t, { app, database, clock, mailer }) {
  const second = buildApp({
    settings: app.settings,
    database,
    clock,
    mailer,
    logStream: { write() {} },
  });
  t.after(() => second.close());
  const url = await second.listen({ host: '127.0.0.1', port: 0 });
  return (person) => createClient(url, person.token).list('/tasks');
}

test('a list shows each kind of change at once', async (t) => {
  const { server, admin, manager, employee, assign, clock } = await openCompany(t);
  const listFor = await openSecondServer(t, server);
  await assign({ dueAt: iso(clock.now() + HOUR) });
  const changeByField = {
    title: (task) => ok(patchTask(manager, task, { title: 'Zähle "alles" 📦' })),
    status: (task) => ok(moveTask(employee, task, 'in_progress')),
    reminderSent: () => server.sweepReminders(),
    assigneeName: () => ok(patchPerson(employee, employee, { name: 'Eli Brandt' })),
    creatorName: () => ok(patchPerson(admin, manager, { name: 'Maya Costa' })),
    assigneeActive: () => ok(patchPerson(manager, employee, { active: false })),
  };

  for (const [field, change] of Object.entries(changeByField)) {
    const [before] = await listFor(manager);
    await change(before);
    const { events, ...after } = await reloadTask(manager, before);

    assert.notEqual(after[field], before[field], field);
    assert.deepEqual(await listFor(manager), [after], field);
  }
});

test('a task that was listed before leaves with its scope, or when it is deleted', async (t) => {
  const { server, admin, manager, otherManager, outsider, assign } = await openCompany(t);
  const listFor = await openSecondServer(t, server);
  const lengths = async () => [
    (await listFor(manager)).length,
    (await listFor(otherManager)).length,
  ];
  const task = await assign();

  assert.deepEqual(await lengths(), [1, 0]);
  await ok(patchTask(admin, task, { assigneeId: outsider.id }));
  assert.deepEqual(await lengths(), [0, 1]);
  await ok(admin.api.delete(`/tasks/${task.id}`));
  assert.deepEqual(await lengths(), [0, 0]);
});
