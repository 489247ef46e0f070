import { newId } from '../../server/records.js';
import { toColumns } from '../../server/tasks/store.js';
import { storedRows } from './assertions.js';

/** Stores `count` more tasks like an existing one, faster than the API could. */
export async function addCopies(server, title, count) {
  const [task] = (await storedRows(server)).tasks;
  const copies = Array.from({ length: count }, () => toColumns({ ...task, id: newId(), title }));
  await server.database.withoutActor.insertInto('all_tasks').values(copies).execute();
  return copies;
}
