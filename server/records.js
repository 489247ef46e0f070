import { randomBytes } from 'node:crypto';

/** 96 random bits. Shorter than a UUID, because every index of tasks holds three ids a row. */
export const newId = () => randomBytes(12).toString('base64url');

/**
 * An id whose first half is a time. Recent tasks, which are the ones in use, then lie together in
 * every index of their ids, and a write touches fewer pages.
 */
export function idAt(time, randomId = newId()) {
  const bytes = Buffer.from(randomId, 'base64url');
  bytes.writeUIntBE(time, 0, 6);
  return bytes.toString('base64url');
}

/** The entries of `fields` that differ from what `record` holds. */
export const changesTo = (record, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== record[name]));

export const isEmpty = (changes) => Object.keys(changes).length === 0;
