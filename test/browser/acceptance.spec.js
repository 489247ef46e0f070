import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { patchTask } from '../support/company.js';
import { expect } from './support/fixtures.js';
import { test } from './support/realServer.js';
import { expectLogged, expectSaved } from './support/saved.js';
import {
  createOrganization,
  createTask,
  signInByMail,
  startAddingPerson,
} from './support/steps.js';

const ONE_POLL = { timeout: 25_000 };

test('1. First-run setup', async ({ openApp, server }) => {
  const ada = await openApp();
  await createOrganization(ada, server);
  await ada.tap('Not now');

  await expect(ada.role('heading', 'Acme Ops')).toBeVisible();
  await expect(ada.text('No tasks yet. Create the first one.')).toBeVisible();
  await ada.goTo('Profile');
  await expect(ada.text('Admin')).toBeVisible();
});

test('2. Invite a Manager', async ({ openApp, signedIn, company, server, smtp }) => {
  await company.assign();
  const ada = await signedIn(company.admin);
  await startAddingPerson(ada, 'Ana Ruiz', 'Ana+ops@Example.com ');
  await ada.choose('Manager');
  await ada.tap('Save and invite');
  await expect(ada.alert('Invitation sent')).toBeVisible();
  await expect(ada.button(/^Ana Ruiz.*Manager.*Invited/)).toBeVisible();
  expect((await smtp.nextTo('ana+ops@example.com')).text).toContain(server.url);

  const ana = await openApp();
  await signInByMail(ana, smtp, 'ana+ops@example.com');
  await ana.tap('Not now');
  await expect(ana.role('heading', 'Your team')).toBeVisible();
  await expect(ana.text('No tasks yet. Create the first one.')).toBeVisible();
});

test('3. Manager adds an Employee', async ({ signedIn, company }) => {
  const maya = await signedIn(company.manager);
  await startAddingPerson(maya, 'Ben Carter', 'ben@example.com');
  await expect(maya.role('radiogroup', 'Role')).toBeHidden();
  await expect(maya.button(/^Supervisor/)).toBeHidden();
  await maya.tap('Save and invite');

  await expect(maya.button(/^Ben Carter.*Reports to Maya Lindqvist.*Employee/)).toBeVisible();
});

test('4. Assignment is scoped', async ({ signedIn, company }) => {
  const maya = await signedIn(company.manager);
  await maya.tap('New task');
  await maya.tap(/^Assignee/);

  await expect(maya.sheet.button(/ open /)).toHaveText([/Eli Navarro/, /Tess Brandt/]);
});

test('5. Real-time updates', async ({ signedIn, company }) => {
  const eli = await signedIn(company.employee);
  await expect(eli.text("You're all caught up")).toBeVisible();
  await createTask(await signedIn(company.manager), 'Sweep the yard', 'Eli Navarro');

  await expect(eli.row('Sweep the yard').locator).toBeVisible(ONE_POLL);
  await expect.poll(eli.notifications, ONE_POLL).toMatchObject([{ title: 'Sweep the yard' }]);
});

test('6. Employee workflow', async ({ signedIn, company }) => {
  const task = await company.assign();
  const eli = await signedIn(company.employee);
  await eli.openRow(task.title);
  await eli.tap('Start');
  await expect(eli.topCard.text('In progress')).toBeVisible();
  await eli.submit();
  await expect(eli.role('img', 'Progress 100%')).toBeVisible();
  await expectLogged(company.manager, task).toEqual(['in_progress', 'submitted']);

  const maya = await signedIn(company.manager, 'tasks');
  await expect(maya.row(task.title).text('Submitted')).toBeVisible();
});

test('7. Reopen needs a comment', async ({ signedIn, company }) => {
  const task = await company.assign({ status: 'done' });
  expect(task.completedAt).not.toBeNull();
  const maya = await signedIn(company.manager, `tasks/${task.id}`);
  await maya.tap('Reopen');
  await expect(maya.button('Save')).toBeDisabled();
  await maya.fill({ Reason: '   ' });
  await expect(maya.button('Save')).toBeDisabled();

  await maya.fill({ Reason: 'Aisle 4 is missing' });
  await maya.tap('Save');
  await expect(maya.topCard.text('In progress')).toBeVisible();
  await expectSaved(company.manager, task).toMatchObject({
    status: 'in_progress',
    completedAt: null,
  });
});

