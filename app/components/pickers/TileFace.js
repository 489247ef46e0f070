import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { IconLine } from '../ui/IconLine';

/** The frame of a date or time tile. Each platform puts its own picker inside. */
export function TileFace({ as: Element = View, label, mode, children, ...rest }) {
  const colors = useColors();
  return (
    <Element
      style={[styles.tile, { backgroundColor: colors.inset, borderColor: colors.border }]}
      {...rest}>
      <IconLine icon={mode === 'time' ? 'clock' : 'calendar'}>{label}</IconLine>
      {children}
    </Element>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 2,
  },
});
