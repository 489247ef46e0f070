import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { canEditTask } from '../../../rules/taskAccess.js';
import { isStranded } from '../../../rules/tasks.js';
import { useLingering } from '../../hooks/useLingering';
import { useShownTask } from '../../hooks/useShownTask';
import { useMe } from '../../store/profile';
import { GAP, useColors } from '../../theme';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { FILL, Row } from '../ui/Layout';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RowFacts } from './RowFacts';
import { StatusChip, UnsentChip } from './TaskChips';

const Head = memo(function Head({ title, status, selected }) {
  return (
    <Row gap={10} style={styles.head}>
      {selected !== undefined && (
        <Icon
          name={selected ? 'check-square' : 'square'}
          size={22}
          tone={selected ? 'accentIcon' : 'muted'}
        />
      )}
      <Text variant="cardTitle" numberOfLines={2} style={FILL}>
        {title}
      </Text>
      <StatusChip status={status} />
    </Row>
  );
});

function Flags({ task }) {
  const flags = [
    task.status === 'submitted' && <Chip key="review" label="Awaiting review" icon="eye" />,
    task.reopenReason && <Chip key="reopened" label="Reopened" icon="rotate-ccw" hue="amber" />,
    isStranded(task) && <Chip key="stranded" label="Assignee inactive" icon="user-x" hue="red" />,
    useLingering(task.hasUnsentEdits) && <UnsentChip key="unsent" />,
  ].filter(Boolean);
  if (flags.length === 0) return null;
  return (
    <Row wrap gap={6} style={styles.flags}>
      {flags}
    </Row>
  );
}

/** `selected` is true or false while rows are being selected, and undefined otherwise. */
export const TaskRow = memo(function TaskRow({ id, selected, onOpen, onToggle }) {
  const colors = useColors();
  const me = useMe();
  const task = useShownTask(id);
  if (!task) return null;

  const isSelecting = selected !== undefined;
  const hasControls = canEditTask(me, task) && !isSelecting;
  return (
    <Card testID="task-row" style={[styles.card, selected && { borderColor: colors.accentIcon }]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        checked={selected}
        style={styles.opener}
        onPress={() => (isSelecting ? onToggle(id) : onOpen(id))}
        onLongPress={onToggle && (() => onToggle(id))}>
        <Head title={task.title} status={task.status} selected={selected} />
        <Flags task={task} />
        {!hasControls && <RowFacts task={task} />}
      </Touchable>
      {hasControls && <RowFacts task={task} asControls />}
      <Meter
        label="Progress"
        percent={task.progress}
        tone={task.status === 'done' ? 'green' : 'brand'}
      />
      {task.priority === 'urgent' && (
        <View style={[styles.edge, { backgroundColor: colors.danger }]} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden', marginBottom: GAP },
  opener: { justifyContent: 'flex-start' },
  head: { alignItems: 'flex-start', paddingHorizontal: 14, paddingTop: 14 },
  flags: { paddingHorizontal: 14, paddingTop: 6 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
