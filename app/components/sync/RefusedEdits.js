import { useShallow } from 'zustand/react/shallow';
import { phraseOf } from '../../format/events';
import { refusalText } from '../../format/refusals';
import { useShownTask } from '../../hooks/useShownTask';
import { removeEdits, useOutbox } from '../../store/outbox';
import { useMe } from '../../store/profile';
import { applyAgain, stillAllowed } from '../../store/taskActions';
import { Button, LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function RefusedCard({ edits, onOpen }) {
  const { taskId, taskTitle, refusal } = edits.at(-1);
  const me = useMe();
  const task = useShownTask(taskId);
  const allowed = task ? stillAllowed(me, task, edits) : [];
  return (
    <Callout
      hue="red"
      icon="alert-circle"
      title="Not saved"
      role="group"
      aria-label={`Not saved: ${taskTitle}`}>
      <Text variant="strong" numberOfLines={2}>
        {taskTitle}
      </Text>
      <Text variant="meta">{refusalText(refusal)}</Text>
      {edits.map(({ id, action, event }) => (
        <Text key={id} selectable variant="label">
          You {phraseOf({ ...event, action })}
          {event.text ? `: “${event.text}”` : '.'}
        </Text>
      ))}
      <Row wrap gap={16}>
        {allowed.length > 0 && (
          <Button
            small
            kind="outline"
            title="Apply again"
            onPress={() => applyAgain(task, allowed)}
          />
        )}
        {task && onOpen && (
          <LinkButton title="Open task" tone="red" onPress={() => onOpen(taskId)} />
        )}
        <LinkButton title="Dismiss" tone="red" onPress={() => removeEdits(edits)} />
      </Row>
    </Callout>
  );
}

/** A lasting card for each task with refused edits: all of them, or only those in `taskIds`. */
export function RefusedEdits({ taskIds, onOpen }) {
  const refused = useOutbox(useShallow(({ edits }) => edits.filter((edit) => edit.refusal)));
  return [...new Set(refused.map((edit) => edit.taskId))]
    .filter((id) => taskIds?.includes(id) ?? true)
    .map((id) => (
      <RefusedCard key={id} edits={refused.filter((edit) => edit.taskId === id)} onOpen={onOpen} />
    ));
}
