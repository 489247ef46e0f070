import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { atTime, onDay } from '../../../rules/dueDates.js';
import { dateText, timeText } from '../../format/dates';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TileFace } from './TileFace';

const pick = (mode, value) =>
  new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (event, picked) => resolve((mode === 'time' ? atTime : onDay)(value, picked)),
      onDismiss: () => resolve(null),
    })
  );

/** Android has no combined picker: `thenTime` asks twice, and cancelling either changes nothing. */
export function MomentTile({ label, mode, thenTime, value, onChange }) {
  async function open() {
    const first = await pick(mode, value);
    const picked = first && thenTime ? await pick('time', first) : first;
    if (picked) onChange(picked);
  }

  const text = mode === 'time' ? timeText(value) : dateText(value);
  return (
    <TileFace
      as={Touchable}
      aria-label={`${label}: ${text}`}
      label={label}
      mode={mode}
      onPress={open}>
      <Text variant="cardTitle">{text}</Text>
    </TileFace>
  );
}
