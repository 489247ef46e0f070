import * as z from 'zod';
import { id, line, oneOf, wholeNumberText } from '../../rules/schemas/fields.js';
import { STATUS_BY_CODE } from '../errors.js';

export const flagText = oneOf(['true', 'false']).transform((text) => text === 'true');

export const commaList = (values) =>
  z
    .string('Give this once, with commas between the values.')
    .describe(`Any of ${values.join(', ')}, with commas between them.`)
    .transform((text) => [...new Set(text.split(',').map((value) => value.trim()))])
    .pipe(z.array(oneOf(values)));

export const searchText = line({ max: 200 });

export const idParams = z.object({ id: id() });

export const pageFields = {
  limit: wholeNumberText(1, 200).default(50),
  cursor: z.string('Give this once.').optional().describe('The `nextCursor` of the page before.'),
};

export const time = z.iso.datetime();

export const count = z.int().nonnegative();

export const noContent = z.null().describe('No content');

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorAnswer = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_CODE)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Error' });

/** A route's answers by status. Any other status is an error. */
export const answers = (byStatus) => ({ ...byStatus, default: errorAnswer });
