import { Keyboard } from 'react-native';
import { createAccountStore } from './accountStore';

/** The one sheet or menu that is open. iOS cannot present a modal while it dismisses another. */
export const useDialogs = createAccountStore({ dialog: null });

let opened = 0;

/** Shows `Component`, and resolves with what it passes to `onAnswer`: nothing when dismissed. */
export function ask(Component, props) {
  useDialogs.getState().dialog?.onAnswer();
  // A sheet makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const key = ++opened;
    function onAnswer(answer) {
      resolve(answer);
      // Closing waits a turn, so that a follow-up question takes over the same modal.
      setTimeout(() => {
        if (useDialogs.getState().dialog?.key === key) useDialogs.setState({ dialog: null });
      });
    }
    useDialogs.setState({ dialog: { key, Component, props, onAnswer } });
  });
}

export function closeDialog(Component) {
  const { dialog } = useDialogs.getState();
  if (dialog?.Component === Component) dialog.onAnswer();
}
