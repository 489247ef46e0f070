import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, SHADOW, useColors } from '../../theme';

/** `as` makes the whole card another element, such as a Touchable. */
export function Card({ as: Element = View, style, ...rest }) {
  const { card, border } = useColors();
  return (
    <Element
      style={[styles.card, { backgroundColor: card, borderColor: border }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: GUTTER, gap: 8, ...SHADOW },
});
