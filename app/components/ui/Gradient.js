import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { useColors } from '../../theme';

export const Gradient = memo(function Gradient({ hue = 'orange', ...rest }) {
  const colors = useColors().gradients[hue];
  return <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} {...rest} />;
});
