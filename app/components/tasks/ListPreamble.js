import { StyleSheet } from 'react-native';
import { OPEN_STATUSES } from '../../../rules/tasks.js';
import { countOf } from '../../../rules/text.js';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { openTask } from '../../navigation/destinations';
import { setFilters, showOnly, viewOf } from '../../store/listFilters';
import { useMe } from '../../store/profile';
import { taskCountsQuery } from '../../store/resources';
import { RefusedEdits } from '../sync/RefusedEdits';
import { LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ListHeader } from '../ui/Layout';
import { Pill, PillRow } from '../ui/Pill';
import { StaleWarning } from '../ui/States';
import { appliedFilters } from './appliedFilters';
import { FilterPanel } from './FilterPanel';

function AppliedPills({ filters }) {
  const applied = appliedFilters(filters);
  if (applied.length === 0) return null;
  return (
    <PillRow>
      {applied.map(({ title, off }) => (
        <Pill
          key={title}
          title={title}
          label={`Remove filter: ${title}`}
          icon="x"
          onPress={() => setFilters(off)}
        />
      ))}
    </PillRow>
  );
}

// A Manager's own tasks stay out of the team's list, where they could go unnoticed.
function OwnTasksHint({ me }) {
  const open = useScreenQuery(taskCountsQuery({ assigneeId: me.id })).data?.open;
  if (!open) return null;
  return (
    <Callout
      hue="blue"
      icon="user-check"
      title={`${countOf(open, 'open task')} assigned to you`}
      action={
        <LinkButton
          title="Show mine"
          tone="blue"
          style={styles.link}
          onPress={() => showOnly({ mine: true, status: OPEN_STATUSES })}
        />
      }
    />
  );
}

/** What scrolls with the Task list, above its first row. */
export function ListPreamble({ filters, query, isPanelOpen, onClosePanel }) {
  const me = useMe();
  const isPlainView =
    viewOf(filters) === 'open' && !filters.search && appliedFilters(filters).length === 0;
  return (
    <ListHeader>
      {isPanelOpen ? (
        <FilterPanel filters={filters} onClose={onClosePanel} />
      ) : (
        <AppliedPills filters={filters} />
      )}
      <StaleWarning query={query} />
      <RefusedEdits onOpen={openTask} />
      {me.role === 'manager' && isPlainView && <OwnTasksHint me={me} />}
    </ListHeader>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -12 } });
