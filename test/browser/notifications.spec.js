import { ok } from '../support/client.js';
import { HOUR, iso } from '../support/clock.js';
import { expect, test } from './support/fixtures.js';

async function listening(device) {
  await expect.poll(device.storedText).toContain('lastId');
  return device;
}

const expectShown = (device) =>
  expect.poll(async () => {
    await device.comeBack();
    return device.notifications();
  });

test('a new device replays no history, and tapping a message opens its task', async ({
  signedIn,
  company,
}) => {
  await company.assign({ title: 'Old news' });
  const eli = await listening(await signedIn(company.employee));
  await company.assign({ title: 'Fresh' });
  await expectShown(eli).toMatchObject([{ title: 'Fresh' }]);

  await eli.page.evaluate(() =>
    window.shownNotifications.forEach((one) => one.dispatchEvent(new Event('click')))
  );
  await expect(eli.topCard.text('Fresh')).toBeVisible();
});

test('a reminder replaces the earlier message, and signing out withdraws it', async ({
  signedIn,
  company,
  server,
}) => {
  const eli = await listening(await signedIn(company.employee));
  await company.assign({ dueAt: iso(Date.now() + 2 * HOUR) });
  await expectShown(eli).toMatchObject([{ body: expect.stringContaining('assigned') }]);
  await server.sweepReminders();
  await expectShown(eli).toMatchObject([{ body: expect.stringMatching(/due/i) }]);

  await eli.signOut();
  await expect.poll(eli.notifications).toEqual([]);
});

test('a denied permission shows the banner, until notifications are switched off', async ({
  signedIn,
  company,
  server,
}) => {
  const eli = await signedIn(company.employee);
  await expect(eli.text("You're all caught up")).toBeVisible();
  await expect(eli.text('Notifications are blocked')).toBeHidden();

  await eli.page.context().clearPermissions();
  await eli.page.context().grantPermissions([], { origin: server.url });
  await eli.page.reload();
  await expect(eli.text('Notifications are blocked')).toBeVisible();

  await eli.goTo('Profile');
  await eli.role('switch', 'Notifications').click();
  await expect(eli.text('Notifications are blocked')).toBeHidden();
  expect(await ok(company.employee.api.get('/me'))).toMatchObject({ notificationsEnabled: false });
});
