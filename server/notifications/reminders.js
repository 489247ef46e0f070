import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import { WORKING_STATUSES } from '../../rules/transitions.js';
import { isOneOf } from '../db/conditions.js';

const SWEEP_EVERY_MS = 2_000;
const RETRY_AFTER_MS = 10_000;
const BATCH_SIZE = 200;

async function findTasksToRemind(db, now) {
  const org = await db
    .selectFrom('all_organizations')
    .select('reminderLeadHours')
    .executeTakeFirst();
  if (!org) return [];
  const horizon = now + org.reminderLeadHours * millisecondsInHour;
  return db
    .selectFrom('all_tasks as task')
    .innerJoin('all_users as assignee', 'assignee.id', 'task.assigneeId')
    .select(['task.id', 'assigneeId', 'title', 'dueAt'])
    .where(sql`not "reminderSent" and "dueAt" between ${now} and ${horizon}`)
    .where(isOneOf('status', WORKING_STATUSES))
    .where(sql`assignee.active and assignee."notificationsEnabled"`)
    .limit(sql.lit(BATCH_SIZE))
    .execute();
}

async function remindBatch(db, now) {
  const tasks = await findTasksToRemind(db, now);
  if (tasks.length === 0) return 0;

  const reminders = tasks.map((task) => ({
    userId: task.assigneeId,
    taskId: task.id,
    type: 'reminder',
    title: task.title,
    body: `Due in ${formatDistanceStrict(task.dueAt, now)}.`,
    at: now,
  }));
  const ids = tasks.map((task) => task.id);
  await db.insertInto('all_notifications').values(reminders).execute();
  await db.updateTable('all_tasks').set({ reminderSent: true }).where('id', 'in', ids).execute();
  return tasks.length;
}

/** Makes the reminders whose time has come. Writers take turns, so no two sweeps make the same. */
export async function sweepReminders({ database, clock }) {
  while ((await database.write(null, (db) => remindBatch(db, clock.now()))) === BATCH_SIZE) {
    await yieldToRequests();
  }
}

/** Sweeps until the returned function is called, which waits for a sweep that is under way. */
export function startReminders(app) {
  let timer;
  let latestSweep;

  function sweepAfter(delay) {
    timer = setTimeout(() => (latestSweep = sweep()), delay);
  }

  async function sweep() {
    try {
      await sweepReminders(app);
      sweepAfter(SWEEP_EVERY_MS);
    } catch (err) {
      app.log.error({ err }, 'The reminder sweep failed and will be tried again');
      sweepAfter(RETRY_AFTER_MS);
    }
  }

  sweepAfter(0);
  return async () => {
    await latestSweep;
    clearTimeout(timer);
  };
}
