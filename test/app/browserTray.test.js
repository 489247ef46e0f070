import { getPermission } from '../../dev/push/tray.web';

function openBrowserWith(Notification) {
  Notification.permission = 'default';
  Object.assign(window, { isSecureContext: true, Notification });
}

test('a browser that can show notifications is asked for permission', async () => {
  openBrowserWith(
    class {
      close() {}
    }
  );

  expect(await getPermission()).toBe('unasked');
});

test('Chrome on Android, whose Notification cannot be constructed, is not', async () => {
  openBrowserWith(
    class {
      constructor() {
        throw new TypeError("Failed to construct 'Notification': Illegal constructor.");
      }
    }
  );

  expect(await getPermission()).toBe('unavailable');
});
