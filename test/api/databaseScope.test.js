import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSameRows, assertWritesNothing, storedRows } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { patchPerson } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

// These tests go around the routes and services, as a query with a forgotten filter would.

async function openDatabaseWithWork(t) {
  const company = await openCompany(t);
  const { server, otherManager, teammate, outsider, assign } = company;
  await ok(outsider.api.put('/devices', { platform: 'web' }));
  return {
    ...company,
    own: await assign(),
    teammates: await assign({ to: teammate }),
    foreign: await assign({ by: otherManager, to: outsider }),
    everyRow: (person, view) =>
      server.database.read(person?.id ?? null, (db) => db.selectFrom(view).selectAll().execute()),
    writeAs: (person, query) =>
      server.database.write(person?.id ?? null, (db) => query(db).execute()),
  };
}

test("a query with no WHERE returns only the actor's rows", async (t) => {
  const { admin, manager, employee, teammate, own, teammates, foreign, everyRow } =
    await openDatabaseWithWork(t);
  const column = async (view, name) => (await everyRow(employee, view)).map((row) => row[name]);

  assertSameRows(await everyRow(admin, 'tasks'), [own, teammates, foreign]);
  assertSameRows(await everyRow(manager, 'tasks'), [own, teammates]);
  assertSameRows(await everyRow(manager, 'users'), [manager, employee, teammate]);
  assertSameRows(await everyRow(employee, 'tasks'), [own]);
  assertSameRows(await everyRow(employee, 'users'), [employee]);
  assert.deepEqual(await column('task_events', 'taskId'), [own.id]);
  assert.deepEqual(await column('notifications', 'taskId'), [own.id]);
  assert.deepEqual(await column('task_tallies', 'assigneeId'), [employee.id]);
  for (const view of ['devices', 'sent_notifications', 'applied_requests']) {
    assert.deepEqual(await everyRow(employee, view), [], view);
  }
  assert.doesNotMatch(JSON.stringify(await everyRow(employee, 'directory')), /@/);
});

test('every view is empty with no actor, an unknown one or a disabled one', async (t) => {
  const { server, admin, outsider, everyRow } = await openDatabaseWithWork(t);
  await ok(patchPerson(admin, outsider, { active: false }));
  const { withoutActor } = server.database;
  const views = (await withoutActor.introspection.getTables()).filter(({ isView }) => isView);
  assert.ok(views.some(({ name }) => name === 'tasks'));

  for (const { name } of views) {
    for (const actor of [null, { id: 'unknown' }, outsider]) {
      assert.deepEqual(await everyRow(actor, name), [], name);
    }
    await everyRow(admin, name);
    const afterTheAdmin = await withoutActor.selectFrom(name).selectAll().execute();
    assert.deepEqual(afterTheAdmin, [], name);
  }
});

test('a write that leaves a row out of scope fails', async (t) => {
  const { server, manager, otherManager, employee, outsider, own, foreign, writeAs } =
    await openDatabaseWithWork(t);
  const { tasks, users } = await storedRows(server);
  const copyOf = (rows, { id }) => ({ ...rows.find((row) => row.id === id), id: 'copy' });
  const insert = (view, row) => (db) => db.insertInto(view).values(row);
  const event = { taskId: foreign.id, actorId: manager.id, type: 'comment', at: 1 };
  const notice = { userId: outsider.id, type: 'changed', title: '', body: '', at: 1 };
  const device = { userId: outsider.id, platform: 'ios', pushInterest: '', updatedAt: 1 };

  const writes = [
    [null, insert('tasks', copyOf(tasks, own))],
    [manager, insert('tasks', copyOf(tasks, foreign))],
    [manager, insert('users', { ...copyOf(users, outsider), email: 'copy@example.com' })],
    [manager, insert('task_events', event)],
    [
      manager,
      insert('sent_notifications', { ...notice, senderId: manager.id, taskId: foreign.id }),
    ],
    [employee, insert('sent_notifications', { ...notice, senderId: manager.id, taskId: own.id })],
    [employee, insert('devices', device)],
    [employee, (db) => db.updateTable('tasks').set({ assigneeId: outsider.id })],
    [manager, (db) => db.updateTable('tasks').set({ managerId: otherManager.id })],
    [manager, (db) => db.updateTable('users').set({ supervisorId: otherManager.id })],
  ];
  await assertWritesNothing(server, async () => {
    for (const [actor, query] of writes) {
      await assert.rejects(writeAs(actor, query), /violates check option/);
    }
  });
});

test("an update or delete with no WHERE touches only the actor's rows", async (t) => {
  const { server, manager, employee, own, foreign, writeAs } = await openDatabaseWithWork(t);

  await writeAs(employee, (db) => db.updateTable('tasks').set({ progress: 77 }));
  const updated = (await storedRows(server)).tasks.filter(({ progress }) => progress === 77);
  assertSameRows(updated, [own]);

  await writeAs(manager, (db) => db.deleteFrom('tasks'));
  assertSameRows((await storedRows(server)).tasks, [foreign]);

  await assertWritesNothing(server, () =>
    writeAs(manager, (db) => db.updateTable('administered_organization').set({ name: 'Mine' }))
  );
});

test('the views that reach beyond the scope cannot be written through', async (t) => {
  const { employee, writeAs } = await openDatabaseWithWork(t);
  for (const view of ['directory', 'task_ids', 'organization', 'task_tallies']) {
    await assert.rejects(
      writeAs(employee, (db) => db.deleteFrom(view)),
      /cannot (modify|delete from view)/
    );
  }
});
