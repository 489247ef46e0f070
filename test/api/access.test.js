import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertRefused,
  assertSameRows,
  assertUnauthorized,
  assertWritesNothing,
} from '../support/assertions.js';
import { createClient, ok } from '../support/client.js';
import { patchPerson, patchTask, postEvent } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const FORBIDDEN = { code: 'forbidden', message: "You don't have access to this." };
const NEW_TASK = { title: 'Sweep the yard', dueAt: '2030-01-01T00:00:00Z' };

/** Makes each call in turn. A refused one must say nothing more than no, and write nothing. */
async function assertStatuses(server, calls, statuses) {
  assert.equal(statuses.length, Object.keys(calls).length);
  for (const [index, [name, call]] of Object.entries(calls).entries()) {
    const check = async () => {
      const { status, body } = await call();
      assert.equal(status, statuses[index], name);
      if (status === 403) assert.deepEqual(body, FORBIDDEN);
    };
    await (statuses[index] >= 400 ? assertWritesNothing(server, check) : check());
  }
}

test('a task is open to each role only as far as its scope goes', async (t) => {
  const company = await openCompany(t);
  // Statuses for: read, comment, set progress, edit, delete.
  const nothing = [403, 403, 403, 403, 403];
  const asAssignee = [200, 201, 201, 403, 403];
  const asReviewer = [200, 201, 403, 200, 204];
  const cases = [
    ['admin', 'admin', [200, 201, 201, 200, 204]],
    ['admin', 'manager', asReviewer],
    ['admin', 'employee', asReviewer],
    ['manager', 'manager', asAssignee],
    ['manager', 'employee', asReviewer],
    ['manager', 'outsider', nothing],
    ['manager', 'otherManager', nothing],
    ['manager', 'admin', nothing],
    ['employee', 'employee', asAssignee],
    ['employee', 'teammate', nothing],
    ['employee', 'outsider', nothing],
    ['employee', 'manager', nothing],
  ];

  for (const [actorName, assigneeName, statuses] of cases) {
    await t.test(`${actorName} on a task of ${assigneeName}`, async () => {
      const actor = company[actorName];
      const newTask = () => company.assign({ by: company.admin, to: company[assigneeName] });
      const [task, second] = [await newTask(), await newTask()];
      const calls = {
        read: () => actor.api.get(`/tasks/${task.id}`),
        comment: () => postEvent(actor, task, { type: 'comment', text: 'Hi' }),
        progress: () => postEvent(actor, task, { type: 'progress', toValue: 5 }),
        edit: () => patchTask(actor, second, { priority: 'low' }),
        delete: () => actor.api.delete(`/tasks/${task.id}`),
      };
      await assertStatuses(company.server, calls, statuses);
    });
  }
});

test('a person is open to each role only as far as its scope goes', async (t) => {
  const company = await openCompany(t);
  // Statuses for: rename, change the extension, invite again, assign a task.
  const cases = [
    ['admin', 'admin', [200, 200, 200, 201]],
    ['admin', 'manager', [200, 200, 200, 201]],
    ['admin', 'employee', [200, 200, 200, 201]],
    ['manager', 'manager', [200, 403, 403, 422]],
    ['manager', 'employee', [200, 200, 200, 201]],
    ['manager', 'outsider', [403, 403, 403, 422]],
    ['manager', 'otherManager', [403, 403, 403, 422]],
    ['manager', 'admin', [403, 403, 403, 422]],
    ['employee', 'employee', [200, 403, 403, 403]],
    ['employee', 'teammate', [403, 403, 403, 403]],
    ['employee', 'outsider', [403, 403, 403, 403]],
    ['employee', 'manager', [403, 403, 403, 403]],
  ];

  for (const [actorName, personName, statuses] of cases) {
    await t.test(`${actorName} on ${personName}`, async () => {
      const [actor, person] = [company[actorName], company[personName]];
      const calls = {
        rename: () => patchPerson(actor, person, { name: `Named by ${actorName}` }),
        extension: () => patchPerson(actor, person, { phoneExtension: actorName }),
        invite: () => actor.api.post(`/users/${person.id}/invite`),
        assign: () => actor.api.post('/tasks', { ...NEW_TASK, assigneeId: person.id }),
      };
      await assertStatuses(company.server, calls, statuses);
    });
  }
});

