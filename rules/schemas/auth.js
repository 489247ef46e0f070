import * as z from 'zod';
import { INPUTS } from '../inputs.js';
import { email, typed } from './fields.js';

const signInFields = z.strictObject({
  email,
  code: typed(INPUTS.code),
  password: typed(INPUTS.password),
  organizationName: typed(INPUTS.orgName),
  name: typed(INPUTS.personName),
});

export const codeRequest = signInFields.pick({ email: true });

export const signIn = signInFields
  .partial({ code: true, password: true, organizationName: true, name: true })
  .refine(({ code, password }) => (code === undefined) !== (password === undefined), {
    path: ['code'],
    error: 'Send either a code or a password.',
  });

export const passwordChange = z.strictObject({
  password: typed(INPUTS.newPassword),
  currentPassword: typed(INPUTS.password).optional(),
});
