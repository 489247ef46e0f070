import { canAddPeople, canInvite, editableFields } from '../../rules/people.js';
import { managerIdFor } from '../../rules/taskAccess.js';
import { findAccount, voidCredentials } from '../auth/accounts.js';
import { endAllSessions } from '../auth/sessions.js';
import { forbidden, refusedField } from '../errors.js';
import { readOrg } from '../org/service.js';
import { changesTo, isEmpty } from '../records.js';
import { handOverOpenTasks } from '../tasks/service.js';
import { draftInvitation } from './invitations.js';
import { findPerson, insertPerson, newPersonRow, requirePerson, savePerson } from './store.js';
import { passOnDuties, requireSuccession, requireSupervisor } from './supervision.js';

async function requireFreeEmail(db, email) {
  if (await findAccount(db, email)) {
    throw refusedField('email_taken', 'email', 'Someone already has this e-mail address.');
  }
}

/** Checks the supervisor that `person` is about to get, and gives them, or null for none. */
const chosenSupervisor = (db, { id: personId, supervisorId }) =>
  supervisorId ? requireSupervisor(db, { field: 'supervisorId', supervisorId, personId }) : null;

/** A Manager adds only Employees, and only to their own team. */
function inOwnTeam(manager, fields) {
  const supervisorId = fields.supervisorId ?? manager.id;
  if (fields.role !== 'employee' || supervisorId !== manager.id) throw forbidden();
  return { ...fields, supervisorId };
}

export async function addPerson(context, fields) {
  const { db, actor, now } = context;
  if (!canAddPeople(actor, await readOrg(context))) throw forbidden();
  const allowed = actor.role === 'admin' ? fields : inOwnTeam(actor, fields);
  const row = newPersonRow({ ...allowed, orgId: actor.orgId }, now);

  await requireFreeEmail(db, row.email);
  if (actor.role === 'admin') await chosenSupervisor(db, row);
  await insertPerson(db, row);

  const person = await findPerson(db, row.id);
  return { person, invitation: await draftInvitation(context, person) };
}

function requireEditable(actor, person, changes, reorganizes) {
  const editable = editableFields(actor, person);
  if (Object.keys(changes).some((field) => !editable.has(field))) throw forbidden();
  if (reorganizes && !editable.has('supervisorId')) throw forbidden();
}

/** Gives the person as saved, and an invitation to send if their address changed. */
export async function editPerson(context, personId, { handOverTasks, moveReportsTo, ...fields }) {
  const { db, actor } = context;
  const before = await requirePerson(db, personId);
  const changes = changesTo(before, fields);
  requireEditable(actor, before, changes, handOverTasks || moveReportsTo);
  if ('active' in changes) changes.disabledByAdmin = !changes.active && actor.role === 'admin';
  const person = { ...before, ...changes };

  if (changes.email) await requireFreeEmail(db, changes.email);
  await requireSuccession(db, before, person, moveReportsTo);
  if ('supervisorId' in changes) {
    person.supervisorName = (await chosenSupervisor(db, person))?.name ?? null;
    if (handOverTasks) {
      await handOverOpenTasks(context, { assigneeId: personId }, managerIdFor(actor, person));
    }
  }
  await passOnDuties(context, before, person, moveReportsTo);

  if (changes.email) await voidCredentials(db, personId);
  // Tokens outlive the disabling so that their holder is told why they no longer work.
  if (changes.active) await endAllSessions(db, personId);
  const invitation = changes.email ? await draftInvitation(context, person) : null;

  // Last, because Admins who demote or disable themselves lose their scope with this write.
  if (!isEmpty(changes)) await savePerson(db, personId, changes);
  return { person, invitation };
}

export async function inviteAgain(context, personId) {
  const person = await requirePerson(context.db, personId);
  if (!canInvite(context.actor, person)) throw forbidden();
  return draftInvitation(context, person);
}
