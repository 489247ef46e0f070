import { ok } from '../support/client.js';
import { patchPerson, patchTask, postEvent } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { expectLogged, expectSaved } from './support/saved.js';

async function chooseFromMenu(device, item) {
  await device.tap('More actions');
  await device.sheet.tap(item);
}

test('the log reads as sentences, folds progress and keeps earlier instructions', async ({
  signedIn,
  company,
}) => {
  let task = await company.assign({ instructions: 'Front aisles only' });
  for (const toValue of [10, 30, 60]) {
    task = await ok(postEvent(company.employee, task, { type: 'progress', toValue }));
  }
  await ok(
    patchTask(company.manager, task, {
      instructions: 'Every aisle',
      assigneeId: company.teammate.id,
    })
  );
  const maya = await signedIn(company.manager, `tasks/${task.id}`);

  await expect(maya.log.text(/progress/)).toHaveText(['Eli Navarro moved progress from 0% to 60%']);
  await expect(
    maya.log.text('Maya Lindqvist reassigned this from Eli Navarro to Tess Brandt')
  ).toBeVisible();
  await expect(maya.log.text('Front aisles only')).toBeHidden();
  await maya.tap('Show earlier instructions');
  await expect(maya.log.text('Front aisles only')).toBeVisible();
});

test('an Employee reports being blocked, comments and resumes', async ({ signedIn, company }) => {
  const task = await company.assign({ status: 'in_progress' });
  const eli = await signedIn(company.employee, `tasks/${task.id}`);
  await eli.tap("I'm blocked");
  await eli.fill({ 'Note (optional)': 'No ladder' });
  await eli.tap('Mark as blocked');
  await expect(eli.topCard.text('No ladder')).toBeVisible();
  await eli.comment('<b>Found</b> one 🪜');
  await expect(eli.log.text('<b>Found</b> one 🪜')).toBeVisible();
  await eli.tap('Resume');

  await expectLogged(company.manager, task).toEqual([
    'in_progress',
    'blocked',
    '<b>Found</b> one 🪜',
    'in_progress',
  ]);
  await expect(eli.button(/^(Edit|Reassign|More actions)$/)).toHaveCount(0);
});

test('cancelling asks first, by name, and leaves only comments', async ({ signedIn, company }) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, `tasks/${task.id}`);
  await chooseFromMenu(maya, 'Cancel task');
  await expect(maya.sheet.locator).toContainText(`“${task.title}”`);
  await maya.sheet.tap('Cancel task');

  await expectSaved(company.manager, task).toMatchObject({ status: 'cancelled' });
  await expect(maya.button('Edit')).toBeHidden();
  await expect(maya.field('Comment')).toBeVisible();
});

test('deleting asks first, by name', async ({ signedIn, company }) => {
  const task = await company.assign();
  const maya = await signedIn(company.manager, 'tasks');
  await maya.openRow(task.title);
  await chooseFromMenu(maya, 'Delete');
  await expect(maya.sheet.locator).toContainText(`“${task.title}”`);
  await maya.sheet.tap('Delete');

  await expect(maya.text('No open tasks')).toBeVisible();
  expect((await company.manager.api.get(`/tasks/${task.id}`)).status).toBe(404);
});

test('Copy as new task starts from the same fields', async ({ signedIn, company }) => {
  const fields = { title: 'Weekly count', instructions: 'Every aisle', priority: 'high' };
  const task = await company.assign({ ...fields, status: 'done' });
  const maya = await signedIn(company.manager, `tasks/${task.id}`);
  await chooseFromMenu(maya, 'Copy as new task');
  await maya.tap('Save');

  await expect(maya.topCard.text('To do')).toBeVisible();
  expect(await company.employee.api.list('/tasks', { status: 'todo' })).toMatchObject([fields]);
});

test('a task with an inactive assignee is one tap from the picker', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  await ok(patchPerson(company.manager, company.employee, { active: false }));
  const maya = await signedIn(company.manager, `tasks/${task.id}`);
  await expect(maya.topCard.text('Assignee inactive')).toBeVisible();
  await maya.tap('Reassign to someone active');
  await expect(maya.sheet.button(/ open /)).toHaveText([/Tess Brandt/]);
  await maya.sheet.tap(/^Tess Brandt/);

  await expectSaved(company.manager, task).toMatchObject({ assigneeName: 'Tess Brandt' });
  await expect(maya.topCard.text('Assignee inactive')).toBeHidden();
});

test('a task that is taken away leaves the screen and the device', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const eli = await signedIn(company.employee, `tasks/${task.id}`);
  await expect.poll(eli.storedText).toContain(task.title);
  await ok(patchTask(company.manager, task, { assigneeId: company.teammate.id }));
  await eli.comeBack();

  await expect(eli.text("You don't have access to this.")).toBeVisible();
  await expect.poll(eli.storedText).not.toContain(task.title);
});

test('the slider follows a drag and the arrow keys, but not a scroll', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign({ instructions: 'Every aisle.\n'.repeat(6) });
  const eli = await signedIn(company.employee, `tasks/${task.id}`);
  await expect(eli.log.text(/created this task/)).toBeVisible();
  const slider = eli.role('slider');
  const { x, y, width } = await slider.boundingBox();
  const at = (share, rise = 0) => ({ x: x + width * share, y: y + 20 - rise });

  await eli.touch(at(0.05), at(0.2), at(0.35), at(0.5));
  await slider.press('ArrowRight');
  await eli.touch(at(0.9), at(0.9, 30), at(0.9, 80), at(0.9, 160));
  await eli.comment('Scrolled');

  await expectLogged(company.employee, task).toEqual(['50', '55', 'Scrolled']);
});

test('a title of one long word pushes nothing off its row', async ({ signedIn, company }) => {
  const task = await company.assign({ title: 'W'.repeat(120) });
  const eli = await signedIn(company.employee);
  await expect(eli.row(task.title).text('To do')).toBeInViewport({ ratio: 1 });
});
