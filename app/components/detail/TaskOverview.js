import { canEditTask, isAssignee } from '../../../rules/taskAccess.js';
import { isStranded } from '../../../rules/tasks.js';
import { quickChange } from '../../flows/quickChange';
import { momentText } from '../../format/dates';
import { actionOf } from '../../format/events';
import { useMe } from '../../store/profile';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { IconLine } from '../ui/IconLine';
import { Row, Stack } from '../ui/Layout';
import { Ring } from '../ui/Ring';
import { Instructions } from './Instructions';
import { DueLine, TopCard } from './TopCard';

export function TaskOverview({ task, events }) {
  const me = useMe();
  const blocker =
    task.status === 'blocked' && events.findLast((event) => actionOf(event) === 'block')?.text;
  const reassign = canEditTask(me, task) && (
    <Button
      small
      kind="outline"
      title="Reassign"
      label="Reassign to someone active"
      onPress={() => quickChange([task.id], 'assigneeId')}
    />
  );
  return (
    <TopCard task={task}>
      <Row gap={12}>
        <Stack fill gap={8}>
          <IconLine icon="user">{task.assigneeName}</IconLine>
          <DueLine task={task} />
          <IconLine icon="edit-3">Created by {task.creatorName}</IconLine>
          {task.completedAt && (
            <IconLine icon="check-circle">Approved: {momentText(task.completedAt)}</IconLine>
          )}
        </Stack>
        <Ring
          label="Progress"
          percent={task.progress}
          size={90}
          bar={task.status === 'done' ? 'green' : 'brand'}
        />
      </Row>
      {isStranded(task) && (
        <Callout hue="red" icon="user-x" title="Assignee inactive" action={reassign} />
      )}
      {Boolean(blocker) && (
        <Callout hue="red" icon="slash" title="What's in the way" text={blocker} />
      )}
      {task.reopenReason && <Callout icon="rotate-ccw" title="Reopened" text={task.reopenReason} />}
      <Instructions task={task} lines={isAssignee(me, task) ? Infinity : 5} />
    </TopCard>
  );
}
