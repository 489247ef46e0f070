import * as z from 'zod';
import { email, line, verbatim } from './fields.js';
import { orgFields } from './org.js';
import { personFields } from './person.js';

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const PASSWORD_MIN = 15;
const PASSWORD_MAX = 128;

/** A sign-in or setup code without the spaces, dashes and case that it was typed with. */
export const bareCode = (code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

const knownPassword = verbatim({ min: 1, max: PASSWORD_MAX, missing: 'Enter your password.' });

export const signInFields = z.strictObject({
  email,
  code: line({ min: 1, max: 40, missing: 'Enter the code.' }).transform(bareCode),
  password: knownPassword,
  organizationName: orgFields.shape.name,
  name: personFields.shape.name,
});

export const codeRequest = signInFields.pick({ email: true });

export const signIn = signInFields
  .partial({ code: true, password: true, organizationName: true, name: true })
  .refine(({ code, password }) => (code === undefined) !== (password === undefined), {
    path: ['code'],
    error: 'Send either a code or a password.',
  });

export const passwordChange = z.strictObject({
  password: verbatim({ min: PASSWORD_MIN, max: PASSWORD_MAX, missing: 'Enter a password.' }),
  currentPassword: knownPassword.optional(),
});
