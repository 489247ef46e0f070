import { useWatch } from 'react-hook-form';
import { INPUTS } from '../../rules/inputs.js';
import { canSupervise, editableFields } from '../../rules/people.js';
import { InvitationSheet } from '../components/people/Invitation';
import { ask } from '../store/dialogs';
import { showSuccess } from '../store/notices';
import { addPerson, changePerson } from '../store/people';
import { useMe } from '../store/profile';
import { changesFrom, useCheckedForm } from './useCheckedForm';
import { useLeaveGuard } from './useLeaveGuard';

const fieldsToAdd = (me) =>
  new Set([
    'name',
    'email',
    'jobTitle',
    'phoneExtension',
    ...(me.role === 'admin' ? ['role', 'supervisorId'] : []),
  ]);

const valuesOf = (person = {}) => ({
  name: person.name ?? '',
  email: person.email ?? '',
  emailAgain: '',
  jobTitle: person.jobTitle ?? '',
  phoneExtension: person.phoneExtension ?? '',
  role: person.role ?? 'employee',
  supervisorId: person.supervisorId ?? null,
  active: person.active ?? true,
  handOverTasks: true,
  moveReportsTo: null,
});

async function announce(saved) {
  if (saved.invitationError) await ask(InvitationSheet, { person: saved });
  else if (saved.invitationSent) showSuccess('Invitation sent', `It went to ${saved.email}.`);
  else showSuccess('Saved');
}

/** Edits `person`, or adds someone. `fields` names what the form shows and sends right now. */
export function usePersonEditor(person, people) {
  const me = useMe();
  const reports = people.filter(({ supervisorId }) => supervisorId === person?.id);

  function fieldsFor(values) {
    if (!person) return fieldsToAdd(me);
    const fields = editableFields(me, person);
    if (values.supervisorId !== person.supervisorId) fields.add('handOverTasks');
    if (reports.length > 0 && !canSupervise(values)) fields.add('moveReportsTo');
    // A slip here would lock the Admin out.
    if (person.id === me.id && INPUTS.email.clean(values.email) !== person.email)
      fields.add('emailAgain');
    return fields;
  }

  async function save({ emailAgain, ...values }) {
    const fields = fieldsFor(values);
    const shown = Object.entries(values).filter(([name]) => fields.has(name));
    const changes = changesFrom(person ?? {}, Object.fromEntries(shown));
    if (changes)
      await announce(await (person ? changePerson(person.id, changes) : addPerson(changes)));
    leaveSaved();
  }

  const form = useCheckedForm({
    inputs: {
      name: INPUTS.personName,
      email: INPUTS.email,
      emailAgain: {
        clean: INPUTS.email.clean,
        check: (again, values) =>
          fieldsFor(values).has('emailAgain') &&
          again !== values.email &&
          'The two addresses differ.',
      },
      jobTitle: INPUTS.jobTitle,
      phoneExtension: INPUTS.phoneExtension,
      supervisorId: {},
      moveReportsTo: {},
    },
    defaultValues: valuesOf(person),
    save,
  });
  const leaveSaved = useLeaveGuard(form.isDirty);

  return {
    form,
    fields: fieldsFor(useWatch({ control: form.control })),
    reportCount: reports.length,
  };
}
