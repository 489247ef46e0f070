import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';
import { useColors } from '../../theme';

export const Icon = memo(function Icon({ name, size = 18, tone = 'text', style }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
});
