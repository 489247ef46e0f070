import { StyleSheet } from 'react-native';
import { RECENTLY_CLOSED_DAYS } from '../../../rules/grouping.js';
import { TOUCH } from '../../theme';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { FILL, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const GROUPS = {
  overdue: { title: 'Overdue', hue: 'red' },
  today: { title: 'Today', hue: 'amber' },
  upcoming: { title: 'Upcoming', hue: 'blue' },
};

export function GroupHeading({ group, count, isDoneShown, onToggleDone }) {
  if (group !== 'done') {
    return (
      <Row style={styles.heading}>
        <Heading variant="cardTitle">{GROUPS[group].title}</Heading>
        <Chip label={count} hue={GROUPS[group].hue} />
      </Row>
    );
  }
  return (
    <Touchable label={`Done, ${count}`} aria-expanded={isDoneShown} onPress={onToggleDone}>
      <Row>
        <Text variant="cardTitle">Done</Text>
        <Chip label={count} hue="green" />
        <Text variant="meta" tone="muted" style={FILL}>
          Last {RECENTLY_CLOSED_DAYS} days
        </Text>
        <Icon name={isDoneShown ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH } });
