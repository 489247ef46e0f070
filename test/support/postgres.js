import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './freePort.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The engine that servers use unless a test names one. The suite's runner sets the variable. */
export const DEFAULT_ENGINE = process.env.TEST_POSTGRES_URL ? 'postgres' : 'sqlite';

const outputOf = (program, ...args) =>
  spawnSync(program, args, { encoding: 'utf8' }).stdout?.trim();

/** The folder that holds PostgreSQL's server programs, or undefined. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    outputOf('pg_config', '--bindir'),
    ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => folder && existsSync(path.join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return null;
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(outputOf('id', flag, 'postgres')));
  return { uid, gid };
}

/**
 * A throw-away cluster on loopback, which syncs to disk only if `durable`. `pause` and `resume`
 * take it away and bring it back.
 */
export async function startPostgres({ durable = false } = {}) {
  const programs = findPostgres();
  const folder = await mkdtemp(path.join(tmpdir(), 'doneby-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(path.join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      ...user,
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c fsync=${durable} -c unix_socket_directories=`;
  const resume = () => run('pg_ctl', 'start', '--wait', '--log=log', '-o', options);
  const pause = () => run('pg_ctl', 'stop', '--wait', '--mode=immediate');

  await run(
    'initdb',
    '--username=doneby',
    '--auth=trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  );
  await resume();
  return {
    url: `postgres://doneby@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    async stop() {
      if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) await pause();
      await rm(folder, { recursive: true });
    },
  };
}

async function runInCluster(clusterUrl, statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database in a cluster. `env` points a server at it. */
export async function createPostgresDatabase(clusterUrl = process.env.TEST_POSTGRES_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const env = { DATABASE_URL: new URL(name, clusterUrl).href };
  await runInCluster(clusterUrl, `create database ${name}`);
  return { env, drop: () => runInCluster(clusterUrl, `drop database if exists ${name} (force)`) };
}

/** Storage for a server on `engine`. SQLite needs none, nor does an `env` that names a database. */
export const storageFor = async (engine = DEFAULT_ENGINE, env = {}) =>
  engine === 'postgres' && !env.DATABASE_URL ? createPostgresDatabase() : null;
