import { showOnly, viewOf } from '../../store/listFilters';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/States';
import { appliedFilters } from './appliedFilters';

const EMPTY_VIEWS = {
  open: { icon: 'clipboard', title: 'No open tasks', text: 'Tap + to assign one.' },
  submitted: { icon: 'inbox', title: 'Nothing to review', text: 'Submitted work will wait here.' },
  overdue: { icon: 'check-circle', title: 'Nothing is overdue', text: 'All open work is on time.' },
  blocked: {
    icon: 'check-circle',
    title: 'Nobody is blocked',
    text: 'Work that is stuck will show here.',
  },
};

export function NoTasks({ filters }) {
  const applied = appliedFilters(filters);
  if (!filters.search && applied.length === 0) {
    return <EmptyState {...EMPTY_VIEWS[viewOf(filters)]} />;
  }
  const isNarrowed = filters.status.length > 0 || filters.overdue || applied.length > 1;
  return (
    <EmptyState icon="search" title="No tasks match" text="Try other words, or fewer filters.">
      <Button
        small
        kind="outline"
        title={isNarrowed ? 'Look in all tasks' : 'Show all tasks'}
        onPress={() => showOnly({ search: isNarrowed ? filters.search : '' })}
      />
    </EmptyState>
  );
}
