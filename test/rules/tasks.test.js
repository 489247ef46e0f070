import assert from 'node:assert/strict';
import { test } from 'node:test';
import { completionRate, isStranded } from '../../rules/tasks.js';
import { effectOf } from '../../rules/transitions.js';

test('an event sets the fields that go with it, and no others', () => {
  const effects = [
    ['blocked', 'in_progress', {}],
    ['in_progress', 'submitted', { progress: 100, submittedAt: 7, reopenReason: null }],
    ['submitted', 'done', { completedAt: 7 }],
    ['done', 'in_progress', { completedAt: null, submittedAt: null, reopenReason: 'Why' }],
    ['done', 'cancelled', { completedAt: null, reopenReason: null }],
  ];
  for (const [status, toValue, expected] of effects) {
    const effect = effectOf({ status }, { type: 'status', toValue, text: 'Why' }, 7);
    assert.deepEqual(effect, { status: toValue, ...expected });
  }
  assert.deepEqual(effectOf({}, { type: 'progress', toValue: '100' }, 7), { progress: 100 });
  assert.deepEqual(effectOf({}, { type: 'comment', text: 'Hi' }, 7), {});
});

test('the completion rate is null only when there is nothing to divide by', () => {
  assert.equal(completionRate({ completed: 3, missed: 1 }), 0.75);
  assert.equal(completionRate({ completed: 0, missed: 2 }), 0);
  assert.equal(completionRate({ completed: 0, missed: 0 }), null);
});

test('only open work is stranded by an inactive assignee', () => {
  assert.equal(isStranded({ status: 'submitted', assigneeActive: false }), true);
  assert.equal(isStranded({ status: 'done', assigneeActive: false }), false);
  assert.equal(isStranded({ status: 'todo', assigneeActive: true }), false);
});
