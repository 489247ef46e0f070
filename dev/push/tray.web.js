const shown = new Map();
const tapListeners = new Set();

// Chrome on Android offers the permission, but shows notifications only from a service worker.
// Without permission, this attempt shows nothing.
function canShowFromPage() {
  try {
    new Notification('').close();
    return true;
  } catch {
    return false;
  }
}

export async function getPermission() {
  if (!window.isSecureContext || !window.Notification) return 'unavailable';
  if (Notification.permission !== 'default') return Notification.permission;
  return canShowFromPage() ? 'unasked' : 'unavailable';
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
