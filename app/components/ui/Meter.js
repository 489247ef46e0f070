import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';

export const Meter = memo(function Meter({ percent, label, tone = 'accentIcon', rounded }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[{ backgroundColor: colors.track }, rounded && styles.rounded]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 6 },
  rounded: { borderRadius: 3, overflow: 'hidden' },
});
