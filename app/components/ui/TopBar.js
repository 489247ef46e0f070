import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme';
import { IconButton } from './Button';
import { FILL, Row } from './Layout';
import { Heading, Text } from './Text';

const BackButton = memo(function BackButton() {
  const navigation = useNavigation();
  return (
    <View style={styles.side}>
      <IconButton icon="chevron-left" size={26} label="Back" onPress={navigation.goBack} />
    </View>
  );
});

/** The head of a screen that was opened from another. */
export function TopBar({ title, action }) {
  return (
    <Row style={styles.bar}>
      <BackButton />
      <Heading center level={1} variant="heading" numberOfLines={1} style={FILL}>
        {title}
      </Heading>
      <View style={styles.side}>{action}</View>
    </Row>
  );
}

/** The head of a tab. */
export const TabTitle = ({ title, subtitle, action }) => (
  <Row style={styles.tabTitle}>
    <View style={FILL}>
      <Heading level={1} numberOfLines={2}>
        {title}
      </Heading>
      {Boolean(subtitle) && (
        <Text variant="meta" tone="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </View>
    {action}
  </Row>
);

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: 4 },
  side: { minWidth: 52 },
  tabTitle: { minHeight: 64, paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 6 },
});
