import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { IconTile } from './Tile';
import { Icon } from './Icon';
import { FILL, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SettingRow({ icon, title, help, trailing, ...control }) {
  const colors = useColors();
  return (
    <Touchable
      label={title}
      accessibilityHint={help}
      style={[styles.row, { borderBottomColor: colors.border }]}
      {...control}>
      <Row gap={12}>
        <IconTile icon={icon} size={40} tone="text" />
        <View style={FILL}>
          <Text variant="strong">{title}</Text>
          <Text variant="meta" tone="muted">
            {help}
          </Text>
        </View>
        {trailing ?? <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Touchable>
  );
}

/** The whole row is the switch, so the knob is only a picture of its state. */
export function SwitchRow({ value, onChange, ...row }) {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.brand, borderColor: colors.brand, alignItems: 'flex-end' }
    : { backgroundColor: colors.track, borderColor: colors.muted };
  const knob = (
    <View style={[styles.track, track]}>
      <View style={[styles.knob, { backgroundColor: value ? colors.ink : colors.muted }]} />
    </View>
  );
  return (
    <SettingRow
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={knob}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, borderBottomWidth: 1 },
  track: { width: 48, padding: 3, borderRadius: 14, borderWidth: 1 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
