import { ok } from '../support/client.js';
import { expect, test } from './support/fixtures.js';
import { expectSaved } from './support/saved.js';
import { startAddingPerson } from './support/steps.js';

test('search ignores case and accents', async ({ signedIn, company }) => {
  await company.hire('Zoe Müller');
  const ada = await signedIn(company.admin, 'people');
  await ada.fill({ 'Search people': 'MULLER ' });
  await expect(ada.button(/Active$/)).toHaveText([/Zoe Müller/]);
});

test('a Manager edits only profile fields, and only in their team', async ({
  signedIn,
  company,
}) => {
  const maya = await signedIn(company.manager, 'people');
  await expect(maya.button(/Active$/)).toHaveText([/Eli/, /Maya/, /Tess/]);
  await maya.tap(/^Eli Navarro/);
  await maya.fill({ 'Job title': 'Stock clerk', 'Phone extension': '214' });
  await expect(maya.field('E-mail')).toBeHidden();
  await expect(maya.role('radio')).toHaveCount(0);
  await maya.tap('Save');
  await expect(maya.text('Stock clerk · Ext. 214')).toBeVisible();

  await maya.visit(`people/${company.outsider.id}`);
  await expect(maya.text("You don't have access to this.")).toBeVisible();
});

test('a taken address is refused by its field', async ({ signedIn, company }) => {
  const ada = await signedIn(company.admin);
  await startAddingPerson(ada, 'Another Eli', 'ELI@example.com');
  await ada.tap('Save and invite');
  await expect(ada.field('E-mail')).toHaveAttribute('aria-invalid', 'true');
  await expect(ada.alert(/already/)).toBeVisible();
});

test('when mail is down the person is saved, and the invitation can be resent', async ({
  signedIn,
  company,
  server,
}) => {
  const ada = await signedIn(company.admin);
  server.mailer.failure = 'The mail server did not answer.';
  await startAddingPerson(ada, "Sean O'Brien", "o'brien@example.com");
  await ada.tap('Save and invite');
  await expect(ada.sheet.locator).toContainText(
    'Invitation not sentThe mail server did not answer.'
  );
  await expect(
    ada.sheet.text(String.raw`npx doneby code -- 'o'\''brien@example.com'`)
  ).toBeVisible();

  server.mailer.failure = null;
  await ada.tap('Resend invitation');
  await expect(ada.sheet.text('Invitation sent')).toBeVisible();
  expect(server.mailer.lastTo("o'brien@example.com").text).toContain(server.url);
});

test('demoting a Manager waits until their reports are moved', async ({ signedIn, company }) => {
  const task = await company.assign();
  await company.hire('Zoe Müller', { supervisorId: company.manager.id });
  const ada = await signedIn(company.admin, 'people');
  await ada.tap(/^Maya Lindqvist/);
  await ada.choose('Employee');
  await ada.tap('Save');
  await expect(ada.alert('Reassign 3 employees first')).toBeVisible();

  await ada.tap(/^Move everyone to/);
  await ada.sheet.tap(/^Noor Haddad/);
  await ada.tap('Save');
  await expect(ada.button(/^Eli Navarro.*Reports to Noor Haddad/)).toBeVisible();
  await expectSaved(company.admin, task).toMatchObject({ managerId: company.otherManager.id });
});

test('a new supervisor is handed the open tasks unless that is unticked', async ({
  signedIn,
  company,
}) => {
  const { admin, manager, otherManager, employee, teammate, assign } = company;
  const ada = await signedIn(admin, 'people');
  for (const [person, handsOver] of [
    [employee, true],
    [teammate, false],
  ]) {
    const task = await assign({ to: person });
    await ada.tap(new RegExp(`^${person.name}`));
    await ada.tap(/^Supervisor/);
    await ada.sheet.tap(/^Noor Haddad/);
    const question = ada.role('switch', 'Also hand over their open tasks?');
    await expect(question).toBeChecked();
    await question.setChecked(handsOver);
    await ada.tap('Save');
    await expect(ada.button(new RegExp(`^${person.name}.*Reports to Noor`))).toBeVisible();
    await expectSaved(admin, task).toMatchObject({
      managerId: (handsOver ? otherManager : manager).id,
    });
  }
});

test('an Admin types their own new address twice', async ({ signedIn, company, server }) => {
  const ada = await signedIn(company.admin, 'profile');
  await ada.tap('Your details');
  await ada.fill({
    'E-mail': 'ada@new.example.com',
    'Your new address again': 'ada@nwe.example.com',
  });
  await ada.tap('Save');
  await expect(ada.alert('The two addresses differ.')).toBeVisible();

  await ada.fill({ 'Your new address again': 'ada@new.example.com' });
  await ada.tap('Save');
  await expect(ada.role('heading', 'Sign in')).toBeVisible();
  expect(server.mailer.lastTo('ada@new.example.com')).toBeDefined();
});

test('an Employee changes their own name and job title', async ({ signedIn, company }) => {
  const eli = await signedIn(company.employee, 'profile');
  await eli.tap('Your details');
  await expect(eli.role('textbox')).toHaveCount(2);
  await eli.fill({ Name: 'Elías Navarro', 'Job title': 'Driver' });
  await eli.tap('Save');
  await expect(eli.text('Driver · Employee')).toBeVisible();
  expect(await ok(company.employee.api.get('/me'))).toMatchObject({ name: 'Elías Navarro' });
});

test('Org settings take Delete and Add person away from Managers', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  const ada = await signedIn(company.admin, 'profile');
  await ada.tap('Org settings');
  await ada.fill({ 'Organization name': 'Acme North', 'Reminder lead time, in hours': '169' });
  await ada.role('switch', 'Managers can delete tasks').click();
  await ada.role('switch', 'Managers can add employees').click();
  await ada.tap('Save');
  await expect(ada.alert('Enter a whole number from 1 to 168.')).toBeVisible();
  await ada.fill({ 'Reminder lead time, in hours': '2' });
  await ada.tap('Save');
  await expect(ada.text('Acme North')).toBeVisible();
  expect(await ok(company.admin.api.get('/org'))).toMatchObject({ reminderLeadHours: 2 });

  const maya = await signedIn(company.manager);
  await expect(maya.text('Acme North')).toBeVisible();
  await maya.goTo('People');
  await expect(maya.button(/^Eli Navarro/)).toBeVisible();
  await expect(maya.button('Add person')).toBeHidden();
  await maya.visit(`tasks/${task.id}`);
  await maya.tap('More actions');
  await expect(maya.sheet.role('button')).toHaveText([/Copy as new task/, /Cancel task/]);
});
