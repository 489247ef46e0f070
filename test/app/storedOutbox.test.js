import { outboxOfRelease1 } from './fixtures/outboxOfRelease1';
import { storage } from './phone/storage';
import { launchAs } from './support/person';
import { expectToSee } from './support/screen';
import { savedLog, serveCompany } from './support/server';

let employee, task;

beforeEach(async () => {
  const company = await serveCompany();
  employee = company.employee;
  task = await company.assign();
  const { id: taskId, updatedAt } = task;
  storage.values = new Map(outboxOfRelease1({ userId: employee.id, taskId, updatedAt }));
});

test('the edits that release 1.0.0 stored are sent, and its refused one is shown', async () => {
  await launchAs(employee);

  expectToSee('Not saved', 'You reported being blocked: “The scanner is flat.”');
  expect(await savedLog(employee, task)).toEqual([
    'status: in_progress',
    'progress: 50',
    'comment: Half way.',
  ]);
});

test('one damaged edit stops neither the app nor the other edits', async () => {
  const [commentKey, comment] = [...storage.values].at(-1);
  storage.values.set(commentKey, comment.slice(0, 60));

  await launchAs(employee);

  expect(await savedLog(employee, task)).toEqual(['status: in_progress', 'progress: 50']);
});
