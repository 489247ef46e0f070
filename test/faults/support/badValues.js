import * as fc from 'fast-check';

const DEPTH = 20_000;

/** A value in both of its forms: `json` for a body, and `text` for an address or a header. */
export const valueOf = (value) => {
  const json = JSON.stringify(value);
  return { json, text: typeof value === 'string' ? value : json };
};

/** For what JSON.stringify cannot write. */
const verbatim = (json) => ({ json, text: json });

const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const WRONG_TYPES = [null, true, [], ['a', 'b'], {}, { toString: 1 }, { length: 1e9 }];
const NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '9'.repeat(400)];
const UNREADABLE = ['nul \0 byte', 'lone \ud800 high', 'lone \udc00 low', '\uffff\u202e\u0007'];
const SPECIAL = ['', ' ', '__proto__', 'constructor', `'";--%_!\\`, '../../a.js', 'fe80::1%x'];
const HUGE = ['x'.repeat(10_000), 'x'.repeat(90_000), '\ufdfa'.repeat(60), ','.repeat(3_000)];
const TIMES = [
  '99999-01-01T00:00:00Z',
  '+099999-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00Z',
  '2027-02-30T25:61:00Z',
];
const POSITIONS = [null, [], [1e300], [2 ** 53 - 1], [2 ** 53 - 1, 'a'], ['\0', 'a'], [{}, {}]];

export const BAD_VALUES = [
  ...[WRONG_TYPES, NUMBERS, UNREADABLE, SPECIAL, HUGE, TIMES].flat().map(valueOf),
  ...POSITIONS.map(cursorOf).map(valueOf),
  ...['1e999', '{"__proto__":{"role":"admin"}}', '{"a":'].map(verbatim),
  verbatim('['.repeat(DEPTH) + ']'.repeat(DEPTH)),
  verbatim(`${'{"":'.repeat(DEPTH)}0${'}'.repeat(DEPTH)}`),
];

export const anyBadValue = fc.oneof(
  fc.constantFrom(...BAD_VALUES),
  fc.jsonValue().map(valueOf),
  fc.string({ unit: 'binary' }).map(valueOf),
  fc.date().map((date) => valueOf(date.toJSON())),
  fc.array(fc.jsonValue(), { maxLength: 3 }).map(cursorOf).map(valueOf)
);
