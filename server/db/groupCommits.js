import { setImmediate as afterPendingRequests } from 'node:timers/promises';
import { CompiledQuery, isAbortedTransactionError } from 'kysely';

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to one_write');
const RELEASE = CompiledQuery.raw('release one_write');

/** Gives `{ value }`, or `{ error }` having undone what `work` wrote. */
async function attempt(transaction, work) {
  let outcome;
  await transaction.executeQuery(SAVEPOINT);
  try {
    outcome = { value: await work(transaction) };
  } catch (error) {
    // A full disk can end the whole transaction, and then every write in it has failed.
    if (isAbortedTransactionError(error)) throw error;
    await transaction.executeQuery(UNDO);
    outcome = { error };
  }
  await transaction.executeQuery(RELEASE);
  return outcome;
}

/**
 * Gives a function that runs `work(transaction)` as a write. Writes that arrive together run one
 * after another in one transaction, and so share the wait for the disk. Each still succeeds or
 * fails alone, and none settles before the commit.
 */
export function groupCommits(db) {
  let waiting = [];
  let nextCommit;

  function commitWaiting() {
    const group = waiting;
    waiting = [];
    return db.transaction().execute(async (transaction) => {
      const outcomes = [];
      for (const work of group) outcomes.push(await attempt(transaction, work));
      return outcomes;
    });
  }

  return async (work) => {
    const place = waiting.push(work) - 1;
    if (place === 0) nextCommit = afterPendingRequests().then(commitWaiting);
    const outcome = (await nextCommit)[place];
    if ('error' in outcome) throw outcome.error;
    return outcome.value;
  };
}
