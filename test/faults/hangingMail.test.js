import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { assertHas, idsOf } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { foundOrganization } from '../support/company.js';
import { serve } from './support/servers.js';

/** Greets each client, and then never says another word. */
async function startHangingMailServer(t) {
  const listener = createServer((socket) => {
    socket.on('error', () => {});
    socket.resume().write('220 Ready\r\n');
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  return listener;
}

test('a mail server that hangs fails the invitation, and holds up nothing else', async (t) => {
  const mail = await startHangingMailServer(t);
  const env = { SMTP_URL: `smtp://127.0.0.1:${mail.address().port}`, MAIL_FROM: 'it@example.com' };
  const server = await serve(t, { env });
  const admin = await foundOrganization(server);

  const adding = ok(admin.api.post('/users', { name: 'Ana', email: 'ana@example.com' }));
  const [call] = await once(mail, 'connection');
  const people = await admin.api.list('/users');
  await ok(admin.api.patch('/org', { name: 'Acme Logistics' }));
  await ok(server.api.post('/auth/code', { email: admin.email }));
  assert.equal(call.readyState, 'open', 'Other requests waited for the mail server.');

  const added = await adding;
  assert.ok(idsOf(people).includes(added.id));
  assertHas(added, {
    invitationSent: false,
    invitationError: 'The mail server did not answer in time.',
  });
});
