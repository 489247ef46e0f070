import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canAddPeople, editableFields } from '../../rules/people.js';
import { canAssignTo, canDeleteTask, canEditTask, canSeeTask } from '../../rules/taskAccess.js';
import { canMove, canSetProgress, MOVES } from '../../rules/transitions.js';

const person = (id, role, supervisorId) => ({
  id,
  role,
  supervisorId,
  active: true,
  lastSeenAt: 1,
});
const admin = person('admin', 'admin', null);
const manager = person('manager', 'manager', null);
const deputy = person('deputy', 'manager', 'manager');
const employee = person('employee', 'employee', 'manager');
const outsider = person('outsider', 'employee', 'deputy');

const task = (status, fields) => ({
  status,
  assigneeId: 'employee',
  managerId: 'manager',
  ...fields,
});

const who = (may) =>
  [admin, manager, deputy, employee, outsider]
    .filter(may)
    .map(({ id }) => id)
    .join(' ');

const whoMay = (rule, ...subject) => who((actor) => rule(actor, ...subject));

test('each status offers the assignee and the reviewer their own moves', () => {
  const offers = {
    todo: ['start', 'cancel'],
    in_progress: ['block submit', 'cancel'],
    blocked: ['resume', 'cancel'],
    submitted: ['', 'approve reopen cancel'],
    done: ['', 'reopen cancel'],
    cancelled: ['', ''],
  };
  for (const [status, expected] of Object.entries(offers)) {
    const movesOf = (actor) =>
      Object.keys(MOVES)
        .filter((move) => canMove(actor, task(status), move))
        .join(' ');
    assert.deepEqual([employee, manager, deputy].map(movesOf), [...expected, ''], status);
  }
});

test('a task is seen by its assignee and reviewers, and edited by reviewers until cancelled', () => {
  assert.equal(whoMay(canSeeTask, task('todo')), 'admin manager employee');
  assert.equal(whoMay(canEditTask, task('done')), 'admin manager');
  assert.equal(whoMay(canEditTask, task('cancelled')), '');
});

test('a Manager never reviews their own task, nor does a former Manager any', () => {
  assert.equal(whoMay(canEditTask, task('todo', { assigneeId: 'manager' })), 'admin');
  assert.equal(whoMay(canEditTask, task('done', { managerId: 'outsider' })), 'admin');
});

test('only the assignee sets progress, until they submit', () => {
  assert.equal(whoMay(canSetProgress, task('blocked')), 'employee');
  assert.equal(whoMay(canSetProgress, task('submitted')), '');
});

test("the organization's toggles bind Managers and not Admins", () => {
  for (const [isOn, expected] of [
    [true, 'admin manager'],
    [false, 'admin'],
  ]) {
    assert.equal(whoMay(canDeleteTask, task('todo'), { managerCanDeleteTasks: isOn }), expected);
  }
  assert.equal(whoMay(canAddPeople, { managerCanCreateEmployees: true }), 'admin manager deputy');
  assert.equal(whoMay(canAddPeople, { managerCanCreateEmployees: false }), 'admin');
});

test('a Manager assigns to their own Employees, and an Admin to anyone active', () => {
  const choicesOf = (actor) => who((assignee) => canAssignTo(actor, assignee));
  assert.equal(choicesOf(admin), 'admin manager deputy employee outsider');
  assert.equal(choicesOf(manager), 'employee');
  assert.equal(choicesOf(employee), '');
  assert.equal(canAssignTo(admin, { ...employee, active: false }), false);
});

test('each role edits only its own share of a person', () => {
  const cases = [
    [admin, employee, 'active email jobTitle name phoneExtension role supervisorId'],
    [manager, employee, 'active jobTitle name phoneExtension'],
    [manager, { ...employee, lastSeenAt: null }, 'active email jobTitle name phoneExtension'],
    [manager, { ...employee, disabledByAdmin: true }, 'jobTitle name phoneExtension'],
    [manager, deputy, ''],
    [manager, outsider, ''],
    [employee, employee, 'jobTitle name notificationsEnabled'],
  ];
  for (const [actor, target, expected] of cases) {
    assert.equal([...editableFields(actor, target)].sort().join(' '), expected);
  }
});
