const CREDENTIAL_TABLES = ['all_sessions', 'all_sign_in_codes', 'all_passwords'];

/** The person with this address, whatever the caller's scope, or undefined. */
export const findAccount = (db, email) =>
  db
    .selectFrom('all_users')
    .leftJoin('all_passwords', 'userId', 'id')
    .select(['id', 'active', 'lastSeenAt', 'hash as passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

export const markSeen = (db, userId, now) =>
  db.updateTable('all_users').set({ lastSeenAt: now }).where('id', '=', userId).execute();

/** Voids every way into an account: its tokens, its codes and its password. */
export async function voidCredentials(db, userId) {
  for (const table of CREDENTIAL_TABLES) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
