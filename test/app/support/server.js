import { ok } from '../../support/client';
import { patchPerson, reloadTask, seedCompany } from '../../support/company';
import { network } from '../phone/network';
import { signInWithFixedToken } from './fixedSignIn';

export const SERVER_URL = 'https://tasks.acme.test';

let running = null;

afterEach(async () => {
  await running?.stop();
  running = null;
});

async function answerFrom({ app }, { method, url, headers, body }) {
  const answer = await app.inject({ method, url, headers, payload: body });
  return { status: answer.statusCode, headers: answer.headers, text: answer.body };
}

/** The real server, empty and on the phone's clock, which the phone reaches at SERVER_URL. */
export async function serveEmpty() {
  const server = await globalThis.host.startTestServer({ engine: 'sqlite', clock: Date });
  network.hosts.set(SERVER_URL, (request) => answerFrom(server, request));
  running = server;
  return server;
}

/** The same with the seeded company in it, whose people sign in with their fixed tokens. */
export async function serveCompany() {
  const server = await serveEmpty();
  network.hosts.set(SERVER_URL, async (request) => {
    if (!request.url.endsWith('/auth/sign-in')) return answerFrom(server, request);
    const session = await signInWithFixedToken(server, JSON.parse(request.body).email);
    return { status: 200, headers: {}, text: JSON.stringify(session) };
  });
  return { server, ...(await seedCompany(server)) };
}

/** Makes the server answer 401 to every token that `person` holds. */
export async function revokeTokens(admin, person) {
  await ok(patchPerson(admin, person, { active: false }));
  await ok(patchPerson(admin, person, { active: true }));
}

/** What the server has logged since the task was created, as "type: value". */
export async function savedLog(reader, task) {
  const { events } = await reloadTask(reader, task);
  return events.slice(1).map(({ type, toValue, text }) => `${type}: ${toValue ?? text}`);
}

/** Whether a request carries a status, progress or comment edit. */
export const isEdit = ({ url }) => url.endsWith('/events');
