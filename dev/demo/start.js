import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '../../scripts/run.js';
import { emailOf, ORGANIZATION, PASSWORD } from './company.js';
import { fillDatabase } from './fillDatabase.js';
import { startMailbox } from './mailbox.js';

const folder = await mkdtemp(path.join(tmpdir(), 'doneby-demo-'));
await fillDatabase(folder);

console.log(`${ORGANIZATION} is a sample company. It is thrown away when you stop the demo.

  Admin     ${emailOf('ingrid')}
  Manager   ${emailOf('marcus')}
  Employee  ${emailOf('tomas')}
  Password  ${PASSWORD}

Sign-in codes and invitations are printed here instead of being mailed.
`);

// Its own folder and variables keep the demo away from a real database or mail server in .env.
const { HOST, PORT } = process.env;
const server = spawn(process.execPath, [path.join(ROOT, 'server/cli.js'), 'serve'], {
  cwd: folder,
  stdio: 'inherit',
  env: {
    HOST,
    PORT,
    DATA_DIR: folder,
    SMTP_URL: await startMailbox(),
    MAIL_FROM: emailOf('doneby'),
  },
});

// Ctrl+C reaches the server by itself. This process stays to clear up.
process.on('SIGINT', () => {}).on('SIGTERM', () => server.kill());
[process.exitCode] = await once(server, 'exit');
await rm(folder, { recursive: true });
