// Times in rules/ may be ISO strings (the app) or epoch milliseconds (the server).

export const OPEN_STATUSES = ['todo', 'in_progress', 'blocked', 'submitted'];
export const CLOSED_STATUSES = ['done', 'cancelled'];
export const STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];

export const STATUS_LABELS = {
  todo: 'To do',
  in_progress: 'In progress',
  blocked: 'Blocked',
  submitted: 'Submitted',
  done: 'Done',
  cancelled: 'Cancelled',
};

/** Most pressing first, which is the order of the priority sort. */
export const PRIORITIES = ['urgent', 'high', 'normal', 'low'];
export const PRIORITY_LABELS = { urgent: 'Urgent', high: 'High', normal: 'Normal', low: 'Low' };

export const SORTS = ['due', 'priority', 'submitted'];

/** The fields that a reviewer edits, with their names in a sentence. */
export const FIELD_LABELS = {
  title: 'title',
  instructions: 'instructions',
  priority: 'priority',
  dueAt: 'due date',
  assigneeId: 'assignee',
};

export const COMPLETION_WINDOW_DAYS = 30;

export const isOpen = (task) => OPEN_STATUSES.includes(task.status);

export const isOverdue = (task, now) => isOpen(task) && new Date(task.dueAt) < now;

/** Open work that nobody can do until it is reassigned. */
export const isStranded = (task) => isOpen(task) && !task.assigneeActive;

/** From 0 to 1, or null when nothing was completed or missed. */
export const completionRate = ({ completed, missed }) =>
  completed + missed === 0 ? null : completed / (completed + missed);
