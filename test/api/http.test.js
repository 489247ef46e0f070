import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import {
  assertHas,
  assertInvalid,
  assertRefused,
  assertUnauthorized,
} from '../support/assertions.js';
import { createClient, ok } from '../support/client.js';
import { patchTask, signInAs } from '../support/company.js';
import { openCompany, openServer, temporaryFolder } from '../support/fixtures.js';

const SCRIPT = '_expo/static/js/web/index-0a1b2c.js';
const FONT = 'assets/__node_modules/@expo/vector-icons/Feather.0a1b2c.ttf';

async function openWebApp(t, env) {
  const folder = await temporaryFolder(t);
  const webRoot = path.join(folder, 'web');
  const files = { 'index.html': 'Home', [SCRIPT]: '1;'.repeat(5000), [FONT]: 'Font' };
  for (const [name, content] of Object.entries({ ...files, '../private.txt': 'Secret' })) {
    await mkdir(path.dirname(path.join(webRoot, name)), { recursive: true });
    await writeFile(path.join(webRoot, name), content);
  }
  return (await openServer(t, { webRoot, env })).api;
}

test('an unchanged poll is a 304 with no body, and nothing may be cached', async (t) => {
  const { employee, assign } = await openCompany(t);
  await assign();
  const { headers } = await employee.api.get('/tasks');
  const poll = () =>
    employee.api.send('GET', '/tasks', { headers: { 'if-none-match': headers.etag } });

  assert.equal(headers['cache-control'], 'no-store');
  assertHas(await poll(), { status: 304, body: '' });
  await assign();
  assert.equal((await ok(poll())).items.length, 2);
});

test('a long answer is compressed in the way that the client accepts, under one tag', async (t) => {
  const { server, employee, assign } = await openCompany(t);
  await assign({ instructions: '📦 '.repeat(2000) });
  const plain = await employee.api.get('/tasks');

  for (const encoding of ['gzip', 'br']) {
    const answer = await fetch(`${server.url}/tasks`, {
      headers: { authorization: `Bearer ${employee.token}`, 'accept-encoding': encoding },
    });
    assert.equal(answer.headers.get('content-encoding'), encoding);
    assert.equal(answer.headers.get('etag'), plain.headers.etag);
    assert.deepEqual(await answer.json(), plain.body);
  }
});

test('a body must be a JSON object of at most 100 KB', async (t) => {
  const { admin } = await openCompany(t);
  const post = (raw) => admin.api.send('POST', '/tasks', { raw });
  const deeplyNested = '['.repeat(40_000) + ']'.repeat(40_000);

  for (const raw of [undefined, '', '{', 'null', '"text"', '{"__proto__":{}}', deeplyNested]) {
    await assertInvalid(post(raw), 'body');
  }
  await assertRefused(post(JSON.stringify({ title: 'x'.repeat(102_400) })), 413, 'too_large');
});

test('a route with no body accepts whichever content type the client adds', async (t) => {
  const { admin, employee } = await openCompany(t);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { 'content-type': type };
    const { status } = await admin.api.send('POST', `/users/${employee.id}/invite`, { headers });
    assert.equal(status, 200);
  }
});

test('an unknown or unreadable address gets an error of the usual shape', async (t) => {
  const { api } = await openServer(t);
  await assertRefused(api.get('/nowhere'), 404, 'not_found');
  await assertInvalid(api.get('/tasks/%zz'));
});

test('the rate limit is per person, and per IP address before sign-in', async (t) => {
  const { server, employee, teammate } = await openCompany(t, { env: { RATE_LIMIT: '8' } });
  for (let i = 0; i < 8; i++) await ok(employee.api.get('/me'));
  const secondDevice = await signInAs(server, employee.email);

  const limited = await secondDevice.api.get('/tasks');
  await assertRefused(limited, 429, 'rate_limited');
  assert.ok(Number(limited.headers['retry-after']) >= 1);

  // Seven sign-ins have come from this address so far.
  await assertUnauthorized(createClient(server.url, 'guess').get('/me'));
  await assertRefused(createClient(server.url, 'another').get('/me'), 429, 'rate_limited');
  await ok(teammate.api.get('/me'));
  await ok(server.api.get('/health'));
});

