import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { putDevice, readNotifications } from '../../app/api/notifications';
import { onLeave, onReturn } from '../../app/platform/appPresence';
import { claimReminder, scheduleReminders } from './reminders';
import * as tray from './tray';

// The PushChannel that needs no vendor: while the app runs, it reads the server's notification
// records and shows them on this device.

const POLL_MS = 15_000;
const STORAGE_KEY = 'doneby/push';

const handlers = new Set();
let stopPolling = () => {};
let running = null;

async function loadState(userId) {
  const saved = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  if (saved?.userId === userId) return saved;
  // A newly signed-in device starts from now.
  const { body } = await readNotifications({ limit: 1 });
  await putDevice(Platform.OS);
  return { userId, lastId: body.latestId, scheduled: {} };
}

async function readNews(after) {
  const { items, nextCursor } = (await readNotifications({ after, limit: 200 })).body;
  return nextCursor ? [...items, ...(await readNews(items.at(-1).id))] : items;
}

async function deliver(state) {
  const newestByTask = new Map();
  for (const record of await readNews(state.lastId)) {
    const wasShown =
      record.type === 'reminder' && !(await claimReminder(state.scheduled, record.taskId));
    if (!wasShown) newestByTask.set(record.taskId, record);
    state.lastId = record.id;
  }
  for (const { type, taskId, title, body } of newestByTask.values()) {
    const message = { taskId: type === 'unassigned' ? null : taskId };
    await tray.show({ topic: taskId, title, body, message });
    handlers.forEach((handler) => handler({ ...message, opened: false }));
  }
}

async function poll(userId) {
  const state = await loadState(userId);
  try {
    await deliver(state);
    await scheduleReminders(state.scheduled, userId);
  } finally {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }
}

export const pushChannel = {
  register(userId) {
    function run() {
      running ??= poll(userId)
        // The next poll starts from the same record.
        .catch(() => {})
        .finally(() => (running = null));
    }
    const timer = setInterval(run, POLL_MS);
    const stops = [onReturn(run), onLeave(run), () => clearInterval(timer)];
    stopPolling = () => stops.forEach((stop) => stop());
    run();
  },

  async unregister() {
    stopPolling();
    await running;
    await Promise.all([AsyncStorage.removeItem(STORAGE_KEY), tray.withdrawAll()]);
  },

  onMessage(handler) {
    handlers.add(handler);
    const stopListening = tray.onTap((message) => handler({ ...message, opened: true }));
    return () => {
      handlers.delete(handler);
      stopListening();
    };
  },

  getPermission: tray.getPermission,
  requestPermission: tray.requestPermission,
};
