import { create } from 'zustand';

const stores = [];

/** A store whose state belongs to whoever is signed in, and ends with their session. */
export function createAccountStore(initialState) {
  const store = create(() => initialState);
  stores.push(store);
  return store;
}

export function resetAccountStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
