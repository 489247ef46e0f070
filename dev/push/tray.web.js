const shown = new Map();
const tapListeners = new Set();

export async function getPermission() {
  if (!window.isSecureContext || !window.Notification) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function requestPermission() {
  await Notification.requestPermission();
}

/** Shows a message now, in the place of any earlier one on the same topic. */
export async function show({ topic, title, body, message }) {
  if ((await getPermission()) !== 'granted') return;
  const notification = new Notification(title, { body, tag: topic, renotify: true });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(message));
  };
  shown.set(topic, notification);
}

export function onTap(listener) {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}

export async function withdrawAll() {
  shown.forEach((notification) => notification.close());
  shown.clear();
}
