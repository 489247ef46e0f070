import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';
import { appliedFilters } from '../components/tasks/appliedFilters';
import { ListControls } from '../components/tasks/ListControls';
import { ListPreamble } from '../components/tasks/ListPreamble';
import { NewTaskButton } from '../components/tasks/NewTaskButton';
import { SelectionBar } from '../components/tasks/SelectionBar';
import { TaskRow } from '../components/tasks/TaskRow';
import { Button } from '../components/ui/Button';
import { Screen, SCREEN_LIST } from '../components/ui/Screen';
import { EmptyState, PullToRefresh, Unanswered } from '../components/ui/States';
import { useSelection } from '../hooks/useSelection';
import { useTaskList } from '../hooks/useTaskList';
import { openTask } from '../navigation/destinations';
import { showOnly, viewOf, VIEWS } from '../store/listFilters';
import { useColors } from '../theme';

const EMPTY_VIEWS = {
  open: { icon: 'clipboard', title: 'No open tasks', text: 'Tap + to assign one.' },
  submitted: { icon: 'inbox', title: 'Nothing to review', text: 'Submitted work will wait here.' },
  overdue: { icon: 'check-circle', title: 'Nothing is overdue', text: 'All open work is on time.' },
  blocked: {
    icon: 'check-circle',
    title: 'Nobody is blocked',
    text: 'Work that is stuck will show here.',
  },
  all: { icon: 'clipboard', title: 'No tasks yet. Create the first one.' },
};

function NoTasks({ filters }) {
  if (!filters.search && appliedFilters(filters).length === 0) {
    return <EmptyState {...EMPTY_VIEWS[viewOf(filters)]} />;
  }
  return (
    <EmptyState icon="search" title="No tasks match" text="Try other words, or fewer filters.">
      <Button small kind="outline" title="Show all tasks" onPress={() => showOnly(VIEWS.all)} />
    </EmptyState>
  );
}

export function TasksScreen() {
  const colors = useColors();
  const { filters, listKey, query, counts, ids, touchHandlers } = useTaskList();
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
      selection={selection}
      isPanelOpen={isPanelOpen}
      onTogglePanel={() => setPanelOpen(!isPanelOpen)}
    />
  );
  return (
    <Screen
      header={controls}
      floating={!selection.ids && <NewTaskButton />}
      footer={selection.ids && <SelectionBar selection={selection} shownIds={ids ?? []} />}>
      <FlatList
        ref={list}
        {...SCREEN_LIST}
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
