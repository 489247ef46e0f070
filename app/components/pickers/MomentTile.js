import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { atTime, onDay } from '../../../rules/dueDates.js';
import { useColors } from '../../theme';
import { TileFace } from './TileFace';

/** Picks the day or the time of `value`, and keeps the other. This one is for iOS. */
export function MomentTile({ label, mode, value, onChange }) {
  const colors = useColors();
  const merge = mode === 'time' ? atTime : onDay;
  return (
    <TileFace label={label} mode={mode}>
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        mode={mode}
        value={value}
        accentColor={colors.accent}
        onValueChange={(event, picked) => onChange(merge(value, picked))}
        style={styles.picker}
      />
    </TileFace>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
