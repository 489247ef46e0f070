import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atTime, onDay } from '../../rules/dueDates.js';
import { groupByDue } from '../../rules/grouping.js';
import { isOverdue } from '../../rules/tasks.js';
import { HOUR } from '../support/clock.js';

function testIn(timeZone, name, check) {
  test(name, () => {
    process.env.TZ = timeZone;
    check();
  });
}

function groupOf(task, now) {
  const groups = groupByDue([{ status: 'todo', ...task }], new Date(now));
  return Object.keys(groups).find((name) => groups[name].length > 0);
}

testIn('Australia/Sydney', '"Today" is the day where the viewer is, not the day in UTC', () => {
  assert.equal(groupOf({ dueAt: '2027-03-02T06:00:00Z' }, '2027-03-02T09:00+11:00'), 'today');
  assert.equal(groupOf({ dueAt: '2027-03-02T14:00:00Z' }, '2027-03-02T17:00+11:00'), 'upcoming');
});

testIn('Europe/Berlin', 'a task regroups as the clock passes midnight and its due time', () => {
  const task = { dueAt: '2027-03-02T09:00+01:00' };
  assert.equal(groupOf(task, '2027-03-01T23:59:59'), 'upcoming');
  assert.equal(groupOf(task, '2027-03-02T00:00:00'), 'today');
  assert.equal(groupOf(task, '2027-03-02T09:00:00'), 'today');
  assert.equal(groupOf(task, '2027-03-02T09:00:01'), 'overdue');
});

testIn('UTC', 'done and cancelled tasks show under Done for 14 days', () => {
  const [dueAt, closedAt] = ['2027-02-01T00:00Z', '2027-03-01T00:00Z'];
  for (const task of [
    { status: 'done', dueAt, completedAt: closedAt, updatedAt: '2027-03-10T00:00Z' },
    { status: 'cancelled', dueAt, completedAt: null, updatedAt: closedAt },
  ]) {
    assert.equal(groupOf(task, '2027-03-15T00:00:00Z'), 'done');
    assert.equal(groupOf(task, '2027-03-15T00:00:01Z'), undefined);
  }
});

test('groups list the soonest due first, and the latest closed first', () => {
  const [soon, later] = [1, 2].map((dueAt) => ({ status: 'todo', dueAt }));
  const [older, newer] = [1, 2].map((at) => ({ status: 'done', dueAt: at, completedAt: at }));

  const { overdue, done } = groupByDue([later, older, soon, newer], HOUR);

  assert.deepEqual([...overdue, ...done], [soon, later, newer, older]);
});

test('submitted work can be overdue, and closed work cannot', () => {
  const isLate = (status) => isOverdue({ status, dueAt: 0 }, HOUR);
  assert.deepEqual(['submitted', 'done', 'cancelled'].map(isLate), [true, false, false]);
});

testIn('America/Los_Angeles', 'picking another day keeps the time of day', () => {
  const moved = onDay(new Date('2027-03-01T19:00'), new Date('2027-03-03T00:00'));
  assert.deepEqual(moved, new Date('2027-03-03T19:00-08:00'));
});

testIn('UTC', 'a task due on the 31st moves into a shorter month', () => {
  const moved = onDay(new Date('2027-01-31T09:00'), new Date('2027-02-10T00:00'));
  assert.deepEqual(moved, new Date('2027-02-10T09:00Z'));
});

testIn('America/New_York', '09:00 stays 09:00 when the clocks go forward', () => {
  const due = new Date('2027-03-13T09:00');
  const moved = onDay(due, new Date('2027-03-14T00:00'));
  assert.deepEqual([moved.getHours(), moved - due], [9, 23 * HOUR]);
});

testIn('Asia/Kolkata', 'picking another time keeps the day, to the whole minute', () => {
  const moved = atTime(new Date('2027-03-03T19:00:30'), new Date('2020-01-01T01:15:45'));
  assert.deepEqual(moved, new Date('2027-03-03T01:15+05:30'));
});
