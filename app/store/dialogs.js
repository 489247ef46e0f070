import { Keyboard, Platform } from 'react-native';
import { createAccountStore } from './accountStore';

/** The one sheet or menu that is open. */
export const useDialogs = createAccountStore({ dialog: null });

let opened = 0;

export const closeDialog = () => useDialogs.getState().dialog?.onAnswer();

/** Shows `Component`, and resolves with what it passes to `onAnswer`: nothing when dismissed. */
export function ask(Component, props) {
  closeDialog();
  // A sheet makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = ++opened;
    function close() {
      if (useDialogs.getState().dialog?.key === key) useDialogs.setState({ dialog: null });
    }
    function onAnswer(answer) {
      resolve(answer);
      // iOS cannot present a modal while it dismisses one, so a follow-up takes this one over.
      if (Platform.OS === 'ios') setTimeout(close);
      else close();
    }
    useDialogs.setState({ dialog: { key, Component, props, onAnswer } });
  });
}
