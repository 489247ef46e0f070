import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { setProgress } from '../../store/taskActions';
import { TOUCH, useColors } from '../../theme';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FILL, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { ProgressSlider } from './ProgressSlider';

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
        <ProgressSlider value={task.progress} setDragged={setDragged} onCommit={commit} />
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
});
