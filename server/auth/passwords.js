import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode the same accented letter.
const canonical = (password) => password.normalize('NFC');

/** Argon2id with the library's defaults. Slow by design, so never call it inside a transaction. */
export const hashPassword = (password) => hash(canonical(password));

/** Takes as long when there is no hash to check, so the time says nothing about the account. */
export async function matchesPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}

export const storePassword = (db, userId, passwordHash) =>
  db
    .insertInto('all_passwords')
    .values({ userId, hash: passwordHash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ hash: passwordHash }))
    .execute();
