import { ok } from '../support/client.js';
import { patchTask } from '../support/company.js';
import { expect, test } from './support/fixtures.js';
import { scriptBytes, watchRowRenders } from './support/probes.js';

test('the app starts with at most 450 KB of gzipped script', async ({ signedIn, company }) => {
  const maya = await signedIn(company.manager);
  const bytes = await scriptBytes(maya.page);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(450_000);
});

test('an unchanged poll is a 304, and only a changed row renders again', async ({
  signedIn,
  company,
}) => {
  const task = await company.assign();
  await company.assign({ title: 'Left alone' });
  const maya = await signedIn(company.manager, 'tasks');
  const renders = await watchRowRenders(maya.page);
  await expect(maya.rows).toHaveCount(2);
  await maya.page.waitForLoadState('networkidle');
  const before = await renders();

  const polled = maya.page.waitForResponse(/\/tasks\?/);
  await maya.comeBack();
  expect((await polled).status()).toBe(304);

  await ok(patchTask(company.admin, task, { priority: 'urgent' }));
  await maya.comeBack();
  await expect(maya.button('Priority: Urgent')).toBeVisible();
  expect(await renders()).toBe(before + 1);
});

test('the bundled font is loaded and applied', async ({ signedIn, company }) => {
  const maya = await signedIn(company.manager);
  await expect(maya.role('heading', 'Your team')).toHaveCSS('font-family', /^PlusJakartaSans_800/);
  const loaded = await maya.page.evaluate(() =>
    [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family)
  );
  expect(loaded).toContain('PlusJakartaSans_800ExtraBold');
});
