import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { compileSerializer } from '../http/serializer.js';
import { task as taskSchema } from './schemas.js';
import { findTasks } from './store.js';

// About 7,000 ordinary tasks.
const MOST_BYTES = 5_000_000;

const DIRECTORY_VERSION = sql`select version from directory_version`;

/** A reminder and a new name change a task's JSON, but leave its `updatedAt` alone. */
const isCurrent = (entry, task, directory) =>
  entry?.updatedAt === task.updatedAt &&
  entry.reminderSent === task.reminderSent &&
  entry.directoryVersion === directory.version;

/**
 * Lists are polled, and nearly every task in one is as it was the last time, so the JSON of each is
 * kept. The cache is never told of a write: the database says on each request which tasks the actor
 * gets and at which versions, so it is right whatever other processes do.
 */
export function createTaskJsonCache() {
  const entries = new LRUCache({ maxSize: MOST_BYTES, sizeCalculation: ({ json }) => json.length });
  const stringify = compileSerializer({ schema: taskSchema });
  // Unlike a small Buffer, its result does not keep a whole shared pool alive.
  const utf8 = new TextEncoder();

  /** The JSON, as bytes, of each `{ id, updatedAt, reminderSent }` found in this transaction. */
  async function read(db, found) {
    const [directory] = (await DIRECTORY_VERSION.execute(db)).rows;
    const jsonById = new Map();
    const missing = [];

    for (const task of found) {
      const entry = entries.get(task.id);
      if (isCurrent(entry, task, directory)) jsonById.set(task.id, entry.json);
      else missing.push(task.id);
    }
    for (const task of await findTasks(db, missing)) {
      const json = utf8.encode(stringify(task));
      const { updatedAt, reminderSent } = task;
      entries.set(task.id, { updatedAt, reminderSent, directoryVersion: directory.version, json });
      jsonById.set(task.id, json);
    }
    return found.map(({ id }) => jsonById.get(id));
  }

  return { read };
}
