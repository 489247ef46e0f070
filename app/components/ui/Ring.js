import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';
import { Text } from './Text';

/** A percentage as a ring. Null shows a dash. */
export function Ring({ percent, size, label, tone = 'text', bar, track = 'track' }) {
  const colors = useColors();
  const strokeWidth = size / 10;
  const middle = size / 2;
  const r = middle - strokeWidth / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: middle, cy: middle, r, strokeWidth, fill: 'none' };
  const figure = percent === null ? '—' : `${percent}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${figure}`}
      style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors[track]} />
        {percent > 0 && (
          <Circle
            {...circle}
            stroke={colors[bar]}
            strokeLinecap="round"
            strokeDasharray={[(length * percent) / 100, length]}
          />
        )}
      </Svg>
      <Text variant={size >= 80 ? 'heading' : 'label'} tone={tone} maxFontSizeMultiplier={1.2}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