test('the routes that name no row follow the role', async (t) => {
  const company = await openCompany(t);
  const statusesByRole = {
    admin: [200, 201, 200, 200, 200, 200, 200, 200],
    manager: [200, 201, 403, 200, 200, 200, 200, 200],
    employee: [403, 403, 403, 200, 200, 200, 200, 200],
  };

  for (const [role, statuses] of Object.entries(statusesByRole)) {
    const { api } = company[role];
    const calls = {
      dashboard: () => api.get('/dashboard'),
      addPerson: () => api.post('/users', { name: 'New', email: `by.${role}@example.com` }),
      editOrg: () => api.patch('/org', { name: `Named by ${role}` }),
      readOrg: () => api.get('/org'),
      me: () => api.get('/me'),
      reasons: () => api.get('/me/reopen-reasons'),
      notifications: () => api.get('/notifications'),
      device: () => api.put('/devices', { platform: 'ios' }),
    };
    await t.test(role, () => assertStatuses(company.server, calls, statuses));
  }
});

test('lists and counts hold exactly the rows in scope, whatever the filter asks', async (t) => {
  const company = await openCompany(t);
  const { admin, manager, otherManager, employee, teammate, outsider, assign } = company;
  const everyone = [admin, manager, otherManager, employee, teammate, outsider];
  const tasks = await Promise.all(everyone.map((to) => assign({ by: admin, to })));
  const scopes = [
    [admin, everyone],
    [manager, [manager, employee, teammate]],
    [employee, [employee]],
  ];

  for (const [{ api }, people] of scopes) {
    const theirTasks = people.map((person) => tasks[everyone.indexOf(person)]);
    assertSameRows(await api.list('/users'), people);
    assertSameRows(await api.list('/tasks'), theirTasks);
    assert.equal((await ok(api.get('/tasks/counts'))).total, theirTasks.length);
  }
  for (const { api } of [manager, employee]) {
    assert.deepEqual(await api.list('/tasks', { assigneeId: outsider.id }), []);
    assert.deepEqual(await api.list('/tasks', { managerId: otherManager.id }), []);
    assert.deepEqual(await api.list('/users', { q: outsider.email }), []);
  }
});

test('every private route refuses no token, a bad token and a disabled person', async (t) => {
  const { server, admin, employee } = await openCompany(t);
  await ok(patchPerson(admin, employee, { active: false }));
  const pathsByMethod = {
    GET: [
      ...['/me', '/me/reopen-reasons', '/users', '/org', '/dashboard', '/notifications'],
      ...['/tasks', '/tasks/counts', '/tasks/x'],
    ],
    POST: ['/auth/sign-out', '/users', '/users/x/invite', '/tasks', '/tasks/x/events'],
    PUT: ['/auth/password', '/devices'],
    PATCH: ['/users/x', '/tasks/x', '/org'],
    DELETE: ['/tasks/x'],
  };

  for (const [method, paths] of Object.entries(pathsByMethod)) {
    for (const path of paths) {
      await assertUnauthorized(server.api.send(method, path));
      await assertUnauthorized(createClient(server.url, 'made-up').send(method, path));
      await assertRefused(employee.api.send(method, path), 403, 'disabled');
    }
  }
});

test('a row that does not exist is a 404', async (t) => {
  const { admin, employee } = await openCompany(t);
  await assertRefused(employee.api.get('/tasks/missing'), 404, 'not_found');
  await assertRefused(admin.api.patch('/users/missing', { name: 'Bo' }), 404, 'not_found');
});
