import * as z from 'zod';
import { INPUTS } from '../inputs.js';
import { flag, typed, wholeNumber } from './fields.js';

export const orgFields = z.strictObject({
  name: typed(INPUTS.orgName),
  managerCanDeleteTasks: flag,
  managerCanCreateEmployees: flag,
  reminderLeadHours: wholeNumber(INPUTS.reminderLeadHours.min, INPUTS.reminderLeadHours.max),
});

export const orgPatch = orgFields.partial();
