import { millisecondsInHour } from 'date-fns/constants';
import { rateLimited } from '../errors.js';

const WINDOW_MS = millisecondsInHour;
// The first is the lower, so that one stranger cannot use up a person's allowance.
const LIMIT_FROM_ONE_IP = 10;
const LIMIT_FROM_ALL = 50;

/**
 * Counts a `sign_in` or a `code_request` against an address, known or not, and gives the id of the
 * record. Throws when the address has had too many.
 */
export async function recordAttempt({ db, now }, { kind, email, ip }) {
  await db
    .deleteFrom('all_attempts')
    .where('at', '<=', now - WINDOW_MS)
    .execute();
  const fromAll = await db
    .selectFrom('all_attempts')
    .select(['ip', 'at'])
    .where((eb) => eb.and({ email, kind }))
    .orderBy('at', 'desc')
    .execute();
  const fromThisIp = fromAll.filter((attempt) => attempt.ip === ip);

  const blocking = fromThisIp[LIMIT_FROM_ONE_IP - 1] ?? fromAll[LIMIT_FROM_ALL - 1];
  if (blocking) throw rateLimited(blocking.at + WINDOW_MS - now);

  const { id } = await db
    .insertInto('all_attempts')
    .values({ kind, email, ip, at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const forgiveAttempt = (db, id) =>
  db.deleteFrom('all_attempts').where('id', '=', id).execute();

export const forgiveAddress = (db, email) =>
  db.deleteFrom('all_attempts').where('email', '=', email).execute();
