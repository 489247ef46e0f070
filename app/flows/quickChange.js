import { createStore } from 'zustand';
import { BatchProgressSheet, BatchResultSheet } from '../components/tasks/BatchSheets';
import { ask } from '../store/dialogs';
import { changeFields } from '../store/fieldEdits';
import { useNetwork } from '../store/network';
import { showFailure, showProblem } from '../store/notices';
import { currentUser } from '../store/profile';
import { shownTask, shownTasks } from '../store/shownTask';
import { offerUndo, withdrawUndo } from '../store/undo';
import { nameOf, pickChange } from './pickChange';

// A step is `{ task, field, values }`. Besides the field, `values` holds what shows with it.

const send = ({ task, field, values }) => changeFields(task, { [field]: values[field] }, values);

const reverse = (step) => ({
  ...step,
  values: Object.fromEntries(Object.keys(step.values).map((name) => [name, step.task[name]])),
});

async function runOne(step) {
  try {
    await send(step);
    return [];
  } catch (error) {
    const retry = () => runOne({ ...step, task: shownTask(step.task.id) ?? step.task });
    showFailure(error, retry, step.task.title);
    return [step.task.id];
  }
}

async function runMany(steps) {
  const total = steps.length;
  const progress = createStore(() => 0);
  const failures = [];
  ask(BatchProgressSheet, { progress, total });
  for (const [index, step] of steps.entries()) {
    try {
      await send(step);
    } catch (error) {
      if (!currentUser().id) return steps.map(({ task }) => task.id);
      // Once the server is out of reach, the rest would each wait to fail in the same way.
      const failed = error.isTemporary ? steps.slice(index) : [step];
      failures.push(...failed.map(({ task }) => ({ task, error })));
      if (error.isTemporary) break;
    }
    progress.setState(index + 1);
  }
  if (failures.length > 0) await ask(BatchResultSheet, { total, failures });
  return failures.map(({ task }) => task.id);
}

const run = (steps) => (steps.length === 1 ? runOne(steps[0]) : runMany(steps));

function offerToReverse(steps, message) {
  const id = Symbol(message);
  const subject = nameOf(steps.map(({ task }) => task));
  offerUndo({ id, message, subject, onUndo: () => run(steps.map(reverse)) });
  return id;
}

/**
 * Asks for a new priority, due date or assignee and gives it to these tasks, with Undo. Resolves
 * with the ids that could not be changed, or with null if nothing was chosen.
 */
export async function quickChange(ids, field) {
  if (!useNetwork.getState().online) {
    showProblem({ message: "You're offline", detail: 'Changing a task needs a connection.' });
    return null;
  }
  const tasks = shownTasks(ids);
  const change = tasks.length > 0 && (await pickChange(tasks, field));
  if (!change) return null;

  const steps = tasks
    .map((task) => ({ task, field, values: change.valuesFor(task) }))
    .filter(({ task, values }) => values[field] !== task[field]);
  if (steps.length === 0) return [];

  if (steps.length === 1) {
    const offer = offerToReverse(steps, change.message);
    const failedIds = await runOne(steps[0]);
    if (failedIds.length > 0) withdrawUndo(offer);
    return failedIds;
  }

  const failedIds = await runMany(steps);
  const applied = steps.filter(({ task }) => !failedIds.includes(task.id));
  if (applied.length > 0) offerToReverse(applied, change.message);
  return failedIds;
}
