import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { PRIORITY_LABELS } from '../../../rules/tasks.js';
import { useClock } from '../../hooks/useClock';
import { ask } from '../../store/dialogs';
import { AssigneeSheet } from '../pickers/AssigneeSheet';
import { DueTiles } from '../pickers/DueTiles';
import { Callout } from '../ui/Callout';
import { PickerField } from '../ui/Field';
import { FormChoice, FormText } from '../ui/FormParts';

function AssigneeField({ form, nameOf }) {
  const { field, fieldState } = useController({ control: form.control, name: 'assigneeId' });

  async function pick() {
    const person = await ask(AssigneeSheet, { currentId: field.value });
    if (person) field.onChange(person.id);
  }

  return (
    <PickerField
      label="Assignee"
      placeholder="Choose a person"
      value={nameOf(field.value)}
      error={fieldState.error?.message}
      onPress={pick}
    />
  );
}

function DueField({ form, savedDueAt }) {
  const { field, fieldState } = useController({ control: form.control, name: 'dueAt' });
  const isPast = useClock((now) => new Date(field.value) < now);
  return (
    <>
      <DueTiles
        value={new Date(field.value)}
        onChange={(due) => field.onChange(due.toISOString())}
        error={fieldState.error?.message}
      />
      {isPast && savedDueAt && field.value !== savedDueAt && (
        <Callout
          role="alert"
          title="That time has passed"
          text="This task would be due in the past."
        />
      )}
    </>
  );
}

export const TaskFields = ({ form, base, nameOf }) => (
  <>
    <FormText
      form={form}
      name="title"
      label="Title"
      placeholder="What needs doing?"
      multiline
      rows={1}
      blurOnSubmit
      onSubmitEditing={Keyboard.dismiss}
    />
    <AssigneeField form={form} nameOf={nameOf} />
    <DueField form={form} savedDueAt={base?.dueAt} />
    <FormChoice form={form} name="priority" label="Priority" labels={PRIORITY_LABELS} />
    <FormText
      form={form}
      name="instructions"
      label="Instructions"
      placeholder="What does done look like?"
      multiline
      rows={4}
    />
  </>
);
