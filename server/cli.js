#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { backup } from './commands/backup.js';
import { code } from './commands/code.js';
import { mailTest } from './commands/mailTest.js';
import { restore } from './commands/restore.js';
import { serve } from './commands/serve.js';
import { OperatorError } from './errors.js';

const { name, description, version } = createRequire(import.meta.url)('../package.json');

program.name(name).description(description).version(version);
for (const command of [serve, code, mailTest, backup, restore]) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
