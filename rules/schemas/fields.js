import * as z from 'zod';
import * as inputs from '../inputs.js';

/** The schema of a text input from inputs.js. */
export const typed = ({ min, max, missing, clean, check }) =>
  z
    .string(missing)
    .overwrite(clean)
    .superRefine((text, context) => {
      const problem = check(text);
      if (problem) context.addIssue(problem);
    })
    .meta({ minLength: min, maxLength: max });

export const verbatim = (limits) => typed(inputs.verbatim(limits));

export const line = (limits) => typed(inputs.line(limits));

/** Optional text, where blank and null both mean "none". */
export const blankAsNull = (schema) => schema.nullable().transform((text) => text || null);

export const email = typed(inputs.INPUTS.email);

export const id = (message = 'Must be an id.') => z.string(message).regex(/^[\w-]{1,64}$/, message);

export const flag = z.boolean('Must be true or false.');

export const oneOf = (values) => z.enum(values, `Must be one of: ${values.join(', ')}.`);

export function wholeNumber(min, max) {
  const { message } = inputs.numberInput(min, max);
  return z.int(message).min(min, message).max(max, message);
}

/** A whole number that arrives as text, in an address or a setting. */
export const wholeNumberText = (min, max) =>
  z.preprocess(inputs.numberInput(min, max).clean, wholeNumber(min, max));

const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

/** ISO 8601 with any offset, read as epoch milliseconds. */
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Enter a date and time, like 2027-03-01T17:00:00Z.'
  )
  .transform((text) => Date.parse(text))
  .refine((time) => time >= 0 && time <= LAST_INSTANT, 'Choose a year from 1970 to 9999.');
