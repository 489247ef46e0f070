import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { ListControls } from '../components/tasks/ListControls';
import { ListPreamble } from '../components/tasks/ListPreamble';
import { NewTaskButton } from '../components/tasks/NewTaskButton';
import { NoTasks } from '../components/tasks/NoTasks';
import { SelectionBar } from '../components/tasks/SelectionBar';
import { TaskRow } from '../components/tasks/TaskRow';
import { EDITABLE_LIST, Screen, SCREEN_LIST } from '../components/ui/Screen';
import { PullToRefresh, Unanswered } from '../components/ui/States';
import { useSelection } from '../hooks/useSelection';
import { useTaskList } from '../hooks/useTaskList';
import { openTask } from '../navigation/destinations';
import { useColors } from '../theme';

export function TasksScreen() {
  const colors = useColors();
  const { filters, listKey, query, counts, total, ids, touchHandlers } = useTaskList();
  const selection = useSelection(ids);
  const [isPanelOpen, setPanelOpen] = useState(false);
  const list = useRef(null);

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [listKey, isPanelOpen]);

  const controls = (
    <ListControls
      filters={filters}
      counts={counts}
      total={total}
      selection={selection}
      isPanelOpen={isPanelOpen}
      onTogglePanel={() => setPanelOpen(!isPanelOpen)}
    />
  );
  return (
    <Screen
      header={controls}
      floating={!selection.ids && <NewTaskButton />}
      footer={
        selection.ids && (
          <SelectionBar selection={selection} shownIds={ids ?? []} hasMore={query.hasMore} />
        )
      }>
      <FlatList
        ref={list}
        {...(ids?.length > 0 ? EDITABLE_LIST : SCREEN_LIST)}
        {...touchHandlers}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={({ item: id }) => (
          <TaskRow
            id={id}
            selected={selection.ids?.includes(id)}
            onOpen={openTask}
            onToggle={selection.toggle}
          />
        )}
        onEndReached={query.loadMore}
        refreshControl={<PullToRefresh query={query} />}
        ListHeaderComponent={
          <ListPreamble
            filters={filters}
            query={query}
            isPanelOpen={isPanelOpen}
            onClosePanel={() => setPanelOpen(false)}
          />
        }
        ListEmptyComponent={ids ? <NoTasks filters={filters} /> : <Unanswered query={query} />}
        ListFooterComponent={
          query.hasMore &&
          !query.error && <ActivityIndicator aria-label="Loading more" color={colors.accentIcon} />
        }
      />
    </Screen>
  );
}
