import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertForbidden,
  assertInvalid,
  assertRefused,
  assertUnauthorized,
} from '../support/assertions.js';
import { ok } from '../support/client.js';
import { DAY, iso, MINUTE } from '../support/clock.js';
import { patchPerson, signInAs } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';

const PASSWORD = ' café au lait, no sugar ';

const setPassword = (person, password = PASSWORD, currentPassword) =>
  person.api.put('/auth/password', { password, currentPassword });

const signIn = (server, { email }, password = PASSWORD) =>
  server.api.post('/auth/sign-in', { email, password });

test('a token lasts while it is used, and expires after 30 days unused', async (t) => {
  const { employee, clock } = await openCompany(t);
  for (const pause of [29 * DAY, 30 * DAY - 1]) {
    clock.advance(pause);
    assert.equal((await ok(employee.api.get('/me'))).lastSeenAt, iso(clock.now()));
  }
  clock.advance(30 * DAY);
  await assertUnauthorized(employee.api.get('/me'));
});

test('signing out ends that session only', async (t) => {
  const { server, employee } = await openCompany(t);
  const otherDevice = await signInAs(server, employee.email);
  await ok(employee.api.post('/auth/sign-out'));

  await assertUnauthorized(employee.api.get('/me'));
  await ok(otherDevice.api.get('/me'));
});

test('a new role applies to the very next request', async (t) => {
  const { admin, employee } = await openCompany(t);
  await ok(patchPerson(admin, employee, { role: 'manager' }));
  await ok(employee.api.get('/dashboard'));
  await ok(patchPerson(admin, employee, { role: 'employee' }));
  await assertForbidden(employee.api.get('/dashboard'));
});

test('a token says "disabled" while its owner is, and is dead once they are enabled', async (t) => {
  const { server, admin, employee } = await openCompany(t);
  await ok(setPassword(employee));

  await ok(patchPerson(admin, employee, { active: false }));
  await assertRefused(employee.api.get('/tasks'), 403, 'disabled');
  await assertRefused(signIn(server, employee), 403, 'disabled');

  await ok(patchPerson(admin, employee, { active: true }));
  await assertUnauthorized(employee.api.get('/tasks'));
  await ok(signIn(server, employee));
});

test('a password is kept untrimmed, however its accents are encoded', async (t) => {
  const { server, employee } = await openCompany(t);
  await ok(setPassword(employee));

  const { user } = await ok(signIn(server, employee, PASSWORD.normalize('NFD')));
  assert.equal(user.hasPassword, true);
  await assertUnauthorized(signIn(server, employee, PASSWORD.trim()));
  await assertInvalid(setPassword(employee, 'fourteen chars'), 'password');
});

test('setting a password signs out the other devices', async (t) => {
  const { server, employee } = await openCompany(t);
  const otherDevice = await signInAs(server, employee.email);
  await ok(setPassword(employee));

  await assertUnauthorized(otherDevice.api.get('/me'));
  await ok(employee.api.get('/me'));
});

test('ten minutes after sign-in, a new password needs the current one or a code', async (t) => {
  const { server, employee, teammate, clock } = await openCompany(t);
  const replacement = 'another long password';
  await ok(setPassword(employee));
  clock.advance(10 * MINUTE + 1);

  await assertInvalid(setPassword(teammate), 'currentPassword');
  await assertInvalid(setPassword(employee, replacement), 'currentPassword');
  await assertInvalid(setPassword(employee, replacement, 'a guess'), 'currentPassword');
  await ok(setPassword(employee, replacement, PASSWORD));
  await assertUnauthorized(signIn(server, employee));

  await ok(setPassword(await signInAs(server, employee.email)));
  await ok(signIn(server, employee));
});

test('password guesses sent side by side cannot outrun the limit', async (t) => {
  const { server, employee } = await openCompany(t);
  await ok(setPassword(employee));

  const guesses = Array.from({ length: 15 }, (_, n) => signIn(server, employee, `guess ${n}`));
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);

  assert.deepEqual(statuses.sort(), [...Array(10).fill(401), ...Array(5).fill(429)]);
  await assertRefused(setPassword(employee, PASSWORD, 'one more guess'), 429, 'rate_limited');
});

test('tokens, codes and passwords are stored only as hashes', async (t) => {
  const { server, employee } = await openCompany(t);
  await ok(setPassword(employee));
  const code = await server.codeFor(employee.email);
  const stored = async (table) =>
    JSON.stringify(await server.database.withoutActor.selectFrom(table).selectAll().execute());

  assert.equal(Buffer.from(employee.token, 'base64url').length, 32);
  assert.ok(!(await stored('all_sessions')).includes(employee.token));
  assert.ok(!(await stored('all_sign_in_codes')).includes(code));
  assert.match(await stored('all_passwords'), /"hash":"\$argon2id\$/);
});
