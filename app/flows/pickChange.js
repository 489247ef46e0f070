import { mustReopenToReassign } from '../../rules/taskAccess.js';
import { PRIORITIES, PRIORITY_LABELS } from '../../rules/tasks.js';
import { countOf } from '../../rules/text.js';
import { AssigneeSheet } from '../components/pickers/AssigneeSheet';
import { DueSheet } from '../components/pickers/DueSheet';
import { moveWithNote } from '../components/pickers/NoteSheet';
import { PRIORITY_LOOKS } from '../components/tasks/looks';
import { askToConfirm } from '../components/ui/ConfirmSheet';
import { OptionSheet } from '../components/ui/Option';
import { dayText, momentText } from '../format/dates';
import { ask } from '../store/dialogs';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  title: PRIORITY_LABELS[value],
  ...PRIORITY_LOOKS[value],
}));

export const nameOf = (tasks) =>
  tasks.length === 1 ? tasks[0].title : countOf(tasks.length, 'task');

const sharedValue = (tasks, field) =>
  tasks.every((task) => task[field] === tasks[0][field]) ? tasks[0][field] : undefined;

export const reopenToReassign = (task) =>
  moveWithNote(task, 'reopen', { title: 'Reopen and reassign', save: 'Reopen and reassign' });

async function pickPriority(tasks) {
  const priority = await ask(OptionSheet, {
    title: 'Change priority',
    subtitle: nameOf(tasks),
    options: PRIORITY_OPTIONS,
    current: sharedValue(tasks, 'priority'),
  });
  if (!priority) return null;
  return {
    message: `Priority set to ${PRIORITY_LABELS[priority]}`,
    valuesFor: () => ({ priority }),
  };
}

async function pickDue(tasks) {
  const dueOf = await ask(DueSheet, { tasks, subtitle: nameOf(tasks) });
  if (!dueOf) return null;

  const when = (tasks.length === 1 ? momentText : dayText)(dueOf(tasks[0]));
  const late = tasks.filter((task) => dueOf(task) < Date.now());
  const warning = {
    title: 'That time has passed',
    text: `${tasks.length === 1 ? 'This task' : `${late.length} of these tasks`} would be due in the past: ${when}.`,
    yes: 'Set anyway',
    no: 'Cancel',
    kind: 'primary',
  };
  if (late.length > 0 && !(await askToConfirm(warning))) return null;
  return {
    message: `Due date set to ${when}`,
    valuesFor: (task) => ({ dueAt: dueOf(task).toISOString() }),
  };
}

async function pickAssignee(tasks) {
  const currentId = sharedValue(tasks, 'assigneeId');
  const person = await ask(AssigneeSheet, { subtitle: nameOf(tasks), currentId });
  if (!person || person.id === currentId) return null;

  const needsReopening = tasks.length === 1 && mustReopenToReassign(tasks[0]);
  if (needsReopening && !(await reopenToReassign(tasks[0]))) return null;
  return {
    message: `Reassigned to ${person.name}`,
    valuesFor: () => ({ assigneeId: person.id, assigneeName: person.name, assigneeActive: true }),
  };
}

const PICKERS = { priority: pickPriority, dueAt: pickDue, assigneeId: pickAssignee };

/** Asks for a new value of `field`: `{ message, valuesFor(task) }`, or null if none was chosen. */
export const pickChange = (tasks, field) => PICKERS[field](tasks);
