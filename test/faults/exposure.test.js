import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertHas, assertRefused, assertUnauthorized } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { postEvent, signInAs } from '../support/company.js';
import { during } from '../support/fixtures.js';
import { codeIn } from '../support/mailer.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { listRoutes } from './support/routes.js';
import { openOffice, runSql } from './support/servers.js';
import { until } from './support/until.js';

const PRIVATE_TEXT = 'Confidential merger';

test('every answer has the security headers, also a refusal and an unreadable address', async (t) => {
  const { server, admin } = await openOffice(t);
  const oddAddresses = ['/nowhere', '/%zz'].map((url) => ({ method: 'GET', url }));

  for (const { method, url } of [...(await listRoutes()), ...oddAddresses]) {
    const callers = url === '/auth/sign-out' ? [server] : [server, admin];
    for (const { api } of callers) {
      const { headers } = await api.send(method, url);
      const policy = headers['content-security-policy'] ?? '';
      assert.match(policy, /^default-src 'none';script-src 'self';.*frame-ancestors 'none'/, url);
      assertHas(headers, { 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    }
  }
});

test('the process prints no code, token, password or task text, whatever fails', async (t) => {
  const smtp = await during(t, startSmtpServer());
  const { server, admin, employee, postTask } = await openOffice(t, { env: smtp.env });
  const { email } = employee;
  await smtp.nextTo(email);
  await ok(server.api.post('/auth/code', { email }));
  const code = codeIn((await smtp.nextTo(email)).text);
  const { token } = await signInAs(server, email, { code });
  const task = await ok(postTask({ title: PRIVATE_TEXT }));
  const comment = () => postEvent(admin, task, { type: 'comment', text: PRIVATE_TEXT });
  await ok(comment());

  await smtp.stop();
  await runSql(server.env, sql`create unique index said_once on all_task_events (text)`);
  await assertRefused(comment(), 500, 'internal');
  await assertUnauthorized(server.api.post('/auth/sign-in', { email, code }));
  await assertUnauthorized(server.api.post('/auth/sign-in', { email, password: PRIVATE_TEXT }));
  await ok(server.api.post('/auth/code', { email }));
  await until(() => server.output().includes('A sign-in code was not mailed'));

  const output = server.output().replaceAll(/"hostname":"[^"]*"/g, '');
  assert.match(output, /A request failed/);
  assert.equal(codeIn(output), undefined);
  for (const secret of [PRIVATE_TEXT, token, admin.token]) assert.ok(!output.includes(secret));
});
