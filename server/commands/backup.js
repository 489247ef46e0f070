import { Command } from 'commander';
import { dumpTo } from '../backup/dump.js';
import { fileArgument } from './fileArgument.js';
import { withDatabase } from './withDatabase.js';

export const backup = new Command('backup')
  .description('copy the data to a new file, even while the server runs')
  .addArgument(fileArgument('the file to create'))
  .action((file) =>
    withDatabase(async (database) => {
      await dumpTo(database, file);
      console.log(`Backed up ${database.location} to ${file}`);
    })
  );
