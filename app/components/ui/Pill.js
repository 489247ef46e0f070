import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row, SHRINK } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const CountBubble = ({ count, tone, fill = 'track', style }) => (
  <View style={[styles.count, { backgroundColor: useColors()[fill] }, style]}>
    <Text center variant="chip" tone={tone}>
      {count}
    </Text>
  </View>
);

/** A rounded choice. Give it the role radio or checkbox when it has an `on` state to announce. */
export function Pill({ title, count, icon, on, role, shape, ...rest }) {
  const colors = useColors();
  const tone = on ? 'ink' : 'text';
  const face = {
    backgroundColor: on ? colors.brand : colors.card,
    borderColor: on ? colors.brand : colors.border,
  };
  return (
    <Touchable role={role} checked={role && Boolean(on)} style={styles.target} {...rest}>
      <Row gap={5} style={[styles.pill, styles[shape], face]}>
        <Text variant={shape ? 'smallLabel' : 'label'} tone={tone} numberOfLines={1} style={SHRINK}>
          {title}
        </Text>
        {count !== undefined && (
          <CountBubble count={count} tone={tone} fill={on ? 'veil' : 'track'} />
        )}
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </Row>
    </Touchable>
  );
}

export const PillRow = (props) => <View style={styles.row} {...props} />;

export const PillGroup = ({ label, role = 'group', children }) => (
  <View>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <PillRow role={role} aria-label={label}>
      {children}
    </PillRow>
  </View>
);

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: { minHeight: 36, borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: 11 },
  count: {
    minWidth: 19,
    borderRadius: 10,
    paddingHorizontal: 5,
    paddingVertical: 2,
  },
  tight: { gap: 4, paddingLeft: 8, paddingRight: 4, justifyContent: 'center' },
  stacked: {
    flexDirection: 'column-reverse',
    gap: 1,
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: RADIUS.tile,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
