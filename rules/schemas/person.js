import * as z from 'zod';
import { INPUTS } from '../inputs.js';
import { ROLES } from '../people.js';
import { blankAsNull, email, flag, id, oneOf, typed } from './fields.js';

const personFields = z.strictObject({
  name: typed(INPUTS.personName),
  email,
  role: oneOf(ROLES),
  supervisorId: id().nullable(),
  jobTitle: blankAsNull(typed(INPUTS.jobTitle)),
  phoneExtension: blankAsNull(typed(INPUTS.phoneExtension)),
});

export const newPerson = personFields
  .partial({ supervisorId: true, jobTitle: true, phoneExtension: true })
  .extend({ role: personFields.shape.role.default('employee') });

export const personPatch = personFields
  .extend({ active: flag, notificationsEnabled: flag, handOverTasks: flag, moveReportsTo: id() })
  .partial();
