import { reloadTask } from '../support/company';
import { leaveApp } from './phone/appState';
import { loseSignal, network, regainSignal } from './phone/network';
import { killProcess, wait } from './phone/process';
import {
  dragSlider,
  launchApp,
  launchAs,
  restartApp,
  signIn,
  signOut,
  tap,
  waitForPoll,
  writeComment,
} from './support/person';
import { expectNotToSee, expectToSee } from './support/screen';
import { isEdit, revokeTokens, savedLog, serveCompany } from './support/server';

describe("an Employee's edits", () => {
  let admin, employee, teammate, task;

  beforeEach(async () => {
    const company = await serveCompany();
    ({ admin, employee, teammate } = company);
    task = await company.assign();
    await launchAs(employee);
    await tap(task.title);
  });

  const WHOLE_JOB = [
    'status: in_progress',
    'progress: 50',
    'comment: Half way.',
    'status: submitted',
  ];

  async function doWholeJob() {
    await tap('Start');
    await dragSlider(50);
    await writeComment('Half way.');
    await tap('Submit', 'Submit');
  }

  test('wait through a restart with no signal, and then go once and in order', async () => {
    await loseSignal();
    await doWholeJob();
    await killProcess();
    await launchApp();
    expectToSee('4 changes saved on this device.', 'Awaiting review', 'Waiting to send');

    await regainSignal();

    expectNotToSee('Waiting to send');
    expect(await savedLog(admin, task)).toEqual(WHOLE_JOB);
  });

  test('stay on screen when a poll lands before they are sent', async () => {
    network.fateOf = (request) => (isEdit(request) ? 'request lost' : 'answered');
    await doWholeJob();
    await waitForPoll();
    expectToSee('100%', 'Half way.', /^Sent for review/, 'Waiting to send');

    network.fateOf = () => 'answered';
    await waitForPoll();

    expectNotToSee('Not saved');
    expect(await savedLog(admin, task)).toEqual(WHOLE_JOB);
  });

  test('are saved once when the answer is lost and they are sent again', async () => {
    network.fateOf = () => 'answer lost';
    await writeComment('Half way.');
    network.fateOf = () => 'answered';
    await waitForPoll();

    expectNotToSee('Waiting to send');
    expect(network.requests.filter(isEdit).length).toBeGreaterThan(1);
    expect(await savedLog(admin, task)).toEqual(['comment: Half way.']);
  });

  test('outlive a 401, and are sent only for the person who made them', async () => {
    await loseSignal();
    await doWholeJob();
    await revokeTokens(admin, employee);
    await regainSignal();
    await restartApp();

    network.requests = [];
    await signIn(teammate);
    await waitForPoll();
    await signOut();
    expect(network.requests.filter(isEdit)).toEqual([]);

    await signIn(employee);
    expect(await savedLog(admin, task)).toEqual(WHOLE_JOB);
  });

  test('are thrown away by signing out, but only after a warning', async () => {
    await loseSignal();
    await tap('Start', 'Back');

    await signOut();
    expectToSee('1 change not sent');
    await tap('Sign out anyway');
    await regainSignal();
    await tap('Retry');
    await signIn(employee);

    expectToSee('To do');
    expect(await savedLog(admin, task)).toEqual([]);
  });
});

describe('an approval', () => {
  let savedStatus;

  beforeEach(async () => {
    const { manager, assign } = await serveCompany();
    const task = await assign({ status: 'submitted' });
    savedStatus = async () => (await reloadTask(manager, task)).status;
    await launchAs(manager);
    await tap('1 waiting for your review', 'Approve');
  });

  test('is held for as long as Undo is on offer', async () => {
    expectToSee('Undo');
    expect(await savedStatus()).toBe('submitted');

    await wait(5000);

    expectNotToSee('Undo');
    expect(await savedStatus()).toBe('done');
  });

  test('that is undone is never sent, not even by the next launch', async () => {
    await tap('Undo');
    await restartApp();

    expect(await savedStatus()).toBe('submitted');
  });

  test('goes at once when the person leaves the app', async () => {
    await leaveApp();

    expect(await savedStatus()).toBe('done');
  });

  test('that went in the background is remembered when the system ends the app', async () => {
    await tap('Done', /^Tasks/);
    await leaveApp();
    await killProcess();
    await loseSignal();

    await launchApp();
    await tap(/^Tasks/);

    expectToSee('Count the stock', 'Done');
    expectNotToSee('Awaiting review');
  });

  test('goes at the next launch when the app is killed during Undo', async () => {
    await killProcess();
    expect(await savedStatus()).toBe('submitted');

    await launchApp();

    expect(await savedStatus()).toBe('done');
  });
});
