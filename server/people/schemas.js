import * as z from 'zod';
import { ROLES } from '../../rules/people.js';
import { oneOf } from '../../rules/schemas/fields.js';
import { flagText, pageFields, searchText, time } from '../http/schemas.js';

export const peopleQuery = z
  .strictObject({
    q: searchText.describe('Part of a name or an address.'),
    role: oneOf(ROLES),
    active: flagText,
  })
  .partial()
  .extend(pageFields);

export const user = z
  .object({
    id: z.string(),
    orgId: z.string(),
    email: z.string(),
    name: z.string(),
    role: z.enum(ROLES),
    supervisorId: z.string().nullable(),
    supervisorName: z.string().nullable(),
    jobTitle: z.string().nullable(),
    phoneExtension: z.string().nullable(),
    active: z.boolean(),
    disabledByAdmin: z.boolean(),
    notificationsEnabled: z.boolean(),
    invitedAt: time,
    lastSeenAt: time.nullable(),
  })
  .meta({ id: 'User' });

export const invitationOutcome = z.object({
  invitationSent: z.boolean(),
  invitationError: z.string().nullable(),
});

export const addedUser = user.extend(invitationOutcome.shape);

export const editedUser = user.extend(invitationOutcome.partial().shape);
