import { FlatList } from 'react-native';
import { Figures } from '../components/dashboard/Figures';
import { ReviewBanner } from '../components/dashboard/ReviewBanner';
import { WorkloadCard } from '../components/dashboard/WorkloadCard';
import { RefusedEdits } from '../components/sync/RefusedEdits';
import { NewTaskButton } from '../components/tasks/NewTaskButton';
import { ListHeader } from '../components/ui/Layout';
import { Screen, SCREEN_LIST } from '../components/ui/Screen';
import { EmptyState, PullToRefresh, StaleWarning, Unanswered } from '../components/ui/States';
import { Heading } from '../components/ui/Text';
import { TabTitle } from '../components/ui/TopBar';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { openTask } from '../navigation/destinations';
import { useProfile } from '../store/profile';
import { dashboardQuery } from '../store/resources';

export function DashboardScreen() {
  const { me, org } = useProfile();
  const query = useScreenQuery(dashboardQuery);
  const dashboard = query.data;

  const header =
    me.role === 'admin' ? (
      <TabTitle title={org.name ?? 'Dashboard'} subtitle="Whole organization" />
    ) : (
      <TabTitle title="Your team" subtitle={org.name} />
    );
  return (
    <Screen header={header} floating={<NewTaskButton />}>
      <FlatList
        {...SCREEN_LIST}
        data={dashboard?.assignees}
        renderItem={({ item }) => <WorkloadCard assignee={item} />}
        refreshControl={<PullToRefresh query={query} />}
        ListHeaderComponent={
          <ListHeader>
            <StaleWarning query={query} />
            <RefusedEdits onOpen={openTask} />
            {dashboard?.assignees.length > 0 && (
              <>
                <ReviewBanner />
                <Figures dashboard={dashboard} />
                <Heading variant="cardTitle">By assignee</Heading>
              </>
            )}
          </ListHeader>
        }
        ListEmptyComponent={
          dashboard ? (
            <EmptyState
              icon="clipboard"
              title="No tasks yet. Create the first one."
              text="Add your team under People, then tap + to assign work."
            />
          ) : (
            <Unanswered query={query} />
          )
        }
      />
    </Screen>
  );
}
