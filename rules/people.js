export const ROLES = ['admin', 'manager', 'employee'];
export const ROLE_LABELS = { admin: 'Admin', manager: 'Manager', employee: 'Employee' };

const OWN_FIELDS = ['name', 'jobTitle', 'notificationsEnabled'];
const PROFILE_FIELDS = ['name', 'jobTitle', 'phoneExtension'];

/** Admins and Managers: they have a Dashboard, create tasks and can supervise. */
export const isLeader = (person) => person.role !== 'employee';

export const canSupervise = (person) => Boolean(person.active) && isLeader(person);

export const isInvited = (person) => person.lastSeenAt === null;

export const canAddPeople = (actor, org) =>
  actor.role === 'admin' || (actor.role === 'manager' && Boolean(org.managerCanCreateEmployees));

function managedFields(actor, person) {
  if (actor.role === 'admin') return [...PROFILE_FIELDS, 'email', 'role', 'supervisorId', 'active'];
  if (actor.role !== 'manager' || person.role !== 'employee' || person.supervisorId !== actor.id) {
    return [];
  }
  return [
    ...PROFILE_FIELDS,
    // A new address hands over the account, so a Manager may only correct an unused one.
    ...(isInvited(person) ? ['email'] : []),
    ...(person.disabledByAdmin ? [] : ['active']),
  ];
}

/** The set of fields of `person` that `actor` may change. */
export const editableFields = (actor, person) =>
  new Set([...managedFields(actor, person), ...(actor.id === person.id ? OWN_FIELDS : [])]);

/** Whoever manages a person may send their invitation again. */
export const canInvite = (actor, person) => managedFields(actor, person).length > 0;
