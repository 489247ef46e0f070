import { unescape } from 'node:querystring';
import nodemailer from 'nodemailer';
import { OperatorError } from '../errors.js';

const TIMEOUT_MS = 8_000;

const NOT_SET_UP = 'Mail is not set up on this server.';
const UNREACHABLE = 'The connection to the mail server failed.';
const REASONS = {
  EAUTH: 'The mail server refused the login.',
  EENVELOPE: 'The mail server refused the sender or the recipient.',
  EMESSAGE: 'The mail server refused the message.',
  ETIMEDOUT: 'The mail server did not answer in time.',
  ETLS: 'The connection to the mail server could not be encrypted.',
};

/** `reason` is fit for any user. The message adds the detail that an operator needs. */
export class MailError extends OperatorError {
  constructor(reason, detail) {
    super(`${reason} ${detail}`);
    this.reason = reason;
  }
}

function transportOptions(smtpUrl, timeoutMs) {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  return {
    host: hostname.replace(/[[\]]/g, ''),
    port,
    secure: protocol === 'smtps:',
    // With a login, a server that offers no encryption is refused.
    ...(username && {
      auth: { user: unescape(username), pass: unescape(password) },
      requireTLS: true,
    }),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };
}

/** `send({ to, subject, text })` resolves once the mail server has it, or throws a MailError. */
export function createMailer({ smtpUrl, mailFrom }, timeoutMs = TIMEOUT_MS) {
  const transport = smtpUrl && nodemailer.createTransport(transportOptions(smtpUrl, timeoutMs));
  return {
    enabled: Boolean(transport),
    async send(message) {
      if (!transport) throw new MailError(NOT_SET_UP, 'Set SMTP_URL and MAIL_FROM.');
      try {
        await transport.sendMail({ from: mailFrom, ...message });
      } catch (error) {
        throw new MailError(REASONS[error.code] ?? UNREACHABLE, error.message);
      }
    },
  };
}
