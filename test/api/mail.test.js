import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { generate } from 'selfsigned';
import { createMailer } from '../../server/mail/mailer.js';
import { assertFails, assertHas, assertSucceeds } from '../support/assertions.js';
import { ok } from '../support/client.js';
import { foundOrganization, signInAs } from '../support/company.js';
import { during, openServer, temporaryFolder } from '../support/fixtures.js';
import { freePort } from '../support/freePort.js';
import { codeIn } from '../support/mailer.js';
import { runCli } from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';

const ANA = 'ana@example.com';
const login = { username: 'post@example.com', password: 'p@ss:w/rd %41#?' };

const { private: key, cert } = await generate([{ name: 'commonName', value: 'Test mail server' }], {
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const tls = { key, cert };

async function trustingTheCertificate(t) {
  const file = path.join(await temporaryFolder(t), 'certificate.pem');
  await writeFile(file, cert);
  return { NODE_EXTRA_CA_CERTS: file };
}

const mailTest = (env) => runCli(['mail-test', ANA], { env });

test('invitations and codes go out over SMTP, and typed text cannot add a header', async (t) => {
  const smtp = await during(t, startSmtpServer());
  const server = await openServer(t, { mailer: null, env: smtp.env });
  const admin = await foundOrganization(server);
  await ok(admin.api.patch('/org', { name: 'Café ☕\r\nBcc: spy@example.com' }));

  await ok(admin.api.post('/users', { name: 'Ana', email: ANA }));
  const invitation = await smtp.nextTo(ANA);
  assert.equal(invitation.subject, 'Join Café ☕ Bcc: spy@example.com on Doneby');
  assert.ok(invitation.text.includes(`${server.url}/app/`));

  await ok(server.api.post('/auth/code', { email: ANA }));
  const ana = await signInAs(server, ANA, { code: codeIn((await smtp.nextTo(ANA)).text) });
  assert.equal(ana.name, 'Ana');
});

for (const [way, secure] of Object.entries({ STARTTLS: false, 'TLS from the start': true })) {
  test(`mail is delivered with a login over ${way}`, async (t) => {
    const smtp = await during(t, startSmtpServer({ tls, secure, login }));

    await assertSucceeds(mailTest({ ...smtp.env, ...(await trustingTheCertificate(t)) }));

    assertHas(await smtp.nextTo(ANA), { from: 'doneby@example.com', encrypted: true });
  });
}

test('a refused login is reported', async (t) => {
  const smtp = await during(t, startSmtpServer({ tls, login }));
  const SMTP_URL = smtp.env.SMTP_URL.replace('post', 'stranger');
  const env = { ...smtp.env, SMTP_URL, ...(await trustingTheCertificate(t)) };
  await assertFails(mailTest(env), /refused the login.*Wrong user name or password/);
});

test('a login is never sent unencrypted, or to a server that cannot be trusted', async (t) => {
  const plain = await during(t, startSmtpServer({ login }));
  const untrusted = await during(t, startSmtpServer({ tls, login }));

  await assertFails(mailTest(plain.env), /could not be encrypted/);
  await assertFails(mailTest(untrusted.env), /certificate/);

  assert.deepEqual([...plain.loginAttempts, ...untrusted.loginAttempts], []);
});

test('mail-test says when mail is not set up, or its server is down', async () => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  await assertFails(mailTest({}), /not set up.*SMTP_URL/);
  await assertFails(mailTest({ SMTP_URL, MAIL_FROM: ANA }), /connection.*failed.*ECONNREFUSED/);
});

test('a mail server that stays silent is given up on', async (t) => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  t.after(() => silent.close());
  const settings = { smtpUrl: `smtp://127.0.0.1:${silent.address().port}`, mailFrom: ANA };

  await assert.rejects(createMailer(settings, 50).send({ to: ANA, text: 'Hello' }), {
    reason: 'The mail server did not answer in time.',
  });
});
