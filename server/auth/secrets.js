import { createHash, randomInt } from 'node:crypto';

/** The form in which tokens and codes are stored. */
export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
