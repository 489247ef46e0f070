import * as z from 'zod';
import { flag, line, wholeNumber } from './fields.js';

export const orgFields = z.strictObject({
  name: line({ min: 1, max: 80, missing: "Enter your organization's name." }),
  managerCanDeleteTasks: flag,
  managerCanCreateEmployees: flag,
  reminderLeadHours: wholeNumber(1, 168),
});

export const orgPatch = orgFields.partial();
