import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme';

/** Children side by side, centred on one line. `fill` takes the room that is left. */
export const Row = ({ gap = 8, wrap, fill, style, ...rest }) => (
  <View style={[styles.row, { gap }, wrap && styles.wrap, fill && styles.fill, style]} {...rest} />
);

/** Children one above another. */
export const Stack = ({ gap = GAP, fill, style, ...rest }) => (
  <View style={[{ gap }, fill && styles.fill, style]} {...rest} />
);

/** A stack above a list's rows. The empty view leaves a gap below it only when it has content. */
export const ListHeader = ({ children }) => (
  <Stack>
    {children}
    <View />
  </Stack>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  // Without a minimum, a browser lets one long word push its neighbours out.
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});

export const { fill: FILL, shrink: SHRINK } = styles;
