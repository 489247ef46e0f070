import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { TYPE, useColors } from '../../theme';

export const MAX_TEXT_SCALE = 2;

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  ...rest
}) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[TYPE[variant], { color: colors[tone] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
});

export const Heading = ({ level = 2, ...rest }) => (
  <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'heading'} {...rest} />
);
