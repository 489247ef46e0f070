import { StyleSheet } from 'react-native';
import { isOverdue } from '../../../rules/tasks.js';
import { momentText } from '../../format/dates';
import { useClock } from '../../hooks/useClock';
import { useLingering } from '../../hooks/useLingering';
import { RADIUS } from '../../theme';
import { PriorityChip, StatusChip, UnsentChip } from '../tasks/TaskChips';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Row } from '../ui/Layout';
import { Heading } from '../ui/Text';

const titleVariant = ({ length }) =>
  length > 80 ? 'cardTitle' : length > 40 ? 'heading' : 'title';

export function DueLine({ task }) {
  const due = useClock((now) => momentText(task.dueAt, now));
  const isLate = useClock((now) => isOverdue(task, now));
  return isLate ? (
    <IconLine icon="alert-circle" tone="danger">
      Overdue: {due}
    </IconLine>
  ) : (
    <IconLine icon="calendar">Due: {due}</IconLine>
  );
}

export function TopCard({ task, compact, children }) {
  const isUnsent = useLingering(task.hasUnsentEdits);
  return (
    <Card testID="top-card" style={[styles.card, compact && styles.compact]}>
      {!compact && (
        <Row wrap gap={6}>
          <StatusChip status={task.status} />
          <PriorityChip priority={task.priority} />
          {isUnsent && <UnsentChip />}
        </Row>
      )}
      <Heading selectable variant={compact ? 'strong' : titleVariant(task.title)}>
        {task.title}
      </Heading>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.top, padding: 18, gap: 12 },
  compact: { padding: 12, gap: 8 },
});
