import { deleteSecret, readSecret, writeSecret } from '../platform/vault';

const KEY = 'doneby.login';

/** The stored `{ server, userId, token }`, or null. */
export async function recallLogin() {
  try {
    return JSON.parse(await readSecret(KEY));
  } catch {
    // After a reinstall, Android can restore the secret without the key that opens it.
    return null;
  }
}

export const rememberLogin = (login) => writeSecret(KEY, JSON.stringify(login));

export async function forgetLogin({ token }) {
  // Another browser tab may have signed someone else in since.
  if ((await recallLogin())?.token === token) await deleteSecret(KEY);
}
