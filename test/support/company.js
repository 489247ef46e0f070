import { createClient, ok } from './client.js';
import { DAY, iso } from './clock.js';

// The statuses that a new task goes through to reach each one.
const PATHS = {
  todo: [],
  in_progress: ['in_progress'],
  blocked: ['in_progress', 'blocked'],
  submitted: ['in_progress', 'submitted'],
  done: ['in_progress', 'submitted', 'done'],
  cancelled: ['cancelled'],
};

/** Signs in, by default with a printed code, and gives the User with its `token` and `api`. */
export async function signInAs(server, email, credentials) {
  const body = { email, ...(credentials ?? { code: await server.codeFor(email) }) };
  const { token, user } = await ok(server.api.post('/auth/sign-in', body));
  return { ...user, token, api: createClient(server.url, token) };
}

/** Creates Acme Ops and gives its Admin. */
export const foundOrganization = (server) =>
  signInAs(server, 'ada@example.com', {
    code: server.setupCode,
    organizationName: 'Acme Ops',
    name: 'Ada Okafor',
  });

export const postEvent = (person, task, event) =>
  person.api.post(`/tasks/${task.id}/events`, { updatedAt: task.updatedAt, ...event });

export const moveTask = (person, task, toValue, text) =>
  postEvent(person, task, { type: 'status', toValue, text });

export const patchTask = (person, task, fields) =>
  person.api.patch(`/tasks/${task.id}`, { updatedAt: task.updatedAt, ...fields });

export const patchPerson = (editor, person, fields) =>
  editor.api.patch(`/users/${person.id}`, fields);

export const reloadTask = (person, task) => ok(person.api.get(`/tasks/${task.id}`));

/**
 * Fills a server, in this process or its own, through the API. Everyone is signed in:
 * `admin`; `manager` over `employee` and `teammate`; `otherManager` over `outsider`.
 */
export async function seedCompany(server) {
  const admin = await foundOrganization(server);

  /** Adds a person, with an address made from their first name, and signs them in. */
  async function hire(name, fields) {
    const email = `${name.split(' ')[0].toLowerCase()}@example.com`;
    const person = await ok(admin.api.post('/users', { name, email, ...fields }));
    return signInAs(server, person.email);
  }

  const manager = await hire('Maya Lindqvist', { role: 'manager' });
  const otherManager = await hire('Noor Haddad', { role: 'manager' });
  const employee = await hire('Eli Navarro', { supervisorId: manager.id });
  const teammate = await hire('Tess Brandt', { supervisorId: manager.id });
  const outsider = await hire('Omar Diallo', { supervisorId: otherManager.id });

  /** Creates a task, by default from `manager` to `employee`, and takes it to `status`. */
  async function assign({ by = manager, to = employee, status = 'todo', ...fields } = {}) {
    const dueAt = iso((server.clock ?? Date).now() + 3 * DAY);
    const body = { title: 'Count the stock', assigneeId: to.id, dueAt, ...fields };
    let task = await ok(by.api.post('/tasks', body));
    for (const next of PATHS[status]) {
      task = await ok(moveTask(['done', 'cancelled'].includes(next) ? by : to, task, next));
    }
    const { appliedAt, ...saved } = task;
    return saved;
  }

  return { admin, manager, otherManager, employee, teammate, outsider, hire, assign };
}
