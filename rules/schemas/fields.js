import * as z from 'zod';
import { countCharacters } from '../text.js';

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const isStorable = (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

function withinLength(schema, { min = 0, max, missing }) {
  return schema
    .superRefine((text, context) => {
      const length = countCharacters(text);
      if (!isStorable(text)) context.addIssue('Remove the unreadable character.');
      else if (length === 0 && min > 0) context.addIssue(missing);
      else if (length < min) context.addIssue(`Use at least ${min} characters.`);
      else if (length > max) context.addIssue(`Use at most ${max} characters. This has ${length}.`);
    })
    .meta({ minLength: min, maxLength: max });
}

const string = ({ missing = 'Must be text.' }) => z.string(missing);

/** Text kept exactly as typed. */
export const verbatim = (limits) => withinLength(string(limits), limits);

/** Trimmed text that may span lines. */
export const paragraph = (limits) => withinLength(string(limits).trim(), limits);

/** Trimmed text on one line: pasted line breaks and tabs become a space. */
export const line = (limits) =>
  withinLength(
    string(limits).overwrite((text) => text.trim().replace(/[\r\n\t\u2028\u2029]+/g, ' ')),
    limits
  );

/** Optional text, where blank and null both mean "none". */
export const blankAsNull = (schema) => schema.nullable().transform((text) => text || null);

export const email = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters.', abort: true })
  .check(z.email('Enter a valid e-mail address, like name@example.com.'));

export const id = (message = 'Must be an id.') => z.string(message).regex(/^[\w-]{1,64}$/, message);

export const flag = z.boolean('Must be true or false.');

export const oneOf = (values) => z.enum(values, `Must be one of: ${values.join(', ')}.`);

export function wholeNumber(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** ISO 8601 with any offset, read as epoch milliseconds. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Enter a date and time, like 2027-03-01T17:00:00Z.'
  )
  .transform((text) => Date.parse(text))
  .refine((time) => time >= 0 && time <= LAST_INSTANT, 'Choose a year from 1970 to 9999.');
