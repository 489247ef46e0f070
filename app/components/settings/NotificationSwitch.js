import { useState } from 'react';
import { showFailure } from '../../store/notices';
import { changePerson } from '../../store/people';
import { useMe } from '../../store/profile';
import { askForPermission } from '../../store/pushPermission';
import { SwitchRow } from '../ui/SettingRow';

export function NotificationSwitch() {
  const me = useMe();
  const [saving, setSaving] = useState(null);

  async function change(notificationsEnabled) {
    setSaving(notificationsEnabled);
    if (notificationsEnabled) askForPermission();
    await changePerson(me.id, { notificationsEnabled }).catch((error) =>
      showFailure(error, () => change(notificationsEnabled))
    );
    setSaving(null);
  }

  return (
    <SwitchRow
      icon="bell"
      title="Notifications"
      help="New tasks, decisions and reminders."
      value={saving ?? me.notificationsEnabled}
      onChange={change}
    />
  );
}
