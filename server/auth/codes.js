import { millisecondsInMinute } from 'date-fns/constants';
import { CODE_DIGITS, CODE_MINUTES } from '../../rules/inputs.js';
import { digest, randomText } from './secrets.js';

const MAX_WRONG_TRIES = 5;

const hashOf = (userId, code) => digest(`${userId}:${code}`);

/** Makes a `mailed` or a `printed` code. It replaces only the last one that went the same way. */
export async function issueCode({ db, now }, userId, delivery) {
  const code = randomText('0123456789', CODE_DIGITS);
  const fresh = {
    hash: hashOf(userId, code),
    expiresAt: now + CODE_MINUTES * millisecondsInMinute,
    wrongTries: 0,
  };
  await db
    .insertInto('all_sign_in_codes')
    .values({ userId, delivery, ...fresh })
    .onConflict((conflict) => conflict.columns(['userId', 'delivery']).doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up and gives true, or counts a wrong try against the person's codes. */
export async function redeemCode({ db, now }, userId, code) {
  const redeemed = await db
    .deleteFrom('all_sign_in_codes')
    .where((eb) => eb.and({ userId, hash: hashOf(userId, code) }))
    .where('expiresAt', '>', now)
    .where('wrongTries', '<', MAX_WRONG_TRIES)
    .returning('userId')
    .executeTakeFirst();
  if (redeemed) return true;

  await db
    .updateTable('all_sign_in_codes')
    .set((eb) => ({ wrongTries: eb('wrongTries', '+', 1) }))
    .where('userId', '=', userId)
    .execute();
  return false;
}
