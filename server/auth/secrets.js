import { hash, randomInt } from 'node:crypto';

/** The form in which tokens and codes are stored. */
export const digest = (secret) => hash('sha256', secret, 'base64url');

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
