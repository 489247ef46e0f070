// Saves a small database and backup of this version under releases/. Run it once for each release.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { parseSettings } from '../../server/settings.js';
import { assertSucceeds } from '../support/assertions.js';
import { startServerProcess } from '../support/serverProcess.js';
import { filesOf, readRecords } from './support/releases.js';
import { fillWithSampleWork } from './support/sampleWork.js';

const files = filesOf(createRequire(import.meta.url)('../../package.json').version);
const folder = path.dirname(files.backup);
await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });

const server = await startServerProcess({ engine: 'sqlite' });
try {
  const { admin } = await fillWithSampleWork(server);
  const lines = (await readRecords(admin)).map((record) => `${JSON.stringify(record)}\n`);
  await writeFile(files.records, lines);
  await assertSucceeds(server.run('backup', files.backup));
  // A clean stop moves everything into the one file.
  await server.kill();
  await writeFile(files.database, gzipSync(await readFile(parseSettings(server.env).sqliteFile)));
} finally {
  await server.stop();
}
console.log(`Saved ${folder}`);
