import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueSetupCode } from '../../server/auth/setup.js';
import { assertHas, assertRefused, assertUnauthorized, storedRows } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { foundOrganization } from '../support/company.js';
import { openServer } from '../support/fixtures.js';

const claim = (server, code, email = 'ada@example.com') =>
  server.api.post('/auth/sign-in', { email, code, organizationName: 'Acme Ops', name: 'Ada' });

test('the setup code makes the first user the Admin of a new organization', async (t) => {
  const server = await openServer(t);
  const status = () => ok(server.api.get('/auth/status'));
  assert.deepEqual(await status(), { needsSetup: true, mailEnabled: true });

  const admin = await foundOrganization(server);

  assertHas(admin, { role: 'admin', active: true, supervisorId: null, hasPassword: false });
  assertHas(await ok(admin.api.get('/org')), {
    name: 'Acme Ops',
    managerCanDeleteTasks: true,
    managerCanCreateEmployees: true,
    reminderLeadHours: 24,
  });
  assert.equal((await status()).needsSetup, false);
  assert.deepEqual(server.mailer.sent, []);
});

test('a stranger cannot claim a fresh server', async (t) => {
  const server = await openServer(t);
  await assertUnauthorized(claim(server, 'AAAA-BBBB-CCCC'));
  await assertUnauthorized(
    server.api.post('/auth/sign-in', { email: 'ada@example.com', password: server.setupCode })
  );
  assert.deepEqual((await storedRows(server)).organizations, []);
});

test('the setup code asks for the names, and stays good until it is used', async (t) => {
  const server = await openServer(t);
  const nameless = { email: 'ada@example.com', code: server.setupCode };
  await assertRefused(server.api.post('/auth/sign-in', nameless), 422, 'setup_required');

  const typedLoosely = ` ${server.setupCode.toLowerCase().replaceAll('-', ' ')}\n`;
  assert.equal((await ok(claim(server, typedLoosely))).firstSignIn, true);
  await assertUnauthorized(claim(server, server.setupCode));
});

test('two codes from two starts, used at once, make one organization', async (t) => {
  const server = await openServer(t);
  const laterCode = await server.database.write(null, issueSetupCode);

  const answers = await Promise.all([
    claim(server, server.setupCode),
    claim(server, laterCode, 'bo@example.com'),
  ]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401]);
  assert.equal((await storedRows(server)).users.length, 1);
  assert.equal(await server.database.write(null, issueSetupCode), null);
});
