import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused, assertWritesNothing } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { foundOrganization, patchTask } from '../support/company.js';
import { openCompany, openServer } from '../support/fixtures.js';
import { createPostgresDatabase, DEFAULT_ENGINE } from '../support/postgres.js';

test(
  'closing answers the request in flight, and waits for no idle client',
  { timeout: 20_000 },
  async (t) => {
    const { app, url } = await openServer(t);
    const idle = connect(new URL(url).port, '127.0.0.1');
    await once(app.server, 'connection');
    const slow = request(`${url}/auth/code`, { method: 'POST' });
    slow.write('{"email":');
    await once(app.server, 'request');

    const closed = Promise.all([app.close(), once(idle, 'close')]);
    const [response] = await once(slow.end('"ana@example.com"}'), 'response');

    assert.equal(response.statusCode, 204);
    await closed;
  }
);

// Each engine has its own ways to fail, so each run of the suite takes its own tests.

if (DEFAULT_ENGINE === 'sqlite') {
  test('with no room to grow, a write is a 503 that saves nothing, and reads go on', async (t) => {
    const { server, manager, assign } = await openCompany(t);
    const task = await assign();
    await sql`pragma max_page_count = 1`.execute(server.database.withoutActor);

    const longEdit = () => patchTask(manager, task, { instructions: '📦'.repeat(4000) });
    await assertWritesNothing(server, () => assertRefused(longEdit(), 503, 'unavailable'));
    await ok(manager.api.get('/tasks'));
  });
} else {
  test('servers that start together on an empty database share one organization', async (t) => {
    const { env, drop } = await createPostgresDatabase();
    const servers = await Promise.all([1, 2, 3].map(() => openServer(t, { env })));
    t.after(drop);

    await foundOrganization({ ...servers[0], setupCode: servers[1].setupCode });

    assert.equal((await ok(servers[2].api.get('/auth/status'))).needsSetup, false);
  });
}
