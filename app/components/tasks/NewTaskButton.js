import { StyleSheet } from 'react-native';
import { openNewTask } from '../../navigation/destinations';
import { useIsOnline } from '../../store/network';
import { useUndo } from '../../store/undo';
import { FLOATING_SHADOW, GUTTER, useColors } from '../../theme';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function NewTaskButton() {
  const colors = useColors();
  const isOnline = useIsOnline();
  const isUndoShown = useUndo(({ offers }) => offers.length > 0);
  return (
    <Touchable
      label="New task"
      disabled={!isOnline}
      onPress={openNewTask}
      style={[styles.button, { backgroundColor: colors.track }, isUndoShown && styles.aboveUndo]}>
      {isOnline && <Gradient style={styles.face} />}
      <Icon name="plus" size={28} tone={isOnline ? 'ink' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    ...FLOATING_SHADOW,
  },
  aboveUndo: { bottom: 88 },
  face: { position: 'absolute', inset: 0, borderRadius: 30 },
});
