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

export async function rememberLogin(login) {
  try {
    await writeSecret(KEY, JSON.stringify(login));
  } catch {
    // With a broken keystore, the session lasts until the app is closed.
  }
}

export async function forgetLogin({ token }) {
  // Another browser tab may have signed someone else in since.
  if ((await recallLogin())?.token === token) await deleteSecret(KEY);
}
