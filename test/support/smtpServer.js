import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_MS = 10_000;

/**
 * A real SMTP server on loopback. With `tls` (`{ key, cert }`) it offers STARTTLS, or with `secure`
 * speaks TLS from the start. With `login` (`{ username, password }`) it accepts only that login.
 * `env` holds the settings that point Doneby at it.
 */
export async function startSmtpServer({ tls, secure = false, login } = {}) {
  const messages = [];
  const loginAttempts = [];
  const taken = new Set();
  const arrivals = new EventEmitter();

  const server = new SMTPServer({
    ...tls,
    secure,
    disabledCommands: tls ? [] : ['STARTTLS'],
    authOptional: !login,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, done) {
      loginAttempts.push({ username, password });
      const isRight = username === login?.username && password === login?.password;
      done(isRight ? null : new Error('Wrong user name or password'), { user: username });
    },
    onData(stream, { envelope, secure: encrypted }, done) {
      simpleParser(stream).then(({ subject, text, headers }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        messages.push({ to, from: envelope.mailFrom.address, subject, text, headers, encrypted });
        arrivals.emit('message');
        done();
      }, done);
    },
  });
  // A client that rejects the certificate hangs up, which is reported here as an error.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(`${secure ? 'smtps' : 'smtp'}://127.0.0.1:${server.server.address().port}`);
  url.username = encodeURIComponent(login?.username ?? '');
  url.password = encodeURIComponent(login?.password ?? '');

  /** The oldest message to this address that was not yet taken, waiting for one if need be. */
  async function nextTo(email) {
    const message = messages.find((candidate) => candidate.to === email && !taken.has(candidate));
    if (message) {
      taken.add(message);
      return message;
    }
    await once(arrivals, 'message', { signal: AbortSignal.timeout(WAIT_MS) });
    return nextTo(email);
  }

  return {
    env: { SMTP_URL: url.href, MAIL_FROM: 'Doneby <doneby@example.com>' },
    messages,
    loginAttempts,
    nextTo,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
