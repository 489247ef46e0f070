import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertHas,
  assertInvalid,
  assertRefused,
  assertWritesNothing,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { moveTask, patchTask, postEvent, reloadTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';
import { ASSIGNEE_MOVES, REVIEWER_MOVES, STATUSES } from '../support/invariants.js';

const ALL_MOVES = [...ASSIGNEE_MOVES, ...REVIEWER_MOVES];

/** `moves` is null for someone who cannot see the task. */
function expectedStatus(moves, move) {
  if (moves?.includes(move)) return 201;
  return !moves || ALL_MOVES.includes(move) ? 403 : 422;
}

const setProgress = (person, task, toValue) =>
  postEvent(person, task, { type: 'progress', toValue });

test('every pair of statuses, for every kind of actor', async (t) => {
  const { admin, manager, otherManager, employee, teammate, assign } = await openCompany(t);
  const actors = [
    ['the assignee', employee, employee, ASSIGNEE_MOVES],
    ['a Manager on their own task', manager, manager, ASSIGNEE_MOVES],
    ['the managing Manager', manager, employee, REVIEWER_MOVES],
    ['an Admin', admin, employee, REVIEWER_MOVES],
    ['an Admin on their own task', admin, admin, ALL_MOVES],
    ['another Manager', otherManager, employee, null],
    ['a teammate', teammate, employee, null],
  ];

  for (const [kind, actor, assignee, moves] of actors) {
    await t.test(kind, async () => {
      for (const from of STATUSES) {
        const newTask = () => assign({ by: admin, to: assignee, status: from });
        const untouched = await newTask();
        for (const to of STATUSES) {
          const move = `${from} > ${to}`;
          const expected = expectedStatus(moves, move);
          const task = expected === 201 ? await newTask() : untouched;
          const { status, body } = await moveTask(actor, task, to, 'A note');
          assert.equal(status, expected, move);
          if (status !== 201) continue;
          assert.equal(body.status, to);
          const logged = { actorId: actor.id, fromValue: from, toValue: to, text: 'A note' };
          assertHas(body.events.at(-1), { type: 'status', ...logged });
        }
        assert.deepEqual(await reloadTask(admin, untouched), untouched);
      }
    });
  }
});

test('submitting, approving and reopening keep progress, times and the reason in step', async (t) => {
  const { manager, employee, assign, clock } = await openCompany(t);
  let task = await assign({ status: 'in_progress' });
  async function anHourLater(person, status, note) {
    clock.advance(HOUR);
    task = await ok(moveTask(person, task, status, note));
    return iso(clock.now());
  }

  const submittedAt = await anHourLater(employee, 'submitted');
  assertHas(task, { progress: 100, submittedAt, completedAt: null });

  const completedAt = await anHourLater(manager, 'done');
  assertHas(task, { submittedAt, completedAt });

  await anHourLater(manager, 'in_progress', ' Aisle 4 is missing ');
  assertHas(task, { progress: 100, completedAt: null, reopenReason: 'Aisle 4 is missing' });

  await anHourLater(employee, 'blocked', 'It is locked');
  await anHourLater(employee, 'in_progress', 'Found the key');
  assert.equal(task.reopenReason, 'Aisle 4 is missing');

  const resubmittedAt = await anHourLater(employee, 'submitted');
  assertHas(task, { submittedAt: resubmittedAt, reopenReason: null });
});

test('reopening with no reason, or one of spaces, writes nothing', async (t) => {
  const { server, manager, assign } = await openCompany(t);
  const task = await assign({ status: 'submitted' });
  await assertWritesNothing(server, async () => {
    for (const reason of [undefined, null, '', ' \n\t\u00a0']) {
      await assertInvalid(moveTask(manager, task, 'in_progress', reason), 'text');
    }
  });
});

test('cancelling clears completion, and leaves only comments open', async (t) => {
  const { manager, employee, assign } = await openCompany(t);
  const task = await ok(moveTask(manager, await assign({ status: 'done' }), 'cancelled'));

  assert.equal(task.completedAt, null);
  await assertRefused(patchTask(manager, task, { title: 'Again' }), 422, 'bad_transition');
  await ok(postEvent(employee, task, { type: 'comment', text: 'Why?' }));
});

test('progress is set while the work is with the assignee, and never moves the status', async (t) => {
  const { employee, assign } = await openCompany(t);

  for (const status of ['todo', 'in_progress', 'blocked']) {
    const half = await ok(setProgress(employee, await assign({ status }), '50'));
    const full = await ok(setProgress(employee, half, 100));
    assertHas(full, { status, progress: 100 });
    assertHas(full.events.at(-1), { type: 'progress', fromValue: '50', toValue: '100' });
  }
  for (const status of ['submitted', 'done', 'cancelled']) {
    await assertRefused(setProgress(employee, await assign({ status }), 50), 422, 'bad_transition');
  }
});

test('progress that is out of range, or no change, writes nothing', async (t) => {
  const { server, employee, assign } = await openCompany(t);
  const task = await assign();
  await assertWritesNothing(server, async () => {
    for (const value of [-1, 101, 1.5, '', '1e2', null, true]) {
      await assertInvalid(setProgress(employee, task, value), 'toValue');
    }
    assert.equal((await ok(setProgress(employee, task, 0))).appliedAt, task.updatedAt);
  });
});

test("a reviewer's own five latest reopen reasons are offered, each once", async (t) => {
  const { admin, manager, employee, assign } = await openCompany(t);
  const move = async (person, status, note) =>
    ok(moveTask(person, await assign({ status }), 'in_progress', note));
  for (const reason of ['A', 'B', 'C', 'D', 'E', 'F']) await move(manager, 'submitted', reason);
  await move(manager, 'done', 'C');
  await move(admin, 'submitted', "The Admin's");
  await move(employee, 'blocked', 'Only a note');

  assert.deepEqual(await manager.api.list('/me/reopen-reasons'), ['C', 'F', 'E', 'D', 'B']);
  assert.deepEqual(await employee.api.list('/me/reopen-reasons'), []);
});
