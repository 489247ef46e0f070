import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { undo, useUndo } from '../../store/undo';
import { FLOATING_SHADOW, GAP, GUTTER, RADIUS, useColors } from '../../theme';
import { LinkButton } from '../ui/Button';
import { FILL, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function UndoBar() {
  const colors = useColors();
  // The result of a tap is drawn first, and its Undo a moment later.
  const offer = useDeferredValue(useUndo(({ offers }) => offers.at(-1)));
  useAnnouncement(offer && `${offer.message}: ${offer.subject}`);
  return (
    <View aria-live="polite">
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
  bar: {
    ...FLOATING_SHADOW,
    marginBottom: GAP,
    borderRadius: RADIUS.tile,
    paddingLeft: GUTTER,
    paddingVertical: 6,
  },
  undo: { paddingHorizontal: GUTTER },
});
