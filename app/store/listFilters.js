import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import isEqual from 'fast-deep-equal';
import { OPEN_STATUSES } from '../../rules/tasks.js';
import { createAccountStore } from './accountStore';

const ANY_STATE = { status: [], overdue: false, completedFrom: null };

const NO_NARROWING = {
  priority: [],
  assignee: null,
  team: null,
  mine: false,
  assigneeInactive: false,
  due: null,
};

/** The pills above the Task list. Each is a preset of the filters on a task's state. */
export const VIEWS = {
  open: { ...ANY_STATE, status: OPEN_STATUSES },
  submitted: { ...ANY_STATE, status: ['submitted'] },
  overdue: { ...ANY_STATE, overdue: true },
  blocked: { ...ANY_STATE, status: ['blocked'] },
};

const DEFAULTS = { ...VIEWS.open, ...NO_NARROWING, search: '', sort: 'due' };

export const useListFilters = createAccountStore(DEFAULTS);

export const setFilters = (changes) => useListFilters.setState(changes);

export const clearFilters = () => setFilters({ ...VIEWS.open, ...NO_NARROWING });

/** Drops every other filter, so that the list matches the figure that was tapped. */
export const showOnly = (filters) => setFilters({ ...DEFAULTS, ...ANY_STATE, ...filters });

/** The name of the pill that `filters` match, if any. */
export const viewOf = ({ status, overdue, completedFrom }) =>
  Object.keys(VIEWS).find((name) => isEqual(VIEWS[name], { status, overdue, completedFrom }));

/** A due filter names its `first` and `last` day, or reaches `daysAhead` of whichever day it is. */
const dueRange = ({ first, last, daysAhead }, today) => ({
  dueFrom: startOfDay(first ?? today).toISOString(),
  dueTo: endOfDay(last ?? addDays(today, daysAhead)).toISOString(),
});

/** `filters` as the query of GET /tasks. */
export function paramsOf(filters, me, today) {
  const params = {
    status: filters.status.join(),
    overdue: filters.overdue,
    completedFrom: filters.completedFrom,
    priority: filters.priority.join(),
    team: !filters.mine,
    assigneeId: filters.mine ? me.id : filters.assignee?.id,
    managerId: filters.team?.id,
    assigneeInactive: filters.assigneeInactive,
    ...(filters.due && dueRange(filters.due, today)),
    q: filters.search.trim(),
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}
