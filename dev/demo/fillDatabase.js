import { readFile } from 'node:fs/promises';
import { MOVES } from '../../rules/transitions.js';
import { buildApp } from '../../server/app.js';
import { issuePrintedCode } from '../../server/auth/service.js';
import { issueSetupCode } from '../../server/auth/setup.js';
import { openDatabase } from '../../server/db/database.js';
import { createMailer } from '../../server/mail/mailer.js';
import { parseSettings } from '../../server/settings.js';
import { emailOf, ORGANIZATION, PASSWORD, PEOPLE } from './company.js';

const HOUR = 3_600_000;
const HISTORY_HOURS = 96;
const BY_REVIEWER = ['approve', 'reopen', 'cancel', 'reply'];

const WORK = JSON.parse(await readFile(new URL('work.json', import.meta.url)));

async function call(app, { token }, method, url, payload) {
  const headers = token && { authorization: `Bearer ${token}` };
  const answer = await app.inject({ method, url, payload, headers });
  if (answer.statusCode >= 300) throw new Error(`${method} ${url}: ${answer.body}`);
  return answer.body && answer.json();
}

async function signIn(app, credentials) {
  const { token, user } = await call(app, {}, 'POST', '/auth/sign-in', credentials);
  await call(app, { token }, 'PUT', '/auth/password', { password: PASSWORD });
  return { ...user, token };
}

async function addPeople(app) {
  const [[adminHandle, { name, jobTitle }], ...others] = Object.entries(PEOPLE);
  const code = await app.database.write(null, issueSetupCode);
  const admin = await signIn(app, {
    email: emailOf(adminHandle),
    code,
    name,
    organizationName: ORGANIZATION,
  });
  await call(app, admin, 'PATCH', `/users/${admin.id}`, { jobTitle });

  const staff = { [adminHandle]: admin };
  for (const [handle, { under, invited, hasLeft, ...fields }] of others) {
    const email = emailOf(handle);
    await call(app, admin, 'POST', '/users', { ...fields, email, supervisorId: staff[under].id });
    if (!invited)
      staff[handle] = await signIn(app, { email, code: await issuePrintedCode(app, email) });
  }
  return staff;
}

function eventOf(action, detail) {
  if (action === 'progress') return { type: 'progress', toValue: detail };
  if (action in MOVES) return { type: 'status', toValue: MOVES[action].to, text: detail };
  return { type: 'comment', text: detail };
}

async function addWork(app, staff) {
  for (const [index, { to, dueInHours, history = [], ...fields }] of WORK.entries()) {
    const assignee = staff[to];
    const reviewer = staff[PEOPLE[to].under];
    const dueAt = new Date((Math.round(Date.now() / HOUR) + dueInHours) * HOUR);
    app.clock.hoursAgo = HISTORY_HOURS - index * 0.7;
    let task = await call(app, reviewer, 'POST', '/tasks', {
      ...fields,
      dueAt,
      assigneeId: assignee.id,
    });

    for (const [action, detail] of history) {
      app.clock.hoursAgo *= 0.55;
      const actor = BY_REVIEWER.includes(action) ? reviewer : assignee;
      const event = { ...eventOf(action, detail), updatedAt: task.updatedAt };
      task = await call(app, actor, 'POST', `/tasks/${task.id}/events`, event);
    }
  }
}

/** Plays the company's last few days through the real API, on a clock that is wound back. */
export async function fillDatabase(dataDir) {
  const settings = parseSettings({ DATA_DIR: dataDir, PUBLIC_URL: 'http://127.0.0.1' });
  const database = await openDatabase(settings, { migrate: true });
  const clock = {
    hoursAgo: HISTORY_HOURS,
    now: () => Math.round(Date.now() - clock.hoursAgo * HOUR),
  };
  const app = buildApp({ settings, database, clock, mailer: createMailer(settings) });

  const staff = await addPeople(app);
  await addWork(app, staff);
  for (const [handle, { hasLeft, under }] of Object.entries(PEOPLE)) {
    if (hasLeft)
      await call(app, staff[under], 'PATCH', `/users/${staff[handle].id}`, { active: false });
  }
  await app.close();
  await database.close();
}
