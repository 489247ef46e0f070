import { StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A tinted box for something that needs noticing. `action` sits beside the text. */
export function Callout({
  hue = 'amber',
  icon = 'alert-triangle',
  title,
  text,
  action,
  children,
  ...rest
}) {
  const colors = useColors();
  const tint = { backgroundColor: colors[`${hue}Fill`], borderColor: `${colors[hue]}33` };
  return (
    <Row gap={10} style={[styles.callout, tint]} {...rest}>
      <Icon name={icon} tone={hue} style={!action && styles.icon} />
      <Stack fill gap={4}>
        {Boolean(title) && (
          <Text variant="label" tone={hue}>
            {title}
          </Text>
        )}
        {Boolean(text) && <Text selectable>{text}</Text>}
        {children}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: RADIUS.tile, borderWidth: 1, padding: 12 },
  icon: { alignSelf: 'flex-start', marginTop: 1 },
});
