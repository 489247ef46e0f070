import Feather from '@expo/vector-icons/Feather';
import { useColors } from '../../theme';

export function Icon({ name, size = 18, tone = 'text', style }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
}
