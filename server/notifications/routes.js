import * as z from 'zod';
import { oneOf, wholeNumberText } from '../../rules/schemas/fields.js';
import { answers, count, pageFields, pageOf, time } from '../http/schemas.js';
import { listNotifications, saveDevice } from './service.js';

const FOR_ASSIGNEES = ['assigned', 'unassigned', 'changed', 'approved', 'reopened', 'reminder'];
const FOR_MANAGERS = ['submitted', 'blocked'];

const notificationsQuery = z.strictObject({
  after: wholeNumberText(0, Number.MAX_SAFE_INTEGER).default(0),
  ...pageFields,
});

const notification = z
  .object({
    id: z.int(),
    type: z.enum([...FOR_ASSIGNEES, ...FOR_MANAGERS]),
    taskId: z.string(),
    title: z.string(),
    body: z.string(),
    at: time,
  })
  .meta({ id: 'Notification' });

const notificationPage = pageOf(notification).extend({
  latestId: count.describe('The id of your newest notification, or 0 when you have none.'),
});

const platform = oneOf(['ios', 'android', 'web']);

const device = z
  .object({ userId: z.string(), platform, pushInterest: z.string(), updatedAt: time })
  .meta({ id: 'Device' });

export async function notificationRoutes(app) {
  app.get('/notifications', {
    schema: {
      summary: 'List your notifications, oldest first',
      querystring: notificationsQuery,
      response: answers({ 200: notificationPage }),
    },
    handler: (request) => request.read(listNotifications, request.query),
  });

  app.put('/devices', {
    schema: {
      summary: 'Register this device for notifications',
      body: z.strictObject({ platform }),
      response: answers({ 200: device }),
    },
    handler: (request) => request.write(saveDevice, request.body),
  });
}
