import { View } from 'react-native';
import { useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const HUES = ['amber', 'blue', 'purple', 'green', 'red'];

function initialsOf(name) {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return (letters[0] + (letters.length > 1 ? letters.at(-1) : '')).toUpperCase();
}

const hueOf = (name) =>
  HUES[Array.from(name).reduce((sum, letter) => sum + letter.codePointAt(0), 0) % HUES.length];

function Badge({ size, round, fill, style, children }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : size * 0.32,
    backgroundColor: useColors()[fill],
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View aria-hidden style={[shape, style]}>
      {children}
    </View>
  );
}

export function Avatar({ name, size = 44 }) {
  const hue = hueOf(name);
  return (
    <Badge size={size} fill={`${hue}Fill`}>
      <Text variant={size > 50 ? 'title' : 'label'} tone={hue} maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </Badge>
  );
}

export const IconTile = ({ icon, size = 44, tone = 'accent', fill = 'track', ...rest }) => (
  <Badge size={size} fill={fill} {...rest}>
    <Icon name={icon} size={Math.round(size * 0.42)} tone={tone} />
  </Badge>
);
