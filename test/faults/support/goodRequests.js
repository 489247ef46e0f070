import { randomUUID } from 'node:crypto';
import { ok } from '../../support/client.js';
import { DAY, iso } from '../../support/clock.js';
import { signInAs } from '../../support/company.js';
import { PASSWORD } from './sampleWork.js';

const NEED_NO_INPUT = [
  '/',
  '/app',
  '/app/config.json',
  '/auth/status',
  '/dashboard',
  '/health',
  '/me',
  '/me/reopen-reasons',
  '/notifications',
  '/org',
  '/tasks',
  '/tasks/counts',
  '/users',
];

const newAddress = () => `${randomUUID()}@example.com`;

/**
 * For each route, a function that makes a request which the Admin of an office may send. Spoiling
 * one part of a good request takes that part as far into the server as it can go.
 */
export async function goodRequests({ server, admin, employee, postTask }) {
  const password = PASSWORD;
  // Bad sign-ins lock the Admin's address, so it is the Employee who signs out.
  for (const { api } of [admin, await signInAs(server, employee.email)]) {
    await ok(api.put('/auth/password', { password }));
  }

  async function onNewTask(requestFor, fields) {
    const { id, updatedAt } = await ok(postTask(fields));
    return { params: { ':id': id }, ...requestFor?.(updatedAt) };
  }
  const onEmployee = { params: { ':id': employee.id } };

  return {
    ...Object.fromEntries(NEED_NO_INPUT.map((url) => [`GET ${url}`, () => ({})])),
    'GET /app/*': () => ({ params: { '*': 'config.json' } }),
    'POST /auth/code': () => ({ body: { email: newAddress() } }),
    'POST /auth/sign-in': () => ({ body: { email: admin.email, password } }),
    'POST /auth/sign-out': async () => {
      const { token } = await signInAs(server, employee.email, { password });
      return { headers: { authorization: `Bearer ${token}` } };
    },
    'PUT /auth/password': () => ({ body: { password } }),
    'POST /users': () => ({ body: { name: 'Ana', email: newAddress() } }),
    'PATCH /users/:id': () => ({ ...onEmployee, body: { name: 'Elias' } }),
    'POST /users/:id/invite': () => onEmployee,
    'POST /tasks': () => ({
      body: { title: 'Sweep up', assigneeId: employee.id, dueAt: iso(Date.now() + DAY) },
    }),
    'GET /tasks/:id': () => onNewTask(),
    'PATCH /tasks/:id': () => onNewTask((updatedAt) => ({ body: { updatedAt, priority: 'low' } })),
    'DELETE /tasks/:id': () => onNewTask((updatedAt) => ({ query: { updatedAt } })),
    'POST /tasks/:id/events': () =>
      onNewTask((updatedAt) => ({ body: { updatedAt, type: 'progress', toValue: 50 } }), {
        assigneeId: admin.id,
      }),
    'PATCH /org': () => ({ body: { reminderLeadHours: 12 } }),
    'PUT /devices': () => ({ body: { platform: 'web' } }),
  };
}
