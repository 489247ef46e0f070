import { memo } from 'react';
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

/** With `controls`, the id of a task, it opens the picker for that task's `field`. */
function Fact({ controls, field, label, style, children }) {
  if (!controls) return <View style={[styles.fact, style]}>{children}</View>;
  return (
    <Touchable
      label={label}
      onPress={() => quickChange([controls], field)}
      style={[styles.fact, style]}>
      {children}
    </Touchable>
  );
}

const Assignee = memo(function Assignee({ name, controls }) {
  return (
    <Fact
      controls={controls}
      field="assigneeId"
      label={`Assignee: ${name}`}
      style={styles.assignee}>
      <IconLine icon="user" numberOfLines={1}>
        {name}
      </IconLine>
    </Fact>
  );
});

const Due = memo(function Due({ status, dueAt, controls }) {
  const due = useClock((now) => briefMomentText(dueAt, now));
  const isLate = useClock((now) => isOverdue({ status, dueAt }, now));
  return (
    <Fact controls={controls} field="dueAt" label={`Due: ${due}${isLate ? ', overdue' : ''}`}>
      <IconLine icon={isLate ? 'alert-circle' : 'calendar'} tone={isLate ? 'danger' : undefined}>
        {due}
      </IconLine>
    </Fact>
  );
});

/** A row's assignee, due date and priority. `asControls` makes each open its picker. */
export function RowFacts({ task, asControls }) {
  const showsAssignee = isLeader(useMe());
  const controls = asControls && task.id;
  return (
    <Row wrap gap={0} style={styles.facts}>
      {showsAssignee && <Assignee name={task.assigneeName} controls={controls} />}
      <Due status={task.status} dueAt={task.dueAt} controls={controls} />
      <Fact
        controls={controls}
        field="priority"
        label={`Priority: ${PRIORITY_LABELS[task.priority]}`}>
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
