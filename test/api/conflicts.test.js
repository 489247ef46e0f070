import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  assertForbidden,
  assertHas,
  assertInvalid,
  assertRefused,
  assertWritesNothing,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { DAY, HOUR, iso } from '../support/clock.js';
import { moveTask, patchTask, postEvent, reloadTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const byStatus = async (calls) => (await Promise.all(calls)).sort((a, b) => a.status - b.status);

test('of two edits from one version, one wins and the other gets the current task', async (t) => {
  const { admin, manager, assign } = await openCompany(t);
  const task = await assign();

  const [winner, loser] = await byStatus([
    patchTask(manager, task, { title: "Maya's title" }),
    patchTask(admin, task, { title: "Ada's title" }),
  ]);

  assert.deepEqual([winner.status, loser.status, loser.body.code], [200, 409, 'conflict']);
  assert.equal(loser.body.task.title, winner.body.title);
  assert.deepEqual(loser.body.task, await reloadTask(manager, task));
});

test('two reviewers who race make one decision', async (t) => {
  const { admin, manager, assign } = await openCompany(t);
  const task = await assign({ status: 'submitted' });

  const [winner, loser] = await byStatus([
    moveTask(manager, task, 'done'),
    moveTask(admin, task, 'in_progress', 'Not yet'),
  ]);

  assert.deepEqual([winner.status, loser.status], [201, 409]);
  assert.equal(loser.body.task.events.length, task.events.length + 1);
});

test('versions grow within one millisecond, and when the clock is set back', async (t) => {
  const { manager, assign, clock } = await openCompany(t);
  const first = await assign();
  const second = await ok(patchTask(manager, first, { priority: 'low' }));
  clock.advance(-HOUR);
  const third = await ok(patchTask(manager, second, { priority: 'high' }));

  assert.ok(first.updatedAt < second.updatedAt && second.updatedAt < third.updatedAt);
});

test('scope is checked before the version, and the version before the rules', async (t) => {
  const { manager, employee, outsider, assign, clock } = await openCompany(t);
  const stale = await assign();
  await ok(patchTask(manager, stale, { priority: 'low' }));
  const fromTheFuture = { ...stale, updatedAt: iso(clock.now() + DAY) };

  const refusal = await assertForbidden(moveTask(outsider, stale, 'in_progress'));
  assert.equal(refusal.task, undefined);
  for (const call of [
    moveTask(employee, stale, 'done'),
    moveTask(employee, fromTheFuture, 'in_progress'),
    manager.api.delete(`/tasks/${stale.id}`, { updatedAt: stale.updatedAt }),
  ]) {
    await assertRefused(call, 409, 'conflict');
  }
});

test('a comment never conflicts and leaves the version alone', async (t) => {
  const { manager, employee, assign } = await openCompany(t);
  const stale = await assign();
  const { updatedAt } = await ok(patchTask(manager, stale, { priority: 'low' }));

  const commented = await ok(postEvent(employee, stale, { type: 'comment', text: 'On it' }));

  assertHas(commented, { updatedAt, appliedAt: null });
  assertHas(commented.events.at(-1), { type: 'comment', text: 'On it', actorName: 'Eli Navarro' });
});

test('a write that is sent again is applied once, whatever has happened since', async (t) => {
  const { server, admin, manager, employee, assign } = await openCompany(t);
  const writes = {
    edit: [patchTask, manager, { title: 'Recount', priority: 'high' }],
    status: [postEvent, employee, { type: 'status', toValue: 'in_progress' }],
    progress: [postEvent, employee, { type: 'progress', toValue: 50 }],
    comment: [postEvent, employee, { type: 'comment', text: 'On it' }],
  };

  for (const [requestId, [write, person, input]] of Object.entries(writes)) {
    const task = await assign();
    const send = () => ok(write(person, task, { ...input, requestId }));
    const [first, twin] = await Promise.all([send(), send()]);
    assert.deepEqual(twin, first);
    const { updatedAt } = await ok(patchTask(admin, first, { priority: 'urgent' }));

    await assertWritesNothing(server, async () => {
      assertHas(await send(), { appliedAt: first.appliedAt, updatedAt });
    });
  }
});

test('a new task that is sent again is made once, even after its due time', async (t) => {
  const { server, admin, manager, employee, outsider, clock } = await openCompany(t);
  const dueAt = iso(clock.now() + HOUR);
  const create = () =>
    manager.api.post('/tasks', { title: 'Sweep', assigneeId: employee.id, dueAt, requestId: 'r' });
  const task = await ok(create());
  clock.advance(DAY);

  assertHas(await create(), { status: 201, body: task });

  await ok(patchTask(admin, task, { assigneeId: outsider.id }));
  await assertWritesNothing(server, () => assertForbidden(create()));
});

test('request ids belong to one person, who alone sees them, and to one write', async (t) => {
  const { manager, employee, assign } = await openCompany(t);
  const task = await assign();
  const comment = { type: 'comment', text: 'Hello', requestId: 'same' };
  await ok(postEvent(manager, task, comment));

  const { events } = await ok(postEvent(employee, task, comment));

  assert.deepEqual(
    events.map(({ requestId }) => requestId),
    [null, null, 'same']
  );
  await assertInvalid(postEvent(employee, await assign(), comment), 'requestId');
  await assertInvalid(patchTask(manager, task, { title: 'New', requestId: 'same' }), 'requestId');
});

test('queued edits that chain on appliedAt are all saved, in order', async (t) => {
  const { employee, assign } = await openCompany(t);
  const task = await assign();
  const queue = [
    { type: 'status', toValue: 'in_progress' },
    { type: 'progress', toValue: '50' },
    { type: 'comment', text: 'Half way' },
    { type: 'status', toValue: 'submitted' },
  ];

  let { updatedAt } = task;
  for (const edit of queue) {
    const { appliedAt } = await ok(postEvent(employee, { id: task.id, updatedAt }, edit));
    updatedAt = appliedAt ?? updatedAt;
  }

  const { events } = await reloadTask(employee, task);
  queue.forEach((edit, index) => assertHas(events[index + 1], edit));
});

test('a change, its events and its notifications are saved together or not at all', async (t) => {
  const { server, manager, assign } = await openCompany(t);
  const task = await assign();
  const failNextNotification = sql`create unique index only_one on all_notifications ("taskId")`;
  await failNextNotification.execute(server.database.withoutActor);

  await assertWritesNothing(server, () =>
    assertRefused(patchTask(manager, task, { title: 'Recount' }), 500, 'internal')
  );
});
