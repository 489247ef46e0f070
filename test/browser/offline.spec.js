import { ok } from '../support/client.js';
import { patchTask } from '../support/company.js';
import { Device } from './support/Device.js';
import { expect, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/network.js';
import { expectLogged } from './support/saved.js';

async function opened(device) {
  await expect(device.log.text(/created this task/)).toBeVisible();
  return device;
}

test('queued edits outlast a poll and a restart, and go in order', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const eli = await opened(await signedIn(company.employee, `tasks/${task.id}`));
  await eli.page.route('**/events', (route) => route.abort());
  await eli.tap('Start');
  await eli.role('slider').click();
  await eli.comment('Half way');
  await eli.submit();
  await expect(eli.topCard.text('Submitted')).toBeVisible();
  await eli.page.reload();
  await expect(eli.log.text('Waiting to send')).toHaveCount(4);

  const statusChanges = await eli.topCard.text('Submitted').evaluateHandle((chip) => {
    const changes = [];
    new MutationObserver(() => changes.push(chip.textContent)).observe(chip, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    return changes;
  });
  await eli.comeBack();
  await eli.page.unroute('**/events');

  await expectLogged(company.employee, task).toEqual([
    'in_progress',
    '50',
    'Half way',
    'submitted',
  ]);
  await expect(eli.text('Waiting to send')).toHaveCount(0);
  expect(await statusChanges.jsonValue()).toEqual([]);
});

test('a comment whose answer is lost is saved and shown once', async ({ signedIn, company }) => {
  const task = await company.assign();
  const eli = await opened(await signedIn(company.employee, `tasks/${task.id}`));
  await loseNextAnswer(eli, '**/events');
  const sentAgain = eli.page.waitForResponse('**/events');
  await eli.comment('On my way');
  await sentAgain;

  await expectLogged(company.employee, task).toEqual(['On my way']);
  await expect(eli.log.text('On my way')).toHaveCount(1);
});

test('two tabs that each queue an edit both send it, once', async ({ signedIn, company }) => {
  const task = await company.assign();
  const first = await opened(await signedIn(company.employee, `tasks/${task.id}`));
  const second = new Device(await first.page.context().newPage());
  await second.page.goto(first.page.url());
  await opened(second);

  await first.setOffline(true);
  await first.comment('From the first');
  await second.comment('From the second');
  await expect(second.log.text('Waiting to send')).toBeVisible();
  await second.page.close();
  await first.setOffline(false);
  await first.comeBack();

  await expectLogged(company.employee, task).toEqual(['From the first', 'From the second']);
  await expect.poll(first.storedText).not.toContain('outbox');
});

test('a refused edit keeps its card until it is applied again', async ({ signedIn, company }) => {
  const task = await company.assign();
  const eli = await opened(await signedIn(company.employee, `tasks/${task.id}`));
  await eli.setOffline(true);
  await eli.tap('Start');
  await eli.submit('Counted twice');
  await eli.comment('No signal in here');
  await ok(patchTask(company.manager, task, { priority: 'high' }));
  await eli.setOffline(false);
  await expectLogged(company.employee, task).toEqual(['high', 'No signal in here']);

  await eli.visit('my-tasks');
  const card = eli.role('group', `Not saved: ${task.title}`);
  await expect(card).toContainText(
    'The newer version won. Maya Lindqvist changed priority from Normal to High.'
  );
  await expect(card).toContainText(
    'You started work.You submitted this for review: “Counted twice”'
  );
  await eli.tap('Apply again');
  await expectLogged(company.employee, task).toEqual([
    'high',
    'No signal in here',
    'in_progress',
    'submitted',
  ]);
  await expect(card).toBeHidden();
});

test('a server that stays silent counts as offline, and the edit waits', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const eli = await opened(
    await signedIn(company.employee, `tasks/${task.id}`, { time: Date.now() })
  );
  await eli.page.route('**', () => {});
  await eli.tap('Start');
  await expect(eli.topCard.text('Waiting to send')).toBeVisible();
  await eli.page.clock.fastForward(10_000);
  await expect(eli.text('1 change saved on this device.')).toBeVisible();

  await eli.page.unrouteAll({ behavior: 'ignoreErrors' });
  await expectLogged(company.employee, task).toEqual(['in_progress']);
});

test('with no internet but our server answering, the app is online', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const eli = await signedIn(company.employee);
  await eli.page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await eli.visit(`tasks/${task.id}`);
  await eli.tap('Start');

  await expectLogged(company.employee, task).toEqual(['in_progress']);
  await expect(eli.text('Offline')).toBeHidden();
});

test('offline, lists stay readable and creating is off, with the reason', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, 'people');
  await expect(maya.button(/^Eli Navarro/)).toBeVisible();
  await maya.goTo('Tasks');
  await expect(maya.rows).toHaveCount(1);
  await maya.setOffline(true);
  await maya.comeBack();

  await expect(maya.text('Adding and editing need a connection.')).toBeVisible();
  await expect(maya.button('New task')).toBeDisabled();
  await maya.row(task.title).tap(/^Priority/);
  await expect(maya.alert('Changing a task needs a connection.')).toBeVisible();
  await maya.goTo('People');
  await expect(maya.button(/^Eli Navarro/)).toBeVisible();
  await expect(maya.button('Add person')).toBeDisabled();
});

test('a failing server shows the cause and Retry', async ({ signedIn, company }) => {
  await company.assign();
  const maya = await signedIn(company.manager);
  const failure = { status: 503, json: { code: 'unavailable', message: 'The database is away.' } };
  await maya.page.route(/\/tasks\?/, (route) => route.fulfill(failure), { times: 1 });
  await maya.goTo('Tasks');
  await expect(maya.text('The database is away.')).toBeVisible();

  await maya.tap('Retry');
  await expect(maya.rows).toHaveCount(1);
});
