import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { compileSerializer } from '../http/serializer.js';
import { task as taskSchema } from './schemas.js';
import { findTasks } from './store.js';

// About 7,000 ordinary tasks.
const MOST_BYTES = 5_000_000;

/**
 * A task's id, followed by all that can change its JSON: a reminder and a colleague's new name leave
 * `updatedAt` alone. It is one text because fetching a value costs more than finding its row.
 */
export const STAMP = sql`id || ' ' || "updatedAt" || ' ' || "reminderSent"
  || (select ' ' || version from directory_version)`;

const idIn = (stamp) => stamp.slice(0, stamp.indexOf(' '));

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

  function keep(stamp, task) {
    const { id, dueAt, priorityRank, submissionRank } = task;
    const entry = { json: utf8.encode(stringify(task)), id, dueAt, priorityRank, submissionRank };
    entries.set(stamp, entry);
    return entry;
  }

  /** For each STAMP found in this transaction, the task's `json` as bytes, and its sort keys. */
  async function read(db, stamps) {
    const kept = stamps.map((stamp) => entries.get(stamp));
    const missing = stamps.filter((_, index) => !kept[index]);
    const tasks = new Map((await findTasks(db, missing.map(idIn))).map((task) => [task.id, task]));
    return stamps.map((stamp, index) => kept[index] ?? keep(stamp, tasks.get(idIn(stamp))));
  }

  return { read };
}
