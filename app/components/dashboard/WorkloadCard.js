import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { OPEN_STATUSES } from '../../../rules/tasks.js';
import { openTaskList } from '../../navigation/destinations';
import { RADIUS, useColors } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMNS = [
  { name: 'open', title: 'Open', filters: { status: OPEN_STATUSES } },
  { name: 'overdue', title: 'Overdue', filters: { overdue: true } },
  { name: 'done', title: 'Done', filters: { status: ['done'] } },
];

export const WorkloadCard = memo(function WorkloadCard({ assignee }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Row gap={10} style={styles.person}>
        <Avatar name={assignee.name} size={40} />
        <Stack fill gap={2} style={styles.name}>
          <Text variant="strong" numberOfLines={2}>
            {assignee.name}
          </Text>
          {!assignee.active && <Chip label="Inactive" hue="red" />}
        </Stack>
      </Row>
      <Row gap={4} style={styles.counts}>
        {COLUMNS.map(({ name, title, filters }) => {
          const isAlarming = name === 'overdue' && assignee.overdue > 0;
          return (
            <Touchable
              key={name}
              label={`${assignee.name}, ${name}: ${assignee[name]}`}
              onPress={() => openTaskList({ ...filters, assignee })}
              style={[
                styles.count,
                { backgroundColor: isAlarming ? colors.redFill : colors.inset },
              ]}>
              <Text variant="cardTitle" tone={isAlarming ? 'red' : 'text'}>
                {assignee[name]}
              </Text>
              <Text variant="chip" tone={isAlarming ? 'red' : 'muted'}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 10, marginBottom: 8 },
  person: { flexGrow: 100, flexBasis: 150 },
  name: { alignItems: 'flex-start' },
  counts: { flexGrow: 1 },
  count: { flexGrow: 1, alignItems: 'center', borderRadius: RADIUS.field, padding: 6 },
});
