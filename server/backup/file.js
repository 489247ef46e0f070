import { createReadStream, existsSync } from 'node:fs';
import { link, open, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import { OperatorError } from '../errors.js';
import { newId } from '../records.js';
import { damagedBackup, decode, encode } from './format.js';

/** A failure of the file system is the operator's to fix. Any other passes unchanged. */
const explained = (cause, attempt) =>
  cause.syscall ? new OperatorError(`Cannot ${attempt}: ${cause.message}`, { cause }) : cause;

/** Writes `batches` to a new file, which gets its name only once it is whole and on disk. */
export async function writeBackup(file, batches) {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const partial = `${file}.${newId()}.partial`;
  let handle;
  try {
    handle = await open(partial, 'wx', 0o600);
    await pipeline(encode(batches), createGzip(), handle.createWriteStream({ flush: true }));
    // Unlike a rename, this fails if the name has been taken in the meantime.
    await link(partial, file);
  } catch (error) {
    throw explained(error, `write ${file}`);
  } finally {
    if (handle) await rm(partial);
  }
}

/** Each `{ table, row }` in a file. They can be trusted only once the last has been taken. */
export async function* readBackup(file) {
  // An error at any stage also ends the last one, and is met there.
  const lines = connect(createReadStream(file), createGunzip(), split('\n'), () => {});
  try {
    yield* decode(lines);
  } catch (error) {
    throw error.code?.startsWith('Z_') ? damagedBackup() : explained(error, `read ${file}`);
  }
}

export async function verifyBackup(file) {
  const records = readBackup(file);
  while (!(await records.next()).done);
}
