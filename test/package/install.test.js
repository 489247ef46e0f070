import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/run.js';
import { ok } from '../support/client.js';
import { foundOrganization } from '../support/company.js';
import { during, temporaryFolder } from '../support/fixtures.js';
import { startServerProcess } from '../support/serverProcess.js';

const { bin, dependencies, version } = JSON.parse(await readFile(path.join(ROOT, 'package.json')));

const npm = (...args) => JSON.parse(execFileSync('npm', [...args, '--json'], { cwd: ROOT }));

/**
 * Packs the project and unpacks it in `folder`. A real install would compile SQLite, so the declared
 * dependencies, and no others, are linked from the project's own.
 */
async function install(folder) {
  const [{ filename, files }] = npm('pack', '--pack-destination', folder);
  execFileSync('tar', ['-xzf', filename], { cwd: folder });

  for (const name of Object.keys(dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(path.join(ROOT, 'node_modules', name), link);
  }
  return { cli: path.join(folder, 'package', bin.doneby), files: files.map((file) => file.path) };
}

test('the package', async (t) => {
  const { cli, files } = await install(await temporaryFolder(t));
  const server = await during(t, startServerProcess({ cli }));

  async function assertServed(address, type) {
    const { status, headers } = await server.api.get(address);
    assert.equal(status, 200, address);
    assert.match(headers['content-type'], type);
  }

  await t.test('holds the server, the rules and the web app, and no other folder', () => {
    const folders = files.filter((file) => file.includes('/')).map((file) => file.split('/')[0]);
    assert.deepEqual(new Set(folders), new Set(['rules', 'server', 'web']));
  });

  await t.test('serves the API', async () => {
    const admin = await foundOrganization(server);
    assert.equal((await ok(admin.api.get('/org'))).name, 'Acme Ops');
  });

  await t.test('serves this version of the web app, with its scripts and fonts', async () => {
    const scripts = (await ok(server.api.get('/app/'))).match(/\/app\/[^"]+\.js/g);
    for (const script of scripts) await assertServed(script, /javascript/);

    const code = await Promise.all(scripts.map((script) => ok(server.api.get(script))));
    assert.equal(code.join().match(/by when\.\W+version\W+([\d.]+)/)[1], version);
    const fonts = code.join().match(/\/app\/assets\/[^"]+\.ttf/g);
    assert.match(fonts.join(), /PlusJakartaSans/);
    for (const font of fonts) await assertServed(font, /^font\//);
  });
});

test('installing the package pulls in neither Expo nor React', () => {
  const declared = Object.keys(dependencies).map((name) => `:root > [name="${name}"]`);
  const withTheirOwn = declared.flatMap((selector) => [selector, `${selector} *`]);
  const names = npm('query', withTheirOwn.join()).map(({ name }) => name);

  assert.ok(names.includes('fastify') && names.includes('pino'));
  assert.doesNotMatch(names.join(' '), /\b(expo|react)\b/);
});
