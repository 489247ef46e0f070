import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createClock } from './clock.js';
import { seedCompany } from './company.js';
import { startTestServer } from './testServer.js';

/** Gives a server once it has started, and stops it when the node:test test `t` ends. */
export async function during(t, starting) {
  const started = await starting;
  t.after(() => started.stop());
  return started;
}

/** An empty server for one test, with a clock that stands still. */
export const openServer = (t, options) =>
  during(t, startTestServer({ clock: createClock(), ...options }));

/** The same with the seeded company in it. */
export async function openCompany(t, options) {
  const server = await openServer(t, options);
  return { server, clock: server.clock, mailer: server.mailer, ...(await seedCompany(server)) };
}

export async function temporaryFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'doneby-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
}
