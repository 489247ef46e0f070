import { Stack } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Heading, Text } from '../ui/Text';

export const Instructions = ({ task, lines = Infinity }) => (
  <Stack gap={4}>
    <Heading level={3} variant="label" tone="muted">
      Instructions
    </Heading>
    {task.instructions ? (
      <LongText text={task.instructions} lines={lines} />
    ) : (
      <Text tone="muted">None given.</Text>
    )}
  </Stack>
);
