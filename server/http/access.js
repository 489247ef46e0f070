import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { digest } from '../auth/secrets.js';
import { findSession, keepAlive, requireActive } from '../auth/sessions.js';
import { rateLimited } from '../errors.js';

const isPublic = (request) => request.routeOptions.config.public;

const bearerToken = (request) => request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

/** Who a limit applies to before sign-in. An IPv6 network counts as one address. */
export const clientAddress = (request) => normalizeIP(request.ip ?? '');

async function identify(request) {
  const { database, clock } = request.server;
  const token = bearerToken(request);
  if (token && !isPublic(request)) {
    request.session = await database.lookUp((db) => findSession(db, digest(token), clock.now()));
  }
}

async function requireSignIn(request) {
  if (!isPublic(request)) await keepAlive(request.server, requireActive(request.session));
}

function read(service, ...input) {
  const { database, clock } = this.server;
  const { actor } = this.session;
  return database.read(actor.id, (db) => service({ db, actor, now: clock.now() }, ...input));
}

function write(service, ...input) {
  const { database, clock } = this.server;
  return database.write(this.session.actor.id, async (db) => {
    const now = clock.now();
    // The writer before this one may have demoted, disabled or signed out the caller.
    const { actor } = requireActive(await findSession(db, this.session.tokenHash, now));
    return service({ db, actor, now }, ...input);
  });
}

/**
 * Makes every route private and rate-limited unless its config says `public` or `unmetered`.
 * `request.read(service, …input)` and `request.write(service, …input)` call
 * `service({ db, actor, now }, …input)` in one transaction that is scoped to the caller.
 */
export async function guardRoutes(api) {
  await api.register(rateLimit, {
    global: false,
    max: api.settings.rateLimit,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.session?.actor.id ?? clientAddress(request),
    allowList: (request) => request.routeOptions.config.unmetered,
    // Retry-After on a refusal is all that a client needs.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (request, { ttl }) => rateLimited(ttl),
  });

  api.decorateRequest('session', null);
  api.decorateRequest('read', read);
  api.decorateRequest('write', write);

  // The limit sits between the two, so that bad tokens use it up as well.
  api.addHook('onRequest', identify);
  api.addHook('onRequest', api.rateLimit());
  api.addHook('onRequest', requireSignIn);
}
