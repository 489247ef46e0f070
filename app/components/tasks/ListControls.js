import { StyleSheet } from 'react-native';
import { countOf } from '../../../rules/text.js';
import { ask } from '../../store/dialogs';
import { setFilters } from '../../store/listFilters';
import { GUTTER, RADIUS, useColors } from '../../theme';
import { LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { FILL, Row } from '../ui/Layout';
import { OptionSheet } from '../ui/Option';
import { CountBubble } from '../ui/Pill';
import { SearchField } from '../ui/SearchField';
import { Heading, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { appliedFilters } from './appliedFilters';
import { ViewPills } from './ViewPills';

const SORT_OPTIONS = [
  { value: 'due', title: 'Due date', detail: 'Soonest first', icon: 'calendar' },
  { value: 'priority', title: 'Priority', detail: 'Urgent first', icon: 'flag' },
  { value: 'submitted', title: 'Submitted', detail: 'Longest waiting first', icon: 'inbox' },
];

async function pickSort(current) {
  const sort = await ask(OptionSheet, { title: 'Sort by', options: SORT_OPTIONS, current });
  if (sort) setFilters({ sort });
}

function FilterButton({ count, isOpen, onPress }) {
  const colors = useColors();
  const isLit = isOpen || count > 0;
  return (
    <Card
      as={Touchable}
      label={count > 0 ? `Filters, ${count} on` : 'Filters'}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.filterButton, isLit && { borderColor: colors.accentIcon }]}>
      <Icon name="sliders" tone={isLit ? 'accent' : 'text'} />
      {count > 0 && <CountBubble count={count} tone="ink" fill="brand" style={styles.badge} />}
    </Card>
  );
}

/** What stays above the Task list as it scrolls. */
export function ListControls({ filters, counts, total, selection, isPanelOpen, onTogglePanel }) {
  const sort = SORT_OPTIONS.find(({ value }) => value === filters.sort);
  return (
    <>
      <Row style={styles.searchLine}>
        <Heading level={1}>Tasks</Heading>
        <SearchField
          label="Search titles"
          value={filters.search}
          onChange={(search) => setFilters({ search })}
          style={styles.search}
        />
        <FilterButton
          count={appliedFilters(filters).length}
          isOpen={isPanelOpen}
          onPress={onTogglePanel}
        />
      </Row>
      <ViewPills filters={filters} counts={counts} />
      <Row gap={16} style={styles.summaryLine}>
        <Text variant="label" tone="muted" style={FILL}>
          {total !== undefined && countOf(total, 'task')}
        </Text>
        <LinkButton title={`Sort: ${sort.title}`} onPress={() => pickSort(filters.sort)} />
        {selection.ids ? (
          <LinkButton title="Cancel" onPress={selection.stop} />
        ) : (
          <LinkButton title="Select" onPress={selection.start} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  searchLine: { paddingHorizontal: GUTTER, paddingTop: 12 },
  search: { flex: 1, marginLeft: 4 },
  summaryLine: { paddingHorizontal: GUTTER },
  filterButton: {
    width: 46,
    height: 46,
    padding: 0,
    alignItems: 'center',
    borderRadius: RADIUS.tile,
  },
  badge: { position: 'absolute', top: -6, right: -6 },
});
