import { useEffect } from 'react';
import { openTask } from '../navigation/destinations';
import { onReturn } from '../platform/appPresence';
import { pushChannel } from '../push/pushChannel';
import { useMe } from '../store/profile';
import { askForPermission, checkPermission } from '../store/pushPermission';
import { refreshWatched } from '../store/queries';

export function usePushMessages() {
  const { notificationsEnabled } = useMe();

  useEffect(() => {
    if (notificationsEnabled) askForPermission();
    return onReturn(checkPermission);
  }, [notificationsEnabled]);

  useEffect(
    () =>
      pushChannel.onMessage(({ taskId, opened }) =>
        opened && taskId ? openTask(taskId) : refreshWatched()
      ),
    []
  );
}