test('8. Overdue marking', async ({ signedIn, company }) => {
  await company.assign({ title: 'On time' });
  const task = await company.assign();
  await ok(patchTask(company.manager, task, { dueAt: iso(Date.now() - HOUR) }));
  const maya = await signedIn(company.manager);
  await maya.tap('Overdue: 1');

  await expect(maya.rows).toHaveCount(1);
  await expect(maya.row(task.title).text(/^(Today|Yesterday)/)).toHaveCSS(
    'color',
    'rgb(211, 47, 47)'
  );
});

test('9. Last Admin is protected', async ({ signedIn, company }) => {
  const ada = await signedIn(company.admin, 'people');
  await ada.tap(/^Ada Okafor/);
  await ada.choose('Manager');
  await ada.tap('Save');

  await expect(ada.alert(/active Admin/)).toBeVisible();
  expect((await ok(company.admin.api.get('/me'))).role).toBe('admin');
});

test('10. Scope is enforced', async ({ signedIn, company }) => {
  const task = await company.assign({ to: company.teammate });
  expect((await company.employee.api.get(`/tasks/${task.id}`)).status).toBe(403);

  const eli = await signedIn(company.employee, `tasks/${task.id}`);
  await expect(eli.text("You don't have access to this.")).toBeVisible();
  expect(await eli.page.content()).not.toContain(task.title);
});

test('11. Offline queue', async ({ signedIn, company }) => {
  const task = await company.assign();
  const eli = await signedIn(company.employee, `tasks/${task.id}`);
  await expect(eli.log.text(/created this task/)).toBeVisible();
  await eli.setOffline(true);
  await eli.role('slider').click();

  await expect(eli.role('img', 'Progress 50%')).toBeVisible();
  await expect(eli.text('Offline')).toBeVisible();
  await expect(eli.topCard.text('Waiting to send')).toBeVisible();
  await expectLogged(company.employee, task).toEqual([]);

  await eli.setOffline(false);
  await expectLogged(company.employee, task).toEqual(['50']);
  await expect(eli.log.text(/moved progress from 0% to 50%/)).toBeVisible();
  await expect(eli.text('Offline')).toBeHidden();
});

test('12. Disabled user', async ({ openApp, signedIn, company, smtp }) => {
  const task = await company.assign();
  const ada = await signedIn(company.admin, 'people');
  await ada.tap(/^Eli Navarro/);
  await ada.role('switch', 'Active').click();
  await ada.tap('Save');
  await expect(ada.button(/^Eli Navarro.*Inactive/)).toBeVisible();
  await ada.goTo('Tasks');
  await expect(ada.row(task.title).text('Assignee inactive')).toBeVisible();

  const eli = await openApp();
  await signInByMail(eli, smtp, company.employee.email);
  await expect(eli.alert('Your account is disabled. Contact your admin.')).toBeVisible();
});

test.describe('with no mail set up', () => {
  test.use({ hasMail: false });

  test('the whole job works, from first run to approval', async ({ openApp, server }) => {
    const ada = await openApp();
    await createOrganization(ada, server);
    await ada.fill({ 'New password': 'plum otter window sail' });
    await expect(ada.button('Not now')).toBeHidden();
    await ada.tap('Save password');
    await ada.tap('Dismiss notice');

    await startAddingPerson(ada, 'Eli Navarro', 'eli@example.com');
    await ada.tap('Save and invite');
    await expect(ada.sheet.text('Invitation not sent')).toBeVisible();
    await expect(ada.sheet.text('npx doneby code eli@example.com')).toBeVisible();
    await ada.sheet.tap('Done');
    await ada.goTo('Dashboard');
    await createTask(ada, 'Sweep the yard', 'Eli Navarro');

    const eli = await openApp();
    await expect(eli.text(/Ask your Admin for a sign-in code/)).toBeVisible();
    await eli.enterCode('eli@example.com', await server.codeFor('eli@example.com'));
    await eli.tap('Not now');
    await eli.openRow('Sweep the yard');
    await eli.tap('Start');
    await eli.submit('All swept');
    await expect(eli.log.text('All swept')).toBeVisible();
    await expect(eli.log.text('Waiting to send')).toHaveCount(0);

    await ada.comeBack();
    await ada.tap('Approve');
    await expect(eli.topCard.text('Done')).toBeVisible({ timeout: 35_000 });

    await ada.visit('people');
    await ada.tap(/^Eli Navarro.*Active/);
    await expect(ada.text('npx doneby code eli@example.com')).toBeVisible();
  });
});
