import { createHash } from 'node:crypto';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expo.js';
import { ROOT } from './run.js';

const OUTPUT = path.join(ROOT, 'web');
const STAMP = '.sources';
const GENERATED = /^(\.|node_modules$|android$|ios$)/;

const pushChannel = process.env.PUSH_CHANNEL ?? 'dev/push/localChannel.js';

async function* filesUnder(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (GENERATED.test(entry.name)) continue;
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) yield* filesUnder(file);
    else yield file;
  }
}

async function fingerprintSources() {
  const hash = createHash('sha256').update(pushChannel);
  hash.update(await readFile(path.join(ROOT, 'package-lock.json')));
  for (const folder of ['app', 'rules', path.dirname(pushChannel)]) {
    for await (const file of filesUnder(path.resolve(ROOT, folder)))
      hash.update(await readFile(file));
  }
  return hash.digest('hex');
}

const sources = await fingerprintSources();
const built = await readFile(path.join(OUTPUT, STAMP), 'utf8').catch(() => null);

if (sources !== built) {
  console.error('Building the web app. This takes about a minute.');
  // Built aside, so that a running server keeps serving the last build until this one is whole.
  const next = `${OUTPUT}-${process.pid}`;
  try {
    await runExpo(['export', '--platform', 'web', '--output-dir', next]);
    await writeFile(path.join(next, STAMP), sources);
    await rm(OUTPUT, { recursive: true, force: true });
    await rename(next, OUTPUT);
  } finally {
    await rm(next, { recursive: true, force: true });
  }
}
