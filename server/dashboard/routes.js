import * as z from 'zod';
import { STATUSES } from '../../rules/tasks.js';
import { answers, count } from '../http/schemas.js';
import { readDashboard } from './service.js';

const workload = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  open: count,
  overdue: count,
  done: count,
});

const dashboard = z
  .object({
    counts: z.object(Object.fromEntries(STATUSES.map((status) => [status, count]))),
    overdue: count,
    completionRate: z.number().min(0).max(1).nullable(),
    assignees: z.array(workload),
  })
  .meta({ id: 'Dashboard' });

export async function dashboardRoutes(app) {
  app.get('/dashboard', {
    schema: {
      summary: 'Read the figures of your team, or as an Admin of the organization',
      response: answers({ 200: dashboard }),
    },
    handler: (request) => request.read(readDashboard),
  });
}
