import { StyleSheet } from 'react-native';
import { isLeader } from '../../../rules/people.js';
import { PRIORITY_LABELS, STATUS_LABELS } from '../../../rules/tasks.js';
import { ask } from '../../store/dialogs';
import { clearFilters, setFilters } from '../../store/listFilters';
import { useMe } from '../../store/profile';
import { PersonSheet } from '../pickers/PersonSheet';
import { IconButton, LinkButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { FILL, Row } from '../ui/Layout';
import { Pill, PillGroup } from '../ui/Pill';
import { Heading } from '../ui/Text';
import { DueFilter } from './DueFilter';

function ManyOf({ label, labels, chosen, onChange }) {
  const values = Object.keys(labels);
  const toggle = (tapped) =>
    onChange(values.filter((value) => chosen.includes(value) !== (value === tapped)));
  return (
    <PillGroup label={label}>
      <Pill
        role="checkbox"
        title="Any"
        label={`Any ${label.toLowerCase()}`}
        on={chosen.length === 0}
        onPress={() => onChange([])}
      />
      {values.map((value) => (
        <Pill
          key={value}
          role="checkbox"
          title={labels[value]}
          on={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </PillGroup>
  );
}

function PersonPill({ name, title, chosen, qualify }) {
  async function pick() {
    const person = await ask(PersonSheet, {
      title,
      qualify,
      currentId: chosen?.id ?? null,
      nobody: { title: 'Any' },
    });
    if (person !== undefined) setFilters({ [name]: person, mine: false });
  }
  return (
    <Pill
      title={chosen ? `${title}: ${chosen.name}` : title}
      icon="chevron-down"
      on={chosen}
      onPress={pick}
    />
  );
}

export function FilterPanel({ filters, onClose }) {
  const me = useMe();
  const isAdmin = me.role === 'admin';
  const { mine, assigneeInactive } = filters;
  return (
    <Card style={styles.panel}>
      <Row>
        <Heading variant="cardTitle" style={FILL}>
          Filters
        </Heading>
        <LinkButton title="Clear" onPress={clearFilters} />
        <IconButton icon="x" size={20} label="Close filters" onPress={onClose} />
      </Row>
      <ManyOf
        label="Status"
        labels={STATUS_LABELS}
        chosen={filters.status}
        onChange={(status) => setFilters({ status, completedFrom: null })}
      />
      <ManyOf
        label="Priority"
        labels={PRIORITY_LABELS}
        chosen={filters.priority}
        onChange={(priority) => setFilters({ priority })}
      />
      <DueFilter due={filters.due} />
      <PillGroup label="People">
        <PersonPill
          name="assignee"
          title="Assignee"
          chosen={filters.assignee}
          qualify={({ id }) => isAdmin || id !== me.id}
        />
        {isAdmin && (
          <PersonPill name="team" title="Team" chosen={filters.team} qualify={isLeader} />
        )}
        <Pill
          role="checkbox"
          title="Mine"
          on={mine}
          onPress={() => setFilters({ mine: !mine, assignee: null, team: null })}
        />
        <Pill
          role="checkbox"
          title="Assignee inactive"
          on={assigneeInactive}
          onPress={() => setFilters({ assigneeInactive: !assigneeInactive })}
        />
      </PillGroup>
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: 4 } });
