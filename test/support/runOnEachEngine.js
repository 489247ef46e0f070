// Runs `node --test` with the given arguments on SQLite, then on a throw-away PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { findPostgres, startPostgres } from './postgres.js';

const FLAGS = ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];

async function runSuite(engineName, postgresUrl) {
  console.log(`\n# On ${engineName}\n`);
  const suite = spawn(process.execPath, [...FLAGS, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgresUrl },
  });
  const [exitCode] = await once(suite, 'exit');
  if (exitCode !== 0) process.exitCode = 1;
}

await runSuite('SQLite');

if (findPostgres()) {
  const cluster = await startPostgres();
  // Ctrl-C ends the suite, and this process stays to remove the cluster.
  process.on('SIGINT', () => {});
  await runSuite('PostgreSQL', cluster.url).finally(cluster.stop);
} else {
  console.log('\nNot run on PostgreSQL: its programs (initdb, pg_ctl) were not found.');
  if (process.env.CI) process.exitCode = 1;
}
