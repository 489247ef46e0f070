import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertHas,
  assertRefused,
  assertWritesNothing,
  storedRows,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { moveTask, patchPerson, reloadTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const STEPS_DOWN = [{ role: 'employee' }, { active: false }];

const managerOf = async (admin, task) => (await reloadTask(admin, task)).managerId;

test('the last active Admin can be neither demoted nor disabled', async (t) => {
  const { admin, hire } = await openCompany(t);
  const disabledAdmin = await hire('Bo Berg', { role: 'admin', supervisorId: admin.id });
  await ok(patchPerson(admin, disabledAdmin, { active: false }));

  for (const change of [...STEPS_DOWN, { role: 'manager' }]) {
    await assertRefused(patchPerson(admin, admin, change), 422, 'last_admin');
  }
});

for (const [race, targetsOf] of Object.entries({
  'each other': (admins) => admins.toReversed(),
  themselves: (admins) => admins,
})) {
  test(`two Admins who demote ${race} at once leave one Admin`, async (t) => {
    const { server, admin, hire } = await openCompany(t);
    const admins = [admin, await hire('Bo Berg', { role: 'admin' })];

    await Promise.all(
      targetsOf(admins).map((target, i) => patchPerson(admins[i], target, { role: 'manager' }))
    );

    const { users } = await storedRows(server);
    assert.equal(users.filter(({ role }) => role === 'admin').length, 1);
  });
}

test('a supervisor is an active Manager or Admin, and never closes a cycle', async (t) => {
  const { server, admin, manager, outsider, hire } = await openCompany(t);
  const deputy = await hire('Dan Deputy', { role: 'manager', supervisorId: manager.id });
  const junior = await hire('Jo Junior', { role: 'manager', supervisorId: deputy.id });
  const retired = await hire('Rae Retired', { role: 'manager' });
  await ok(patchPerson(admin, retired, { active: false }));

  await assertWritesNothing(server, async () => {
    for (const { id } of [outsider, retired, manager, deputy, junior, { id: 'missing' }]) {
      for (const field of ['supervisorId', 'moveReportsTo']) {
        const change = patchPerson(admin, manager, { [field]: id });
        await assertRefused(change, 422, 'bad_supervisor', field);
      }
    }
    const newcomer = { name: 'Ana', email: 'ana@example.com', supervisorId: outsider.id };
    await assertRefused(admin.api.post('/users', newcomer), 422, 'bad_supervisor', 'supervisorId');
  });
});

test('a supervisor cannot step down while anyone reports to them', async (t) => {
  const { admin, manager, otherManager } = await openCompany(t);
  const refusal = async (person, change) =>
    (await assertRefused(patchPerson(admin, person, change), 422, 'has_reports')).message;

  for (const change of STEPS_DOWN) {
    assert.equal(await refusal(manager, change), 'Reassign 2 employees first');
    assert.equal(await refusal(otherManager, change), 'Reassign 1 employee first');
  }
  await ok(patchPerson(admin, manager, { role: 'admin' }));
});

test('moving everyone in the same save hands over the team and its open tasks', async (t) => {
  const { admin, manager, otherManager, employee, assign } = await openCompany(t);
  const [open, closed] = [await assign({ status: 'submitted' }), await assign({ status: 'done' })];

  await ok(patchPerson(admin, manager, { role: 'employee', moveReportsTo: otherManager.id }));

  assert.equal((await ok(employee.api.get('/me'))).supervisorId, otherManager.id);
  const handedOver = await reloadTask(otherManager, open);
  assert.ok(handedOver.updatedAt > open.updatedAt);
  assertHas(handedOver.events.at(-1), {
    type: 'edited',
    field: 'managerId',
    actorId: admin.id,
    fromName: 'Maya Lindqvist',
    toName: 'Noor Haddad',
  });
  assert.equal(await managerOf(admin, closed), manager.id);
  assert.deepEqual(await manager.api.list('/tasks'), []);

  const reopened = await ok(moveTask(admin, closed, 'in_progress', 'Once more'));
  assert.equal(reopened.managerId, otherManager.id);
  assertHas(reopened.events.at(-2), { field: 'managerId', toValue: otherManager.id });
});

test("a new supervisor gets a person's open tasks only when that is asked for", async (t) => {
  const { admin, manager, otherManager, employee, teammate, assign } = await openCompany(t);
  const [open, closed] = [await assign(), await assign({ status: 'cancelled' })];
  const kept = await assign({ to: teammate });
  const move = { supervisorId: otherManager.id };

  assertHas(await ok(patchPerson(admin, teammate, move)), { supervisorName: 'Noor Haddad' });
  await ok(patchPerson(admin, employee, { ...move, handOverTasks: true }));

  assert.equal(await managerOf(admin, kept), manager.id);
  assert.equal(await managerOf(admin, open), otherManager.id);
  assert.equal(await managerOf(admin, closed), manager.id);

  await ok(patchPerson(admin, employee, { supervisorId: null, handOverTasks: true }));
  assert.equal(await managerOf(admin, open), admin.id);
});

test('the tasks of a Manager who steps down with no reports go to the acting Admin', async (t) => {
  const { admin, otherManager, outsider, assign } = await openCompany(t);
  const task = await assign({ by: otherManager, to: outsider });
  await ok(patchPerson(admin, outsider, { supervisorId: null }));

  await ok(patchPerson(admin, otherManager, { active: false }));

  assert.equal(await managerOf(admin, task), admin.id);
});

test('the tasks of an Admin who steps down by their own hand go to another Admin', async (t) => {
  const { admin, manager, hire, assign } = await openCompany(t);

  for (const [index, change] of STEPS_DOWN.entries()) {
    const leaver = await hire(`Leaver${index}`, { role: 'admin' });
    const task = await assign({ by: leaver, to: manager });
    assertHas(await ok(patchPerson(leaver, leaver, change)), change);
    assert.equal(await managerOf(admin, task), admin.id);
  }
});
