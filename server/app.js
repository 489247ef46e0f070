import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { reachableUrl } from './addresses.js';
import { authRoutes } from './auth/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { guardRoutes } from './http/access.js';
import { drainOnClose } from './http/draining.js';
import { answerError, answerNotFound } from './http/errorHandler.js';
import { healthRoutes } from './http/health.js';
import { BODY_LIMIT_KB, readInputAsJson } from './http/input.js';
import { loggerOptions } from './http/logging.js';
import { sendSecurityHeaders } from './http/securityHeaders.js';
import { compileSerializer } from './http/serializer.js';
import { keepAnswersSmall } from './http/transfer.js';
import { webAppRoutes } from './http/webApp.js';
import { notificationRoutes } from './notifications/routes.js';
import { orgRoutes } from './org/routes.js';
import { peopleRoutes } from './people/routes.js';
import { taskRoutes } from './tasks/routes.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));
const REQUEST_TIMEOUT_MS = 30_000;

async function apiRoutes(api) {
  api.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await keepAnswersSmall(api);
  await guardRoutes(api);

  api.register(healthRoutes);
  api.register(authRoutes);
  api.register(peopleRoutes);
  api.register(taskRoutes);
  api.register(dashboardRoutes);
  api.register(orgRoutes);
  api.register(notificationRoutes);
}

async function webApp(site, { root }) {
  await site.register(compress, { globalDecompression: false });
  site.register(webAppRoutes, { root });
}

/**
 * The whole HTTP server, not yet listening. The caller opens and closes the database. `plugins`
 * holds `[plugin, options]` pairs that must see the routes being added, as @fastify/swagger must.
 */
export function buildApp({
  settings,
  database,
  mailer,
  clock = Date,
  logStream = process.stderr,
  webRoot = BUILT_WEB_APP,
  plugins = [],
}) {
  const app = Fastify({
    logger: loggerOptions(logStream),
    bodyLimit: BODY_LIMIT_KB * 1024,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerError,
    // The database outlives the listener, so a request that arrives while closing is still served.
    return503OnClosing: false,
  });

  app.decorate('settings', settings);
  app.decorate('database', database);
  app.decorate('mailer', mailer);
  app.decorate('clock', clock);
  app.decorate(
    'publicUrl',
    () => settings.publicUrl ?? reachableUrl(settings.host, app.server.address().port)
  );

  for (const [plugin, options] of plugins) app.register(plugin, options);
  drainOnClose(app);
  readInputAsJson(app);
  sendSecurityHeaders(app);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerNotFound);

  app.register(apiRoutes);
  app.register(webApp, { root: webRoot });
  return app;
}
