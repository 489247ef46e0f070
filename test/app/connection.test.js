import { loseSignal, network, regainSignal } from './phone/network';
import { wait } from './phone/process';
import { launchAs, tap, waitForPoll } from './support/person';
import { control, expectNotToSee, expectToSee } from './support/screen';
import { isEdit, savedLog, serveCompany, SERVER_URL } from './support/server';

test('with no internet the app is online as long as its server answers', async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign();
  network.hasInternet = false;

  await launchAs(employee);
  await tap(task.title, 'Start');

  expectNotToSee('Offline');
  expect(await savedLog(employee, task)).toEqual(['status: in_progress']);
});

test('no host but our server is asked, not even whether there is a connection', async () => {
  const { employee } = await serveCompany();

  await launchAs(employee);
  await loseSignal();
  await regainSignal();
  await waitForPoll();

  const origins = network.requests.map(({ url }) => new URL(url).origin);
  expect([...new Set(origins)]).toEqual([SERVER_URL]);
});

test('the Offline bar follows the signal at once, and adding is switched off meanwhile', async () => {
  const { manager } = await serveCompany();
  await launchAs(manager);

  await loseSignal();
  expectToSee('Offline', 'Adding and editing need a connection.');
  expect(control('New task')).toBeDisabled();

  await regainSignal();
  expectNotToSee('Offline');
  expect(control('New task')).toBeEnabled();
});

test('a server that stays silent counts as offline, and the edit stays queued', async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign();
  await launchAs(employee);
  await tap(task.title);

  network.fateOf = () => 'ignored';
  await tap('Start');
  await wait(10_000);
  expectToSee('Offline', 'Waiting to send');

  network.fateOf = () => 'answered';
  await waitForPoll();
  expect(await savedLog(employee, task)).toEqual(['status: in_progress']);
});

test('a proxy that passes reads and drops writes sets off no flood of requests', async () => {
  const flood = 30;
  const { employee, assign } = await serveCompany();
  const task = await assign();
  await launchAs(employee);
  const tries = () => network.requests.filter(isEdit).length;

  // Lets the edit through in the end, because a flood would never let the clock move.
  network.fateOf = (request) => (isEdit(request) && tries() < flood ? 'request lost' : 'answered');
  await tap(task.title, 'Start');
  await waitForPoll();

  expect(tries()).toBeLessThan(flood);
});

test('a Wi-Fi login page is not taken for the server accepting an edit', async () => {
  const { employee, assign } = await serveCompany();
  const task = await assign();
  await launchAs(employee);
  await tap(task.title);

  network.hosts.set(SERVER_URL, () => ({ status: 200, headers: {}, text: '<h1>Welcome</h1>' }));
  await tap('Start');

  expectToSee('Offline', '1 change saved on this device.');
});
