import { isSameDay } from 'date-fns/isSameDay';
import { subDays } from 'date-fns/subDays';
import { isOpen, isOverdue } from './tasks.js';

export const RECENTLY_CLOSED_DAYS = 14;

// A cancelled task cannot be edited, so its last update is its cancellation.
const closedAt = (task) => new Date(task.completedAt ?? task.updatedAt);

function groupOf(task, now) {
  if (!isOpen(task)) return closedAt(task) >= subDays(now, RECENTLY_CLOSED_DAYS) ? 'done' : null;
  if (isOverdue(task, now)) return 'overdue';
  return isSameDay(task.dueAt, now) ? 'today' : 'upcoming';
}

/** The groups of My tasks, in the device's time zone: soonest due first, latest closed first. */
export function groupByDue(tasks, now) {
  const groups = { overdue: [], today: [], upcoming: [], done: [] };
  for (const task of [...tasks].sort((a, b) => new Date(a.dueAt) - new Date(b.dueAt))) {
    groups[groupOf(task, now)]?.push(task);
  }
  groups.done.sort((a, b) => closedAt(b) - closedAt(a));
  return groups;
}
