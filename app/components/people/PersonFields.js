import { useController } from 'react-hook-form';
import { canSupervise, ROLE_LABELS } from '../../../rules/people.js';
import { countOf } from '../../../rules/text.js';
import { useNameOf } from '../../hooks/usePeople';
import { ask } from '../../store/dialogs';
import { PersonSheet } from '../pickers/PersonSheet';
import { PickerField } from '../ui/Field';
import { EMAIL_INPUT, FormChoice, FormSwitch, FormText } from '../ui/FormParts';
import { IconLine } from '../ui/IconLine';

function SupervisorField({ form, name, person, nobody, ...picker }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const nameOf = useNameOf({});

  async function pick() {
    const chosen = await ask(PersonSheet, {
      title: picker.label,
      qualify: (candidate) => canSupervise(candidate) && candidate.id !== person?.id,
      currentId: field.value,
      emptyText: 'Only an active Manager or Admin can supervise.',
      nobody,
    });
    if (chosen !== undefined) field.onChange(chosen?.id ?? null);
  }

  return (
    <PickerField
      {...picker}
      value={nameOf(field.value)}
      error={fieldState.error?.message}
      onPress={pick}
    />
  );
}

export const PersonFields = ({ form, fields, person, reportCount }) => (
  <>
    <FormText form={form} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
    {fields.has('email') ? (
      <FormText
        form={form}
        name="email"
        label="E-mail"
        hint={
          person
            ? 'Changing it signs this account out, and invites the new address.'
            : 'The invitation goes here.'
        }
        autoComplete="off"
        {...EMAIL_INPUT}
      />
    ) : (
      <IconLine icon="mail">{person.email}</IconLine>
    )}
    {fields.has('emailAgain') && (
      <FormText form={form} name="emailAgain" label="Your new address again" {...EMAIL_INPUT} />
    )}
    <FormText form={form} name="jobTitle" label="Job title" placeholder="Optional" />
    {fields.has('phoneExtension') && (
      <FormText
        form={form}
        name="phoneExtension"
        label="Phone extension"
        placeholder="Optional"
        inputMode="tel"
      />
    )}
    {fields.has('role') && <FormChoice form={form} name="role" label="Role" labels={ROLE_LABELS} />}
    {fields.has('supervisorId') && (
      <SupervisorField
        form={form}
        name="supervisorId"
        person={person}
        label="Supervisor"
        placeholder="None"
        nobody={{ title: 'No supervisor', detail: 'Managed by Admins' }}
      />
    )}
    {fields.has('handOverTasks') && (
      <FormSwitch
        form={form}
        name="handOverTasks"
        icon="repeat"
        title="Also hand over their open tasks?"
        help="Whoever supervises them now will review those tasks."
      />
    )}
    {fields.has('active') && (
      <FormSwitch
        form={form}
        name="active"
        icon="user-check"
        title="Active"
        help="Inactive people cannot sign in. Their history is kept."
      />
    )}
    {!fields.has('active') && person?.disabledByAdmin && (
      <IconLine icon="lock">An Admin disabled this account. Only an Admin can enable it.</IconLine>
    )}
    {fields.has('moveReportsTo') && (
      <SupervisorField
        form={form}
        name="moveReportsTo"
        person={person}
        label="Move everyone to…"
        placeholder="Choose a supervisor"
        hint={`${person.name} supervises ${countOf(reportCount, 'person', 'people')}. Open tasks move with them.`}
      />
    )}
  </>
);
