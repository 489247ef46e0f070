import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { ok } from '../../support/client.js';
import { reloadTask, signInAs } from '../../support/company.js';
import { PASSWORD } from './sampleWork.js';

export const RELEASES = fileURLToPath(new URL('../releases', import.meta.url));

/** What a release leaves for later ones: a database, a backup of it, and what its API showed. */
export const filesOf = (version) => ({
  database: path.join(RELEASES, version, 'doneby.sqlite.gz'),
  backup: path.join(RELEASES, version, 'doneby.backup'),
  records: path.join(RELEASES, version, 'records.jsonl'),
});

export const signInAsAdmin = (server) =>
  signInAs(server, 'ada@example.com', { password: PASSWORD });

/** The organization, people, tasks and events that the Admin of the sample work sees. */
export async function readRecords(admin) {
  const people = await admin.api.list('/users');
  const records = [
    await ok(admin.api.get('/org')),
    ...people.map(({ lastSeenAt, ...rest }) => rest),
  ];
  for (const listed of await admin.api.list('/tasks')) {
    const { events, ...task } = await reloadTask(admin, listed);
    records.push(task, ...events);
  }
  return records;
}
