import { countCharacters } from './text.js';

// What people may type. Each input has `clean`, which tidies the text, and `check`, which names
// what is wrong with the cleaned text. Forms call them directly, which keeps zod (110 KB gzipped)
// out of the app; schemas/ wraps the same inputs for the server.

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 10;
export const PASSWORD_MIN = 15;
/** For this long after signing in, a password can be set without the current one. */
export const RECENT_SIGN_IN_MINUTES = 10;

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const isStorable = (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

const textInput =
  (clean) =>
  ({ min = 0, max, missing = 'Must be text.' }) => ({
    min,
    max,
    missing,
    clean,
    check(text) {
      const length = countCharacters(text);
      if (!isStorable(text)) return 'Remove the unreadable character.';
      if (length < min) return length === 0 ? missing : `Use at least ${min} characters.`;
      if (length > max) return `Use at most ${max} characters. This has ${length}.`;
    },
  });

/** Text kept exactly as typed. */
export const verbatim = textInput((text) => text);

/** Trimmed text that may span lines. */
const paragraph = textInput((text) => text.trim());

/** Trimmed text on one line: pasted line breaks and tabs become a space. */
export const line = textInput((text) => text.trim().replace(/[\r\n\t\u2028\u2029]+/g, ' '));

/** A sign-in or setup code without the spaces, dashes and case that it was typed with. */
export const bareCode = (code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

const ADDRESS = /^[\w'+%&=-]+(\.[\w'+%&=-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

function emailInput() {
  const text = textInput((address) => address.trim().toLowerCase())({
    min: 1,
    max: 254,
    missing: 'Enter an e-mail address.',
  });
  const checkForm = (address) =>
    ADDRESS.test(address) ? undefined : 'Enter a valid e-mail address, like name@example.com.';
  return { ...text, check: (address) => text.check(address) ?? checkForm(address) };
}

export function numberInput(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return {
    min,
    max,
    message,
    clean: (typed) => (/^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN),
    check: (number) => (number >= min && number <= max ? undefined : message),
  };
}

const NOTE_MAX = 1000;
const PASSWORD_MAX = 128;

export const INPUTS = {
  title: line({ min: 3, max: 120, missing: 'Enter a title.' }),
  instructions: paragraph({ max: 4000 }),
  note: paragraph({ max: NOTE_MAX }),
  comment: paragraph({ min: 1, max: NOTE_MAX, missing: 'Write a comment.' }),
  personName: line({ min: 1, max: 60, missing: 'Enter a name.' }),
  email: emailInput(),
  jobTitle: line({ max: 80 }),
  phoneExtension: line({ max: 20 }),
  orgName: line({ min: 1, max: 80, missing: "Enter your organization's name." }),
  reminderLeadHours: numberInput(1, 168),
  code: textInput(bareCode)({ min: 1, max: 40, missing: 'Enter the code.' }),
  password: verbatim({ min: 1, max: PASSWORD_MAX, missing: 'Enter your password.' }),
  newPassword: verbatim({ min: PASSWORD_MIN, max: PASSWORD_MAX, missing: 'Enter a password.' }),
};
