import { test as base, expect } from '@playwright/test';
import { seedCompany } from '../../support/company.js';
import { startTestServer } from '../../support/testServer.js';
import { Device } from './Device.js';

export { expect };

function watchNotifications() {
  const shown = (window.shownNotifications = new Map());
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      if (this.tag) shown.set(this.tag, this);
    }

    close() {
      super.close();
      shown.delete(this.tag);
    }
  };
}

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  company: async ({ server }, provide) => provide(await seedCompany(server)),

  /** Opens the app in a new browser. Every test fails on an uncaught error or a foreign host. */
  async openApp({ browser, server }, provide) {
    const contexts = [];
    const faults = [];
    await provide(async ({ url = server.url, time, ...options } = {}) => {
      const context = await browser.newContext({ permissions: ['notifications'], ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on('request', (request) => {
        const isOurs = [url, 'data:'].some((start) => request.url().startsWith(start));
        if (!isOurs) faults.push(`Asked for ${request.url()}`);
      });
      await context.addInitScript(watchNotifications);
      if (time) await context.clock.install({ time });
      const page = await context.newPage();
      await page.goto(url);
      return new Device(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /** Opens the app as `person`, at `path` if one is given. */
  async signedIn({ openApp, server }, provide) {
    await provide(async (person, path, options) => {
      const device = await openApp(options);
      await device.enterCode(person.email, await server.codeFor(person.email));
      await expect(device.role('tab', 'Profile')).toBeVisible();
      if (path) await device.visit(path);
      return device;
    });
  },
});
