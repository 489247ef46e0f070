import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { DAY, iso } from '../support/clock.js';
import { patchPerson, patchTask } from '../support/company.js';
import { assertDashboardMatchesLists } from '../support/dashboard.js';
import { openCompany } from '../support/fixtures.js';

const dashboardOf = (person) => ok(person.api.get('/dashboard'));

test("a Manager's own tasks and other teams' leave their Dashboard empty", async (t) => {
  const { admin, manager, outsider, assign } = await openCompany(t);
  await assign({ by: admin, to: manager, status: 'done' });
  await assign({ by: admin, to: outsider });

  assert.deepEqual(await dashboardOf(manager), {
    counts: { todo: 0, in_progress: 0, blocked: 0, submitted: 0, done: 0, cancelled: 0 },
    overdue: 0,
    completionRate: null,
    assignees: [],
  });
});

test('the Dashboard counts a team, and each count is the length of its list', async (t) => {
  const { admin, manager, employee, teammate, outsider, assign, clock } = await openCompany(t);
  for (const status of ['todo', 'in_progress', 'blocked', 'submitted', 'done', 'cancelled']) {
    await assign({ status });
  }
  await assign({ by: admin, to: outsider });
  await assign({ by: admin, to: admin });
  clock.advance(4 * DAY);
  await assign({ to: teammate });
  await ok(patchPerson(manager, teammate, { active: false }));

  assert.deepEqual(await dashboardOf(manager), {
    counts: { todo: 2, in_progress: 1, blocked: 1, submitted: 1, done: 1, cancelled: 1 },
    overdue: 4,
    completionRate: 1 / 5,
    assignees: [
      { id: employee.id, name: 'Eli Navarro', active: true, open: 4, overdue: 4, done: 1 },
      { id: teammate.id, name: 'Tess Brandt', active: false, open: 1, overdue: 0, done: 0 },
    ],
  });
  assert.equal((await dashboardOf(admin)).overdue, 6);
  await assertDashboardMatchesLists(manager);
  await assertDashboardMatchesLists(admin);
});

test('someone whose tasks were all reassigned or deleted leaves the table', async (t) => {
  const { manager, teammate, assign } = await openCompany(t);
  await ok(patchTask(manager, await assign(), { assigneeId: teammate.id }));
  await ok(manager.api.delete(`/tasks/${(await assign()).id}`));

  const { assignees } = await dashboardOf(manager);

  assert.deepEqual(
    assignees.map(({ name, open }) => [name, open]),
    [['Tess Brandt', 1]]
  );
});

test('the completion rate looks back exactly 30 days', async (t) => {
  const { manager, assign, clock } = await openCompany(t);
  const start = clock.now();
  await assign({ status: 'done' });
  await assign({ dueAt: iso(start + DAY) });
  const rateAt = async (time) => {
    clock.set(time);
    return (await dashboardOf(manager)).completionRate;
  };

  assert.equal(await rateAt(start + DAY), 1);
  assert.equal(await rateAt(start + DAY + 1), 0.5);
  assert.equal(await rateAt(start + 30 * DAY), 0.5);
  assert.equal(await rateAt(start + 30 * DAY + 1), 0);
  assert.equal(await rateAt(start + 31 * DAY + 1), null);
});
