import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, GAP, GUTTER, RADIUS, useColors } from '../../theme';
import { IconButton } from './Button';
import { DIALOG_TITLE_ID } from './DialogHost';
import { FILL, Row } from './Layout';
import { Heading, Text } from './Text';

function useRise() {
  const [offset] = useState(() => new Animated.Value(24));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: isReduced ? 0 : 140,
        useNativeDriver: Platform.OS !== 'web',
      }).start()
    );
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

/** A panel that rises from the bottom. `children` scroll; `list` scrolls by itself; `footer` stays. */
export function Sheet({ title, subtitle, onClose, list, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  const panel = { backgroundColor: colors.card, paddingBottom: insets.bottom + GUTTER };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top + 24 }]}>
      <Animated.View onAccessibilityEscape={() => onClose?.()} style={[styles.panel, panel, rise]}>
        <Row style={styles.head}>
          <View style={FILL}>
            <Heading id={DIALOG_TITLE_ID}>{title}</Heading>
            {Boolean(subtitle) && (
              <Text variant="meta" tone="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
        </Row>
        {children && (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        )}
        {list}
        {footer && (
          <Row gap={GAP} style={styles.footer}>
            {footer}
          </Row>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  head: { paddingLeft: GUTTER, paddingRight: 8, paddingTop: 20, paddingBottom: 10 },
  body: { paddingHorizontal: GUTTER, gap: GAP },
  footer: { paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
