import { canDeleteTask } from '../../rules/taskAccess.js';
import { canMove } from '../../rules/transitions.js';
import { askToConfirm } from '../components/ui/ConfirmSheet';
import { Menu } from '../components/ui/Menu';
import { openNewTask } from '../navigation/destinations';
import { ask } from '../store/dialogs';
import { removeTask } from '../store/fieldEdits';
import { showFailure, showSuccess } from '../store/notices';
import { shownTask } from '../store/shownTask';
import { moveTask } from '../store/taskActions';

async function confirmCancel(task) {
  const isSure = await askToConfirm({
    title: 'Cancel this task?',
    text: `“${task.title}” will be closed for good. Its log is kept.`,
    yes: 'Cancel task',
    no: 'Keep task',
  });
  if (isSure) moveTask(task, 'cancel');
}

async function confirmDelete(task, onDeleted) {
  const isSure = await askToConfirm({
    title: 'Delete this task?',
    text: `“${task.title}” and its log will be removed for everyone. This cannot be undone.`,
    yes: 'Delete',
    no: 'Keep task',
  });
  if (!isSure) return;
  try {
    await removeTask(task);
    onDeleted();
    showSuccess('Task deleted');
  } catch (error) {
    showFailure(error, () => confirmDelete(shownTask(task.id) ?? task, onDeleted));
  }
}

/** The rare and risky actions of Task detail. */
export async function openTaskMenu({ me, org, task, onDeleted }) {
  const items = [
    { title: 'Copy as new task', icon: 'copy', run: () => openNewTask({ copyOf: task.id }) },
    canMove(me, task, 'cancel') && {
      title: 'Cancel task',
      icon: 'x-circle',
      tone: 'accent',
      run: () => confirmCancel(task),
    },
    canDeleteTask(me, task, org) && {
      title: 'Delete',
      icon: 'trash-2',
      tone: 'danger',
      run: () => confirmDelete(task, onDeleted),
    },
  ].filter(Boolean);
  const chosen = await ask(Menu, { title: 'More actions', items });
  chosen?.run();
}
