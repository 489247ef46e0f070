// Browsers have no keychain. The content policy keeps other scripts away from local storage.

export const readSecret = async (key) => localStorage.getItem(key);

export const writeSecret = async (key, value) => localStorage.setItem(key, value);

export const deleteSecret = async (key) => localStorage.removeItem(key);
