import assert from 'node:assert/strict';
import { ok } from '../../support/client.js';
import { moveTask, patchTask, postEvent } from '../../support/company.js';
import { until } from './until.js';

const WRITERS = 4;

// The life of every task in the workload, with all that must be stored after each step of it.
const STEPS = [
  {
    send: ({ postTask }) => postTask(),
    leaves: 'todo normal | created | assigned',
  },
  {
    send: ({ admin }, task) => patchTask(admin, task, { title: 'Lock up now', priority: 'high' }),
    leaves: 'todo high | created,edited,edited | assigned,changed',
  },
  {
    send: ({ admin }, task) => postEvent(admin, task, { type: 'comment', text: 'Both doors' }),
    leaves: 'todo high | created,edited,edited,comment | assigned,changed',
  },
  {
    send: ({ admin }, task) => moveTask(admin, task, 'cancelled'),
    leaves: 'cancelled high | created,edited,edited,comment,status | assigned,changed,changed',
  },
];

/** How many steps each task in the result of `storedRows` has taken. Fails on half a step. */
function stepsTaken({ tasks, task_events: events, notifications }) {
  const steps = new Map();
  for (const { id, status, priority } of tasks) {
    const typesIn = (rows) => rows.filter(({ taskId }) => taskId === id).map(({ type }) => type);
    const state = `${status} ${priority} | ${typesIn(events)} | ${typesIn(notifications)}`;
    steps.set(id, STEPS.findIndex(({ leaves }) => leaves === state) + 1);
    assert.ok(steps.get(id) > 0, `A write is half saved: ${state}`);
  }
  return steps;
}

/** Checks that `rows` hold every one of the `acknowledged` writes, and no write in part. */
export function assertHoldsWrites(rows, acknowledged) {
  const steps = stepsTaken(rows);
  const lost = acknowledged.filter(({ taskId, step }) => (steps.get(taskId) ?? 0) < step);
  assert.deepEqual(lost, []);
}

/**
 * Keeps several writers busy in an office, and runs `interruption()` once `after` writes have been
 * answered. Gives every write that was acknowledged. A writer stops when it loses the server.
 */
export async function writeDuring(office, { after }, interruption) {
  const acknowledged = [];
  let isOver = false;

  async function takeTaskThroughSteps() {
    let task;
    for (const [index, { send }] of STEPS.entries()) {
      task = await ok(send(office, task));
      acknowledged.push({ taskId: task.id, step: index + 1 });
    }
  }

  async function write() {
    try {
      while (!isOver) await takeTaskThroughSteps();
    } catch (error) {
      if (!['ECONNRESET', 'ECONNREFUSED', 'EPIPE'].includes(error.code)) throw error;
    }
  }

  const interrupted = until(() => acknowledged.length >= after)
    .then(interruption)
    .finally(() => (isOver = true));
  await Promise.all([interrupted, ...Array.from({ length: WRITERS }, write)]);
  return acknowledged;
}
