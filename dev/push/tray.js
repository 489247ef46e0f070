import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'tasks';
const ASKED_KEY = 'doneby/push-asked';

export const reminderId = (taskId) => `reminder/${taskId}`;
export const messageId = (taskId) => `message/${taskId}`;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 shows no permission question until a channel exists.
const channelReady =
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tasks and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports "denied" before it was ever asked.
  return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'unasked' : 'denied';
}

export async function requestPermission() {
  await channelReady;
  await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(ASKED_KEY, 'true');
}

/** Shows a message now, in the place of any earlier one on the same topic. */
export async function show({ topic, title, body, message }) {
  await Notifications.dismissNotificationAsync(reminderId(topic));
  await Notifications.scheduleNotificationAsync({
    identifier: messageId(topic),
    content: { title, body, data: message },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export function onTap(listener) {
  function respond(response) {
    Notifications.clearLastNotificationResponse();
    listener({ taskId: response.notification.request.content.data.taskId });
  }
  const tapThatLaunchedTheApp = Notifications.getLastNotificationResponse();
  // Waits a turn, so that the navigator is ready.
  const timer = tapThatLaunchedTheApp && setTimeout(() => respond(tapThatLaunchedTheApp));
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export const withdrawAll = () =>
  Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
