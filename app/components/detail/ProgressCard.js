import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { setProgress } from '../../store/taskActions';
import { TOUCH, useColors } from '../../theme';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FILL, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';

const BUTTON_STEP = 10;

export function ProgressCard({ task }) {
  const colors = useColors();
  const [dragged, setDragged] = useState(null);
  const shown = dragged ?? task.progress;
  const stepButton = [styles.step, { backgroundColor: colors.track }];

  function commit(value) {
    const progress = Math.min(100, Math.max(0, Math.round(value)));
    setDragged(null);
    if (progress !== task.progress) setProgress(task, progress);
  }

  return (
    <Card>
      <Row>
        <Heading variant="cardTitle" style={FILL}>
          Your progress
        </Heading>
        <Text variant="cardTitle" tone="accent">
          {shown}%
        </Text>
      </Row>
      <Row>
        <IconButton
          icon="minus"
          label={`${BUTTON_STEP}% less`}
          onPress={() => commit(shown - BUTTON_STEP)}
          style={stepButton}
        />
        <Slider
          aria-label="Progress"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={shown}
          maximumValue={100}
          step={5}
          tapToSeek
          value={task.progress}
          onSlidingStart={setDragged}
          onValueChange={(value) => setDragged((before) => (before === null ? null : value))}
          onSlidingComplete={commit}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accentIcon}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={`${BUTTON_STEP}% more`}
          onPress={() => commit(shown + BUTTON_STEP)}
          style={stepButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: TOUCH / 2 },
  slider: { flex: 1, height: TOUCH },
});
