import { ok } from '../support/client.js';
import { DAY, HOUR, iso } from '../support/clock.js';
import { patchPerson, patchTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';

const inDays = (days) => iso(Date.now() + days * DAY);

const expectTitles = (device, titles) =>
  expect(device.rows).toHaveText(titles.map((title) => new RegExp(`^${title}`)));

async function assignVariety({ assign, admin, manager, teammate, otherManager, outsider }) {
  await assign({ title: 'Café tables', priority: 'low', dueAt: inDays(2) });
  await assign({
    title: 'Roof',
    priority: 'urgent',
    dueAt: inDays(20),
    status: 'blocked',
    to: teammate,
  });
  await assign({ title: 'Gate', priority: 'high', dueAt: inDays(3), status: 'submitted' });
  await assign({ title: 'Bins', status: 'done' });
  await ok(patchTask(manager, await assign({ title: 'Late' }), { dueAt: inDays(-2) }));
  await assign({ title: 'Budget', by: admin, to: manager, dueAt: inDays(4) });
  await assign({ title: 'Elsewhere', by: otherManager, to: outsider, dueAt: inDays(5) });
}

test('pills count the team, and sorting and search work', async ({ signedIn, company }) => {
  await assignVariety(company);
  const maya = await signedIn(company.manager, 'tasks');
  for (const [pill, titles] of [
    ['To review 1', ['Gate']],
    ['Overdue 1', ['Late']],
    ['Blocked 1', ['Roof']],
    ['Open 4', ['Late', 'Café tables', 'Gate', 'Roof']],
  ]) {
    await maya.choose(pill);
    await expectTitles(maya, titles);
  }

  await maya.tap(/^Sort/);
  await maya.sheet.tap(/^Priority/);
  await expectTitles(maya, ['Roof', 'Gate', 'Late', 'Café tables']);

  await maya.fill({ 'Search titles': ' CAFE ' });
  await expectTitles(maya, ['Café tables']);
  await expect(maya.role('radio', 'Open 1')).toBeVisible();
  await maya.fill({ 'Search titles': 'nothing like it' });
  await expect(maya.text('No tasks match')).toBeVisible();
});

test('each filter narrows the list, and Clear undoes it', async ({ signedIn, company }) => {
  await assignVariety(company);
  await ok(patchPerson(company.manager, company.teammate, { active: false }));
  const maya = await signedIn(company.manager, 'tasks');
  await maya.tap('Filters');
  for (const [filter, titles] of [
    ['To do', ['Gate', 'Roof']],
    ['Any status', ['Late', 'Café tables', 'Gate', 'Bins', 'Roof']],
    ['High', ['Gate']],
    ['Next 7 days', ['Café tables', 'Gate']],
    ['Mine', ['Budget']],
    ['Assignee inactive', ['Roof']],
  ]) {
    await maya.role('checkbox', filter).click();
    await expectTitles(maya, titles);
    await expect(maya.button('Filters, 1 on')).toBeVisible();
    await maya.tap('Clear');
  }

  await maya.role('checkbox', 'Choose dates').click();
  await maya.fill({ 'Due from': inDays(3).slice(0, 10) });
  await expectTitles(maya, ['Gate', 'Roof']);
  await maya.tap('Assignee');
  await maya.sheet.tap(/^Eli Navarro/);
  await expectTitles(maya, ['Gate']);
  await expect(maya.button('Team')).toBeHidden();
});

test('an Admin filters by team', async ({ signedIn, company }) => {
  await assignVariety(company);
  const ada = await signedIn(company.admin, 'tasks');
  await ada.tap('Filters');
  await ada.tap('Team');
  await ada.sheet.tap(/^Noor Haddad/);
  await expectTitles(ada, ['Elsewhere']);
});

test('every Dashboard count opens a list of exactly that length', async ({ signedIn, company }) => {
  await assignVariety(company);
  const maya = await signedIn(company.manager);
  const figures = maya.button(/: \d+$/);
  await expect(figures).toHaveCount(2 + 6 + 2 * 3);

  for (const label of await figures.evaluateAll((all) => all.map((one) => one.ariaLabel))) {
    const count = Number(label.split(': ')[1]);
    await maya.tap(label);
    await expect(maya.text(count === 1 ? '1 task' : `${count} tasks`), label).toBeVisible();
    await expect(maya.rows, label).toHaveCount(count);
    await maya.goTo('Dashboard');
  }
  await maya.tap(/^Completion rate.*50%/);
  await expectTitles(maya, ['Bins']);
});

test('the completion rate is a dash with nothing to divide by', async ({ signedIn, company }) => {
  await company.assign();
  const maya = await signedIn(company.manager);
  await expect(maya.role('img', 'Rate —')).toBeVisible();
});

test('the list pages as it scrolls, and keeps its place over Back', async ({
  signedIn,
  company,
}) => {
  for (let number = 1; number <= 70; number++) {
    await company.assign({ title: `Job ${number}`, dueAt: iso(Date.now() + DAY + number * HOUR) });
  }
  const maya = await signedIn(company.manager, 'tasks');
  await maya.fill({ 'Search titles': 'job' });
  await maya.tap(/^Sort/);
  await maya.sheet.tap(/^Priority/);
  const last = maya.row('Job 70').locator;
  await maya.scrollTo(last);
  await expect(maya.row('Job 20').locator).toHaveCount(0);

  for (const goBack of [() => maya.tap('Back'), () => maya.page.goBack()]) {
    await maya.openRow('Job 70');
    await expect(maya.log.text(/created this task/)).toBeVisible();
    await goBack();
    await expect(last).toBeInViewport({ ratio: 1 });
  }
  await expect(maya.field('Search titles')).toHaveValue('job');
  await expect(maya.button('Sort: Priority')).toBeVisible();
});

test('a poll never moves a row under a finger', async ({ signedIn, company }) => {
  await company.assign({ title: 'Touched' });
  const maya = await signedIn(company.manager, 'tasks', { time: Date.now() });
  const row = maya.row('Touched').locator;
  const before = await row.boundingBox();
  const finger = { identifier: 1, clientX: 200, clientY: before.y };
  await row.dispatchEvent('touchstart', { touches: [finger], changedTouches: [finger] });

  await company.assign({ title: 'Sooner', dueAt: inDays(1) });
  const polled = maya.page.waitForResponse(/\/tasks\?/);
  await maya.comeBack();
  await (await polled).finished();
  await expect(maya.text('2 tasks')).toBeVisible();
  await maya.page.clock.runFor(5000);
  expect(await row.boundingBox()).toEqual(before);

  await row.dispatchEvent('touchend', { touches: [], changedTouches: [finger] });
  await expectTitles(maya, ['Sooner', 'Touched']);
});
