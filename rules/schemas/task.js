import * as z from 'zod';
import { INPUTS } from '../inputs.js';
import { MESSAGES } from '../messages.js';
import { PRIORITIES, STATUSES } from '../tasks.js';
import { blankAsNull, id, instant, oneOf, typed, verbatim, wholeNumber } from './fields.js';

export const taskFields = z.strictObject({
  title: typed(INPUTS.title),
  instructions: typed(INPUTS.instructions),
  priority: oneOf(PRIORITIES),
  dueAt: instant,
  assigneeId: id(MESSAGES.assigneeRequired),
});

const requestId = verbatim({ min: 1, max: 100 }).optional();

export const newTask = taskFields.extend({
  instructions: taskFields.shape.instructions.default(''),
  priority: taskFields.shape.priority.default('normal'),
  requestId,
});

export const taskPatch = taskFields.partial().extend({ updatedAt: instant, requestId });

const NOT_A_PERCENT = 'Enter a whole number from 0 to 100.';

const percent = z
  .union([z.number(), z.string().trim().regex(/^\d+$/, NOT_A_PERCENT)], NOT_A_PERCENT)
  .transform((value) => Number(value))
  .pipe(wholeNumber(0, 100));

const versioned = {
  text: blankAsNull(typed(INPUTS.note)).optional(),
  updatedAt: instant,
  requestId,
};

export const newEvent = z.discriminatedUnion(
  'type',
  [
    z.strictObject({ type: z.literal('status'), toValue: oneOf(STATUSES), ...versioned }),
    z.strictObject({ type: z.literal('progress'), toValue: percent, ...versioned }),
    z.strictObject({
      type: z.literal('comment'),
      text: typed(INPUTS.comment),
      updatedAt: instant.optional(),
      requestId,
    }),
  ],
  'Must be one of: status, progress, comment.'
);
