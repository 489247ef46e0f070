import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const Chip = memo(function Chip({ label, hue = 'grey', icon }) {
  const colors = useColors();
  return (
    <Row gap={3} style={[styles.chip, { backgroundColor: colors[`${hue}Fill`] }]}>
      {icon && <Icon name={icon} size={12} tone={hue} />}
      <Text variant="chip" tone={hue}>
        {label}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill, paddingHorizontal: 9, paddingVertical: 4 },
});
