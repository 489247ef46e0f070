import { reloadTask } from '../support/company';
import { codeIn } from '../support/mailer';
import { dragSlider, fillIn, launchApp, launchAs, signOut, tap } from './support/person';
import { control, expectNotToSee, expectToSee } from './support/screen';
import { savedLog, serveCompany, serveEmpty } from './support/server';

const TITLE = 'Count the stock';

test('a new organization assigns a task, and it is done, reopened and approved', async () => {
  const server = await serveEmpty();

  async function handPhoneTo(email) {
    await tap('Back');
    await signOut();
    await fillIn({ 'E-mail': email });
    await tap('Send me a code');
    await fillIn({ 'Sign-in code': codeIn(server.mailer.lastTo(email).text) });
  }

  await launchApp({ SERVER_URL: undefined });
  await fillIn({ Server: 'tasks.acme.test' });
  await tap('Continue');
  await fillIn({ 'E-mail': 'ada@example.com', 'Setup code': server.setupCode });
  await tap('Continue');
  await fillIn({ 'Organization name': 'Acme Ops', 'Your name': 'Ada Okafor' });
  await tap('Create organization', 'Not now');
  expectToSee('Acme Ops', 'No tasks yet. Create the first one.');

  await tap('People', 'Add person');
  await fillIn({ Name: 'Eli Navarro', 'E-mail': 'eli@example.com' });
  await tap('Save and invite');
  expectToSee('Invitation sent', 'Eli Navarro', 'Invited');

  await tap('Dashboard', 'New task');
  await fillIn({ Title: TITLE, Instructions: 'Start with aisle 4.' });
  await tap(/^Assignee/, /^Eli Navarro/, 'Save');
  expectToSee(TITLE, 'Created by Ada Okafor');

  await handPhoneTo('eli@example.com');
  await tap('Not now', TITLE);
  expectToSee('Start with aisle 4.');
  await tap('Start', 'Submit');
  await fillIn({ 'Note (optional)': 'All counted.' });
  await tap('Submit');
  expectToSee('100%', /^Sent for review/);

  await handPhoneTo('ada@example.com');
  await tap('1 waiting for your review');
  expectToSee('All counted.');
  await tap('Reopen');
  expect(control('Save')).toBeDisabled();
  await fillIn({ Reason: 'Aisle 5 is missing.' });
  await tap('Save');
  expectToSee('1 reopened');

  await handPhoneTo('eli@example.com');
  await tap(TITLE);
  expectToSee('Reopened', 'Aisle 5 is missing.');
  await tap('Submit', 'Submit');

  await handPhoneTo('ada@example.com');
  await tap('1 waiting for your review', 'Approve');
  expectToSee('1 approved');

  await handPhoneTo('eli@example.com');
  await tap('Done, 1', TITLE);
  expectToSee('Ada Okafor approved this task');
});

test('an Employee reports progress with the slider, and that they are blocked', async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign({ status: 'in_progress' });
  await launchAs(employee);

  await tap(task.title);
  await dragSlider(50);
  await tap("I'm blocked");
  await fillIn({ 'Note (optional)': 'The scanner is flat.' });
  await tap('Mark as blocked');

  expectToSee("What's in the way", 'The scanner is flat.', 'Resume');
  expect(await savedLog(employee, task)).toEqual([
    'status: in_progress',
    'progress: 50',
    'status: blocked',
  ]);
});

test('a Manager filters the list, and raises the priority of what is left', async () => {
  const { manager, assign } = await serveCompany();
  const untouched = await assign({ title: 'Sweep the yard' });
  const blocked = [await assign({ status: 'blocked' }), await assign({ status: 'blocked' })];
  await launchAs(manager);

  await tap('Blocked: 2', 'Filters', 'Choose dates', 'Close filters');
  expectNotToSee(untouched.title);
  await tap('Select', 'Select all 2', 'Priority', 'Urgent');

  const saved = await Promise.all([untouched, ...blocked].map((task) => reloadTask(manager, task)));
  expect(saved.map((task) => task.priority)).toEqual(['normal', 'urgent', 'urgent']);
});

test('an Admin deletes a task, edits a person and renames the organization', async () => {
  const { admin, employee, assign } = await serveCompany();
  const task = await assign();
  await launchAs(admin);

  await tap('Tasks', task.title, 'More actions', 'Delete', 'Delete');
  expectToSee('Task deleted', 'No open tasks');

  await tap('People', employee.name);
  await fillIn({ 'Job title': 'Storekeeper' });
  await tap('Save');
  expectToSee(/^Storekeeper/);

  await tap('Profile', 'Org settings');
  await fillIn({ 'Organization name': 'Acme Logistics' });
  await tap('Save');
  expectToSee(/Acme Logistics/);
});
