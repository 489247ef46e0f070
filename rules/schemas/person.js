import * as z from 'zod';
import { ROLES } from '../people.js';
import { blankAsNull, email, flag, id, line, oneOf } from './fields.js';

export const personFields = z.strictObject({
  name: line({ min: 1, max: 60, missing: 'Enter a name.' }),
  email,
  role: oneOf(ROLES),
  supervisorId: id().nullable(),
  jobTitle: blankAsNull(line({ max: 80 })),
  phoneExtension: blankAsNull(line({ max: 20 })),
});

export const newPerson = personFields
  .partial({ supervisorId: true, jobTitle: true, phoneExtension: true })
  .extend({ role: personFields.shape.role.default('employee') });

export const personPatch = personFields
  .extend({ active: flag, notificationsEnabled: flag, handOverTasks: flag, moveReportsTo: id() })
  .partial();
