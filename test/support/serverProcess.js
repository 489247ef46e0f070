import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createClient } from './client.js';
import { codeIn } from './mailer.js';
import { storageFor } from './postgres.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

// Runs away from the project's root and inherits no variables, so that a developer's own database
// and mail server can never be reached from a test.
function spawnCli(args, { env = {}, cli = CLI, cwd = path.dirname(cli), launcher = [] } = {}) {
  const [program, ...rest] = [...launcher, process.execPath, cli, ...args];
  const child = spawn(program, rest, { env, cwd });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exited = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, exited, output: () => output };
}

/**
 * Runs `doneby …args` to its end. `cli` names another copy of the program, and `launcher` a command
 * to run it under.
 */
export async function runCli(args, options) {
  const { exited, output } = spawnCli(args, options);
  return { exitCode: await exited, output: output() };
}

/**
 * The real `doneby serve` on a free port, with a temporary DATA_DIR. To restart it on the same
 * data, `kill()` it and start another with its `env`. `stop()` also removes the temporary folder.
 */
export async function startServerProcess({ engine, env: overrides = {}, ...options } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'doneby-'));
  const storage = await storageFor(engine, overrides);
  const env = {
    PORT: '0',
    DATA_DIR: path.join(folder, 'data'),
    ...storage?.env,
    ...overrides,
  };
  const { child, exited, output } = spawnCli(['serve'], { env, ...options });
  const run = (...args) => runCli(args, { env, ...options });

  /** Gives the exit code. */
  function kill(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  async function stop() {
    await kill('SIGKILL');
    await rm(folder, { recursive: true, force: true });
    await storage?.drop();
  }

  // The welcome is the only thing on standard output, and comes in one write.
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (child.exitCode !== null) {
    await stop();
    throw new Error(`The server did not start:\n${output()}`);
  }
  // The server picks the port, because one picked for it could be taken before it listens.
  const { origin: url, port } = new URL(output().match(/running at (\S+)/)[1]);
  env.PORT = port;

  return {
    url,
    env,
    pid: child.pid,
    api: createClient(url),
    setupCode: output().match(/^Setup code: (\S+)$/m)?.[1] ?? null,
    codeFor: async (email) => codeIn((await run('code', email)).output),
    output,
    run,
    kill,
    stop,
  };
}
