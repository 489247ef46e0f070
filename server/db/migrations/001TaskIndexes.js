// A list is read as one run of tasks for each status, so every index has the status ahead of its
// order. Each key is given with the number of tasks, out of TASKS, that typically share it and the
// keys before it. That tells the planner which index narrows a list the most.

const TASKS = 100_000;
const STATUS = ['status', 20_000];
const BY_DUE = [
  ['"dueAt"', 2],
  ['id', 1],
];

const KEYS_BY_INDEX = {
  tasks_by_manager: [['"managerId"', 1000], ['status', 200], ...BY_DUE],
  tasks_by_assignee: [['"assigneeId"', 100], ['status', 20], ...BY_DUE],
  // A team's tasks are few enough to sort. The whole organization's need an index for each order.
  tasks_by_due: [STATUS, ...BY_DUE],
  tasks_by_priority: [STATUS, ['"priorityRank"', 5000], ...BY_DUE],
  tasks_by_submission: [STATUS, ['"submissionRank"', 2], ...BY_DUE],
  tasks_by_update: [STATUS, ['"updatedAt"', 1]],
};

// With these at the end of every index, filtering, sorting and counting stay off the table.
const LIST_COLUMNS = [
  '"foldedTitle"',
  'id',
  '"assigneeId"',
  '"managerId"',
  '"priorityRank"',
  '"dueAt"',
  '"updatedAt"',
  '"submissionRank"',
  '"completedAt"',
  '"reminderSent"',
];

export const taskIndexes = ({ assumeStatistics }) =>
  Object.entries(KEYS_BY_INDEX).flatMap(([index, keys]) => {
    const columns = new Set([...keys.map(([column]) => column), ...LIST_COLUMNS]);
    const rowCounts = [TASKS, ...keys.map(([, sharedBy]) => sharedBy)];
    return [
      `create index ${index} on all_tasks (${[...columns].join(', ')})`,
      ...assumeStatistics({ table: 'all_tasks', index, rowCounts }),
    ];
  });
