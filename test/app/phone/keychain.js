import { native } from './process';

export const keychain = {};

beforeEach(() => {
  Object.assign(keychain, { secrets: new Map(), hasLostItsKey: false, isBroken: false });
});

export const SecureStore = {
  getItemAsync: native((key) => {
    if (keychain.hasLostItsKey) throw new Error(`Could not decrypt the value for key '${key}'`);
    return keychain.secrets.get(key) ?? null;
  }),
  setItemAsync: native((key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    if (keychain.isBroken) throw new Error(`Could not encrypt the value for key '${key}'`);
    keychain.hasLostItsKey = false;
    keychain.secrets.set(key, value);
  }),
  deleteItemAsync: native((key) => void keychain.secrets.delete(key)),
};
