import assert from 'node:assert/strict';
import { ok } from './client.js';

/** Opens the list behind every count on a person's Dashboard, and compares their lengths. */
export async function assertDashboardMatchesLists({ api }) {
  const { counts, overdue, assignees } = await ok(api.get('/dashboard'));
  const figures = [
    ...Object.entries(counts).map(([status, count]) => [count, { status }]),
    [overdue, { overdue: true }],
    ...assignees.flatMap(({ id: assigneeId, ...row }) => [
      [row.open, { assigneeId, status: 'todo,in_progress,blocked,submitted' }],
      [row.overdue, { assigneeId, overdue: true }],
      [row.done, { assigneeId, status: 'done' }],
    ]),
  ];
  for (const [count, filter] of figures) {
    const tasks = await api.list('/tasks', { team: true, ...filter });
    assert.equal(count, tasks.length, JSON.stringify(filter));
  }
}
