import { StyleSheet } from 'react-native';
import { openNewTask } from '../../navigation/destinations';
import { useIsOnline } from '../../store/network';
import { FLOATING_SHADOW, GUTTER, useColors } from '../../theme';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function NewTaskButton() {
  const colors = useColors();
  const isOnline = useIsOnline();
  return (
    <Touchable
      label="New task"
      disabled={!isOnline}
      onPress={openNewTask}
      style={[styles.button, { backgroundColor: colors.track }]}>
      {isOnline && <Gradient style={styles.face} />}
      <Icon name="plus" size={28} tone={isOnline ? 'ink' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    marginBottom: GUTTER,
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    ...FLOATING_SHADOW,
  },
  face: { position: 'absolute', inset: 0, borderRadius: 30 },
});
