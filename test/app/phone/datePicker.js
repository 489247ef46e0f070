import { fireEvent, screen } from '@testing-library/react-native';
import { set } from 'date-fns/set';
import { NativeModules, Platform } from 'react-native';
import { settle } from './process';

// The native side of datetimepicker: a view on iOS, and one dialog at a time on Android.

let dialog;

beforeEach(() => {
  dialog = null;
});

for (const mode of ['Date', 'Time']) {
  const open = ({ value }) =>
    new Promise((close) => (dialog = { mode: mode.toLowerCase(), value, close }));
  NativeModules[`RNC${mode}Picker`] = NativeModules[`RNCMaterial${mode}Picker`] = { open };
}

async function closeDialog(result) {
  dialog.close(result);
  dialog = null;
  await settle();
}

export const androidDialog = {
  mode: () => dialog?.mode,
  /** `choice` is what the person changes before OK, such as `{ date: 3 }` or `{ hours: 8 }`. */
  confirm: (choice) =>
    closeDialog({ action: `${dialog.mode}SetAction`, timestamp: +set(dialog.value, choice) }),
  cancel: () => closeDialog({ action: 'dismissedAction' }),
};

/** Makes `choice` in the picker of the tile `label`, and accepts whatever else it proposes. */
export async function pickOnTile(label, choice) {
  const tile = screen.getByLabelText(new RegExp(`^${label}`));
  if (Platform.OS === 'ios') {
    fireEvent(tile, 'change', { nativeEvent: { timestamp: +set(tile.props.date, choice) } });
  } else {
    fireEvent.press(tile);
  }
  await settle();
  while (dialog) await androidDialog.confirm(choice);
}
