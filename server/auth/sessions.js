import { randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';
import { MESSAGES } from '../../rules/messages.js';
import { precompiled } from '../db/precompiled.js';
import { ApiError, unauthorized } from '../errors.js';
import { markSeen } from './accounts.js';
import { digest } from './secrets.js';

const IDLE_LIFETIME_MS = 30 * millisecondsInDay;
// Recording every use would turn each poll into a synced write.
const RECORD_USE_EVERY_MS = 10 * millisecondsInMinute;

const sessionsToEnd = (db, userId) => db.deleteFrom('all_sessions').where('userId', '=', userId);

export const accountDisabled = () => new ApiError({ code: 'disabled', message: MESSAGES.disabled });

/** Gives the new session's token, which is stored only as a hash. */
export async function startSession({ db, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  await sessionsToEnd(db, userId)
    .where('lastUsedAt', '<=', now - IDLE_LIFETIME_MS)
    .execute();
  await db
    .insertInto('all_sessions')
    .values({ tokenHash: digest(token), userId, signedInAt: now, lastUsedAt: now })
    .execute();
  await markSeen(db, userId, now);
  return token;
}

const selectSession = precompiled(
  ({ tokenHash, oldestUse }) => sql`
    select "signedInAt", "lastUsedAt", id, "orgId", email, name, role, active
    from all_sessions join all_users on id = "userId"
    where "tokenHash" = ${tokenHash} and "lastUsedAt" > ${oldestUse}`
);

/** The live session with this `tokenHash`, with its person as they are right now, or null. */
export async function findSession(db, tokenHash, now) {
  const [row] = await selectSession(db, { tokenHash, oldestUse: now - IDLE_LIFETIME_MS });
  if (!row) return null;
  const { signedInAt, lastUsedAt, ...actor } = row;
  return { tokenHash, signedInAt, lastUsedAt, actor };
}

export function requireActive(session) {
  if (!session) throw unauthorized('Sign in to continue.');
  if (!session.actor.active) throw accountDisabled();
  return session;
}

export async function keepAlive({ database, clock, log }, { tokenHash, lastUsedAt, actor }) {
  const now = clock.now();
  if (now - lastUsedAt < RECORD_USE_EVERY_MS) return;
  try {
    await database.write(null, async (db) => {
      await db
        .updateTable('all_sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', tokenHash)
        .execute();
      await markSeen(db, actor.id, now);
    });
  } catch (err) {
    // People can still read while the disk is full.
    log.warn({ err }, 'The use of a session was not recorded');
  }
}

export const endSession = (db, { actor, tokenHash }) =>
  sessionsToEnd(db, actor.id).where('tokenHash', '=', tokenHash).execute();

export const endOtherSessions = (db, { actor, tokenHash }) =>
  sessionsToEnd(db, actor.id).where('tokenHash', '<>', tokenHash).execute();

export const endAllSessions = (db, userId) => sessionsToEnd(db, userId).execute();
