import { ok } from '../support/client.js';
import { moveTask, patchTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { expectSaved } from './support/saved.js';

test("only the reviewer's own recent reasons are suggested", async ({ signedIn, company }) => {
  const { admin, manager, assign } = company;
  await ok(moveTask(manager, await assign({ status: 'done' }), 'in_progress', 'Add a photo'));
  await ok(moveTask(admin, await assign({ status: 'done' }), 'in_progress', 'Not my reason'));
  const task = await assign({ status: 'submitted' });
  const maya = await signedIn(manager, `tasks/${task.id}`);
  await maya.tap('Reopen');

  await expect(maya.role('group', 'Your recent reasons').getByRole('button')).toHaveText([
    'Add a photo',
  ]);
  await maya.tap('Add a photo');
  await maya.tap('Save');
  await expectSaved(manager, task).toMatchObject({ reopenReason: 'Add a photo' });
});

test('the reason survives a closed sheet, a poll and a refusal', async ({ signedIn, company }) => {
  const task = await company.assign({ status: 'submitted' });
  const maya = await signedIn(company.manager, `tasks/${task.id}`);
  await maya.tap('Reopen');
  await maya.fill({ Reason: 'Aisle 4 is missing' });
  await maya.tap('Close');
  await maya.tap('Reopen');

  await ok(patchTask(company.admin, task, { title: 'Count everything' }));
  await maya.comeBack();
  await expect(maya.topCard.text('Count everything')).toBeVisible();
  await expect(maya.field('Reason')).toHaveValue('Aisle 4 is missing');

  await maya.tap('Save');
  await expect(maya.alert('The newer version won')).toBeVisible();
  await maya.tap('Reopen');
  await expect(maya.field('Reason')).toHaveValue('Aisle 4 is missing');
  await maya.tap('Save');
  await expectSaved(company.manager, task).toMatchObject({ reopenReason: 'Aisle 4 is missing' });
});

test('a conflict shows above an open sheet', async ({ signedIn, company }) => {
  const first = await company.assign({ status: 'submitted' });
  await company.assign({ status: 'submitted' });
  const maya = await signedIn(company.manager, 'review');
  await maya.tap('Approve');
  await ok(moveTask(company.admin, first, 'cancelled'));
  await maya.tap('Reopen');
  await maya.fill({ Reason: 'Half typed' });

  await expect(maya.alert('The newer version won')).toBeVisible();
  // A tap lands only on what is on top.
  await maya.tap('Dismiss notice');
  await expect(maya.field('Reason')).toHaveValue('Half typed');
});

test('the Employee sees Reopened, with the reason above the instructions', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign({ status: 'submitted', instructions: 'Every aisle' });
  await ok(moveTask(company.manager, task, 'in_progress', 'Aisle 4 is missing'));
  const eli = await signedIn(company.employee);
  await expect(eli.row(task.title).text('Reopened')).toBeVisible();
  await eli.openRow(task.title);
  await expect(eli.topCard.locator).toContainText(/Reopened.*Aisle 4 is missing.*Every aisle/);

  await eli.submit();
  await expect(eli.topCard.text('Reopened')).toBeHidden();
});
