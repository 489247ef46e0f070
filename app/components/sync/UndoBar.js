import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { undo, useUndo } from '../../store/undo';
import { COLUMN, FLOATING_SHADOW, GUTTER, RADIUS, useColors } from '../../theme';
import { LinkButton } from '../ui/Button';
import { FILL, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

// Clears the tab bar and any pinned button.
const LIFT = 88;

export function UndoBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offer = useUndo(({ offers }) => offers.at(-1));
  return (
    <View aria-live="polite" style={[styles.frame, { bottom: insets.bottom + LIFT }]}>
      {offer && (
        <Row role="status" style={[styles.bar, { backgroundColor: colors.snackbar }]}>
          <View style={FILL}>
            <Text variant="label" tone="snackbarText" numberOfLines={2}>
              {offer.message}
            </Text>
            <Text variant="meta" tone="snackbarMuted" numberOfLines={1}>
              {offer.subject}
            </Text>
          </View>
          <LinkButton
            title="Undo"
            tone="snackbarAction"
            onPress={() => undo(offer.id)}
            style={styles.undo}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  bar: {
    ...COLUMN,
    ...FLOATING_SHADOW,
    maxWidth: 480,
    borderRadius: RADIUS.tile,
    paddingLeft: GUTTER,
    paddingVertical: 6,
  },
  undo: { paddingHorizontal: GUTTER },
});
