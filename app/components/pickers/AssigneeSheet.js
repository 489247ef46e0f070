import { canAssignTo } from '../../../rules/taskAccess.js';
import { useQuery } from '../../hooks/useQuery';
import { useMe } from '../../store/profile';
import { dashboardQuery } from '../../store/resources';
import { PersonSheet } from './PersonSheet';

/** The people who may be given a task, each with the work that they already have. */
export function AssigneeSheet(props) {
  const me = useMe();
  const assignees = useQuery(dashboardQuery).data?.assignees;

  function workloadOf(person) {
    if (!assignees) return {};
    const { open = 0, overdue = 0 } = assignees.find(({ id }) => id === person.id) ?? {};
    return {
      detail: `${open} open · ${overdue} overdue`,
      detailTone: overdue > 0 ? 'red' : 'muted',
    };
  }

  return (
    <PersonSheet
      title="Assign to"
      qualify={(person) => canAssignTo(me, person)}
      describe={workloadOf}
      emptyText="Add an Employee under People first."
      {...props}
    />
  );
}
