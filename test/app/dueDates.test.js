import { Platform } from 'react-native';
import { ok } from '../support/client';
import { patchTask, postEvent, reloadTask } from '../support/company';
import { androidDialog, pickOnTile } from './phone/datePicker';
import { fillIn, launchAs, tap, waitForPoll } from './support/person';
import { control, expectNotToSee, expectToSee } from './support/screen';
import { serveCompany } from './support/server';

const MONDAY_19_00 = '2027-03-01T19:00:00.000Z';
const WEDNESDAY_19_00 = '2027-03-03T19:00:00.000Z';
const WEDNESDAY = { date: 3 };

async function openListWithTaskDue(dueAt) {
  const company = await serveCompany();
  const task = await company.assign({ dueAt });
  await launchAs(company.manager);
  await tap('Tasks');
  const savedDueAt = async () => (await reloadTask(company.manager, task)).dueAt;
  return { ...company, task, savedDueAt };
}

test('picking another day keeps the time of day', async () => {
  const { savedDueAt } = await openListWithTaskDue(MONDAY_19_00);

  await tap(/^Due:/, 'Pick');
  await pickOnTile('Due date', WEDNESDAY);
  await tap('Set due date');

  expect(await savedDueAt()).toBe(WEDNESDAY_19_00);
});

test('picking another time in the editor keeps the day', async () => {
  const { task, savedDueAt } = await openListWithTaskDue(WEDNESDAY_19_00);

  await tap(task.title, 'Edit');
  await pickOnTile('Due time', { hours: 8, minutes: 30 });
  await tap('Save');

  expect(await savedDueAt()).toBe('2027-03-03T08:30:00.000Z');
});

test('09:00 in New York stays 09:00 on the day that the clocks go forward', async () => {
  globalThis.host.setTimeZone('America/New_York');
  const { savedDueAt } = await openListWithTaskDue('2027-03-13T14:00:00.000Z');

  await tap(/^Due:/, 'Pick');
  expectToSee('Time zone: America/New York');
  await pickOnTile('Due date', { date: 14 });
  await tap('Set due date');

  expect(await savedDueAt()).toBe('2027-03-14T13:00:00.000Z');
});

test.each([
  ['a row', [/^Due:/]],
  ['the task', ['Count the stock', 'Due']],
  ['a selection', ['Select', 'Select all 1', 'Due']],
])('Today at 15:00 for a task due at 09:00 warns first, from %s', async (place, wayThere) => {
  jest.setSystemTime(new Date('2027-03-01T15:00:00Z'));
  const { task, savedDueAt } = await openListWithTaskDue('2027-03-04T09:00:00.000Z');

  await tap(...wayThere, /^Today, .* already past$/);
  expectToSee('That time has passed');
  expect(await savedDueAt()).toBe(task.dueAt);

  await tap('Set anyway');
  expect(await savedDueAt()).toBe('2027-03-01T09:00:00.000Z');
});

test('the filter for tasks due today moves on at midnight', async () => {
  const { task, assign } = await openListWithTaskDue(MONDAY_19_00);
  await assign({ title: 'Sweep the yard', dueAt: '2027-03-02T19:00:00.000Z' });
  await tap('Filters', 'Today', 'Close filters');
  expectToSee(task.title);
  expectNotToSee('Sweep the yard');

  jest.setSystemTime(new Date('2027-03-02T00:00:00Z'));
  await waitForPoll();

  expectToSee('Due: Today', 'Sweep the yard');
  expectNotToSee(task.title);
});

test('a poll leaves the day that was picked in an open sheet', async () => {
  const { assign, savedDueAt } = await openListWithTaskDue(MONDAY_19_00);
  await tap(/^Due:/, 'Pick');
  await pickOnTile('Due date', WEDNESDAY);

  await assign({ title: 'Sweep the yard' });
  await waitForPoll();
  expectToSee('Sweep the yard');
  await tap('Set due date');

  expect(await savedDueAt()).toBe(WEDNESDAY_19_00);
});

test('a poll leaves what was picked and typed in the editor', async () => {
  const { admin, manager, task } = await openListWithTaskDue(MONDAY_19_00);
  await tap(task.title, 'Edit');
  await fillIn({ Title: 'Count the pallets' });
  await pickOnTile('Due date', WEDNESDAY);

  await ok(patchTask(admin, task, { priority: 'urgent' }));
  await waitForPoll();
  await tap('Save', 'Apply my changes again');

  expect(await reloadTask(manager, task)).toMatchObject({
    title: 'Count the pallets',
    dueAt: WEDNESDAY_19_00,
    priority: 'urgent',
  });
});

test('a poll leaves the reason that was typed in an open sheet', async () => {
  const { manager, employee, assign } = await serveCompany();
  const task = await assign({ status: 'submitted' });
  await launchAs(manager);
  await tap('1 waiting for your review', 'Reopen');
  await fillIn({ Reason: 'Aisle 5 is' });

  await ok(postEvent(employee, task, { type: 'comment', text: 'One more thing.' }));
  await waitForPoll();

  expectToSee('One more thing.');
  expect(control('Reason')).toHaveDisplayValue('Aisle 5 is');
});

if (Platform.OS === 'android') {
  describe('Android asks for the day and then the time', () => {
    let savedDueAt;

    beforeEach(async () => {
      ({ savedDueAt } = await openListWithTaskDue(MONDAY_19_00));
      await tap(/^Due:/, 'Pick', /^Due date/);
    });

    test('and takes both, also when a poll lands in between', async () => {
      expect(androidDialog.mode()).toBe('date');
      await androidDialog.confirm(WEDNESDAY);
      await waitForPoll();
      expect(androidDialog.mode()).toBe('time');
      await androidDialog.confirm({ hours: 8 });
      await tap('Set due date');

      expect(await savedDueAt()).toBe('2027-03-03T08:00:00.000Z');
    });

    test('and changes nothing when the day is cancelled', async () => {
      await androidDialog.cancel();
      expect(androidDialog.mode()).toBeUndefined();
      await tap('Set due date');

      expect(await savedDueAt()).toBe(MONDAY_19_00);
    });

    test('and changes nothing when the time is cancelled', async () => {
      await androidDialog.confirm(WEDNESDAY);
      await androidDialog.cancel();
      await tap('Set due date');

      expect(await savedDueAt()).toBe(MONDAY_19_00);
    });
  });
}
