import { useNavigation } from '@react-navigation/native';
import { countOf } from '../../../rules/text.js';
import { useReviewCount } from '../../hooks/useReviewCount';
import { openTask } from '../../navigation/destinations';
import { useCache } from '../../store/cache';
import { isUnsent, useOutbox } from '../../store/outbox';
import { RefusedEdits } from '../sync/RefusedEdits';
import { IconTile } from '../ui/Tile';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Row, SHRINK, Stack } from '../ui/Layout';
import { Screen, ScreenScroll } from '../ui/Screen';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { TopBar } from '../ui/TopBar';
import { GuardedFooter } from './GuardedFooter';

const OUTCOMES = {
  approve: { text: 'approved', icon: 'check', hue: 'green' },
  reopen: { text: 'reopened', icon: 'rotate-ccw', hue: 'amber' },
  skip: { text: 'skipped', icon: 'skip-forward', hue: 'grey' },
  elsewhere: { text: 'handled by someone else', icon: 'users', hue: 'blue' },
  refused: { text: 'not saved', icon: 'alert-circle', hue: 'red' },
};

const Tally = ({ count, text, icon, hue }) => (
  <Row gap={12}>
    <IconTile icon={icon} size={36} tone={hue} fill={`${hue}Fill`} />
    <Text variant="strong" style={SHRINK}>
      {count} {text}
    </Text>
  </Row>
);

export function RunSummary({ decisions, onRestart }) {
  const navigation = useNavigation();
  const stillWaiting = useReviewCount();
  const logs = useCache((cache) => cache.logs);
  const made = Object.values(decisions);
  const unsent = useOutbox((outbox) => outbox.edits).filter(
    (edit) => isUnsent(edit) && decisions[edit.taskId]?.id === edit.id
  );

  const stands = ({ id, taskId }) =>
    !id ||
    unsent.some((edit) => edit.id === id) ||
    logs[taskId]?.some((event) => event.requestId === id);
  const outcomes = made.map((decision) => (stands(decision) ? decision.action : 'refused'));

  return (
    <Screen
      header={<TopBar title="Review" />}
      footer={<GuardedFooter subject="summary" title="Done" onPress={navigation.goBack} />}>
      <ScreenScroll>
        <Stack>
          <EmptyState
            icon="award"
            title={made.length > 0 ? 'Review finished' : 'Nothing is waiting for your review'}
            text={made.length > 0 && `You went through ${countOf(made.length, 'submission')}.`}
          />
        </Stack>
        {made.length > 0 && (
          <Card>
            {Object.entries(OUTCOMES).map(([name, look]) => {
              const count = outcomes.filter((outcome) => outcome === name).length;
              return count > 0 && <Tally key={name} count={count} {...look} />;
            })}
          </Card>
        )}
        <RefusedEdits taskIds={Object.keys(decisions)} onOpen={openTask} />
        {stillWaiting > 0 && (
          <Button
            kind="outline"
            title={`Review the ${stillWaiting} still waiting`}
            onPress={onRestart}
          />
        )}
        {unsent.length > 0 && (
          <Callout hue="blue" icon="upload-cloud" title={`${unsent.length} waiting to send`}>
            {unsent.map(({ id, taskTitle }) => (
              <Text key={id} variant="meta" numberOfLines={1}>
                {taskTitle}
              </Text>
            ))}
          </Callout>
        )}
      </ScreenScroll>
    </Screen>
  );
}
