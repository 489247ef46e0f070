import { startServerProcess } from '../../support/serverProcess.js';
import { startSmtpServer } from '../../support/smtpServer.js';
import { test as base } from './fixtures.js';

/** Tests against `doneby serve` in its own process, mailing through a real SMTP server. */
export const test = base.extend({
  hasMail: [true, { option: true }],

  async smtp({ hasMail }, provide) {
    const smtp = hasMail ? await startSmtpServer() : null;
    await provide(smtp);
    await smtp?.stop();
  },

  async server({ smtp }, provide) {
    const server = await startServerProcess({ env: smtp?.env });
    await provide(server);
    await server.stop();
  },
});
