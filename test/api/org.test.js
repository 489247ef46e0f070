import { test } from 'node:test';
import { assertForbidden, assertHas, assertInvalid } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { openCompany } from '../support/fixtures.js';

test('an Admin changes the settings within their limits, and everyone reads them', async (t) => {
  const { admin, employee } = await openCompany(t);
  for (const reminderLeadHours of [0, 169, 1.5, '24']) {
    await assertInvalid(admin.api.patch('/org', { reminderLeadHours }), 'reminderLeadHours');
  }
  await assertInvalid(admin.api.patch('/org', { name: ' ' }), 'name');

  await ok(admin.api.patch('/org', { name: ' Acme & Co ', reminderLeadHours: 168 }));
  await ok(admin.api.patch('/org', {}));

  assertHas(await ok(employee.api.get('/org')), {
    name: 'Acme & Co',
    reminderLeadHours: 168,
    managerCanDeleteTasks: true,
  });
});

test('with deleting switched off for Managers, only an Admin deletes', async (t) => {
  const { admin, manager, assign } = await openCompany(t);
  const { id } = await assign();
  await ok(admin.api.patch('/org', { managerCanDeleteTasks: false }));

  await assertForbidden(manager.api.delete(`/tasks/${id}`));
  await ok(admin.api.delete(`/tasks/${id}`));
});

test('with adding people switched off for Managers, only an Admin adds', async (t) => {
  const { admin, manager } = await openCompany(t);
  const ana = { name: 'Ana', email: 'ana@example.com' };
  await ok(admin.api.patch('/org', { managerCanCreateEmployees: false }));

  await assertForbidden(manager.api.post('/users', ana));
  await ok(admin.api.post('/users', ana));
});