test('a failure is logged with no token, search or task text', async (t) => {
  const { server, manager, assign } = await openCompany(t);
  const db = server.database.withoutActor;
  await assign({ title: 'Confidential merger' });
  await sql`create unique index one_title on all_tasks (title)`.execute(db);

  const duplicate = await patchTask(manager, await assign(), { title: 'Confidential merger' });
  await sql`drop view directory`.execute(db);
  const search = await manager.api.get('/tasks', { q: 'Confidential' });

  const told = JSON.stringify([server.logs, duplicate.body, search.body]);
  assert.equal(server.logs.filter((line) => line.includes('A request failed')).length, 2);
  assert.doesNotMatch(told, /confidential/i);
  assert.ok(!told.includes(manager.token));
});

test('the web app is served at /app/, with its screens, free of the rate limit', async (t) => {
  const api = await openWebApp(t, { RATE_LIMIT: '1' });

  for (const start of ['/', '/app']) assert.equal((await api.get(start)).headers.location, '/app/');
  for (const screen of ['/app/', '/app/tasks/abc', '/app/people?q=a.b']) {
    const { body, headers } = await api.get(screen);
    assert.equal(body, 'Home');
    assert.match(headers['cache-control'], /max-age=0/);
  }
  assert.deepEqual(await ok(api.get('/app/config.json')), { sentryDsn: null });
  await assertRefused(api.get('/app/missing.js'), 404, 'not_found');
  for (const outside of [
    '../private.txt',
    '..%2Fprivate.txt',
    'a%00.txt',
    `${'a'.repeat(300)}.js`,
  ]) {
    assert.match(`${(await api.get(`/app/${outside}`)).status}`, /^40[04]$/, outside);
  }
});

test('hashed files are compressed and cached for good', async (t) => {
  const api = await openWebApp(t);
  const script = await api.send('GET', `/app/${SCRIPT}`, {
    headers: { 'accept-encoding': 'gzip' },
  });
  const font = await api.get(`/app/${FONT}`);

  assert.equal(script.headers['content-encoding'], 'gzip');
  for (const { headers } of [script, font]) {
    assert.match(headers['cache-control'], /max-age=31536000, immutable/);
  }
});

test('the API works when the web app is not built', async (t) => {
  const { api } = await openServer(t, { webRoot: path.join(await temporaryFolder(t), 'web') });
  await ok(api.get('/auth/status'));
  await assertRefused(api.get('/app/'), 404, 'not_found');
});

test('the content policy allows only this server, and does not break plain HTTP', async (t) => {
  const { headers } = await (await openWebApp(t)).get('/app/');

  assert.match(headers['content-security-policy'], /default-src 'none';script-src 'self';/);
  assert.match(headers['content-security-policy'], /connect-src 'self';/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
  assertHas(headers, { 'strict-transport-security': undefined, 'x-frame-options': 'DENY' });
});

test('behind HTTPS the headers insist on it, and a Sentry DSN is handed on and allowed', async (t) => {
  const sentryDsn = 'https://key@sentry.example.com/7';
  const api = await openWebApp(t, { PUBLIC_URL: 'https://example.com', SENTRY_DSN: sentryDsn });

  const { headers, body } = await api.get('/app/config.json');

  assert.deepEqual(body, { sentryDsn });
  assert.match(
    headers['content-security-policy'],
    /connect-src 'self' https:..sentry.example.com;/
  );
  assert.match(headers['content-security-policy'], /upgrade-insecure-requests/);
  assert.match(headers['strict-transport-security'], /max-age/);
});
