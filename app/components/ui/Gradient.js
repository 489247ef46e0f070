import { LinearGradient } from 'expo-linear-gradient';
import { useColors } from '../../theme';

export function Gradient({ hue = 'orange', ...rest }) {
  const colors = useColors().gradients[hue];
  return <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} {...rest} />;
}
