import { openDatabase } from '../db/database.js';
import { OperatorError } from '../errors.js';
import { loadSettings } from '../settings.js';

/** Runs a command's `work(database)` on the database in the settings, and then closes it. */
export async function withDatabase(work, options) {
  const database = await openDatabase(loadSettings(), options);
  try {
    await work(database);
  } catch (cause) {
    if (!database.isUnavailable(cause)) throw cause;
    const problem = `The database at ${database.location} is busy, away or out of space`;
    throw new OperatorError(`${problem}: ${cause.message}`, { cause });
  } finally {
    await database.close();
  }
}
