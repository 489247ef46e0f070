import { StyleSheet } from 'react-native';
import { RECENTLY_CLOSED_DAYS } from '../../../rules/grouping.js';
import { TOUCH } from '../../theme';
import { Icon } from '../ui/Icon';
import { FILL, Row } from '../ui/Layout';
import { CountBubble } from '../ui/Pill';
import { Heading, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TITLES = { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming' };

export function GroupHeading({ group, count, isDoneShown, onToggleDone }) {
  if (group !== 'done') {
    return (
      <Row style={styles.heading}>
        <Heading variant="cardTitle" tone={group === 'overdue' ? 'danger' : 'text'}>
          {TITLES[group]}
        </Heading>
        <CountBubble count={count} />
      </Row>
    );
  }
  return (
    <Touchable label={`Done, ${count}`} aria-expanded={isDoneShown} onPress={onToggleDone}>
      <Row>
        <Text variant="cardTitle">Done</Text>
        <CountBubble count={count} />
        <Text variant="meta" tone="muted" style={FILL}>
          Last {RECENTLY_CLOSED_DAYS} days
        </Text>
        <Icon name={isDoneShown ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH } });
