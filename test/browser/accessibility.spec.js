import { AxeBuilder } from '@axe-core/playwright';
import { ok } from '../support/client.js';
import { DAY, iso } from '../support/clock.js';
import { moveTask, patchPerson, patchTask, postEvent } from '../support/company.js';
import { expect, test } from './support/fixtures.js';

async function expectAccessible(device, screen) {
  await expect(device.role('progressbar', 'Loading')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page: device.page }).analyze();
  const grave = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(grave, screen).toEqual([]);
}

/** Checks the screen at `path`, and again after each of `taps`. */
async function tour(device, path, ...taps) {
  await device.visit(path);
  await device.role('heading').first().waitFor();
  await expectAccessible(device, path);
  for (const name of taps) {
    await device.button(name).last().click();
    await expectAccessible(device, `${path} after ${name}`);
  }
}

async function assignEveryKind({ assign, manager, employee, teammate }) {
  let task = await assign({ status: 'submitted', priority: 'urgent', instructions: 'Every aisle' });
  task = await ok(moveTask(manager, task, 'in_progress', 'Aisle 4 is missing'));
  task = await ok(patchTask(manager, task, { dueAt: iso(Date.now() - DAY), instructions: 'All' }));
  for (const person of [manager, employee])
    await ok(postEvent(person, task, { type: 'comment', text: 'Noted' }));
  for (const status of ['blocked', 'submitted', 'done', 'cancelled'])
    await assign({ status, priority: 'high' });
  await assign({ to: teammate, priority: 'low' });
  await ok(patchPerson(manager, teammate, { active: false }));
  return task;
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds nothing serious in the ${colorScheme} theme`, () => {
    test('first run', async ({ openApp, server }) => {
      const ada = await openApp({ colorScheme });
      await tour(ada, '', 'Continue');
      await ada.fill({ 'E-mail': 'ada@example.com', 'Setup code': server.setupCode });
      await ada.tap('Continue');
      await ada.fill({ 'Organization name': 'Acme Ops', 'Your name': 'Ada Okafor' });
      await expectAccessible(ada, 'Create organization');
      await ada.tap('Create organization');
      await ada.field('New password').waitFor();
      await expectAccessible(ada, 'Choose a password');
      await tour(ada, 'dashboard');
    });

    test("sign-in and an Employee's screens", async ({ openApp, signedIn, company }) => {
      const task = await assignEveryKind(company);
      const visitor = await openApp({ colorScheme });
      await visitor.enterCode('eli@example.com', '1234');
      await expectAccessible(visitor, 'Enter your code');
      await tour(visitor, '', 'Use a password');

      const eli = await signedIn(company.employee, null, { colorScheme });
      await tour(eli, 'my-tasks', /^Done/);
      await tour(eli, `tasks/${task.id}`, 'Submit', 'Close');
      await eli.setOffline(true);
      await eli.submit('Again');
      await eli.text('Offline').waitFor();
      await expectAccessible(eli, 'offline');
      await ok(patchTask(company.manager, task, { priority: 'low' }));
      await eli.setOffline(false);
      await eli.button('Apply again').waitFor();
      await expectAccessible(eli, 'a refused edit');
    });

    test("a reviewer's lists", async ({ signedIn, company }) => {
      await assignEveryKind(company);
      const ada = await signedIn(company.admin, null, { colorScheme });
      await tour(ada, 'dashboard');
      await tour(ada, 'tasks', 'Filters', 'Select', /^Select all/, 'Reassign');
      await tour(ada, 'review', 'Reopen', 'Close', 'Approve');
    });

    test("a reviewer's task", async ({ signedIn, company }) => {
      const task = await assignEveryKind(company);
      const ada = await signedIn(company.admin, null, { colorScheme });
      await tour(
        ada,
        `tasks/${task.id}`,
        'Priority',
        'Low',
        'Due',
        /^Pick/,
        'Close',
        'More actions',
        'Delete'
      );
      await tour(ada, 'tasks/new', 'Save');
    });

    test('people and settings', async ({ signedIn, company }) => {
      await ok(company.admin.api.post('/users', { name: 'Ben Carter', email: 'ben@example.com' }));
      const ada = await signedIn(company.admin, null, { colorScheme });
      await tour(ada, 'people', /^Ben Carter/, /^Supervisor/);
      await tour(ada, 'profile', 'Org settings');
    });
  });
}

test('a task is reprioritized and reopened with the keyboard alone', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign({ status: 'submitted' });
  const maya = await signedIn(company.manager);
  const { keyboard } = maya.page;
  async function press(control, key) {
    await expect(control).toBeEnabled();
    await expect(async () => {
      await keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 20_000 });
    await keyboard.press(key);
  }

  await press(maya.role('tab', /^Tasks/), 'Enter');
  await press(maya.role('radio', /^To review/), 'Space');
  await expect(maya.role('radio', /^To review/)).toBeChecked();
  await press(maya.button('Priority: Normal'), 'Enter');
  await expect(maya.sheet.locator).toBeVisible();
  await keyboard.press('Escape');
  await expect(maya.button('Priority: Normal')).toBeFocused();
  await keyboard.press('Enter');
  await press(maya.sheet.button('Urgent'), 'Space');
  await press(maya.button(new RegExp(`^${task.title}`)), 'Enter');
  await press(maya.button('Reopen'), 'Enter');
  await expect(maya.field('Reason')).toBeFocused();
  await keyboard.type('Once more');
  await press(maya.button('Save'), 'Enter');

  await expect(maya.topCard.locator).toContainText(/In progress.*Urgent.*Once more/);
});
