import { canSupervise } from '../../rules/people.js';
import { countOf } from '../../rules/text.js';
import { ApiError, refusedField } from '../errors.js';
import { handOverOpenTasks } from '../tasks/service.js';
import { findOtherAdmin, findPerson, findReports, moveReports } from './store.js';

// Only an Admin changes who supervises whom, so these functions can see everyone.

const isActiveAdmin = (person) => person.active && person.role === 'admin';

const stepsDown = (before, after) => canSupervise(before) && !canSupervise(after);

async function isAtOrBelow(db, candidate, personId) {
  if (candidate.id === personId) return true;
  if (!candidate.supervisorId) return false;
  return isAtOrBelow(db, await findPerson(db, candidate.supervisorId), personId);
}

/** Gives the supervisor named in `field`, who must be able to supervise `personId` or their team. */
export async function requireSupervisor(db, { field, supervisorId, personId }) {
  const supervisor = await findPerson(db, supervisorId);
  if (!supervisor || !canSupervise(supervisor)) {
    throw refusedField('bad_supervisor', field, 'Choose an active Manager or Admin.');
  }
  if (await isAtOrBelow(db, supervisor, personId)) {
    const message = 'Choose someone other than this person and those who report to them.';
    throw refusedField('bad_supervisor', field, message);
  }
  return supervisor;
}

/** Refuses a change that leaves the organization with no Admin, or a team with no supervisor. */
export async function requireSuccession(db, before, after, successorId) {
  if (isActiveAdmin(before) && !isActiveAdmin(after) && !(await findOtherAdmin(db, before.id))) {
    const message = 'The last active Admin cannot be demoted or disabled. Add another Admin first.';
    throw new ApiError({ code: 'last_admin', message });
  }
  if (successorId) {
    const choice = { field: 'moveReportsTo', supervisorId: successorId, personId: before.id };
    await requireSupervisor(db, choice);
  } else if (stepsDown(before, after)) {
    const reports = await findReports(db, before.id);
    if (reports.length > 0) {
      const message = `Reassign ${countOf(reports.length, 'employee')} first`;
      throw new ApiError({ code: 'has_reports', message });
    }
  }
}

/** Passes a supervisor's team and open tasks to a successor, or their last tasks to an Admin. */
export async function passOnDuties(context, before, after, successorId) {
  const { db, actor } = context;
  const managed = { managerId: before.id };
  if (successorId) {
    await moveReports(db, before.id, successorId);
    await handOverOpenTasks(context, managed, successorId);
  } else if (stepsDown(before, after)) {
    const admin = actor.id === before.id ? await findOtherAdmin(db, actor.id) : actor;
    await handOverOpenTasks(context, managed, admin.id);
  }
}
