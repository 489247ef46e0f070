import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { emailOf, PASSWORD } from '../../dev/demo/company.js';
import { runExpo } from '../../scripts/expo.js';
import { FIXED_TOKEN_PREFIX } from '../app/support/fixedToken.js';
import { temporaryFolder } from '../support/fixtures.js';
import { buildSettings } from './settings.js';

const TEST_LOGINS = [emailOf(''), PASSWORD, FIXED_TOKEN_PREFIX];
const LEAKY_CHANNEL = 'test/build/fixtures/leakyChannel.js';

/** What of dev/ and test/ is in the release bundle: their files, and their logins by value. */
async function inspectBundle(t, platform, settings) {
  const output = await temporaryFolder(t);
  await runExpo(
    // Hermes's compiler has no build for Linux on Arm, and plain text is easier to search.
    ['export', '--platform', platform, '--no-bytecode', '--source-maps', '--output-dir', output],
    { env: buildSettings(settings) }
  );

  const names = await readdir(output, { recursive: true });
  const readAll = (ending) =>
    Promise.all(
      names
        .filter((name) => name.endsWith(ending))
        .map((name) => readFile(path.join(output, name), 'utf8'))
    );
  const code = (await readAll('.js')).join('\n');
  const sources = (await readAll('.js.map')).flatMap((map) => JSON.parse(map).sources);
  return {
    logins: TEST_LOGINS.filter((login) => code.includes(login)),
    files: sources.filter((source) => /^\/(dev|test)\//.test(source)),
  };
}

const isLocalChannel = (file) => file.startsWith('/dev/push/');

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the local push channel, and nothing else of dev/ or test/`, async (t) => {
    const { logins, files } = await inspectBundle(t, platform);

    assert.deepEqual(logins, []);
    assert.ok(files.includes('/dev/push/localChannel.js'));
    assert.deepEqual(files, files.filter(isLocalChannel));
  });

  test(`PUSH_CHANNEL swaps the ${platform} channel, and logins that it brings are found`, async (t) => {
    const { logins, files } = await inspectBundle(t, platform, { PUSH_CHANNEL: LEAKY_CHANNEL });

    assert.deepEqual(logins, TEST_LOGINS);
    assert.ok(files.includes(`/${LEAKY_CHANNEL}`));
    assert.deepEqual(files.filter(isLocalChannel), []);
  });
}

test('each native library has the version that this Expo release asks for', async () => {
  await assert.doesNotReject(runExpo(['install', '--check'], { env: { CI: '1' } }));
});
