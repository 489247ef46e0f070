import { Modal, Pressable, StyleSheet } from 'react-native';
import { useDialogs } from '../../store/dialogs';
import { useColors } from '../../theme';
import { Notices } from './Notices';

export const DIALOG_TITLE_ID = 'dialog-title';

export function DialogHost() {
  const colors = useColors();
  const dialog = useDialogs((state) => state.dialog);
  if (!dialog) return null;

  const { key, Component, props, onAnswer } = dialog;
  const dismiss = () => onAnswer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={DIALOG_TITLE_ID}
      onRequestClose={dismiss}>
      <Component key={key} {...props} onAnswer={onAnswer} />
      {/* After the dialog, so that focus goes to the dialog first. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      />
      {/* A modal covers the app's own notices, so it needs its own. */}
      <Notices />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, zIndex: -1, cursor: 'auto' },
});
