import { View } from 'react-native';
import { useColors } from '../../theme';
import { Icon } from './Icon';

/** A decorative square or disc behind an icon or initials. */
export function Tile({ size, round, fill, children }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : size * 0.32,
    backgroundColor: useColors()[fill],
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View aria-hidden style={shape}>
      {children}
    </View>
  );
}

export const IconTile = ({ icon, size = 44, tone = 'accent', fill = 'track', ...rest }) => (
  <Tile size={size} fill={fill} {...rest}>
    <Icon name={icon} size={Math.round(size * 0.42)} tone={tone} />
  </Tile>
);
