import { native } from './process';

// Android's limits. A value that is too big can be written, but never read again.
const VALUE_BYTES = 2 * 1024 * 1024;
const TOTAL_BYTES = 6 * 1024 * 1024;

export const storage = {
  /** Every key and value, as one text. */
  dump: () => [...storage.values].flat().join('\n'),

  fillUp() {
    storage.values.set('filler', '');
    storage.values.set('filler', 'x'.repeat(TOTAL_BYTES - sizeOf(storage.values)));
  },
};

beforeEach(() => {
  Object.assign(storage, { values: new Map(), afterWrite() {} });
});

const sizeOf = (values) =>
  [...values].flat().reduce((sum, text) => sum + Buffer.byteLength(text), 0);

function read(key) {
  const value = storage.values.get(key) ?? null;
  if (Buffer.byteLength(value ?? '') > VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write(key, value) {
  const values = new Map(storage.values).set(key, value);
  if (sizeOf(values) > TOTAL_BYTES) throw new Error('database or disk is full');
  storage.values = values;
  storage.afterWrite(key);
}

function remove(key) {
  storage.values.delete(key);
  storage.afterWrite(key);
}

export const AsyncStorage = {
  getAllKeys: native(() => [...storage.values.keys()].sort()),
  getItem: native(read),
  setItem: native(write),
  removeItem: native(remove),
  multiRemove: native((keys) => keys.forEach(remove)),
};
