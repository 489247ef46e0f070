import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../scripts/chromium.js';
import { ROOT } from '../scripts/run.js';
import { Device } from '../test/browser/support/Device.js';
import { startServerProcess } from '../test/support/serverProcess.js';
import { emailOf } from './demo/company.js';
import { fillDatabase } from './demo/fillDatabase.js';

// Takes the README's pictures from the demo company.

const PICTURES = {
  dashboard: { as: 'marcus' },
  tasks: { as: 'marcus', reach: (device) => device.goTo('Tasks') },
  review: {
    as: 'marcus',
    async reach(device) {
      for (const button of [/waiting for your review/, 'Skip', 'Approve']) await device.tap(button);
    },
  },
  task: { as: 'tomas', colorScheme: 'dark', reach: (device) => device.tap(/^Test the kitchen/) },
};

const folder = await mkdtemp(path.join(tmpdir(), 'doneby-screenshots-'));
await fillDatabase(folder);
const server = await startServerProcess({ env: { DATA_DIR: folder } });
const browser = await chromium.launch(launchOptions());

for (const [name, { as, reach, colorScheme }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    permissions: ['notifications'],
    colorScheme,
  });
  const device = new Device(page);
  await page.goto(server.url);
  await device.enterCode(emailOf(as), await server.codeFor(emailOf(as)));
  await reach?.(device);
  await page.waitForTimeout(1500);
  await page.screenshot({ path: path.join(ROOT, `docs/screenshots/${name}.png`) });
}

await Promise.all([browser.close(), server.stop()]);
await rm(folder, { recursive: true });
