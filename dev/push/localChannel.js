import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { putDevice, readNotifications } from '../../app/api/notifications';
import { onLeave, onReturn } from '../../app/platform/appPresence';
import { stopAll } from '../../app/platform/stopAll';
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
  return { userId, lastId: body.latestId, scheduled: {} };
}

async function readNews(after) {
  const { items, nextCursor } = (await readNotifications({ after, limit: 200 })).body;
  return nextCursor ? [...items, ...(await readNews(items.at(-1).id))] : items;
}

async function announce({ type, taskId, title, body }) {
  const message = { taskId: type === 'unassigned' ? null : taskId };
  handlers.forEach((handler) => handler({ ...message, opened: false }));
  await tray.show({ topic: taskId, title, body, message });
}

async function deliver(state) {
  const records = await readNews(state.lastId);
  const newestByTask = new Map();
  for (const record of records) {
    const wasShown =
      record.type === 'reminder' && !(await claimReminder(state.scheduled, record.taskId));
    if (!wasShown) newestByTask.set(record.taskId, record);
  }
  // A message that the system refuses must not hold up the others.
  await Promise.allSettled([...newestByTask.values()].map(announce));
  state.lastId = records.at(-1)?.id ?? state.lastId;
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
    let device;
    const storeDevice = async () => (device ??= await putDevice(Platform.OS));

    // Whatever fails is tried again by the next run.
    function run() {
      running ??= Promise.allSettled([storeDevice(), poll(userId)]).then(() => (running = null));
    }

    const timer = setInterval(run, POLL_MS);
    stopPolling = stopAll([onReturn(run), onLeave(run), () => clearInterval(timer)]);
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
