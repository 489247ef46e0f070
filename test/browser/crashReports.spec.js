import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Device } from './support/Device.js';
import { test as base, expect } from './support/fixtures.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async sentry({}, provide) {
    const received = [];
    const listener = createServer(async (request, response) => {
      received.push(`${request.url}\n${request.rawHeaders}\n${await text(request)}`);
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    await provide({ received, dsn: `http://key@127.0.0.1:${listener.address().port}/1` });
    listener.close();
  },
  serverOptions: ({ sentry }, provide) => provide({ env: { SENTRY_DSN: sentry.dsn } }),
});

test('a crash shows Retry, and its report holds the user id and nothing private', async ({
  page,
  server,
  company,
  sentry,
}) => {
  const { manager } = company;
  const task = await company.assign({
    title: 'Rekey the vault',
    instructions: 'Combination 4711-B',
  });
  const maya = new Device(page);
  await page.goto(server.url);
  await page.waitForFunction(() => window.__SENTRY__);
  const signIn = page.waitForResponse('**/auth/sign-in');
  await maya.enterCode(manager.email, await server.codeFor(manager.email));
  const { token } = await (await signIn).json();
  const secrets = [manager.email, manager.name, 'vault', task.instructions, token];
  await maya.goTo('Tasks');
  await maya.fill({ 'Search titles': 'vault' });

  // A date that cannot be drawn crashes the screen.
  const events = [{ ...task.events[0], at: 'never' }];
  await page.route(`**/tasks/${task.id}`, (route) => route.fulfill({ json: { ...task, events } }));
  await maya.openRow(task.title);
  await expect(maya.text('Something went wrong')).toBeVisible();
  await page.evaluate((leak) => {
    console.error(leak);
    setTimeout(() => {
      throw new Error(leak);
    });
    setTimeout(() => undefined[leak]);
    setTimeout(() => {
      throw { leak };
    });
  }, secrets.join(' '));

  const reports = () => sentry.received.filter((sent) => sent.includes('"exception"'));
  await expect.poll(() => reports().length).toBe(4);
  expect(reports()[0]).toContain('Invalid time value');
  for (const report of reports()) expect(report).toContain(`"user":{"id":"${manager.id}"}`);
  for (const secret of [...secrets, '"breadcrumbs"'])
    expect(sentry.received.join()).not.toContain(secret);

  await page.unrouteAll();
  await maya.tap('Retry');
  await expect(maya.role('heading', 'Your team')).toBeVisible();
});
