import { buildApp } from '../../server/app.js';
import { issuePrintedCode } from '../../server/auth/service.js';
import { issueSetupCode } from '../../server/auth/setup.js';
import { openDatabase } from '../../server/db/database.js';
import { createMailer } from '../../server/mail/mailer.js';
import { sweepReminders } from '../../server/notifications/reminders.js';
import { parseSettings } from '../../server/settings.js';
import { createClient } from './client.js';
import { createRecordingMailer } from './mailer.js';
import { storageFor } from './postgres.js';

/**
 * The real server in this process, on loopback, with an empty database: in memory, or with
 * `engine: 'postgres'` a new one. `mailer: null` gives the real mailer that `env` describes, which
 * with no SMTP_URL is a server with no mail. Reminders are made only by `sweepReminders()`, and
 * the rate limit is out of reach unless `env` sets it.
 */
export async function startTestServer({
  engine,
  clock = Date,
  mailer = createRecordingMailer(),
  env = {},
  webRoot,
} = {}) {
  const storage = await storageFor(engine, env);
  const variables = { PORT: '0', RATE_LIMIT: '1000000', ...storage?.env, ...env };
  const settings = { ...parseSettings(variables), sqliteFile: ':memory:' };
  const database = await openDatabase(settings, { migrate: true });
  const logs = [];
  const app = buildApp({
    settings,
    database,
    clock,
    webRoot,
    mailer: mailer ?? createMailer(settings),
    logStream: { write: (line) => logs.push(line) },
  });
  const url = await app.listen({ host: settings.host, port: settings.port });

  return {
    url,
    app,
    database,
    clock,
    mailer,
    logs,
    api: createClient(url),
    setupCode: await database.write(null, issueSetupCode),
    codeFor: (email) => issuePrintedCode(app, email),
    sweepReminders: () => sweepReminders(app),
    async stop() {
      await app.close();
      await database.close();
      await storage?.drop();
    },
  };
}
