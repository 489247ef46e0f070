import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canMove } from '../../../rules/transitions.js';
import { changesSince } from '../../format/events';
import { useTask } from '../../hooks/useTask';
import { useMe } from '../../store/profile';
import { GUTTER } from '../../theme';
import { Instructions } from '../detail/Instructions';
import { NextStep } from '../detail/NextStep';
import { TaskScroll } from '../detail/TaskScroll';
import { LinkButton } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Screen, ScreenScroll } from '../ui/Screen';
import { EmptyState, Unanswered } from '../ui/States';
import { TopBar } from '../ui/TopBar';
import { GuardedFooter } from './GuardedFooter';
import { SubmissionCard } from './SubmissionCard';

/** `submission` is the task as it was when the run began. Any change since must be looked at. */
export function ReviewStep({ submission, index, total, onDecide }) {
  const me = useMe();
  const { task, log, query } = useTask(submission.id);
  const [acknowledged, setAcknowledged] = useState({});

  const isReadable = task && log.isCurrent;
  const hasChanged = task?.updatedAt !== (acknowledged[submission.id] ?? submission.updatedAt);
  const isDecidable = task && canMove(me, task, 'approve');
  const version = `${submission.id}/${task?.updatedAt}`;

  function footer() {
    if (hasChanged && !isDecidable) {
      return (
        <GuardedFooter
          subject={version}
          title="Next"
          onPress={() => onDecide({ action: 'elsewhere' })}
        />
      );
    }
    if (!isReadable) return null;
    if (!hasChanged) return <NextStep task={task} onMade={onDecide} />;
    const acknowledge = () => setAcknowledged({ [task.id]: task.updatedAt });
    return (
      <GuardedFooter subject={version} title="Review the newer version" onPress={acknowledge} />
    );
  }

  function body() {
    if (!task) {
      return (
        <EmptyState
          icon="file-minus"
          title={submission.title}
          text="This task was deleted, or moved to another team, during your review."
        />
      );
    }
    if (!isReadable) {
      return (
        <ScreenScroll>
          <Unanswered query={query} cards={3} />
        </ScreenScroll>
      );
    }
    return (
      <TaskScroll task={task} log={log} query={query}>
        {task.updatedAt !== submission.updatedAt && (
          <Callout
            role="alert"
            title={isDecidable ? 'Changed during your review' : 'Already decided'}
            text={changesSince(log.events, submission.updatedAt)}
          />
        )}
        <SubmissionCard task={task} events={log.events} />
        <Card>
          <Instructions task={task} />
        </Card>
      </TaskScroll>
    );
  }

  const header = (
    <>
      <TopBar
        title={`${index + 1} of ${total}`}
        action={<LinkButton title="Skip" onPress={() => onDecide({ action: 'skip' })} />}
      />
      <View style={styles.meter}>
        <Meter rounded label="Review progress" tone="brand" percent={(100 * index) / total} />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer()}>
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({ meter: { paddingHorizontal: GUTTER, paddingBottom: 6 } });
