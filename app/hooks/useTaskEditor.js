import { StackActions } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { INPUTS } from '../../rules/inputs.js';
import { MESSAGES } from '../../rules/messages.js';
import { mustReopenToReassign } from '../../rules/taskAccess.js';
import { FIELD_LABELS } from '../../rules/tasks.js';
import { reopenToReassign } from '../flows/pickChange';
import { explainRefusal } from '../format/refusals';
import { newRequestId } from '../platform/newRequestId';
import { recallDraft, saveDraft } from '../store/drafts';
import { addTask, changeFields } from '../store/fieldEdits';
import { shownTask } from '../store/shownTask';
import { changesFrom, useCheckedForm } from './useCheckedForm';
import { useLeaveGuard } from './useLeaveGuard';

const fieldsOf = (task) =>
  Object.fromEntries(Object.keys(FIELD_LABELS).map((name) => [name, task[name]]));

const isPast = (dueAt) => new Date(dueAt) <= Date.now();

const endOfTomorrowsWork = () =>
  set(addDays(new Date(), 1), { hours: 17, minutes: 0, seconds: 0, milliseconds: 0 }).toISOString();

const newFields = (copied) => ({
  title: copied?.title ?? '',
  instructions: copied?.instructions ?? '',
  priority: copied?.priority ?? 'normal',
  dueAt: copied && !isPast(copied.dueAt) ? copied.dueAt : endOfTomorrowsWork(),
  assigneeId: copied?.assigneeActive ? copied.assigneeId : null,
});

/** Edits `existing`, or makes a new task: a blank one, or one filled in from `copied`. */
export function useTaskEditor({ existing, copied }) {
  const draftId = existing?.id ?? `new${copied?.id ?? ''}`;
  const [draft] = useState(() => recallDraft(draftId, 'editor'));
  // The version that the changes are made against. Polls do not move it; a conflict does.
  const [base, setBase] = useState(draft?.base ?? existing);
  const [conflict, setConflict] = useState(null);
  const [requestId] = useState(draft?.requestId ?? newRequestId);

  const [blank] = useState(() => newFields(copied));
  const untouched = base ? fieldsOf(base) : blank;

  function showConflict(error, mine) {
    const newer = error.task;
    const clashes = Object.keys(mine).filter(
      (name) => ![base[name], mine[name]].includes(newer[name])
    );
    form.reset({ ...fieldsOf(newer), ...mine });
    setBase(newer);
    setConflict({ ...explainRefusal(error), clashes });
  }

  async function create(values) {
    const task = await addTask(values, requestId);
    // If an earlier try was saved but its answer lost, the server answers with that one.
    const since = changesFrom(task, values);
    if (since) await changeFields(task, since);
    leaveSaved(StackActions.replace('Task', { id: task.id }));
  }

  async function update(values) {
    const changes = changesFrom(base, values);
    const needsReopening =
      changes?.assigneeId && [base, shownTask(base.id) ?? base].every(mustReopenToReassign);
    if (needsReopening && !(await reopenToReassign(base))) return;
    try {
      if (changes) await changeFields(base, changes, {});
    } catch (error) {
      if (error.code !== 'conflict') throw error;
      return showConflict(error, changes);
    }
    leaveSaved();
  }

  const form = useCheckedForm({
    inputs: {
      title: INPUTS.title,
      instructions: INPUTS.instructions,
      assigneeId: { check: (id) => !id && MESSAGES.assigneeRequired },
      dueAt: { check: (dueAt) => !base && isPast(dueAt) && MESSAGES.dueInPast },
    },
    defaultValues: draft?.values ?? untouched,
    save: base ? update : create,
  });

  const values = useWatch({ control: form.control });
  const isDirty = changesFrom(untouched, values) !== null;
  const leaveSaved = useLeaveGuard(isDirty);

  // Leaving the editor clears the draft, so one is left only if the app was closed meanwhile.
  useEffect(() => {
    saveDraft(draftId, 'editor', isDirty && { base, values, requestId });
    return () => saveDraft(draftId, 'editor', null);
  }, [draftId, isDirty, base, values, requestId]);

  return { form, base, conflict, wasRestored: Boolean(draft) };
}
