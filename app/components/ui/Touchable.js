import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../theme';

/** The base of every control: a role, a thumb-sized target, and a sign that it was pressed. */
export function Touchable({ role = 'button', label, checked, style, onPress, ...rest }) {
  // On the web only buttons answer to Space by themselves.
  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.65 },
});
