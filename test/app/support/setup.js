import { killProcess } from '../phone/process';
import './libraries';

const MONDAY_MORNING = new Date('2027-03-01T09:00:00Z');

jest.spyOn(console, 'warn').mockImplementation();
jest.spyOn(console, 'error').mockImplementation();

beforeEach(() => {
  globalThis.host.setTimeZone('UTC');
  jest.useFakeTimers({
    now: MONDAY_MORNING,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

afterEach(async () => {
  await killProcess();
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
