import { Command } from 'commander';
import { verifyBackup } from '../backup/file.js';
import { loadFrom } from '../backup/load.js';
import { fileArgument } from './fileArgument.js';
import { withDatabase } from './withDatabase.js';

export const restore = new Command('restore')
  .description('fill an empty database of either engine from a backup')
  .addArgument(fileArgument('a file made by `doneby backup`'))
  .action(async (file) => {
    // Read twice, so that an unsound file does not even leave an empty database behind.
    await verifyBackup(file);
    await withDatabase(
      async (database) => {
        await loadFrom(database, file);
        console.log(`Restored ${file} to ${database.location}`);
      },
      { migrate: true }
    );
  });
