import { StyleSheet, View } from 'react-native';
import { isLeader } from '../../../rules/people.js';
import { isOverdue, PRIORITY_LABELS } from '../../../rules/tasks.js';
import { quickChange } from '../../flows/quickChange';
import { briefMomentText } from '../../format/dates';
import { useClock } from '../../hooks/useClock';
import { useMe } from '../../store/profile';
import { TOUCH } from '../../theme';
import { IconLine } from '../ui/IconLine';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { PriorityChip } from './TaskChips';

/** A row's assignee, due date and priority. `asControls` makes each open its picker. */
export function RowFacts({ task, asControls }) {
  const showsAssignee = isLeader(useMe());
  const due = useClock((now) => briefMomentText(task.dueAt, now));
  const isLate = useClock((now) => isOverdue(task, now));

  const Fact = asControls ? Touchable : View;
  const control = (field, label) =>
    asControls && { label, onPress: () => quickChange([task.id], field) };

  return (
    <Row wrap gap={0} style={styles.facts}>
      {showsAssignee && (
        <Fact
          style={[styles.fact, styles.assignee]}
          {...control('assigneeId', `Assignee: ${task.assigneeName}`)}>
          <IconLine icon="user" numberOfLines={1}>
            {task.assigneeName}
          </IconLine>
        </Fact>
      )}
      <Fact style={styles.fact} {...control('dueAt', `Due: ${due}${isLate ? ', overdue' : ''}`)}>
        <IconLine icon={isLate ? 'alert-circle' : 'calendar'} tone={isLate ? 'danger' : undefined}>
          {due}
        </IconLine>
      </Fact>
      <Fact
        style={styles.fact}
        {...control('priority', `Priority: ${PRIORITY_LABELS[task.priority]}`)}>
        <PriorityChip priority={task.priority} />
      </Fact>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: 8, justifyContent: 'space-between' },
  fact: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: 6 },
  assignee: { flexGrow: 1, flexBasis: 64 },
});
