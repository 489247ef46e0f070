import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { passwordChange, signIn } from '../../rules/schemas/auth.js';
import { fieldErrors } from '../../rules/schemas/fieldErrors.js';
import { email, instant } from '../../rules/schemas/fields.js';
import { newEvent, newTask, taskFields } from '../../rules/schemas/task.js';
import { foldText } from '../../rules/text.js';

const { title } = taskFields.shape;

const accepts = (schema, value) => schema.safeParse(value).success;

const errorsOf = (schema, value) => fieldErrors(schema.safeParse(value).error);

test('lengths count code points after trimming', () => {
  assert.equal(title.parse(` ${'📦'.repeat(120)}\n`), '📦'.repeat(120));
  assert.equal(accepts(title, '📦'.repeat(121)), false);
  assert.equal(accepts(title, ' 📦📦 '), false);
});

test('a title that the app has cleaned passes the server unchanged', () => {
  const unit = fc.constantFrom('a', 'é', '📦', ' ', '\n', '\t', '\u00a0', '\u2028');
  const isStable = fc.property(fc.string({ unit }), (typed) => {
    fc.pre(accepts(title, typed));
    const cleaned = title.parse(typed);
    assert.equal(title.parse(cleaned), cleaned);
    assert.doesNotMatch(cleaned, /^\s|[\n\t\u2028]|\s$/);
  });
  fc.assert(isStable, { seed: 1 });
});

test('each bad field gets one message that says what to do', () => {
  assert.deepEqual(errorsOf(newTask, { title: ' ', dueAt: 'soon', status: 'done' }), {
    title: 'Enter a title.',
    dueAt: 'Enter a date and time, like 2027-03-01T17:00:00Z.',
    assigneeId: 'Choose who does this task.',
    status: 'This field is unknown or read-only.',
  });
  assert.deepEqual(errorsOf(newEvent, { type: 'comment', text: '\n' }), {
    text: 'Write a comment.',
  });
  assert.deepEqual(Object.keys(errorsOf(newEvent, { type: 'created' })), ['type']);
});

test('an address is trimmed and lower-cased, and is exactly one address', () => {
  assert.equal(email.parse(" Ana.O'Neil+ops@Example.com "), "ana.o'neil+ops@example.com");
  for (const typed of ['ana', 'ana@', 'Ana <ana@example.com>', 'ana@example.com\nbcc: b@c.de']) {
    assert.equal(accepts(email, typed), false, typed);
  }
});

test('a time needs a zone and a real date', () => {
  for (const text of ['2027-03-01T17:00:00.000Z', '2027-03-01T22:30+05:30']) {
    assert.equal(instant.parse(text), Date.UTC(2027, 2, 1, 17));
  }
  for (const text of ['2027-03-01T17:00:00', '2027-02-29T00:00:00Z', '1969-12-31T00:00:00Z']) {
    assert.equal(accepts(instant, text), false, text);
  }
});

test('sign-in takes a code or a password, never both or neither', () => {
  const credentials = [{ code: '1' }, { password: 'p' }, { code: '1', password: 'p' }, {}];
  assert.deepEqual(
    credentials.map((given) => accepts(signIn, { email: 'ana@example.com', ...given })),
    [true, true, false, false]
  );
});

test('a new password has 15 to 128 characters, spaces included', () => {
  const isAllowed = (length) => accepts(passwordChange, { password: 'p'.padEnd(length) });
  assert.deepEqual([14, 15, 128, 129].map(isAllowed), [false, true, true, false]);
});

test('folding removes what people leave out when they search', () => {
  assert.equal(foldText('  Crème   BRÛLÉE '), 'creme brulee');
  assert.equal(foldText('Łódź İstanbul Ærø'), 'lodz istanbul aero');
  assert.equal(foldText('ΟΔΟΣ'), foldText('οδός'));
  assert.equal(foldText('倉庫 ☕️'), '倉庫 ☕');
});
