import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TOUCH, useColors } from '../../theme';

const STEP = 5;
const STEP_BY_KEY = { ArrowLeft: -STEP, ArrowDown: -STEP, ArrowRight: STEP, ArrowUp: STEP };

/** `setDragged` is kept at the thumb's value during a drag, and at null otherwise. */
export function ProgressSlider({ value, setDragged, onCommit }) {
  const colors = useColors();
  const [abandoned, setAbandoned] = useState(0);

  // The web version knows no keys, and takes a scroll that starts on it for a drag.
  const forBrowsers = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown(event) {
      if (!(event.key in STEP_BY_KEY)) return;
      event.preventDefault();
      onCommit(value + STEP_BY_KEY[event.key]);
    },
    onPointerCancel() {
      setDragged(null);
      setAbandoned(abandoned + 1);
    },
  };

  return (
    <Slider
      key={abandoned}
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      maximumValue={100}
      step={STEP}
      tapToSeek
      value={value}
      onSlidingStart={setDragged}
      onValueChange={(moved) => setDragged((before) => (before === null ? null : moved))}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.brand}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accentIcon}
      style={styles.slider}
      {...forBrowsers}
    />
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH, ...Platform.select({ web: { touchAction: 'pan-y' } }) },
});
