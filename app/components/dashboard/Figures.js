import { millisecondsInDay } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import {
  COMPLETION_WINDOW_DAYS,
  OPEN_STATUSES,
  STATUS_LABELS,
  STATUSES,
} from '../../../rules/tasks.js';
import { openTaskList } from '../../navigation/destinations';
import { GAP, RADIUS } from '../../theme';
import { STATUS_LOOKS } from '../tasks/looks';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { FILL, Row, Stack } from '../ui/Layout';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CountTile = ({ title, count, icon, hue, filters }) => (
  <Touchable label={`${title}: ${count}`} onPress={() => openTaskList(filters)} style={FILL}>
    <Gradient hue={hue} style={styles.tile}>
      <Stack fill gap={2}>
        <Text variant="label" tone="ink">
          {title}
        </Text>
        <Text variant="figure" tone="ink">
          {count}
        </Text>
      </Stack>
      <Icon name={icon} size={26} tone="ink" />
    </Gradient>
  </Touchable>
);

const openRecentlyCompleted = () =>
  openTaskList({
    status: ['done'],
    completedFrom: new Date(Date.now() - COMPLETION_WINDOW_DAYS * millisecondsInDay).toISOString(),
  });

const CompletionTile = ({ rate }) => (
  <Touchable onPress={openRecentlyCompleted}>
    <Gradient hue="brown" style={styles.tile}>
      <Stack fill gap={2}>
        <Text variant="cardTitle" tone="white">
          Completion rate
        </Text>
        <Text variant="meta" tone="white">
          Done against overdue, in the last {COMPLETION_WINDOW_DAYS} days
        </Text>
      </Stack>
      <Ring
        label="Rate"
        percent={rate === null ? null : Math.round(rate * 100)}
        size={64}
        tone="white"
        bar="brand"
        track="veil"
      />
    </Gradient>
  </Touchable>
);

const StatusTile = ({ status, count }) => (
  <Card
    as={Touchable}
    label={`${STATUS_LABELS[status]}: ${count}`}
    onPress={() => openTaskList({ status: [status] })}
    style={styles.status}>
    <Row gap={6}>
      <Icon name={STATUS_LOOKS[status].icon} size={16} tone={STATUS_LOOKS[status].hue} />
      <Text variant="heading">{count}</Text>
    </Row>
    <Text variant="meta" tone="muted">
      {STATUS_LABELS[status]}
    </Text>
  </Card>
);

export function Figures({ dashboard: { counts, overdue, completionRate } }) {
  const open = OPEN_STATUSES.reduce((sum, status) => sum + counts[status], 0);
  return (
    <>
      <Row gap={GAP}>
        <CountTile
          title="Open"
          count={open}
          icon="clipboard"
          hue="blue"
          filters={{ status: OPEN_STATUSES }}
        />
        <CountTile
          title="Overdue"
          count={overdue}
          icon="alert-circle"
          hue="red"
          filters={{ overdue: true }}
        />
      </Row>
      <Row wrap>
        {STATUSES.map((status) => (
          <StatusTile key={status} status={status} count={counts[status]} />
        ))}
      </Row>
      <CompletionTile rate={completionRate} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.tile,
    padding: 14,
  },
  status: {
    flexGrow: 1,
    flexBasis: '30%',
    borderRadius: RADIUS.tile,
    paddingVertical: 10,
    paddingLeft: 12,
    paddingRight: 2,
    gap: 0,
  },
});
