import { createHash } from 'node:crypto';
import { OperatorError } from '../errors.js';

// A backup is lines of JSON: a header, each `{ table, row }`, and the checksum of all that.

const FORMAT = 'doneby-backup';
// Goes up with any change to tables.js. Earlier versions must stay readable.
const VERSION = 1;

export const damagedBackup = () =>
  new OperatorError('This file is damaged, cut short or not a Doneby backup.');

const toLine = (record) => `${JSON.stringify(record)}\n`;

/** The text of a backup that holds these batches of `{ table, rows }`, piece by piece. */
export async function* encode(batches) {
  const hash = createHash('sha256');
  const hashed = (text) => {
    hash.update(text);
    return text;
  };

  yield hashed(toLine({ format: FORMAT, version: VERSION, createdAt: new Date() }));
  for await (const { table, rows } of batches) {
    yield hashed(rows.map((row) => toLine({ table, row })).join(''));
  }
  yield toLine({ sha256: hash.digest('hex') });
}

function parse(line) {
  try {
    return { ...JSON.parse(line) };
  } catch {
    throw damagedBackup();
  }
}

function requireReadable(header) {
  if (header.format !== FORMAT) throw damagedBackup();
  if (header.version > VERSION) {
    throw new OperatorError('This backup is from a newer release. Upgrade Doneby to restore it.');
  }
  return header;
}

/** Each `{ table, row }` in the lines of a backup. Throws at the end if the checksum is off. */
export async function* decode(lines) {
  const hash = createHash('sha256');
  let header;
  let endsInChecksum = false;

  for await (const line of lines) {
    const record = parse(line);
    header ??= requireReadable(record);
    endsInChecksum = 'sha256' in record && record.sha256 === hash.copy().digest('hex');
    hash.update(`${line}\n`);
    if (record.table) yield record;
  }
  if (!endsInChecksum) throw damagedBackup();
}
