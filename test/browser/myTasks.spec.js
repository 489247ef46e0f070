import { createClock } from '../support/clock.js';
import { expect, test } from './support/fixtures.js';

const SYDNEY_MORNING = { time: '2027-03-02T09:00:00+11:00', timezoneId: 'Australia/Sydney' };

test.use({ serverOptions: { clock: createClock(SYDNEY_MORNING.time) } });

const expectLayout = (device, lines) =>
  expect(device.text(/^(Overdue|Today|Upcoming|Done|Job .*)$/)).toHaveText(lines);

test("groups follow the viewer's day, and move on with the clock alone", async ({
  signedIn,
  company,
}) => {
  await company.assign({ title: 'Job A', dueAt: '2027-03-02T17:00:00+11:00' });
  await company.assign({ title: 'Job B', dueAt: '2027-03-03T08:00:00+11:00' });
  const eli = await signedIn(company.employee, null, SYDNEY_MORNING);
  await expectLayout(eli, ['Today', 'Job A', 'Upcoming', 'Job B']);
  await eli.setOffline(true);

  await eli.page.clock.fastForward('08:01:00');
  await expectLayout(eli, ['Overdue', 'Job A', 'Upcoming', 'Job B']);
  await expect(eli.text('Today 17:00')).toHaveCSS('color', 'rgb(211, 47, 47)');

  await eli.page.clock.fastForward('07:00:00');
  await expectLayout(eli, ['Overdue', 'Job A', 'Today', 'Job B']);
});

test('Done is folded, and holds cancelled tasks too', async ({ signedIn, company }) => {
  await company.assign({ title: 'Job C', status: 'cancelled' });
  await company.assign({ title: 'Job D', status: 'done' });
  const eli = await signedIn(company.employee, null, SYDNEY_MORNING);
  await expectLayout(eli, ['Done']);

  await eli.tap('Done, 2');
  await expect(eli.row('Job C').text('Cancelled')).toBeVisible();
  await expect(eli.row('Job D').text('Done')).toBeVisible();
});

test('200 old done tasks hide none of 60 open ones', async ({ signedIn, company, server }) => {
  server.clock.set('2027-02-10T09:00:00Z');
  for (let count = 0; count < 200; count++) await company.assign({ status: 'done' });
  server.clock.set(SYDNEY_MORNING.time);
  for (let count = 0; count < 59; count++) await company.assign();
  await company.assign({ title: 'Job 60', dueAt: '2027-04-01T09:00:00Z' });

  const eli = await signedIn(company.employee, null, SYDNEY_MORNING);
  await expect(eli.role('heading', 'Upcoming').locator('..')).toHaveText('Upcoming60');
  await eli.scrollTo(eli.row('Job 60').locator);
  await expect(eli.button(/^Done/)).toBeHidden();
});

test('an Employee has no other screens, even by address', async ({ signedIn, company }) => {
  const eli = await signedIn(company.employee);
  for (const path of ['dashboard', 'people', 'settings', 'review', 'tasks/new', 'no/such/page']) {
    await eli.visit(path);
    await expect(eli.role('heading', 'My tasks'), path).toBeVisible();
    await expect(eli.role('tab')).toHaveCount(2);
    await expect(eli.button('New task')).toBeHidden();
  }
});
