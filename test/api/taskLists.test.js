import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertInvalid, assertSameRows, idsOf } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { DAY, HOUR, iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const march = (day) => `2027-03-0${day}T12:00:00.000Z`;

test('each sort gives its order', async (t) => {
  const { manager, assign, clock } = await openCompany(t);
  const normal = await assign({ priority: 'normal', dueAt: march(4), status: 'submitted' });
  clock.advance(HOUR);
  const urgent = await assign({ priority: 'urgent', dueAt: march(5), status: 'submitted' });
  const low = await assign({ priority: 'low', dueAt: march(2) });
  const laterHigh = await assign({ dueAt: march(6) });
  await ok(patchTask(manager, laterHigh, { priority: 'high' }));
  const high = await assign({ priority: 'high', dueAt: march(3) });

  const orders = [
    [{}, [low, high, normal, urgent, laterHigh]],
    [{ sort: 'priority' }, [urgent, high, laterHigh, normal, low]],
    [{ sort: 'submitted' }, [normal, urgent, low, high, laterHigh]],
  ];
  for (const [query, expected] of orders) {
    for (const limit of [2, 50]) {
      const tasks = await manager.api.list('/tasks', { ...query, limit });
      assert.deepEqual(idsOf(tasks), idsOf(expected));
    }
  }
});

test('each filter selects its tasks, bounds included, and the total agrees', async (t) => {
  const { admin, manager, teammate, assign, clock } = await openCompany(t);
  const late = await assign({ dueAt: march(2), priority: 'urgent' });
  const waiting = await assign({ dueAt: march(3), status: 'submitted' });
  const done = await assign({ dueAt: march(2), status: 'done', to: teammate });
  const stranded = await assign({ dueAt: march(4), status: 'blocked', to: teammate });
  const own = await assign({ dueAt: march(5), priority: 'low', by: admin, to: manager });
  const toApprove = await assign({ dueAt: march(6), status: 'submitted' });
  await ok(patchPerson(manager, teammate, { active: false }));
  clock.set(march(4));
  const justDone = await ok(moveTask(manager, toApprove, 'done'));

  const cases = [
    [{ overdue: false }, [late, waiting, done, stranded, own, justDone]],
    [{ status: 'blocked, submitted,blocked' }, [stranded, waiting]],
    [{ priority: 'low,urgent' }, [late, own]],
    [{ assigneeId: teammate.id }, [done, stranded]],
    [{ managerId: admin.id }, [own]],
    [{ team: true, status: 'todo' }, [late]],
    [{ dueFrom: march(3), dueTo: '2027-03-04T13:00:00+01:00' }, [waiting, stranded]],
    [{ overdue: true }, [late, waiting]],
    [{ overdue: true, status: 'done' }, []],
    [{ assigneeInactive: true }, [stranded]],
    [{ updatedFrom: march(4) }, [justDone]],
    [{ completedFrom: march(4) }, [justDone]],
    [{ completedFrom: iso(0) }, [done, justDone]],
  ];
  for (const [query, expected] of cases) {
    assertSameRows(await manager.api.list('/tasks', query), expected, JSON.stringify(query));
    assertHas(await ok(manager.api.get('/tasks/counts', query)), { total: expected.length });
  }
});

test('the pill counts ignore the filters that pills set, and follow the rest', async (t) => {
  const { manager, teammate, assign, clock } = await openCompany(t);
  for (const status of ['todo', 'blocked', 'submitted', 'submitted', 'done', 'cancelled']) {
    await assign({ status, dueAt: march(2) });
  }
  await assign({ to: teammate, status: 'blocked', dueAt: march(9) });
  clock.set(march(3));
  const counts = (query) => ok(manager.api.get('/tasks/counts', query));

  const pills = { open: 5, submitted: 2, overdue: 4, blocked: 2 };
  assert.deepEqual(await counts(), { total: 7, ...pills });
  assertHas(await counts({ status: 'todo', overdue: true, completedFrom: march(1) }), pills);
  assertHas(await counts({ assigneeId: teammate.id }), { open: 1, overdue: 0, blocked: 1 });
});

test('a Manager with no team gets no rows and zero counts', async (t) => {
  const { employee, hire, assign } = await openCompany(t);
  await assign();
  const { api } = await hire('Lone Wolf', { role: 'manager' });

  for (const query of [{}, { q: 'stock' }, { team: true }, { assigneeId: employee.id }]) {
    assert.deepEqual(await ok(api.get('/tasks', query)), { items: [], nextCursor: null });
    assert.deepEqual(Object.values(await ok(api.get('/tasks/counts', query))), [0, 0, 0, 0, 0]);
  }
});

test('pages neither skip nor repeat a task when rows tie, arrive or go', async (t) => {
  const { manager, assign } = await openCompany(t);
  const tasks = await Promise.all(Array.from({ length: 6 }, () => assign({ dueAt: march(5) })));
  const first = await ok(manager.api.get('/tasks', { limit: 3 }));

  await ok(manager.api.delete(`/tasks/${first.items.at(-1).id}`));
  await Promise.all([assign({ dueAt: march(2) }), assign({ dueAt: march(3) })]);
  const second = await ok(manager.api.get('/tasks', { limit: 3, cursor: first.nextCursor }));

  assertSameRows([...first.items, ...second.items], tasks);
  assert.equal(second.nextCursor, null);
});

test('200 old closed tasks hide none of 60 open ones', async (t) => {
  const { server, employee, assign, clock } = await openCompany(t);
  async function assignMany(count) {
    const tasks = [];
    while (tasks.length < count) tasks.push(await assign());
    return tasks;
  }
  await assignMany(200);
  await server.database.write(employee.id, (db) =>
    db.updateTable('tasks').set({ status: 'done', completedAt: clock.now() }).execute()
  );
  clock.advance(20 * DAY);
  const open = await assignMany(60);
  const query = { status: 'todo,in_progress,blocked,submitted' };

  assert.equal((await ok(employee.api.get('/tasks', query))).items.length, 50);
  assertSameRows(await employee.api.list('/tasks', query), open);
});

test('a bad query names its parameter', async (t) => {
  const { manager, assign } = await openCompany(t);
  await Promise.all([assign(), assign()]);
  const otherSort = await ok(manager.api.get('/tasks', { limit: 1, sort: 'priority' }));
  const forged = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
  const badValues = {
    status: ['open', ''],
    sort: ['title'],
    limit: ['0', '201', '1.5', 'ten', ''],
    overdue: ['yes'],
    dueFrom: ['tomorrow'],
    q: ['\0'],
    cursor: ['???', otherSort.nextCursor, forged([1e30, 'a']), forged([1, '\0'])],
    assignee: ['eli'],
  };

  for (const [name, values] of Object.entries(badValues)) {
    for (const value of values)
      await assertInvalid(manager.api.get('/tasks', { [name]: value }), name);
  }
  await assertInvalid(manager.api.get('/tasks?status=todo&status=done'), 'status');
});
