import { ok } from '../support/client';
import { HOUR, iso } from '../support/clock';
import { moveTask, patchTask } from '../support/company';
import { notifications } from './phone/notifications';
import { closeApp, launchApp, launchAs, tap, waitForPoll } from './support/person';
import { serveCompany } from './support/server';

const DUE_AT = '2027-03-04T17:00:00.000Z';
const REMIND_AT = '2027-03-03T17:00:00.000Z';
const REMINDER = expect.stringMatching(/^Count the stock: Due /);

let server, manager, employee, teammate, assign, task;

beforeEach(async () => {
  ({ server, manager, employee, teammate, assign } = await serveCompany());
  task = await assign({ status: 'in_progress', dueAt: DUE_AT });
  await launchAs(employee);
  await waitForPoll();
});

async function reach(time) {
  jest.setSystemTime(new Date(time));
  await server.sweepReminders();
}

test('a reminder fires while the app is closed, and is not shown again when it opens', async () => {
  await closeApp();

  await reach(REMIND_AT);
  expect(notifications.inTray()).toEqual([REMINDER]);

  await launchApp();
  await waitForPoll();
  expect(notifications.everShown()).toEqual([REMINDER]);
});

test("a reminder is shown once when the server's clock is ahead of the phone's", async () => {
  await reach(REMIND_AT);
  jest.setSystemTime(new Date(REMIND_AT) - HOUR);
  await waitForPoll();
  expect(notifications.everShown()).toEqual([REMINDER]);

  await reach(REMIND_AT);
  await waitForPoll();
  expect(notifications.everShown()).toEqual([REMINDER]);
});

test('moving the due date after the reminder brings exactly one more', async () => {
  await reach(REMIND_AT);
  await waitForPoll();

  await ok(patchTask(manager, task, { dueAt: '2027-03-11T17:00:00.000Z' }));
  await waitForPoll();
  await reach('2027-03-10T17:00:00.000Z');
  await waitForPoll();

  expect(notifications.everShown()).toEqual([
    REMINDER,
    'Count the stock: Maya Lindqvist changed the due date.',
    REMINDER,
  ]);
  expect(notifications.inTray()).toEqual([REMINDER]);
});

async function submitAndApprove() {
  const submitted = await ok(moveTask(employee, task, 'submitted'));
  await ok(moveTask(manager, submitted, 'done'));
}

test.each([
  ['the task is approved', submitAndApprove],
  ['the task is cancelled', () => ok(moveTask(manager, task, 'cancelled'))],
  ['the task is reassigned', () => ok(patchTask(manager, task, { assigneeId: teammate.id }))],
  ['the task is deleted', () => ok(manager.api.delete(`/tasks/${task.id}`))],
  ['notifications are switched off', () => tap('Profile', 'Notifications')],
])('a scheduled reminder is withdrawn when %s', async (name, change) => {
  expect(notifications.scheduled()).toEqual([{ title: task.title, at: REMIND_AT }]);

  await change();
  await waitForPoll();

  expect(notifications.scheduled()).toEqual([]);
});

test('the nearest 50 are scheduled, and the next moves up when one goes', async () => {
  const laterTitles = Array.from({ length: 55 }, (_, index) => `Later task ${index}`);
  for (const [index, title] of [...laterTitles.entries()].reverse()) {
    await assign({ title, dueAt: iso(Date.parse(DUE_AT) + (index + 1) * HOUR) });
  }
  const scheduledTitles = () => notifications.scheduled().map(({ title }) => title);

  await waitForPoll();
  expect(scheduledTitles()).toEqual([task.title, ...laterTitles.slice(0, 49)]);

  await ok(moveTask(manager, task, 'cancelled'));
  await waitForPoll();
  expect(scheduledTitles()).toEqual(laterTitles.slice(0, 50));
});
