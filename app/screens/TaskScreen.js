import { isLeader } from '../../rules/people.js';
import { canEditTask } from '../../rules/taskAccess.js';
import { canSetProgress } from '../../rules/transitions.js';
import { NextStep } from '../components/detail/NextStep';
import { ProgressCard } from '../components/detail/ProgressCard';
import { RoundActions } from '../components/detail/RoundActions';
import { TaskOverview } from '../components/detail/TaskOverview';
import { TaskScroll } from '../components/detail/TaskScroll';
import { RefusedEdits } from '../components/sync/RefusedEdits';
import { IconButton } from '../components/ui/Button';
import { PendingScreen } from '../components/ui/PendingScreen';
import { Screen } from '../components/ui/Screen';
import { StaleWarning } from '../components/ui/States';
import { TopBar } from '../components/ui/TopBar';
import { openTaskMenu } from '../flows/taskMenu';
import { useTask } from '../hooks/useTask';
import { useProfile } from '../store/profile';

export function TaskScreen({ route, navigation }) {
  const { id } = route.params;
  const { me, org } = useProfile();
  const { task, log, query } = useTask(id);

  if (!task) {
    return (
      <PendingScreen title="Task" query={query}>
        <RefusedEdits taskIds={[id]} />
      </PendingScreen>
    );
  }

  const menu = isLeader(me) && (
    <IconButton
      icon="more-vertical"
      label="More actions"
      onPress={() => openTaskMenu({ me, org, task, onDeleted: navigation.goBack })}
    />
  );
  return (
    <Screen header={<TopBar title="Task" action={menu} />} footer={<NextStep task={task} />}>
      <TaskScroll task={task} log={log} query={query}>
        <StaleWarning query={query} />
        <RefusedEdits taskIds={[id]} />
        <TaskOverview task={task} events={log.events} />
        {canEditTask(me, task) && <RoundActions task={task} />}
        {canSetProgress(me, task) && <ProgressCard task={task} />}
      </TaskScroll>
    </Screen>
  );
}
