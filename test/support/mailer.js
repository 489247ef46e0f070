import { MailError } from '../../server/mail/mailer.js';

/** The sign-in code in a message, or in the output of `doneby code`. */
export const codeIn = (text) => text.match(/\b\d{8}\b/)?.[0];

/** A mailer that keeps its messages in `sent`. While `failure` holds a reason, sending fails. */
export function createRecordingMailer() {
  return {
    enabled: true,
    sent: [],
    failure: null,
    async send(message) {
      if (this.failure) throw new MailError(this.failure, 'The test asked for this failure.');
      this.sent.push(message);
    },
    lastTo(email) {
      return this.sent.findLast((message) => message.to === email);
    },
  };
}
