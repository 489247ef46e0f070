import { Command } from 'commander';
import { CODE_MINUTES } from '../../rules/inputs.js';
import { issuePrintedCode } from '../auth/service.js';
import { openDatabase } from '../db/database.js';
import { loadSettings } from '../settings.js';
import { emailArgument } from './emailArgument.js';

export const code = new Command('code')
  .description('print a sign-in code, for when mail is down or not set up')
  .addArgument(emailArgument('the address of the person who signs in'))
  .action(async (email) => {
    const database = await openDatabase(loadSettings());
    try {
      console.log(`Sign-in code: ${await issuePrintedCode({ database, clock: Date }, email)}`);
      console.log(`It works once, for ${email}, in the next ${CODE_MINUTES} minutes.`);
    } finally {
      await database.close();
    }
  });
