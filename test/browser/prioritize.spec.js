import { ok } from '../support/client.js';
import { createClock } from '../support/clock.js';
import { patchPerson, patchTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/network.js';
import { expectLogged, expectSaved } from './support/saved.js';

const MONDAY_AFTERNOON = { time: '2027-03-01T15:00:00Z' };

test.use({ serverOptions: { clock: createClock(MONDAY_AFTERNOON.time) } });

async function select(device, ...titles) {
  await device.tap('Select');
  for (const title of titles) await device.row(title).role('checkbox').click();
}

test('priority, due date and assignee each change in two taps', async ({ signedIn, company }) => {
  const task = await company.assign({ dueAt: '2027-03-01T19:00:00Z' });
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  const row = maya.row(task.title);

  for (const [control, option, result] of [
    [/^Priority/, 'Urgent', 'Priority: Urgent'],
    [/^Due/, /^Tomorrow/, 'Due: Tomorrow'],
    [/^Assignee/, /^Tess Brandt/, 'Assignee: Tess Brandt'],
  ]) {
    const taps = await maya.countTaps(async () => {
      await row.tap(control);
      await maya.sheet.tap(option);
    });
    expect(taps).toBe(2);
    await expect(row.button(result)).toBeVisible();
  }
  await expectLogged(company.manager, task).toEqual([
    'urgent',
    '2027-03-02T19:00:00.000Z',
    company.teammate.id,
  ]);
});

test('a change shows before the server answers, and Undo reverses it', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, `tasks/${task.id}`, MONDAY_AFTERNOON);
  const held = new Promise((resolve) =>
    maya.page.route(`**/tasks/${task.id}`, (route) =>
      route.request().postDataJSON()?.priority === 'high' ? resolve(route) : route.continue()
    )
  );
  await maya.tap('Priority');
  await maya.sheet.tap('High');
  await expect(maya.topCard.text('High')).toBeVisible();

  await maya.tap('Undo');
  await expect(maya.topCard.text('Normal')).toBeVisible();
  await (await held).continue();
  await expectLogged(company.manager, task).toEqual(['high', 'normal']);
});

test('a refused change rolls back with the reason', async ({ signedIn, company }) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  await maya.row(task.title).tap(/^Assignee/);
  await expect(maya.sheet.button(/^Tess Brandt/)).toBeVisible();
  await ok(patchPerson(company.admin, company.teammate, { active: false }));
  await maya.sheet.tap(/^Tess Brandt/);

  await expect(maya.alert('Tess Brandt is disabled')).toBeVisible();
  await expect(maya.button('Assignee: Eli Navarro')).toBeVisible();
  expect(await maya.button('Undo').count()).toBe(0);
});

test('Retry after a lost answer is no conflict', async ({ signedIn, company }) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  await maya.row(task.title).tap(/^Priority/);
  await maya.page.route(/\/tasks\?/, (route) => route.abort());
  await loseNextAnswer(maya, `**/tasks/${task.id}`);
  await maya.sheet.tap('High');
  const answered = maya.page.waitForResponse(`**/tasks/${task.id}`);
  await maya.tap('Retry');
  await (await answered).finished();

  await expect(maya.button('Priority: High')).toBeVisible();
  await expectLogged(company.manager, task).toEqual(['high']);
  expect(await maya.role('alert').count()).toBe(0);
});

test('picking another day keeps the time of day', async ({ signedIn, company }) => {
  const task = await company.assign({ dueAt: '2027-03-01T19:00:00Z' });
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  await maya.row(task.title).tap(/^Due/);
  await maya.sheet.tap(/^Pick/);
  await maya.fill({ 'Due date': '2027-03-03' });
  await maya.comeBack();
  await maya.tap('Set due date');

  await expectSaved(company.manager, task).toMatchObject({ dueAt: '2027-03-03T19:00:00.000Z' });
});

test('a day on is 23 hours when New York changes its clocks', async ({ signedIn, company }) => {
  const task = await company.assign({ dueAt: '2027-03-13T09:00:00-05:00' });
  const maya = await signedIn(company.manager, 'tasks', {
    time: '2027-03-13T08:00:00-05:00',
    timezoneId: 'America/New_York',
  });
  await maya.row(task.title).tap(/^Due/);
  await maya.sheet.tap('Tomorrow, Sun, Mar 14, 09:00');

  await expectSaved(company.manager, task).toMatchObject({ dueAt: '2027-03-14T13:00:00.000Z' });
});

