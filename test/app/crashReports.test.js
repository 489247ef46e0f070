import * as Sentry from '@sentry/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { closeApp, launchApp, launchAs, signOut, tap } from './support/person';
import { expectToSee } from './support/screen';
import { serveCompany } from './support/server';

const SENTRY_DSN = 'https://key@sentry.acme.test/1';

const mockBanner = jest.fn();
jest.mock('../../app/components/settings/PermissionBanner', () => ({
  PermissionBanner: mockBanner,
}));

let employee;

beforeEach(async () => {
  mockBanner.mockReset();
  ({ employee } = await serveCompany());
});

test('without a DSN, Sentry is not started', async () => {
  await launchAs(employee);

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.setUser).not.toHaveBeenCalled();
});

test("with a DSN, Sentry is given the user's id alone, until they sign out", async () => {
  await launchAs(employee, { SENTRY_DSN });

  expect(Sentry.init.mock.calls).toMatchObject([[{ dsn: SENTRY_DSN, maxBreadcrumbs: 0 }]]);
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: employee.id });

  await signOut();
  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
});

test('a crash on the first screen is reported, and Retry is not left under the splash', async () => {
  const crash = new TypeError('undefined is not a function');
  await launchAs(employee);
  await closeApp();
  SplashScreen.hide.mockClear();

  mockBanner.mockImplementation(() => {
    throw crash;
  });
  await launchApp({ SENTRY_DSN });

  expectToSee('Something went wrong');
  expect(Sentry.captureException).toHaveBeenCalledWith(crash);
  expect(SplashScreen.hide).toHaveBeenCalled();
  // React logs what an error boundary catches.
  console.error.mockClear();

  mockBanner.mockReset();
  await tap('Retry');
  expectToSee('My tasks');
});
