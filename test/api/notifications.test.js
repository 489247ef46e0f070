import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertInvalid } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask, postEvent } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const inbox = (person) => person.api.list('/notifications');

const newsFor = async (person) => (await inbox(person)).map(({ type, body }) => `${type}: ${body}`);

test('each side hears of the changes that concern it', async (t) => {
  const { admin, manager, employee, assign } = await openCompany(t);
  let task = await assign({ status: 'in_progress' });
  task = await ok(patchTask(manager, task, { title: 'Recount', priority: 'high' }));
  task = await ok(postEvent(employee, task, { type: 'progress', toValue: 10 }));
  task = await ok(postEvent(manager, task, { type: 'comment', text: 'Thanks' }));
  for (const [person, status, note] of [
    [employee, 'blocked', 'No key'],
    [employee, 'in_progress'],
    [employee, 'submitted'],
    [admin, 'done'],
    [manager, 'in_progress', 'Aisle 4'],
    [manager, 'cancelled'],
  ]) {
    task = await ok(moveTask(person, task, status, note));
  }

  assert.deepEqual(await newsFor(employee), [
    'assigned: Maya Lindqvist assigned this task to you.',
    'changed: Maya Lindqvist changed the title and priority.',
    'approved: Ada Okafor approved this task.',
    'reopened: Maya Lindqvist reopened this task: Aisle 4',
    'changed: Maya Lindqvist cancelled this task.',
  ]);
  assert.deepEqual(await newsFor(manager), [
    'blocked: Eli Navarro is blocked on this task: No key',
    'submitted: Eli Navarro submitted this task for review.',
  ]);
  assert.deepEqual(await newsFor(admin), []);
});

test('nobody is told of their own action', async (t) => {
  const { admin, assign } = await openCompany(t);
  await assign({ by: admin, to: admin, status: 'done' });
  assert.deepEqual(await inbox(admin), []);
});

test('a former assignee is left with one notice, holding the title as they knew it', async (t) => {
  const { manager, employee, teammate, assign } = await openCompany(t);
  const task = await assign({ title: 'Old title' });

  await ok(patchTask(manager, task, { title: 'New title', assigneeId: teammate.id }));

  const titlesFor = async (person) => (await inbox(person)).map(({ type, title }) => [type, title]);
  assert.deepEqual(await titlesFor(employee), [['unassigned', 'Old title']]);
  assert.deepEqual(await titlesFor(teammate), [['assigned', 'New title']]);
});

test('with the preference off, no records are made', async (t) => {
  const { server, employee, assign, clock } = await openCompany(t);
  await ok(patchPerson(employee, employee, { notificationsEnabled: false }));
  await assign({ dueAt: iso(clock.now() + HOUR) });
  await server.sweepReminders();

  await ok(patchPerson(employee, employee, { notificationsEnabled: true }));
  assert.deepEqual(await inbox(employee), []);
});

test('polling after the latest id misses nothing, even when tasks are deleted', async (t) => {
  const { manager, employee, assign } = await openCompany(t);
  const poll = (query) => ok(employee.api.get('/notifications', query));
  assert.deepEqual(await poll(), { items: [], nextCursor: null, latestId: 0 });
  await assign();
  const deleted = await assign();
  const { items, latestId } = await poll({ limit: 1 });
  assert.ok(items[0].id < latestId);

  await ok(manager.api.delete(`/tasks/${deleted.id}`));
  const newer = [await assign(), await assign()];

  const news = await employee.api.list('/notifications', { after: latestId, limit: 1 });
  assert.deepEqual(
    news.map(({ taskId }) => taskId),
    newer.map(({ id }) => id)
  );
});

test('a device is stored once for each person and platform', async (t) => {
  const { server, employee, teammate, clock } = await openCompany(t);
  const register = (person, platform) => person.api.put('/devices', { platform });
  await ok(register(teammate, 'ios'));
  await ok(register(employee, 'ios'));
  await ok(register(employee, 'web'));
  clock.advance(HOUR);

  assertHas(await ok(register(employee, 'ios')), {
    pushInterest: `user-${employee.id}`,
    updatedAt: iso(clock.now()),
  });
  const devices = server.database.withoutActor.selectFrom('all_devices').selectAll();
  assert.equal((await devices.execute()).length, 3);
  await assertInvalid(register(employee, 'fax'), 'platform');
});