test('Today warns of a time that has passed: row, selection and detail', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign({ title: 'Morning', dueAt: '2027-03-04T09:00:00Z' });
  await company.assign({ title: 'Evening', dueAt: '2027-03-04T19:00:00Z' });
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  async function pickToday(warning, answer) {
    await maya.sheet.tap(/^Today.*already past/);
    await expect(maya.sheet.text(warning)).toBeVisible();
    await maya.sheet.tap(answer);
    await expect(maya.sheet.locator).toBeHidden();
  }

  await maya.row('Morning').tap(/^Due/);
  await pickToday(/^This task would be due in the past/, 'Cancel');

  await select(maya, 'Morning', 'Evening');
  await maya.tap('Due');
  await pickToday(/^1 of these tasks would be due in the past/, 'Cancel');
  await maya.tap('Cancel');

  await maya.openRow('Morning');
  await maya.tap('Due');
  await pickToday(/^This task would be due in the past/, 'Set anyway');
  await expectLogged(company.manager, task).toEqual(['2027-03-01T09:00:00.000Z']);
});

test("the picker shows each person's open and overdue counts", async ({ signedIn, company }) => {
  const task = await company.assign();
  await company.assign({ status: 'done' });
  await ok(patchTask(company.manager, await company.assign(), { dueAt: '2027-02-20T09:00:00Z' }));
  const maya = await signedIn(company.manager, `tasks/${task.id}`, MONDAY_AFTERNOON);
  await maya.tap('Reassign');

  await expect(maya.button('Eli Navarro, 2 open · 1 overdue, current')).toBeVisible();
  await expect(maya.button('Tess Brandt, 0 open · 0 overdue')).toBeVisible();
});

test('submitted work is reopened and reassigned in one go', async ({ signedIn, company }) => {
  const task = await company.assign({ status: 'submitted' });
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  await maya.row(task.title).tap(/^Assignee/);
  await maya.sheet.tap(/^Tess Brandt/);
  await maya.fill({ Reason: 'Needs a second count' });
  await maya.tap('Reopen and reassign');

  await expectSaved(company.manager, task).toMatchObject({
    status: 'in_progress',
    assigneeName: 'Tess Brandt',
  });
});

test('a selection is changed, with an exact account of what failed', async ({
  signedIn,
  company,
}) => {
  const { manager, admin, assign } = company;
  const [fine, stale, untouched] = await Promise.all(
    ['Fine', 'Stale', 'Untouched'].map((title) => assign({ title }))
  );
  const maya = await signedIn(manager, 'tasks', MONDAY_AFTERNOON);
  await maya.row('Fine').text('Fine').click({ delay: 900 });
  await maya.row('Stale').role('checkbox').click();
  await expect(maya.text('2 selected')).toBeVisible();
  await maya.tap('Priority');
  await ok(patchTask(admin, stale, { priority: 'low' }));
  await maya.sheet.tap('Urgent');

  await expect(maya.role('heading', 'Updated 1 of 2 tasks')).toBeVisible();
  await expect(maya.sheet.locator).toContainText(
    /Stale.*Ada Okafor changed priority from Normal to Low/
  );
  await maya.sheet.tap('OK');
  await expect(maya.text('1 selected')).toBeVisible();
  await expect(maya.row('Stale').role('checkbox')).toBeChecked();

  await maya.tap('Undo');
  await expectLogged(manager, fine).toEqual(['urgent', 'normal']);
  await expectLogged(manager, stale).toEqual(['low']);
  await expectLogged(manager, untouched).toEqual([]);
});

test('a selection keeps each time of day, and shows its progress', async ({
  signedIn,
  company,
}) => {
  const morning = await company.assign({ title: 'Morning', dueAt: '2027-03-04T09:00:00Z' });
  const evening = await company.assign({ title: 'Evening', dueAt: '2027-03-05T19:00:00Z' });
  const maya = await signedIn(company.manager, 'tasks', MONDAY_AFTERNOON);
  const held = new Promise((resolve) => maya.page.route(`**/tasks/${evening.id}`, resolve));
  await select(maya, 'Morning', 'Evening');
  await maya.tap('Due');
  await maya.sheet.tap(/^Next week/);
  await expect(maya.sheet.text('1 of 2')).toBeVisible();
  await (await held).continue();

  await expect(maya.sheet.locator).toBeHidden();
  await expectLogged(company.manager, morning).toEqual(['2027-03-08T09:00:00.000Z']);
  await expectLogged(company.manager, evening).toEqual(['2027-03-08T19:00:00.000Z']);
});
