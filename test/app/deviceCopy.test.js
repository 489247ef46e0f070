import { ok } from '../support/client';
import { DAY, iso } from '../support/clock';
import { patchTask } from '../support/company';
import { loseSignal, network, regainSignal } from './phone/network';
import { notifications } from './phone/notifications';
import { storage } from './phone/storage';
import { fillIn, launchAs, restartApp, tap, waitForPoll, writeComment } from './support/person';
import { control, expectToSee } from './support/screen';
import { savedLog, serveCompany } from './support/server';

test('a cold start with no signal shows the last lists and the tasks that were opened', async () => {
  const { manager, teammate, assign } = await serveCompany();
  const task = await assign({ status: 'in_progress', instructions: 'Start with aisle 4.' });
  await launchAs(manager);
  await tap('People', 'Tasks', task.title);

  await loseSignal();
  await restartApp();

  expectToSee('Offline', 'By assignee');
  await tap('People');
  expectToSee(teammate.name);
  await tap('Tasks', task.title);
  expectToSee('Start with aisle 4.', 'Eli Navarro started work');
});

test('what was typed in the editor is back after the app was closed', async () => {
  const { manager } = await serveCompany();
  await launchAs(manager);
  await tap('New task');
  await fillIn({ Title: 'Count the pallets' });

  await restartApp();
  await tap('New task');

  expect(control('Title')).toHaveDisplayValue('Count the pallets');
});

test('a new task whose answer was lost is not made twice after a restart', async () => {
  const { manager } = await serveCompany();
  await launchAs(manager);
  await tap('New task');
  await fillIn({ Title: 'Count the pallets' });
  await tap(/^Assignee/, /^Eli Navarro/);
  network.fateOf = () => 'answer lost';
  await tap('Save');

  network.fateOf = () => 'answered';
  await restartApp();
  await tap('New task', 'Save');

  expectToSee('Created by Maya Lindqvist');
  expect(await manager.api.list('/tasks')).toHaveLength(1);
});

test('a task that is no longer theirs to see is taken off the phone', async () => {
  const { manager, employee, teammate, assign } = await serveCompany();
  const task = await assign({ instructions: 'The gate code is 4711.' });
  await launchAs(employee);
  await tap(task.title);
  expect(storage.dump()).toContain(task.instructions);

  await ok(patchTask(manager, task, { assigneeId: teammate.id }));
  await waitForPoll();

  expectToSee("You don't have access to this.");
  expect(storage.dump()).not.toContain(task.instructions);
});

test('with 2,000 long tasks the app starts offline, with the opened one and the queue', async () => {
  const { employee, assign } = await serveCompany();
  const instructions = '棚'.repeat(4000);
  for (let made = 1; made < 2000; made += 1) await assign({ instructions });
  await launchAs(employee);
  const last = await assign({
    title: 'Last of the list',
    instructions: '箱'.repeat(4000),
    dueAt: iso(Date.now() + 9 * DAY),
  });
  await waitForPoll();
  await notifications.tap(last.title);

  await loseSignal();
  await writeComment('On my way.');
  await tap('Start', 'Back');
  await restartApp();

  expectToSee('2 changes saved on this device.', 'Count the stock');
  expect(storage.dump()).toContain(last.instructions);
  await regainSignal();
  expect(await savedLog(employee, last)).toEqual(['comment: On my way.', 'status: in_progress']);
});

test('a full phone says that it cannot keep an edit, and still sends it', async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign();
  await launchAs(employee);
  await tap(task.title);
  await loseSignal();

  storage.fillUp();
  await tap('Start');
  expectToSee('This device is out of space');

  await regainSignal();
  expect(await savedLog(employee, task)).toEqual(['status: in_progress']);
});
