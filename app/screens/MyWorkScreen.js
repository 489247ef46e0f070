import { useState } from 'react';
import { FlatList } from 'react-native';
import { PermissionBanner } from '../components/settings/PermissionBanner';
import { RefusedEdits } from '../components/sync/RefusedEdits';
import { GroupHeading } from '../components/tasks/GroupHeading';
import { TaskRow } from '../components/tasks/TaskRow';
import { ListHeader } from '../components/ui/Layout';
import { Screen, SCREEN_LIST } from '../components/ui/Screen';
import { EmptyState, PullToRefresh, StaleWarning, Unanswered } from '../components/ui/States';
import { TabTitle } from '../components/ui/TopBar';
import { dateText } from '../format/dates';
import { useClock } from '../hooks/useClock';
import { useMyTasks } from '../hooks/useMyTasks';
import { openTask } from '../navigation/destinations';

export function MyWorkScreen() {
  const [isDoneShown, setDoneShown] = useState(false);
  const { rows, touchHandlers, query } = useMyTasks(isDoneShown);
  const today = useClock((now) => dateText(now));

  function renderRow({ item: row }) {
    const [group, count] = row.split(':');
    if (!count) return <TaskRow id={row} onOpen={openTask} />;
    return (
      <GroupHeading
        group={group}
        count={count}
        isDoneShown={isDoneShown}
        onToggleDone={() => setDoneShown(!isDoneShown)}
      />
    );
  }

  return (
    <Screen header={<TabTitle title="My tasks" subtitle={today} />}>
      <FlatList
        {...SCREEN_LIST}
        {...touchHandlers}
        data={rows}
        keyExtractor={(row) => row.split(':')[0]}
        renderItem={renderRow}
        refreshControl={<PullToRefresh query={query} />}
        ListHeaderComponent={
          <ListHeader>
            <PermissionBanner />
            <StaleWarning query={query} />
            <RefusedEdits onOpen={openTask} />
            {query.items?.length === 0 && (
              <EmptyState
                icon="coffee"
                title="You're all caught up"
                text="New tasks appear here by themselves."
              />
            )}
          </ListHeader>
        }
        ListEmptyComponent={!rows && <Unanswered query={query} />}
      />
    </Screen>
  );
}
