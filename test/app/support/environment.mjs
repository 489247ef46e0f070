import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startTestServer } from '../../support/testServer.js';

/**
 * Gives tests a `host` that lies outside Jest's sandbox. The server runs there, on Node's own
 * globals and timers, and only there can the time zone be changed.
 */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.host = { startTestServer, setTimeZone: (zone) => (process.env.TZ = zone) };
  }
}
