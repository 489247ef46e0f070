import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { MESSAGES } from '../../rules/messages';
import { ok } from '../support/client';
import { moveTask, patchTask } from '../support/company';
import { loseSignal, regainSignal } from './phone/network';
import { dragSlider, fillIn, launchAs, restartApp, tap, writeComment } from './support/person';
import { expectNotToSee, expectToSee } from './support/screen';
import { savedLog, serveCompany } from './support/server';

const CARD = [
  'Not saved',
  'You started work.',
  'You set progress to 50%.',
  'You submitted this for review: “All counted.”',
];

let manager, task, otherTask;

beforeEach(async () => {
  const company = await serveCompany();
  manager = company.manager;
  task = await company.assign();
  otherTask = await company.assign({ title: 'Sweep the yard' });
  await launchAs(company.employee);

  await loseSignal();
  await tap(task.title, 'Start');
  await dragSlider(50);
  await writeComment('Half way.');
  await tap('Submit');
  await fillIn({ 'Note (optional)': 'All counted.' });
  await tap('Submit', 'Back', otherTask.title, 'Start');
});

test('later status and progress edits join the card, while the rest go on', async () => {
  await ok(patchTask(manager, task, { priority: 'urgent' }));
  await regainSignal();
  await tap('Back');

  expectToSee(...CARD, /newer version won\. Maya Lindqvist changed priority from Normal to Urgent/);
  expect(await savedLog(manager, task)).toEqual(['edited: urgent', 'comment: Half way.']);
  expect(await savedLog(manager, otherTask)).toEqual(['status: in_progress']);
});

test('the card outlives a restart, and Apply again saves all that is on it', async () => {
  await ok(patchTask(manager, task, { priority: 'urgent' }));
  await regainSignal();
  await restartApp();
  expectToSee(...CARD);

  await tap('Apply again');

  expectNotToSee('Not saved');
  expect((await savedLog(manager, task)).slice(2)).toEqual([
    'status: in_progress',
    'progress: 50',
    'status: submitted',
  ]);
});

test('the card of a cancelled task can only be dismissed, and then stays away', async () => {
  await ok(moveTask(manager, task, 'cancelled'));
  await regainSignal();
  await tap('Back');
  expectToSee(...CARD);
  expectNotToSee('Apply again');

  await tap('Dismiss');
  await restartApp();

  expectNotToSee('Not saved');
});

test('the notice shows above a sheet that is open', async () => {
  await ok(patchTask(manager, task, { priority: 'urgent' }));
  await tap('Submit');

  await regainSignal();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText(MESSAGES.conflict)).toBeOnTheScreen();
});
