import { addHours } from 'date-fns/addHours';
import * as Notifications from 'expo-notifications';
import { readTasks } from '../../app/api/tasks';
import { fixedMomentText } from '../../app/format/dates';
import { useProfile } from '../../app/store/profile';
import { WORKING_STATUSES } from '../../rules/transitions.js';
import { CHANNEL_ID, messageId, reminderId } from './tray';

// A closed app reads no records, so the system is handed the reminders ahead of time. `scheduled`
// maps each task handed over to its due time, until the server's own record for it arrives.

// iOS keeps no more than 64 scheduled notifications.
const MOST_SCHEDULED = 50;

async function waitingInSystem() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const reminders = requests.map(({ content }) => content.data).filter((data) => data?.signature);
  return new Map(reminders.map(({ taskId, signature }) => [taskId, signature]));
}

async function handOver(scheduled, { task, date, signature }) {
  await Notifications.scheduleNotificationAsync({
    identifier: reminderId(task.id),
    content: {
      title: task.title,
      body: `Due ${fixedMomentText(task.dueAt)}.`,
      data: { taskId: task.id, signature },
    },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
  scheduled[task.id] = task.dueAt;
}

async function withdraw(scheduled, taskId) {
  await Notifications.cancelScheduledNotificationAsync(reminderId(taskId));
  delete scheduled[taskId];
}

/** Whether the server's reminder record is still to be shown, because the system has not. */
export async function claimReminder(scheduled, taskId) {
  const hasFired = taskId in scheduled && !(await waitingInSystem()).has(taskId);
  await withdraw(scheduled, taskId);
  if (hasFired) await Notifications.dismissNotificationAsync(messageId(taskId));
  return !hasFired;
}

async function upcomingReminders(userId, leadHours) {
  const { body } = await readTasks({
    assigneeId: userId,
    status: WORKING_STATUSES.join(),
    dueFrom: addHours(Date.now(), leadHours).toISOString(),
    limit: MOST_SCHEDULED,
  });
  return body.items
    .filter((task) => !task.reminderSent)
    .map((task) => ({
      task,
      date: addHours(task.dueAt, -leadHours),
      signature: [task.dueAt, leadHours, task.title].join(),
    }));
}

/** Makes what the system has scheduled match the nearest reminders. */
export async function scheduleReminders(scheduled, userId) {
  const { me, org } = useProfile.getState();
  if (!org.reminderLeadHours) return;
  const wanted = me.notificationsEnabled
    ? await upcomingReminders(userId, org.reminderLeadHours)
    : [];
  const waiting = await waitingInSystem();

  const expired = Object.keys(scheduled).filter((id) => new Date(scheduled[id]) < Date.now());
  for (const taskId of [...waiting.keys(), ...expired]) {
    if (!wanted.some(({ task }) => task.id === taskId)) await withdraw(scheduled, taskId);
  }

  const missing = wanted.filter(
    ({ task, date, signature }) => waiting.get(task.id) !== signature && date > Date.now()
  );
  // One that the system refuses is still missing at the next poll.
  await Promise.allSettled(missing.map((reminder) => handOver(scheduled, reminder)));
}
