import { digest } from '../../../server/auth/secrets';
import { createClient, ok } from '../../support/client';
import { FIXED_TOKEN_PREFIX } from './fixedToken';

/** Stands in for `POST /auth/sign-in`: a seeded address gets its fixed token and its User. */
export async function signInWithFixedToken({ url, database, clock }, email) {
  const token = FIXED_TOKEN_PREFIX + email;
  const now = clock.now();
  await database.write(null, (db) => {
    const userId = db.selectFrom('all_users').select('id').where('email', '=', email);
    return db
      .insertInto('all_sessions')
      .values({ tokenHash: digest(token), userId, signedInAt: now, lastUsedAt: now })
      .onConflict((existing) => existing.doNothing())
      .execute();
  });
  return { token, user: await ok(createClient(url, token).get('/me')), firstSignIn: false };
}
