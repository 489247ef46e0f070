import { Platform } from 'react-native';
import { AppState } from './appState';
import { isRunning, listenToSystem, native, tellApp } from './process';

// The notification centre of iOS, or of Android 13.

const IS_ANDROID = Platform.OS === 'android';

let scheduled, tray, alerts, channels, lastTap, foregroundBehavior;

function present(request) {
  const isInFront = isRunning() && AppState.currentState === 'active';
  if (notifications.permission !== 'granted') return;
  if (isInFront && !foregroundBehavior?.shouldShowBanner) return;
  if (IS_ANDROID && !channels.has(request.trigger?.channelId)) return;
  tray.set(request.identifier, request);
  alerts.push(request);
}

function presentWhatIsDue() {
  for (const request of scheduled.values()) {
    if (request.trigger?.date > Date.now()) continue;
    scheduled.delete(request.identifier);
    present(request);
  }
}

const upToDate =
  (read) =>
  (...input) => {
    presentWhatIsDue();
    return read(...input);
  };

const wordsOf = ({ content }) => `${content.title}: ${content.body}`;

/** `answer` is what the person says when asked, and the system refuses the title `failsOn`. */
export const notifications = {
  inTray: upToDate(() => [...tray.values()].map(wordsOf)),
  everShown: upToDate(() => alerts.map(wordsOf)),
  scheduled: upToDate(() =>
    [...scheduled.values()].map(({ content, trigger }) => ({
      title: content.title,
      at: trigger.date.toISOString(),
    }))
  ),
  tap: upToDate((title) => {
    const request = [...tray.values()].find(({ content }) => content.title === title);
    tray.delete(request.identifier);
    lastTap = { notification: { request } };
    return tellApp('notificationTap', lastTap);
  }),
};

beforeEach(() => {
  scheduled = new Map();
  tray = new Map();
  alerts = [];
  channels = new Set();
  lastTap = foregroundBehavior = null;
  Object.assign(notifications, {
    permission: 'undetermined',
    answer: 'granted',
    timesAsked: 0,
    failsOn: null,
  });
});

function permissionStatus() {
  const { permission, timesAsked } = notifications;
  const granted = permission === 'granted';
  return IS_ANDROID
    ? { granted, status: granted ? 'granted' : 'denied', canAskAgain: timesAsked < 2 }
    : { granted, status: permission, canAskAgain: permission !== 'denied' };
}

const systemCall = (work) => native(upToDate(work));

export const Notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },

  async setNotificationHandler({ handleNotification }) {
    foregroundBehavior = await handleNotification();
  },
  setNotificationChannelAsync: systemCall((id) => void channels.add(id)),

  getPermissionsAsync: systemCall(permissionStatus),
  requestPermissionsAsync: systemCall(() => {
    const { granted, canAskAgain } = permissionStatus();
    if (!granted && canAskAgain && (!IS_ANDROID || channels.size > 0)) {
      notifications.timesAsked += 1;
      notifications.permission = notifications.answer;
    }
    return permissionStatus();
  }),

  scheduleNotificationAsync: systemCall((request) => {
    if (request.content.title === notifications.failsOn) throw new Error('Failed to schedule');
    scheduled.set(request.identifier, request);
    presentWhatIsDue();
  }),
  getAllScheduledNotificationsAsync: systemCall(() => [...scheduled.values()]),
  cancelScheduledNotificationAsync: systemCall((id) => void scheduled.delete(id)),
  cancelAllScheduledNotificationsAsync: systemCall(() => scheduled.clear()),
  dismissNotificationAsync: systemCall((id) => void tray.delete(id)),
  dismissAllNotificationsAsync: systemCall(() => tray.clear()),

  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener: (listener) =>
    listenToSystem('notificationTap', listener),
};
