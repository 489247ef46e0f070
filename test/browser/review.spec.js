import { ok } from '../support/client.js';
import { moveTask, patchTask, reloadTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { expectLogged, expectSaved } from './support/saved.js';

async function submitMany(company, count) {
  const tasks = [];
  for (let number = 1; number <= count; number++) {
    tasks.push(await company.assign({ title: `Job ${number}`, status: 'submitted' }));
  }
  return tasks;
}

async function startRun(device) {
  await device.tap(/waiting for your review/);
  await expect(device.button('Approve')).toBeEnabled();
  return device;
}

const statusOf = async (company, task) => (await reloadTask(company.admin, task)).status;

test('25 submissions, 20 approved and 5 reopened, take 31 taps', async ({ signedIn, company }) => {
  const tasks = await submitMany(company, 25);
  const maya = await signedIn(company.manager);
  await expect(maya.role('tab', 'Tasks, 25 to review')).toBeVisible();

  const taps = await maya.countTaps(async () => {
    await maya.tap(/^25 waiting for your review/);
    for (const [index, task] of tasks.entries()) {
      await expect(maya.role('heading', `${index + 1} of 25`)).toBeVisible();
      await expect(maya.topCard.text(task.title)).toBeVisible();
      if (index % 5 === 2) {
        await maya.tap('Reopen');
        await expect(maya.field('Reason')).toBeFocused();
        await maya.page.keyboard.type(`Redo ${task.title}`);
        await maya.tap('Save');
      } else {
        await maya.tap('Approve');
      }
    }
  });

  expect(taps).toBe(31);
  await expect(maya.text('20 approved')).toBeVisible();
  await expect(maya.text('5 reopened')).toBeVisible();
  await expect(maya.text(/waiting to send/)).toBeHidden();
  const { counts } = await ok(company.manager.api.get('/dashboard'));
  expect(counts).toMatchObject({ done: 20, in_progress: 5, submitted: 0 });
});

test('what the decision needs shows without scrolling', async ({ signedIn, company }) => {
  const { manager, employee } = company;
  let task = await company.assign({ title: 'Inspect the belts. '.repeat(6), status: 'submitted' });
  task = await ok(moveTask(manager, task, 'in_progress', 'The guard is loose. '.repeat(40)));
  await ok(moveTask(employee, task, 'submitted', 'Tightened it. '.repeat(60)));
  const maya = await startRun(await signedIn(manager));

  for (const size of [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
  ]) {
    await maya.page.setViewportSize(size);
    for (const fact of [
      'Eli Navarro',
      /^Waiting under a minute/,
      /^Due: /,
      /^Tightened it/,
      /^The guard is loose/,
    ]) {
      await expect(maya.topCard.text(fact)).toBeInViewport({ ratio: 1 });
    }
  }
});

test('Undo takes an approval back before it is sent', async ({ signedIn, company }) => {
  const [first, second] = await submitMany(company, 2);
  const maya = await startRun(await signedIn(company.manager));
  await maya.tap('Approve');
  await maya.tap('Undo');
  await expect(maya.role('heading', '1 of 2')).toBeVisible();

  await maya.tap('Skip');
  await maya.tap('Approve');
  await expectSaved(company.manager, second).toMatchObject({ status: 'done' });
  expect(await statusOf(company, first)).toBe('submitted');
  await expect(maya.text('1 skipped')).toBeVisible();

  await maya.tap('Review the 1 still waiting');
  await expect(maya.topCard.text(first.title)).toBeVisible();
});

test('leaving the app ends Undo and sends the approval', async ({ signedIn, company }) => {
  const [task] = await submitMany(company, 1);
  const maya = await startRun(await signedIn(company.manager, null, { time: Date.now() }));
  await maya.page.clock.pauseAt(Date.now() + 5000);
  await maya.tap('Approve');
  await expect(maya.button('Undo')).toBeVisible();
  expect(await statusOf(company, task)).toBe('submitted');

  await maya.leave();
  await expectSaved(company.manager, task).toMatchObject({ status: 'done' });
  await expect(maya.button('Undo')).toBeHidden();
});

test('a double tap never approves the next task', async ({ signedIn, company }) => {
  const [first, second] = await submitMany(company, 2);
  const maya = await startRun(await signedIn(company.manager));
  await maya.button('Approve').dblclick({ delay: 60 });

  await expectSaved(company.manager, first).toMatchObject({ status: 'done' });
  await expect(maya.role('heading', '2 of 2')).toBeVisible();
  expect(await statusOf(company, second)).toBe('submitted');
});

test('two reviewers racing end with one decision and one notice', async ({ signedIn, company }) => {
  const [task] = await submitMany(company, 1);
  const maya = await startRun(await signedIn(company.manager));
  const ada = await startRun(await signedIn(company.admin));
  await ada.tap('Reopen');
  await ada.fill({ Reason: 'Count it again' });

  await Promise.all([maya.tap('Approve'), ada.tap('Save')]);

  await expect(maya.role('alert')).toHaveText([
    /Job 1.*The newer version won.*Ada Okafor reopened this task/,
  ]);
  await expect(maya.text('1 not saved')).toBeVisible();
  await expect(maya.role('group', 'Not saved: Job 1')).toContainText('You approved this task.');
  await expect(maya.button('Apply again')).toBeHidden();
  await expect(ada.text('1 reopened')).toBeVisible();
  await expect(ada.role('alert')).toHaveCount(0);
  await expectLogged(company.admin, task).toEqual(['in_progress', 'submitted', 'in_progress']);
});

test('a task decided, changed or deleted during the run says so', async ({ signedIn, company }) => {
  const [decided, changed, deleted] = await submitMany(company, 3);
  const maya = await startRun(await signedIn(company.manager));
  await ok(moveTask(company.admin, decided, 'done'));
  await ok(patchTask(company.admin, changed, { priority: 'urgent' }));
  await ok(company.admin.api.delete(`/tasks/${deleted.id}`));
  await maya.comeBack();

  await expect(maya.alert('Already decided')).toContainText('Ada Okafor approved this task.');
  await maya.tap('Next');

  await expect(maya.alert('Ada Okafor changed priority from Normal to Urgent.')).toBeVisible();
  await expect(maya.button('Approve')).toBeHidden();
  await maya.tap('Review the newer version');
  await maya.tap('Approve');

  await expect(maya.text(/This task was deleted/)).toBeVisible();
  await maya.tap('Next');
  await expect(maya.text('2 handled by someone else')).toBeVisible();
  await expectSaved(company.manager, changed).toMatchObject({ status: 'done' });
});

test('the summary names what is unsent while offline', async ({ signedIn, company }) => {
  const [task] = await submitMany(company, 1);
  const maya = await startRun(await signedIn(company.manager));
  await maya.setOffline(true);
  await maya.tap('Approve');
  await expect(maya.button('Undo')).toBeHidden();
  await expect(maya.text('1 waiting to send')).toBeVisible();

  await maya.setOffline(false);
  await expectSaved(company.manager, task).toMatchObject({ status: 'done' });
  await expect(maya.text('1 waiting to send')).toBeHidden();
});
