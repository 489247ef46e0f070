import { isSameDay } from 'date-fns/isSameDay';
import { Fragment, useState } from 'react';
import { dayText } from '../../format/dates';
import { foldProgress } from '../../format/events';
import { useToday } from '../../hooks/useClock';
import { useMe } from '../../store/profile';
import { LinkButton } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Unanswered } from '../ui/States';
import { Heading, Text } from '../ui/Text';
import { LogEntry } from './LogEntry';

const ENTRIES_AT_A_TIME = 40;

export function ActivityLog({ log, query }) {
  const me = useMe();
  const today = useToday();
  const [limit, setLimit] = useState(ENTRIES_AT_A_TIME);
  const entries = foldProgress(log.events);

  return (
    <Stack role="log" aria-label="Activity">
      <Heading variant="cardTitle">Activity</Heading>
      {!log.isLoaded && <Unanswered query={query} cards={1} />}
      {entries.length > limit && (
        <LinkButton
          title="Show earlier activity"
          onPress={() => setLimit(limit + ENTRIES_AT_A_TIME)}
        />
      )}
      {entries.slice(-limit).map((event, index, shown) => (
        <Fragment key={event.id}>
          {(index === 0 || !isSameDay(event.at, shown[index - 1].at)) && (
            <Text center variant="label" tone="muted">
              {dayText(event.at, today)}
            </Text>
          )}
          <LogEntry event={event} isMine={event.actorId === me.id} />
        </Fragment>
      ))}
    </Stack>
  );
}
