import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { test } from 'node:test';
import { ok } from '../support/client.js';
import { assertDashboardMatchesLists } from '../support/dashboard.js';
import { officeAt, openOffice, rowsIn, serve } from './support/servers.js';
import { until } from './support/until.js';
import { assertHoldsWrites, writeDuring } from './support/workload.js';

const ROUNDS = 20;

function refusesConnections({ env }) {
  const socket = connect(env.PORT, '127.0.0.1');
  return once(socket, 'connect')
    .then(() => false)
    .catch(() => true)
    .finally(() => socket.destroy());
}

test(`${ROUNDS} rounds of kill -9 under writes lose no acknowledged write and leave none in part`, async (t) => {
  let office = await openOffice(t);
  const { env } = office.server;
  const acknowledged = [];

  for (let round = 1; round <= ROUNDS; round++) {
    const crash = () => office.server.kill('SIGKILL');
    acknowledged.push(...(await writeDuring(office, { after: 3 * round }, crash)));
    office = officeAt(await serve(t, { env }), office);
  }

  assertHoldsWrites(await rowsIn(env), acknowledged);
  await assertDashboardMatchesLists(office.admin);
});

test('SIGTERM turns new clients away, and lets a request in flight finish', async (t) => {
  const { server, admin, postTask } = await openOffice(t);
  const task = await ok(postTask());
  const slow = request(`${server.url}/tasks/${task.id}/events`, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const exited = server.kill('SIGTERM');
  await until(() => refusesConnections(server));
  slow.end(JSON.stringify({ type: 'comment', text: 'Just in time' }));
  const [response] = await once(slow, 'response');

  assert.equal(response.statusCode, 201);
  assert.equal(await exited, 0);
  assert.equal((await rowsIn(server.env)).task_events.at(-1).text, 'Just in time');
});
