import { randomBytes } from 'node:crypto';

/** 96 random bits. Shorter than a UUID, because every index of tasks holds three ids a row. */
export const newId = () => randomBytes(12).toString('base64url');

/** The entries of `fields` that differ from what `record` holds. */
export const changesTo = (record, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== record[name]));

export const isEmpty = (changes) => Object.keys(changes).length === 0;
