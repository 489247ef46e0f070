import { Linking, Platform } from 'react-native';
import { ok } from '../support/client';
import { patchTask } from '../support/company';
import { leaveApp, returnToApp } from './phone/appState';
import { loseSignal, regainSignal } from './phone/network';
import { notifications } from './phone/notifications';
import { closeApp, launchApp, launchAs, restartApp, tap, waitForPoll } from './support/person';
import { expectNotToSee, expectToSee } from './support/screen';
import { serveCompany } from './support/server';

const BANNER = 'Notifications are blocked';
const ASSIGNED = 'Count the stock: Maya Lindqvist assigned this task to you.';

let server, manager, employee, teammate, assign;

beforeEach(async () => {
  ({ server, manager, employee, teammate, assign } = await serveCompany());
});

describe('permission', () => {
  test('is asked for after sign-in, although Android 13 calls it denied until then', async () => {
    await launchAs(employee);

    expect(notifications.timesAsked).toBe(1);
    expectNotToSee(BANNER);
  });

  test('once refused is not asked for again, and a banner shows until it is given', async () => {
    notifications.answer = 'denied';
    await launchAs(employee);
    await restartApp();
    expect(notifications.timesAsked).toBe(1);
    expectToSee(BANNER);

    await tap('Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await leaveApp();
    notifications.permission = 'granted';
    await returnToApp();

    expectNotToSee(BANNER);
  });
});

test('the Device record is stored at each launch, as soon as there is a signal', async () => {
  const devices = () =>
    server.database.withoutActor.selectFrom('all_devices').selectAll().execute();
  await launchAs(employee);
  const [first] = await devices();
  expect(first).toMatchObject({ userId: employee.id, platform: Platform.OS });

  await loseSignal();
  await restartApp();
  await regainSignal();
  await waitForPoll();

  const [latest] = await devices();
  expect(latest.updatedAt).toBeGreaterThan(first.updatedAt);
});

describe('a message', () => {
  test('is shown once, however often the app polls or restarts', async () => {
    await launchAs(employee);

    await assign();
    await waitForPoll();
    await restartApp();

    expect(notifications.everShown()).toEqual([ASSIGNED]);
  });

  test('from before this device signed in is not replayed', async () => {
    await assign({ title: 'Sweep the yard' });
    await launchAs(employee);

    await assign();
    await waitForPoll();

    expect(notifications.everShown()).toEqual([ASSIGNED]);
  });

  test('takes the place of an older one about the same task', async () => {
    await launchAs(employee);
    const task = await assign();
    await waitForPoll();

    await ok(patchTask(manager, task, { priority: 'urgent' }));
    await waitForPoll();

    expect(notifications.inTray()).toEqual([
      'Count the stock: Maya Lindqvist changed the priority.',
    ]);
  });

  test('that the system refuses does not take the others with it', async () => {
    await launchAs(employee);
    notifications.failsOn = 'Sweep the yard';

    await assign({ title: 'Sweep the yard', dueAt: '2027-03-03T09:00:00Z' });
    const task = await assign();
    await waitForPoll();

    expect(notifications.everShown()).toEqual([ASSIGNED]);
    expect(notifications.scheduled()).toMatchObject([{ title: task.title }]);
  });
});

describe('a tap on a message', () => {
  let task;

  beforeEach(async () => {
    await launchAs(employee);
    task = await assign({ instructions: 'Start with aisle 4.' });
    await waitForPoll();
  });

  test('opens its task', async () => {
    await notifications.tap(task.title);

    expectToSee(task.instructions);
  });

  test('that launches the app opens its task, on that launch only', async () => {
    await closeApp();
    await notifications.tap(task.title);
    await launchApp();
    expectToSee(task.instructions);

    await restartApp();
    expectNotToSee(task.instructions);
  });

  test('about a task that was taken away stays on My tasks', async () => {
    await ok(patchTask(manager, task, { assigneeId: teammate.id }));
    await waitForPoll();

    await notifications.tap(task.title);

    expectToSee("You're all caught up");
  });
});
