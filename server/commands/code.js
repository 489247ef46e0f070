import { Command } from 'commander';
import { CODE_MINUTES } from '../../rules/inputs.js';
import { issuePrintedCode } from '../auth/service.js';
import { emailArgument } from './emailArgument.js';
import { withDatabase } from './withDatabase.js';

export const code = new Command('code')
  .description('print a sign-in code, for when mail is down or not set up')
  .addArgument(emailArgument('the address of the person who signs in'))
  .action((email) =>
    withDatabase(async (database) => {
      console.log(`Sign-in code: ${await issuePrintedCode({ database, clock: Date }, email)}`);
      console.log(`It works once, for ${email}, in the next ${CODE_MINUTES} minutes.`);
    })
  );
