import { ok } from '../../support/client.js';
import { moveTask, patchPerson, patchTask, postEvent, seedCompany } from '../../support/company.js';
import { STATUSES } from '../../support/invariants.js';

export const PASSWORD = 'a long walk to the harbour';

const AWKWARD_TEXT = 'Crème "brûlée" \\ 📦 \u2028 \u2029 \r\n\t{"sha256":""} 終';
const NEVER_DUE = '9999-12-31T23:59:59.999Z';

/** Fills a server with some of everything that Doneby stores, and gives the company. */
export async function fillWithSampleWork(server) {
  const company = await seedCompany(server);
  const { admin, manager, employee, teammate, outsider, assign } = company;

  await ok(admin.api.put('/auth/password', { password: PASSWORD }));
  await ok(admin.api.patch('/org', { managerCanDeleteTasks: false, reminderLeadHours: 2 }));
  await ok(patchPerson(admin, teammate, { name: 'Tèss Ørsted', jobTitle: 'Buyer' }));
  await ok(patchPerson(admin, outsider, { active: false, phoneExtension: '204' }));
  for (const platform of ['ios', 'web']) await ok(employee.api.put('/devices', { platform }));

  for (const status of STATUSES) await assign({ status, dueAt: NEVER_DUE });
  const task = await assign({ title: 'Réassort du café', status: 'submitted', dueAt: NEVER_DUE });
  const reopened = await ok(moveTask(manager, task, 'in_progress', AWKWARD_TEXT));
  await ok(postEvent(employee, task, { type: 'comment', text: AWKWARD_TEXT }));
  const edits = { instructions: AWKWARD_TEXT, priority: 'urgent', assigneeId: teammate.id };
  await ok(patchTask(manager, reopened, edits));
  return company;
}
