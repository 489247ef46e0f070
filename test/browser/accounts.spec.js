import { ok } from '../support/client.js';
import { patchPerson } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { expectLogged } from './support/saved.js';

test('a wrong code is refused, and a pasted one is accepted', async ({
  openApp,
  company,
  server,
}) => {
  const code = await server.codeFor(company.employee.email);
  const eli = await openApp();
  await eli.enterCode(' ELI@example.com', code === '00000000' ? '11111111' : '00000000');
  await expect(eli.role('alert')).toBeVisible();

  await eli.page.keyboard.insertText(`${code.slice(0, 4)} ${code.slice(4)}\n`);
  await expect(eli.role('heading', 'My tasks')).toBeVisible();
});

test('a password set in Profile signs in', async ({ signedIn, company }) => {
  const eli = await signedIn(company.employee, 'profile');
  await eli.tap('Set a password');
  await eli.fill({ 'New password': 'too short' });
  await eli.tap('Save password');
  await expect(eli.alert('Use at least 15 characters.')).toBeVisible();
  await eli.fill({ 'New password': 'plum otter window sail' });
  await eli.tap('Save password');
  await expect(eli.button('Change password')).toBeVisible();
  await eli.signOut();

  await eli.tap('Use a password');
  await eli.fill({ 'E-mail': company.employee.email, Password: 'plum otter window sail' });
  await eli.page.keyboard.press('Enter');
  await expect(eli.role('heading', 'My tasks')).toBeVisible();
});

test('after signing out during a poll, the next person gets nothing of the first', async ({
  signedIn,
  company,
  server,
}) => {
  const task = await company.assign({ title: 'Private to Eli' });
  await company.assign({ title: 'For Tess', to: company.teammate });
  const shared = await signedIn(company.employee, `tasks/${task.id}`);
  let hasSignal = false;
  await shared.page.route('**/events', (route) => (hasSignal ? route.continue() : route.abort()));
  await shared.comment('Never sent');
  const heldPoll = new Promise((resolve) =>
    shared.page.route(/\/tasks\?status=todo/, resolve, { times: 1 })
  );
  await shared.tap('Back');
  const lateAnswer = await (
    await heldPoll
  ).fetch({ headers: { authorization: `Bearer ${company.employee.token}` } });

  await shared.goTo('Profile');
  await shared.tap('Sign out');
  await expect(shared.role('heading', '1 change not sent')).toBeVisible();
  await shared.tap('Sign out anyway');
  await expect(shared.role('heading', 'Sign in')).toBeVisible();
  hasSignal = true;
  await shared.enterCode(company.teammate.email, await server.codeFor(company.teammate.email));
  await expect(shared.rows).toHaveText([/^For Tess/]);
  await (await heldPoll).fulfill({ response: lateAnswer });

  await expect.poll(shared.storedText).toContain('For Tess');
  expect(await shared.storedText()).not.toMatch(/Private to Eli|Never sent|eli@/);
  await expect(shared.rows).toHaveText([/^For Tess/]);
  await expectLogged(company.manager, task).toEqual([]);
});

test('being disabled ends the session and wipes the cache, but keeps the queue', async ({
  signedIn,
  company,
  server,
}) => {
  const { admin, employee } = company;
  const task = await company.assign({ instructions: 'The safe code is 4711' });
  const eli = await signedIn(employee, `tasks/${task.id}`);
  await expect.poll(eli.storedText).toContain('The safe code');
  await eli.setOffline(true);
  await eli.tap('Start');
  await ok(patchPerson(admin, employee, { active: false }));
  await eli.setOffline(false);
  await expect(eli.alert('Your account is disabled. Contact your admin.')).toBeVisible();
  await expect.poll(eli.storedText).not.toContain('The safe code');

  await ok(patchPerson(admin, employee, { active: true }));
  await eli.enterCode(employee.email, await server.codeFor(employee.email));
  await expectLogged(admin, task).toEqual(['in_progress']);
});

test('over plain HTTP on an office network, signing in and editing work', async ({
  signedIn,
  company,
  server,
}) => {
  const task = await company.assign();
  const url = server.url.replace('127.0.0.1', 'office.test');
  const eli = await signedIn(company.employee, `tasks/${task.id}`, { url });
  expect(await eli.page.evaluate(() => window.isSecureContext)).toBe(false);
  await eli.tap('Start');

  await expectLogged(company.employee, task).toEqual(['in_progress']);
});
