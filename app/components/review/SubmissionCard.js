import { useWindowDimensions, View } from 'react-native';
import { elapsedText } from '../../format/dates';
import { actionOf } from '../../format/events';
import { useClock } from '../../hooks/useClock';
import { DueLine, TopCard } from '../detail/TopCard';
import { Avatar } from '../ui/Avatar';
import { Callout } from '../ui/Callout';
import { IconLine } from '../ui/IconLine';
import { FILL, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Quote } from '../ui/Quote';
import { Text } from '../ui/Text';

const SHORT_SCREEN = 700;

/** All that a decision needs, short enough to show without scrolling. */
export function SubmissionCard({ task, events }) {
  const compact = useWindowDimensions().height < SHORT_SCREEN;
  const excerpt = compact ? { variant: 'meta', lines: 2 } : { lines: 3 };
  const latest = (action) => events.findLast((event) => actionOf(event) === action);
  const submission = latest('submit');
  const reopening = latest('reopen');
  const waited = useClock(
    (now) => task.status === 'submitted' && elapsedText(task.submittedAt, now)
  );

  return (
    <TopCard task={task} compact={compact}>
      <Row gap={12}>
        {!compact && <Avatar name={task.assigneeName} />}
        <View style={FILL}>
          <Text variant="strong" numberOfLines={1}>
            {task.assigneeName}
          </Text>
          {waited && (
            <IconLine icon="clock">
              Waiting {waited}, sent {task.submittedAt > task.dueAt ? 'late' : 'on time'}
            </IconLine>
          )}
          <DueLine task={task} />
        </View>
      </Row>
      {submission && (
        <Quote label={submission.text ? 'Their note' : 'Submitted without a note'}>
          {Boolean(submission.text) && <LongText text={submission.text} {...excerpt} />}
        </Quote>
      )}
      {reopening && (
        <Callout icon="rotate-ccw" title={`Last reopened by ${reopening.actorName}`}>
          <LongText text={reopening.text} {...excerpt} />
        </Callout>
      )}
    </TopCard>
  );
}
