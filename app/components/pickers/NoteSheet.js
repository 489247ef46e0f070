import { INPUTS } from '../../../rules/inputs.js';
import { useRecentReasons } from '../../hooks/useRecentReasons';
import { useSheetAutoFocus } from '../../hooks/useSheetAutoFocus';
import { ask } from '../../store/dialogs';
import { saveDraft, useDraft } from '../../store/drafts';
import { moveTask } from '../../store/taskActions';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { FILL } from '../ui/Layout';
import { Pill, PillGroup } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';

const WORDING = {
  submit: {
    title: 'Submit for review',
    label: 'Note (optional)',
    placeholder: 'Anything the reviewer should know?',
    save: 'Submit',
  },
  block: {
    title: "What's in the way?",
    label: 'Note (optional)',
    placeholder: 'Say what you need to carry on',
    save: 'Mark as blocked',
  },
  reopen: {
    title: 'Reopen task',
    label: 'Reason',
    placeholder: 'What still needs doing?',
    save: 'Save',
  },
};

function RecentReasons({ typed, onPick }) {
  const reasons = useRecentReasons().filter((reason) => !typed.includes(reason));
  if (reasons.length === 0) return null;
  return (
    <PillGroup label="Your recent reasons">
      {reasons.map((reason) => (
        <Pill key={reason} title={reason} onPress={() => onPick(`${typed} ${reason}`.trim())} />
      ))}
    </PillGroup>
  );
}

function NoteSheet({ task, move, title, label, placeholder, save, onAnswer }) {
  const draft = useDraft(task.id, move);
  const type = (text) => saveDraft(task.id, move, text);
  const note = INPUTS.note.clean(draft);
  const error = INPUTS.note.check(note);
  const autoFocus = useSheetAutoFocus();
  const needsReason = move === 'reopen';

  const footer = (
    <Button
      title={save}
      disabled={Boolean(error) || (needsReason && !note)}
      onPress={() => onAnswer(note)}
      style={FILL}
    />
  );
  return (
    <Sheet title={title} subtitle={task.title} onClose={onAnswer} footer={footer}>
      <TextField
        {...autoFocus}
        multiline
        label={label}
        placeholder={placeholder}
        hint={needsReason && 'Required. It is pinned above the instructions.'}
        error={error}
        value={draft}
        onChangeText={type}
      />
      {needsReason && <RecentReasons typed={note} onPick={type} />}
    </Sheet>
  );
}

/** Asks for the note that goes with `move`, and queues both. Resolves with nothing if dismissed. */
export async function moveWithNote(task, move, wording) {
  const note = await ask(NoteSheet, { task, move, ...WORDING[move], ...wording });
  return note === undefined ? undefined : moveTask(task, move, note);
}
