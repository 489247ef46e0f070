import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, FLOATING_SHADOW, GUTTER } from '../../theme';
import { Card } from './Card';
import { DIALOG_TITLE_ID } from './DialogHost';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Drops from the three dots of a top bar, and answers with the item that is tapped. */
export function Menu({ title, items, onAnswer }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={() => onAnswer()}
      style={[styles.frame, { paddingTop: insets.top + 48 }]}>
      <Card style={styles.menu}>
        <Text id={DIALOG_TITLE_ID} variant="label" tone="muted" style={styles.item}>
          {title}
        </Text>
        {items.map((item) => (
          <Touchable key={item.title} onPress={() => onAnswer(item)} style={styles.item}>
            <Row gap={12}>
              <Icon name={item.icon} tone={item.tone} />
              <Text variant="strong" tone={item.tone}>
                {item.title}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...COLUMN,
    alignItems: 'flex-end',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  menu: { padding: 6, gap: 0, minWidth: 210, ...FLOATING_SHADOW },
  item: { paddingHorizontal: 12, paddingVertical: 8 },
});
