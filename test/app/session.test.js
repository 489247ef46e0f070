import { ok } from '../support/client';
import { patchPerson } from '../support/company';
import { keychain } from './phone/keychain';
import { network } from './phone/network';
import { notifications } from './phone/notifications';
import { storage } from './phone/storage';
import { FIXED_TOKEN_PREFIX } from './support/fixedToken';
import {
  closeApp,
  fillIn,
  launchApp,
  launchAs,
  restartApp,
  signIn,
  signOut,
  tap,
  waitForPoll,
} from './support/person';
import { expectNotToSee, expectToSee } from './support/screen';
import { revokeTokens, serveCompany, SERVER_URL } from './support/server';

describe('choosing the server in a release build', () => {
  beforeEach(async () => {
    await serveCompany();
    globalThis.__DEV__ = false;
  });

  afterEach(() => {
    globalThis.__DEV__ = true;
  });

  async function chooseServer(address) {
    await launchApp({ SERVER_URL: undefined });
    await fillIn({ Server: address });
    await tap('Continue');
  }

  test('an http:// address is told that it needs HTTPS, and is never called', async () => {
    await chooseServer('http://tasks.acme.test');

    expectToSee('The phone app needs HTTPS. Ask your admin for an https:// address.');
    expect(network.requests).toEqual([]);
  });

  test('the link from an invitation will do, and is remembered', async () => {
    await chooseServer(' https://Tasks.Acme.test/app/ ');
    await closeApp();
    await launchApp({ SERVER_URL: undefined });

    expectToSee('Sign in', 'Server: tasks.acme.test');
  });

  test('a built-in http:// address is not used', async () => {
    await launchApp({ SERVER_URL: 'http://tasks.acme.test' });

    expectToSee('Where is your Doneby?');
    expect(network.requests).toEqual([]);
  });

  test('a built-in address is tidied like a typed one', async () => {
    await launchApp({ SERVER_URL: `${SERVER_URL}/app/` });

    expectToSee('Sign in', 'Server: tasks.acme.test');
  });
});

test('a restart keeps the person signed in, with the token in the keychain alone', async () => {
  const { employee } = await serveCompany();
  await launchAs(employee);

  await restartApp();

  expectToSee('My tasks');
  expect([...keychain.secrets.values()].join()).toContain(FIXED_TOKEN_PREFIX);
  expect(storage.dump()).not.toContain(FIXED_TOKEN_PREFIX);
});

test.each([
  ['the stored token cannot be read', () => (keychain.hasLostItsKey = true)],
  ['the token is all that is left', () => storage.values.clear()],
])('after a reinstall where %s, the person can sign in again', async (name, reinstall) => {
  const { employee } = await serveCompany();
  await launchAs(employee);
  await closeApp();

  reinstall();
  await launchApp();
  expectToSee('Sign in');

  await signIn(employee);
  expectToSee('My tasks');
});

test('a keychain that refuses the token still lets the person work', async () => {
  const { employee } = await serveCompany();
  keychain.isBroken = true;

  await launchAs(employee);

  expectToSee('My tasks');
});

test.each([
  { ending: 'signing out', end: signOut, message: 'Sign in' },
  { ending: 'a 401', end: revokeTokens, message: 'Sign in' },
  {
    ending: 'being disabled',
    end: (admin, person) => ok(patchPerson(admin, person, { active: false })),
    message: 'Your account is disabled. Contact your admin.',
  },
])('$ending leaves no task, token or notification on the phone', async ({ end, message }) => {
  const { admin, employee, teammate, assign } = await serveCompany();
  await launchAs(employee);
  const task = await assign();
  await waitForPoll();
  expect(storage.dump()).toContain(task.title);
  expect(notifications.inTray()).toHaveLength(1);
  expect(notifications.scheduled()).toHaveLength(1);

  await end(admin, employee);
  await waitForPoll();

  expectToSee(message);
  expect(storage.dump()).not.toMatch(new RegExp(`${task.id}|${employee.id}`));
  expect(keychain.secrets.size).toBe(0);
  expect(notifications.inTray()).toEqual([]);
  expect(notifications.scheduled()).toEqual([]);

  await signIn(teammate);
  expectNotToSee(task.title);
});
