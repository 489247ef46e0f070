import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that prints each message. Gives its URL. */
export async function startMailbox() {
  const mailbox = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const { to, subject, text } = await simpleParser(stream);
      console.log(`\n--- Mail to ${to.text}: ${subject}\n\n${text}`);
      done();
    },
  });
  const listener = mailbox.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
}
