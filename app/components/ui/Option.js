import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { IconTile } from './Tile';
import { Icon } from './Icon';
import { FILL, Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One line of a picker. `current` marks the present value. */
export function Option({
  title,
  detail,
  detailTone = 'muted',
  leading,
  icon,
  hue,
  current,
  onPress,
}) {
  const colors = useColors();
  return (
    <Touchable
      label={[title, detail, current && 'current'].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.option, current && { backgroundColor: colors.inset }]}>
      <Row gap={12}>
        {leading ?? <IconTile icon={icon} size={40} tone={hue} fill={hue && `${hue}Fill`} />}
        <View style={FILL}>
          <Text variant="strong">{title}</Text>
          {Boolean(detail) && (
            <Text variant="meta" tone={detailTone}>
              {detail}
            </Text>
          )}
        </View>
        {current && <Icon name="check" tone="accent" />}
      </Row>
    </Touchable>
  );
}

/** Answers with the `value` of the option that is tapped. */
export const OptionSheet = ({ options, current, onAnswer, ...sheet }) => (
  <Sheet onClose={onAnswer} {...sheet}>
    <View>
      {options.map(({ value, ...option }) => (
        <Option
          key={value}
          {...option}
          current={value === current}
          onPress={() => onAnswer(value)}
        />
      ))}
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  option: { padding: 8, paddingRight: 12, borderRadius: RADIUS.tile },
});
