import { ok } from '../support/client.js';
import { DAY, iso } from '../support/clock.js';
import { patchPerson, patchTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/network.js';
import { expectSaved } from './support/saved.js';

async function openEditor(device) {
  await device.tap('Edit');
  await expect(device.field('Title')).toBeVisible();
  return device;
}

test('only changed fields are sent', async ({ signedIn, company }) => {
  const task = await company.assign({ instructions: 'Every aisle' });
  const maya = await openEditor(await signedIn(company.manager, `tasks/${task.id}`));
  await maya.choose('Urgent');
  await maya.fill({ Title: ` ${task.title} ` });
  const sent = maya.page.waitForRequest((request) => request.method() === 'PATCH');
  await maya.tap('Save');

  expect((await sent).postDataJSON()).toEqual({
    priority: 'urgent',
    updatedAt: task.updatedAt,
    requestId: expect.any(String),
  });
  await expect(maya.log.text(/changed priority from Normal to Urgent/)).toBeVisible();
});

test('each error shows by its field', async ({ signedIn, company }) => {
  const maya = await signedIn(company.manager, 'tasks/new');
  await maya.fill({ Title: '🧹🧹', Instructions: 'x'.repeat(4001), 'Due date': '2020-01-01' });
  await maya.tap('Save');

  await expect(maya.role('alert')).toHaveText([
    'Use at least 3 characters.',
    'Choose who does this task.',
    'Choose a due time in the future.',
    'Use at most 4000 characters. This has 4001.',
  ]);
});

test('a past date is warned of only when it was changed', async ({ signedIn, company }) => {
  const task = await company.assign();
  await ok(patchTask(company.manager, task, { dueAt: iso(Date.now() - DAY) }));
  const maya = await signedIn(company.manager, `tasks/${task.id}/edit`);
  await maya.fill({ Title: 'Still late' });
  await expect(maya.alert('That time has passed')).toBeHidden();

  await maya.fill({ 'Due date': '2020-01-01', 'Due time': '08:30' });
  await expect(maya.alert('That time has passed')).toBeVisible();
  await maya.tap('Save');
  await expectSaved(company.manager, task).toMatchObject({ dueAt: '2020-01-01T08:30:00.000Z' });
});

test('an assignee disabled meanwhile is refused by the picker', async ({ signedIn, company }) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, `tasks/${task.id}/edit`);
  await maya.tap(/^Assignee/);
  await maya.sheet.tap(/^Tess Brandt/);
  await ok(patchPerson(company.admin, company.teammate, { active: false }));
  await maya.tap('Save');

  const beside = maya.button('Assignee: Tess Brandt').locator('+ [role=alert]');
  await expect(beside).toHaveText('Tess Brandt is disabled. Choose someone else.');
});

test.describe('typed text is never lost', () => {
  test("to Back, the app's or the browser's", async ({ signedIn, company }) => {
    const task = await company.assign();
    const maya = await openEditor(await signedIn(company.manager, `tasks/${task.id}`));
    await maya.fill({ Title: 'Half typed' });
    for (const goBack of [() => maya.tap('Back'), () => maya.page.evaluate(() => history.back())]) {
      await goBack();
      await maya.sheet.tap('Keep editing');
      await expect(maya.field('Title')).toHaveValue('Half typed');
    }

    await maya.tap('Back');
    await maya.sheet.tap('Discard');
    await openEditor(maya);
    await expect(maya.field('Title')).toHaveValue(task.title);
  });

  test('to the app being closed', async ({ signedIn, company }) => {
    const maya = await signedIn(company.manager, 'tasks/new');
    await maya.field('Title').click();
    await maya.fill({ Title: 'Half typed' });
    const question = maya.page.waitForEvent('dialog').then((dialog) => dialog.accept());
    await Promise.all([question, maya.page.reload()]);

    await expect(maya.field('Title')).toHaveValue('Half typed');
  });

  test('to a conflict on another field', async ({ signedIn, company }) => {
    const task = await company.assign();
    const maya = await openEditor(await signedIn(company.manager, `tasks/${task.id}`));
    await maya.fill({ Instructions: 'Start at the back' });
    await ok(patchTask(company.admin, task, { priority: 'urgent' }));
    await maya.tap('Save');

    await expect(maya.alert('The newer version won')).toContainText(
      'Ada Okafor changed priority from Normal to Urgent.'
    );
    await expect(maya.role('radio', 'Urgent')).toBeChecked();
    expect(await maya.countTaps(() => maya.tap('Apply my changes again'))).toBe(1);
    await expectSaved(company.manager, task).toMatchObject({
      priority: 'urgent',
      instructions: 'Start at the back',
    });
  });

  test('to a conflict on the same field', async ({ signedIn, company }) => {
    const task = await company.assign();
    const maya = await openEditor(await signedIn(company.manager, `tasks/${task.id}`));
    await maya.fill({ Title: 'My title' });
    await ok(patchTask(company.admin, task, { title: 'Her title' }));
    await maya.comeBack();
    await maya.tap('Save');

    await expect(maya.text('Her title')).toBeVisible();
    await expect(maya.text('Yours').locator('..')).toContainText('My title');
    await expect(maya.field('Title')).toHaveValue('My title');
    await maya.tap('Keep theirs');
    await expect(maya.field('Title')).toHaveValue('Her title');
  });

  test('to the task being deleted', async ({ signedIn, company }) => {
    const task = await company.assign();
    const maya = await openEditor(await signedIn(company.manager, `tasks/${task.id}`));
    await maya.fill({ Instructions: 'Start at the back' });
    await ok(company.admin.api.delete(`/tasks/${task.id}`));
    await maya.comeBack();
    await maya.tap('Save');

    await expect(maya.role('alert')).toBeVisible();
    await expect(maya.field('Instructions')).toHaveValue('Start at the back');
  });

  test('to a lost answer, which makes no second task either', async ({ signedIn, company }) => {
    const maya = await signedIn(company.manager, 'tasks/new');
    await maya.fill({ Title: 'Sweep' });
    await maya.tap(/^Assignee/);
    await maya.sheet.tap(/^Eli Navarro/);
    await loseNextAnswer(maya, '**/tasks');
    await maya.tap('Save');
    await expect(maya.button('Retry')).toBeVisible();
    await maya.fill({ Title: 'Sweep the yard' });
    await maya.tap('Retry');

    await expect(maya.topCard.text('Sweep the yard')).toBeVisible();
    expect(await company.manager.api.list('/tasks')).toMatchObject([{ title: 'Sweep the yard' }]);
  });
});
