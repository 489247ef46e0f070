import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, useColors } from '../../theme';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { SHRINK } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { tone: 'ink' },
  outline: { tone: 'text', fill: 'card', border: 'accentIcon' },
  quiet: { tone: 'text', fill: 'track' },
  danger: { tone: 'red', fill: 'redFill', border: 'red' },
  veiled: { tone: 'ink', fill: 'veil' },
};

/** `resting` ignores taps without looking switched off, for the moment after a screen changes. */
export function Button({
  title,
  kind = 'primary',
  icon,
  small,
  busy,
  disabled,
  resting,
  style,
  ...rest
}) {
  const colors = useColors();
  const { tone, fill, border } = KINDS[kind];
  return (
    <Touchable
      disabled={Boolean(disabled || busy || resting)}
      aria-busy={busy}
      style={[
        styles.button,
        !small && styles.large,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        disabled && styles.off,
        style,
      ]}
      {...rest}>
      {kind === 'primary' && <Gradient style={StyleSheet.absoluteFill} />}
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={small ? 16 : 20} />}
      <Text center variant={small ? 'label' : 'cardTitle'} tone={tone} style={SHRINK}>
        {title}
      </Text>
    </Touchable>
  );
}

export const LinkButton = ({ title, tone = 'accent', disabled, style, ...rest }) => (
  <Touchable disabled={disabled} style={[styles.link, style]} {...rest}>
    <Text variant="label" tone={disabled ? 'muted' : tone}>
      {title}
    </Text>
  </Touchable>
);

export const IconButton = ({ icon, tone, size = 22, style, ...rest }) => (
  <Touchable style={[styles.link, style]} {...rest}>
    <Icon name={icon} tone={tone} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  large: { minHeight: 54, borderRadius: RADIUS.button },
  off: { opacity: 0.45 },
  link: { alignItems: 'center' },
});
