import { StyleSheet } from 'react-native';
import { canMove } from '../../../rules/transitions.js';
import { useSettled } from '../../hooks/useSettled';
import { useMe } from '../../store/profile';
import { moveTask } from '../../store/taskActions';
import { GAP } from '../../theme';
import { moveWithNote } from '../pickers/NoteSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Footer } from '../ui/Screen';
import { Text } from '../ui/Text';

const STEPS = [
  { move: 'block', title: "I'm blocked", kind: 'outline', hasNote: true },
  { move: 'reopen', title: 'Reopen', kind: 'outline', icon: 'rotate-ccw', hasNote: true },
  { move: 'start', title: 'Start', icon: 'play' },
  { move: 'resume', title: 'Resume', icon: 'play' },
  { move: 'submit', title: 'Submit', icon: 'send', hasNote: true },
  { move: 'approve', title: 'Approve', icon: 'check' },
];

/** The moves that are this person's to make, pinned below a task. `onMade` gets the queued edit. */
export function NextStep({ task, onMade }) {
  const me = useMe();
  const steps = STEPS.filter(({ move }) => canMove(me, task, move));
  // A second tap must not land on the next button, nor an approval on a version just arrived.
  const isSettled = useSettled(
    `${task.id}/${task.status === 'submitted' ? task.updatedAt : task.status}`
  );

  async function take(move, hasNote) {
    const edit = hasNote ? await moveWithNote(task, move) : moveTask(task, move);
    if (edit) onMade?.(edit);
  }

  if (steps.length === 0 && task.status !== 'submitted') return null;
  return (
    <Footer>
      {steps.length === 0 ? (
        <Text center tone="muted">
          Sent for review. Nothing more to do for now.
        </Text>
      ) : (
        <Row wrap gap={GAP}>
          {steps.map(({ move, hasNote, ...button }) => (
            <Button
              key={move}
              {...button}
              resting={!isSettled}
              onPress={() => take(move, hasNote)}
              style={button.kind ? styles.aside : styles.main}
            />
          ))}
        </Row>
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({ aside: { flexGrow: 1 }, main: { flexGrow: 4 } });
