import { COMPLETION_WINDOW_DAYS, PRIORITY_LABELS, STATUS_LABELS } from '../../../rules/tasks.js';
import { viewOf, VIEWS } from '../../store/listFilters';

const listed = (values, labels) => values.map((value) => labels[value]).join(', ');

/** The filters that no pill shows, each with the change that takes it off. */
export function appliedFilters(filters) {
  const { status, overdue, completedFrom, priority, assignee, team, mine, assigneeInactive, due } =
    filters;
  const state = [
    listed(status, STATUS_LABELS) || 'Any status',
    overdue && 'overdue',
    completedFrom && `last ${COMPLETION_WINDOW_DAYS} days`,
  ];
  return [
    { title: !viewOf(filters) && state.filter(Boolean).join(' · '), off: VIEWS.open },
    { title: listed(priority, PRIORITY_LABELS), off: { priority: [] } },
    { title: assignee?.name, off: { assignee: null } },
    { title: team && `${team.name}'s team`, off: { team: null } },
    { title: mine && 'Mine', off: { mine: false } },
    { title: assigneeInactive && 'Assignee inactive', off: { assigneeInactive: false } },
    { title: due && `Due: ${due.title}`, off: { due: null } },
  ].filter(({ title }) => title);
}
