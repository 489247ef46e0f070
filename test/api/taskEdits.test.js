import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertForbidden,
  assertHas,
  assertInvalid,
  assertRefused,
  assertWritesNothing,
  storedRows,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask, reloadTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

test('a new task comes back whole, in UTC, with names and no addresses', async (t) => {
  const { manager, employee, clock } = await openCompany(t);
  const now = iso(clock.now());

  const { status, body } = await manager.api.post('/tasks', {
    title: '  Count\nthe "stock" 📦 ',
    assigneeId: employee.id,
    dueAt: '2027-03-05T17:00:00+11:00',
  });

  const { id, events, ...task } = body;
  assert.equal(status, 201);
  assert.deepEqual(task, {
    orgId: manager.orgId,
    title: 'Count the "stock" 📦',
    instructions: '',
    priority: 'normal',
    status: 'todo',
    progress: 0,
    assigneeId: employee.id,
    assigneeName: 'Eli Navarro',
    assigneeActive: true,
    managerId: manager.id,
    createdBy: manager.id,
    creatorName: 'Maya Lindqvist',
    dueAt: '2027-03-05T06:00:00.000Z',
    createdAt: now,
    updatedAt: now,
    appliedAt: now,
    submittedAt: null,
    completedAt: null,
    reopenReason: null,
    reminderSent: false,
  });
  assert.equal(events.length, 1);
  assertHas(events[0], { taskId: id, type: 'created', actorName: 'Maya Lindqvist', at: now });
});

test('bad input for a new task names its field and writes nothing', async (t) => {
  const { server, manager, employee, clock } = await openCompany(t);
  const good = { title: 'Sweep', assigneeId: employee.id, dueAt: '2030-01-01T00:00:00Z' };
  const badValues = {
    title: [undefined, ' ab ', 'x'.repeat(121), 7, 'a\0bc', 'ab\ud83d'],
    instructions: ['x'.repeat(4001), null],
    priority: ['asap'],
    assigneeId: [undefined, ''],
    dueAt: [iso(clock.now()), '2030-01-01', '2030-02-30T00:00:00Z', '+099999-01-01T00:00:00Z'],
    status: ['done'],
    managerId: [manager.id],
  };

  await assertWritesNothing(server, async () => {
    for (const [field, values] of Object.entries(badValues)) {
      for (const value of values) {
        await assertInvalid(manager.api.post('/tasks', { ...good, [field]: value }), field);
      }
    }
  });
});

test("a task is managed by its assignee's supervisor, else by the assigning Admin", async (t) => {
  const { admin, manager, otherManager, outsider, assign } = await openCompany(t);
  const first = await assign({ by: admin });
  const second = await ok(patchTask(admin, first, { assigneeId: outsider.id }));
  await assertForbidden(manager.api.get(`/tasks/${first.id}`));
  const third = await ok(patchTask(admin, second, { assigneeId: manager.id }));

  assert.deepEqual(
    [first, second, third].map(({ managerId }) => managerId),
    [manager.id, otherManager.id, admin.id]
  );
});

test('a patch with only the priority changes nothing else', async (t) => {
  const { manager, assign } = await openCompany(t);
  const task = await assign({ instructions: 'Start at aisle 1', status: 'blocked' });
  const { updatedAt, events, ...rest } = task;

  const edited = await ok(patchTask(manager, task, { priority: 'urgent' }));

  assertHas(edited, { ...rest, priority: 'urgent' });
});

test('an edit logs each changed field, and may set a due time in the past', async (t) => {
  const { manager, employee, teammate, assign } = await openCompany(t);
  const task = await assign({ instructions: 'Old words' });

  const { events } = await ok(
    patchTask(manager, task, {
      title: task.title,
      instructions: '',
      priority: 'high',
      dueAt: '2020-01-01T01:00:00+01:00',
      assigneeId: teammate.id,
    })
  );

  assert.deepEqual(
    events.slice(1).map(({ type, field, fromValue, toValue }) => [type, field, fromValue, toValue]),
    [
      ['edited', 'instructions', 'Old words', ''],
      ['edited', 'priority', 'normal', 'high'],
      ['edited', 'dueAt', task.dueAt, '2020-01-01T00:00:00.000Z'],
      ['reassigned', 'assigneeId', employee.id, teammate.id],
    ]
  );
  const seenByAssignee = await reloadTask(teammate, task);
  assertHas(seenByAssignee.events.at(-1), { fromName: 'Eli Navarro', toName: 'Tess Brandt' });
});

test('a save that changes nothing writes nothing', async (t) => {
  const { server, manager, assign } = await openCompany(t);
  const task = await assign({ dueAt: '2030-01-01T00:00:00Z' });
  const same = { title: ` ${task.title} `, dueAt: '2030-01-01T02:00:00+02:00' };

  await assertWritesNothing(server, async () => {
    assertHas(await ok(patchTask(manager, task, same)), { ...task, appliedAt: task.updatedAt });
  });
});

test('reassigning keeps status and progress, but reviewed work is reopened first', async (t) => {
  const { manager, teammate, assign } = await openCompany(t);
  const reassign = (task) => patchTask(manager, task, { assigneeId: teammate.id });

  for (const status of ['submitted', 'done']) {
    const task = await assign({ status });
    await assertRefused(reassign(task), 422, 'bad_transition');
    const reopened = await ok(moveTask(manager, task, 'in_progress', 'Tess takes over'));
    assertHas(await ok(reassign(reopened)), { status: 'in_progress', progress: 100 });
  }
});

test('a newly picked assignee who has been disabled is refused, by the picker', async (t) => {
  const { admin, manager, teammate, assign } = await openCompany(t);
  const task = await assign();
  await ok(patchPerson(admin, teammate, { active: false }));

  for (const editor of [manager, admin]) {
    const save = patchTask(editor, task, { assigneeId: teammate.id });
    const { fields } = await assertRefused(save, 422, 'bad_assignee', 'assigneeId');
    assert.match(fields.assigneeId, /Tess Brandt is disabled/);
  }
});

test('a task whose assignee has moved or is inactive stays editable', async (t) => {
  const { admin, manager, otherManager, employee, assign } = await openCompany(t);
  const task = await assign();
  await ok(patchPerson(admin, employee, { active: false, supervisorId: otherManager.id }));

  const edited = await ok(patchTask(manager, task, { title: 'Recount', assigneeId: employee.id }));

  assertHas(edited, { title: 'Recount', assigneeActive: false, managerId: manager.id });
});

test('deleting a task removes its events and notifications', async (t) => {
  const { server, manager, assign } = await openCompany(t);
  const { id, updatedAt } = await assign({ status: 'done' });

  await ok(manager.api.delete(`/tasks/${id}`, { updatedAt }));

  assertHas(await storedRows(server), { tasks: [], task_events: [], notifications: [] });
  await assertRefused(manager.api.get(`/tasks/${id}`), 404, 'not_found');
});
