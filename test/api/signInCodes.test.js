import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertRefused, assertUnauthorized } from '../support/assertions.js';
import { createClient, ok } from '../support/client.js';
import { HOUR, iso, MINUTE } from '../support/clock.js';
import { patchPerson } from '../support/company.js';
import { openCompany } from '../support/fixtures.js';
import { codeIn } from '../support/mailer.js';

const ELI = 'eli@example.com';
const WRONG_CODE = 'wrong';
const BEHIND_PROXY = { env: { TRUST_PROXY: '127.0.0.1' } };

const signIn = (api, code, email = ELI) => api.post('/auth/sign-in', { email, code });

const from = (server, ip) => createClient(server.url, null, { 'x-forwarded-for': ip });

async function mailedCode(server, email = ELI) {
  await ok(server.api.post('/auth/code', { email }));
  return codeIn(server.mailer.lastTo(email).text);
}

async function fail(times, api, email) {
  for (let i = 0; i < times; i++) await assertUnauthorized(signIn(api, WRONG_CODE, email));
}

test('an invited person signs in however their address and code were typed', async (t) => {
  const { server, admin, clock } = await openCompany(t);
  const invited = await ok(
    admin.api.post('/users', { name: 'Ana', email: 'Ana+ops@Example.com ' })
  );
  assertHas(invited, { email: 'ana+ops@example.com', lastSeenAt: null });

  const code = await mailedCode(server, invited.email);
  const pasted = `${code.slice(0, 4)} ${code.slice(4)}\r\n`;
  const first = await ok(signIn(server.api, pasted, 'ana+ops@example.com'));
  assertHas(first.user, { id: invited.id, lastSeenAt: iso(clock.now()) });

  const nextCode = await mailedCode(server, invited.email);
  const second = await ok(signIn(server.api, nextCode, ' ANA+OPS@example.com'));
  assert.deepEqual([first.firstSignIn, second.firstSignIn], [true, false]);
});

test('a code works once, even when sent twice at the same moment', async (t) => {
  const { server } = await openCompany(t);
  const code = await mailedCode(server);
  const answers = await Promise.all([signIn(server.api, code), signIn(server.api, code)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
});

test('a code works only for its own address, for ten minutes', async (t) => {
  const { server, clock, teammate } = await openCompany(t);
  const codes = [await mailedCode(server), await mailedCode(server, teammate.email)];
  await assertUnauthorized(signIn(server.api, codes[0], teammate.email));

  clock.advance(10 * MINUTE - 1);
  await ok(signIn(server.api, codes[0]));
  clock.advance(1);
  await assertUnauthorized(signIn(server.api, codes[1], teammate.email));
});

test('a code survives four wrong tries and dies on the fifth', async (t) => {
  const { server } = await openCompany(t);
  const survivor = await mailedCode(server);
  await fail(4, server.api);
  await ok(signIn(server.api, survivor));

  const victim = await mailedCode(server);
  await fail(5, server.api);
  await assertUnauthorized(signIn(server.api, victim));
});

test('a mailed code voids the last mailed one, but never a printed one', async (t) => {
  const { server } = await openCompany(t);
  const printed = await server.codeFor(ELI);
  const [older, newer] = [await mailedCode(server), await mailedCode(server)];

  await assertUnauthorized(signIn(server.api, older));
  await ok(signIn(server.api, newer));
  await ok(signIn(server.api, printed));
});

test('known, disabled and unknown addresses get the same answers', async (t) => {
  const { server, admin, teammate } = await openCompany(t);
  await ok(patchPerson(admin, teammate, { active: false }));
  const answersFor = async (email) =>
    [
      await server.api.post('/auth/code', { email }),
      await signIn(server.api, WRONG_CODE, email),
      await server.api.post('/auth/sign-in', { email, password: 'a guess' }),
    ].map(({ status, body }) => ({ status, body }));

  const unknown = await answersFor('nobody@example.com');
  assert.deepEqual(await answersFor(ELI), unknown);
  assert.deepEqual(await answersFor(teammate.email), unknown);
  assert.equal(server.mailer.lastTo('nobody@example.com'), undefined);
});

test('asking for a code neither waits for the mail server nor shows its failure', async (t) => {
  const { server, mailer } = await openCompany(t);
  const ask = () => server.api.post('/auth/code', { email: ELI });

  mailer.failure = 'The mail server refused the login.';
  assert.equal((await ask()).status, 204);
  assert.match(server.logs.join(), /refused the login/);

  mailer.send = () => new Promise(() => {});
  assert.equal((await ask()).status, 204);
});

test('a disabled person learns so only from a correct code', async (t) => {
  const { server, admin, employee } = await openCompany(t);
  await ok(patchPerson(admin, employee, { active: false }));
  const refusal = await assertRefused(
    signIn(server.api, await mailedCode(server)),
    403,
    'disabled'
  );
  assert.equal(refusal.message, 'Your account is disabled. Contact your admin.');
});

test('ten failures stop that IP address for an hour, and nobody else', async (t) => {
  const { server, clock } = await openCompany(t, BEHIND_PROXY);
  const stranger = from(server, '192.0.2.1');
  await fail(10, stranger);

  const code = await mailedCode(server);
  const { status, headers } = await signIn(stranger, code);
  assert.deepEqual([status, headers['retry-after']], [429, '3600']);
  await ok(signIn(from(server, '192.0.2.2'), code));

  clock.advance(HOUR);
  await ok(signIn(stranger, await mailedCode(server)));
});

test('fifty failures stop every IP address, until a code is printed', async (t) => {
  const { server } = await openCompany(t, BEHIND_PROXY);
  for (const host of [1, 2, 3, 4, 5]) await fail(10, from(server, `192.0.2.${host}`));

  await assertRefused(signIn(server.api, await mailedCode(server)), 429, 'rate_limited');
  await ok(signIn(server.api, await server.codeFor(ELI)));
});

test('an unknown address is limited too, and a forwarded IP needs a trusted proxy', async (t) => {
  const { server } = await openCompany(t);
  const email = 'nobody@example.com';
  await fail(10, server.api, email);
  for (let i = 0; i < 10; i++) await ok(server.api.post('/auth/code', { email }));

  const disguised = from(server, '192.0.2.1');
  await assertRefused(signIn(disguised, WRONG_CODE, email), 429, 'rate_limited');
  await assertRefused(disguised.post('/auth/code', { email }), 429, 'rate_limited');
});

test('successful sign-ins use up none of the allowance', async (t) => {
  const { server } = await openCompany(t);
  await fail(9, server.api);
  await ok(signIn(server.api, await mailedCode(server)));
  assert.equal((await signIn(server.api, await mailedCode(server))).status, 200);
});

test('with no mail set up, asking for a code makes none', async (t) => {
  const { server } = await openCompany(t, { mailer: null });
  assert.equal((await ok(server.api.get('/auth/status'))).mailEnabled, false);

  await ok(server.api.post('/auth/code', { email: ELI }));

  const codes = server.database.withoutActor.selectFrom('all_sign_in_codes').selectAll();
  assert.deepEqual(await codes.execute(), []);
});
