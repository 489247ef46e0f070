import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery, isAbortedTransactionError } from 'kysely';

const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to one_write');
const RELEASE = CompiledQuery.raw('release one_write');
const ENOUGH_FOR_A_COMMIT = 32;

async function outcomeOf(transaction, work) {
  try {
    return { value: await work(transaction) };
  } catch (error) {
    // A full disk can end the whole transaction, and then everything in it has failed.
    if (isAbortedTransactionError(error)) throw error;
    return { error };
  }
}

async function outcomeOrUndo(transaction, work) {
  await transaction.executeQuery(SAVEPOINT);
  const outcome = await outcomeOf(transaction, work);
  if ('error' in outcome) await transaction.executeQuery(UNDO);
  await transaction.executeQuery(RELEASE);
  return outcome;
}

/** Holds a commit back while writes keep arriving. Each takes two turns to get this far. */
async function untilNoMoreArrive(waiting) {
  let count = 0;
  while (count < waiting.length && waiting.length < ENOUGH_FOR_A_COMMIT) {
    count = waiting.length;
    await nextTurn();
    await nextTurn();
  }
}

function inGroups(transactions, { gather, attempt }) {
  let waiting = [];
  let nextOutcomes;

  function runWaiting() {
    const group = waiting;
    waiting = [];
    return transactions.execute(async (transaction) => {
      const outcomes = [];
      for (const work of group) outcomes.push(await attempt(transaction, work));
      return outcomes;
    });
  }

  return async (work) => {
    const place = waiting.push(work) - 1;
    if (place === 0) nextOutcomes = gather(waiting).then(runWaiting);
    const outcome = (await nextOutcomes)[place];
    if ('error' in outcome) throw outcome.error;
    return outcome.value;
  };
}

/**
 * `read(work)` and `write(work)` run `work(transaction)`. Those that arrive together take turns in
 * one transaction, so reads share its setup and writes share the wait for the disk. Each still
 * succeeds or fails alone, and none settles before the commit.
 */
export const sharedTransactions = (db) => ({
  read: inGroups(db.transaction().setAccessMode('read only'), {
    gather: nextTurn,
    attempt: outcomeOf,
  }),
  write: inGroups(db.transaction(), { gather: untilNoMoreArrive, attempt: outcomeOrUndo }),
});
