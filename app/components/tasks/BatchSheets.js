import { useEffect } from 'react';
import { useStore } from 'zustand';
import { countOf } from '../../../rules/text.js';
import { explainRefusal, refusalText } from '../../format/refusals';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FILL } from '../ui/Layout';
import { Meter } from '../ui/Meter';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function BatchProgressSheet({ progress, total, onAnswer }) {
  const finished = useStore(progress);
  useEffect(() => {
    if (finished === total) onAnswer();
  }, [finished, total, onAnswer]);
  return (
    <Sheet title={`Updating ${countOf(total, 'task')}`} subtitle={`${finished} of ${total}`}>
      <Meter rounded label="Tasks updated" percent={(100 * finished) / total} />
    </Sheet>
  );
}

function Failure({ task, error }) {
  return (
    <Callout hue="red" icon="alert-circle" title={task.title}>
      <Text variant="meta">{refusalText(explainRefusal(error))}</Text>
    </Callout>
  );
}

export const BatchResultSheet = ({ total, failures, onAnswer }) => (
  <Sheet
    title={`Updated ${total - failures.length} of ${countOf(total, 'task')}`}
    subtitle={`${failures.length} could not be changed.`}
    footer={<Button title="OK" onPress={onAnswer} style={FILL} />}>
    {failures.map(({ task, error }) => (
      <Failure key={task.id} task={task} error={error} />
    ))}
  </Sheet>
);
