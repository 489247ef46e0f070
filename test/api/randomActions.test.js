import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { assertSameRows, storedRows } from '../support/assertions.js';
import { HOUR, iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask, postEvent, signInAs } from '../support/company.js';
import { assertDashboardMatchesLists } from '../support/dashboard.js';
import { openCompany } from '../support/fixtures.js';
import { assertChangesAreLogged, assertLegalState, sees, STATUSES } from '../support/invariants.js';

const SEEDS = [1, 2, 3];
const STEPS = 300;

const anyOf = (...values) => fc.constantFrom(...values);
const pick = (items, index) => items[index % items.length];

const NEXT_STATUS = { todo: 'in_progress', in_progress: 'submitted', submitted: 'done' };

/** Each takes who acts, the task and the people that they act on, and the step's random values. */
const ACTIONS = {
  create: ({ actor, person, dueAt }) =>
    actor.api.post('/tasks', { title: 'Fresh work', assigneeId: person.id, dueAt }),
  advance: ({ actor, task, note }) =>
    moveTask(actor, task, NEXT_STATUS[task.status] ?? 'in_progress', note),
  move: ({ actor, task, status, note }) => moveTask(actor, task, status, note),
  progress: ({ actor, task, amount }) =>
    postEvent(actor, task, { type: 'progress', toValue: amount }),
  comment: ({ actor, task }) => postEvent(actor, task, { type: 'comment', text: 'Noted' }),
  edit: ({ actor, task, amount, dueAt }) =>
    patchTask(actor, task, { title: `Job ${amount}`, dueAt }),
  reassign: ({ actor, task, person }) => patchTask(actor, task, { assigneeId: person.id }),
  remove: ({ actor, task }) => actor.api.delete(`/tasks/${task.id}`),
  restaff: ({ actor, person, staffing, other, flag }) =>
    patchPerson(actor, person, { ...staffing, ...(flag && { moveReportsTo: other.id }) }),
  transfer: ({ actor, person, other, flag }) =>
    patchPerson(actor, person, { supervisorId: other.id, handOverTasks: flag }),
};

const randomStep = fc.record({
  action: anyOf(...Object.keys(ACTIONS), 'create', 'create', 'advance', 'advance', 'advance'),
  // Left to pure chance, nearly every action would be refused.
  actorIs: anyOf('anyone', 'assigneeId', 'managerId', 'admin'),
  indexes: fc.tuple(fc.nat(), fc.nat(), fc.nat(), fc.nat()),
  isStale: anyOf(true, ...Array(9).fill(false)),
  status: anyOf(...STATUSES),
  note: anyOf('Please redo', 'See my note', ' ', undefined),
  amount: fc.nat(100),
  flag: fc.boolean(),
  staffing: fc.oneof(
    fc.record({ role: anyOf('admin', 'manager', 'employee') }),
    fc.record({ active: anyOf(true, true, false) })
  ),
});

function cast(step, { users, tasks }, people, now) {
  const [actorIndex, taskIndex, personIndex, otherIndex] = step.indexes;
  // Ids are random, so the choice goes by age to stay the same from run to run.
  const task = pick(
    tasks.toSorted((a, b) => a.createdAt - b.createdAt),
    taskIndex
  );
  const isAdmin = ({ id }) => users.some((u) => u.id === id && u.active && u.role === 'admin');
  const actor =
    people.find(({ id }) => id === task[step.actorIs]) ??
    pick(step.actorIs === 'admin' ? people.filter(isAdmin) : people, actorIndex);
  return {
    ...step,
    actor,
    task: { ...task, updatedAt: iso(task.updatedAt - Number(step.isStale)) },
    person: pick(people, personIndex),
    other: pick(people, otherIndex),
    dueAt: iso(now + (step.amount - 10) * HOUR),
  };
}

async function assertSeesOnlyTheirOwn({ id, api }, { users, tasks }) {
  const viewer = users.find((user) => user.id === id);
  if (!viewer.active) return assert.equal((await api.get('/tasks')).body.code, 'disabled');

  const visible = tasks.filter((task) => sees(viewer, task));
  assertSameRows(await api.list('/tasks'), visible);
  for (const { type, taskId } of await api.list('/notifications')) {
    assert.ok(type === 'unassigned' || visible.some((task) => task.id === taskId));
  }
}

function assertAnswerIsHonest({ status, body }, actor, before, after) {
  assert.ok(status < 500 && status !== 401, JSON.stringify(body));
  if (status >= 400) {
    for (const table of ['tasks', 'task_events', 'notifications']) {
      assert.deepEqual(after[table], before[table], 'A refused request wrote something.');
    }
  }
  const hidden = before.tasks.filter((task) => !sees(actor, task));
  assert.ok(!hidden.some(({ id }) => JSON.stringify(body).includes(id)), 'A task leaked.');
}

for (const seed of SEEDS) {
  test(`random actions by random people break no rule and leak nothing (seed ${seed})`, async (t) => {
    const { server, clock, mailer, hire, assign, ...staff } = await openCompany(t);
    const people = Object.values(staff);
    for (const to of [...people, ...people]) {
      await assign({ by: staff.admin, to });
      clock.advance(HOUR);
    }
    const succeeded = new Set();
    let before = await storedRows(server);

    for (const step of fc.sample(randomStep, { seed, numRuns: STEPS, unbiased: true })) {
      const scene = cast(step, before, people, clock.now());
      const actor = before.users.find(({ id }) => id === scene.actor.id);

      const answer = await ACTIONS[step.action](scene);

      const after = await storedRows(server);
      assertAnswerIsHonest(answer, actor, before, after);
      assertLegalState(after);
      assertChangesAreLogged(actor, before, after);
      // Someone who has just been enabled needs a new token.
      if (step.action === 'restaff' && answer.body.active) {
        Object.assign(scene.person, await signInAs(server, scene.person.email));
      }
      await assertSeesOnlyTheirOwn(scene.other, after);

      if (answer.status < 300) succeeded.add(step.action);
      clock.advance(HOUR / 4);
      before = after;
    }

    assert.deepEqual([...succeeded].sort(), Object.keys(ACTIONS).sort());
    for (const { id } of before.users.filter(({ active, role }) => active && role !== 'employee')) {
      await assertDashboardMatchesLists(people.find((person) => person.id === id));
    }
  });
}
