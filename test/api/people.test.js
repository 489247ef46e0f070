import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertForbidden,
  assertHas,
  assertInvalid,
  assertRefused,
  assertUnauthorized,
  assertWritesNothing,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { patchPerson, signInAs } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const add = (person, fields) =>
  person.api.post('/users', { name: 'Ana Ruiz', email: 'ana@example.com', ...fields });

test('a Manager adds Employees to their own team, and nobody else', async (t) => {
  const { manager, otherManager } = await openCompany(t);
  await assertForbidden(add(manager, { role: 'manager' }));
  await assertForbidden(add(manager, { role: 'admin' }));
  await assertForbidden(add(manager, { supervisorId: otherManager.id }));

  assertHas(await ok(add(manager, { jobTitle: ' Cook ', phoneExtension: ' ' })), {
    role: 'employee',
    supervisorId: manager.id,
    supervisorName: 'Maya Lindqvist',
    jobTitle: 'Cook',
    phoneExtension: null,
    active: true,
    invitationSent: true,
    invitationError: null,
  });
});

test('an invitation holds the configured address, whatever the request claims', async (t) => {
  const { admin, mailer } = await openCompany(t, {
    env: { PUBLIC_URL: 'https://tasks.example.com/' },
  });
  const json = { name: 'Ana', email: 'ana@example.com' };
  await ok(admin.api.send('POST', '/users', { json, headers: { host: 'elsewhere.example' } }));

  const { subject, text } = mailer.lastTo('ana@example.com');
  assert.equal(subject, 'Join Acme Ops on Doneby');
  assert.match(text, /^https:\/\/tasks\.example\.com\/app\/$/m);
  assert.doesNotMatch(text, /elsewhere/);
});

test('a person is saved when mail is down, and can be invited again', async (t) => {
  const { manager, mailer } = await openCompany(t);
  mailer.failure = 'The mail server did not answer in time.';
  const ana = await ok(add(manager));
  assertHas(ana, { invitationSent: false, invitationError: mailer.failure });

  mailer.failure = null;
  const outcome = await ok(manager.api.post(`/users/${ana.id}/invite`));
  assert.deepEqual(outcome, { invitationSent: true, invitationError: null });
  assert.match(mailer.lastTo(ana.email).text, /Maya Lindqvist has invited you/);
});

test('with no mail set up, a person is added and signs in with a printed code', async (t) => {
  const { server, admin } = await openCompany(t, { mailer: null });
  const ana = await ok(add(admin));

  assertHas(ana, { invitationSent: false, invitationError: 'Mail is not set up on this server.' });
  assert.equal((await signInAs(server, ana.email)).id, ana.id);
});

test('an address is valid, and unique across teams and simultaneous requests', async (t) => {
  const { admin, manager, employee } = await openCompany(t);
  const assertTaken = (call) => assertRefused(call, 422, 'email_taken', 'email');

  await assertInvalid(add(admin, { email: 'ana@example.com, bo@example.com' }), 'email');
  await assertTaken(add(manager, { email: ' OMAR@example.com' }));
  await assertTaken(patchPerson(admin, employee, { email: manager.email }));
  const twins = await Promise.all([add(admin), add(manager)]);
  assert.deepEqual(twins.map(({ status }) => status).sort(), [201, 422]);
});

test('people are listed by name, and found by name, address, role and state', async (t) => {
  const { admin, teammate } = await openCompany(t);
  await ok(add(admin, { name: 'émile Zola', email: 'e_z@example.com' }));
  await ok(patchPerson(admin, teammate, { name: 'Bess Brandt', active: false }));
  const firstNames = async (query) =>
    (await admin.api.list('/users', query)).map(({ name }) => name.split(' ')[0]).join(' ');

  assert.equal(await firstNames({ limit: 2 }), 'Ada Bess Eli émile Maya Noor Omar');
  assert.equal(await firstNames({ q: ' EMILE ' }), 'émile');
  assert.equal(await firstNames({ q: '_' }), 'émile');
  assert.equal(await firstNames({ role: 'manager' }), 'Maya Noor');
  assert.equal(await firstNames({ active: false }), 'Bess');
});

test('everyone changes their own profile, and nothing else about themselves', async (t) => {
  const { admin, employee } = await openCompany(t);
  const profile = { name: 'Elias', jobTitle: 'Baker', notificationsEnabled: false };

  await ok(patchPerson(employee, employee, profile));

  assertHas(await ok(employee.api.get('/me')), { ...profile, supervisorName: 'Maya Lindqvist' });
  const others = { role: 'admin', supervisorId: null, active: false, email: 'new@example.com' };
  for (const [field, value] of Object.entries(others)) {
    await assertForbidden(patchPerson(employee, employee, { [field]: value }));
  }
  await assertForbidden(patchPerson(admin, employee, { notificationsEnabled: true }));
  await assertInvalid(patchPerson(admin, employee, { disabledByAdmin: true }), 'disabledByAdmin');
});

test('a Manager cannot change a role or supervisor, but may send the present ones', async (t) => {
  const { server, manager, otherManager, employee, hire } = await openCompany(t);
  const deputy = await hire('Dan Deputy', { role: 'manager', supervisorId: manager.id });
  const { role, supervisorId, email } = employee;

  await assertWritesNothing(server, async () => {
    await assertForbidden(patchPerson(manager, employee, { role: 'manager' }));
    await assertForbidden(patchPerson(manager, employee, { supervisorId: otherManager.id }));
    await assertForbidden(patchPerson(manager, manager, { moveReportsTo: deputy.id }));
    await assertForbidden(patchPerson(manager, deputy, { name: 'Danny' }));
    await ok(patchPerson(manager, employee, { role, supervisorId, email }));
  });
});

test('someone whom an Admin disabled is enabled again only by an Admin', async (t) => {
  const { admin, manager, employee } = await openCompany(t);
  const setActive = (editor, active) => patchPerson(editor, employee, { active });

  assertHas(await ok(setActive(admin, false)), { active: false, disabledByAdmin: true });
  await ok(setActive(manager, false));
  await assertForbidden(setActive(manager, true));
  await ok(setActive(admin, true));

  assertHas(await ok(setActive(manager, false)), { active: false, disabledByAdmin: false });
  await ok(setActive(manager, true));
});

test('a Manager corrects an address only before its first sign-in', async (t) => {
  const { server, manager } = await openCompany(t);
  const ana = await ok(add(manager, { email: 'anna@example.com' }));

  await ok(patchPerson(manager, ana, { email: 'ana@example.com' }));
  await signInAs(server, 'ana@example.com');
  await assertForbidden(patchPerson(manager, ana, { email: 'maya.too@example.com' }));
});

test('a new address voids every way into the account, and is invited', async (t) => {
  const { server, admin, employee, mailer } = await openCompany(t);
  const [email, password] = ['elias@example.com', 'a long enough password'];
  await ok(employee.api.put('/auth/password', { password }));
  const code = await server.codeFor(employee.email);

  const changed = await ok(patchPerson(admin, employee, { email }));

  assertHas(changed, { email, invitationSent: true, lastSeenAt: employee.lastSeenAt });
  assert.match(mailer.lastTo(email).subject, /^Join/);
  await assertUnauthorized(employee.api.get('/me'));
  await assertUnauthorized(server.api.post('/auth/sign-in', { email, code }));
  await assertUnauthorized(server.api.post('/auth/sign-in', { email, password }));
  assert.equal((await signInAs(server, email)).id, employee.id);
});
