export const STATUS_LOOKS = {
  todo: { hue: 'grey', icon: 'circle' },
  in_progress: { hue: 'blue', icon: 'play-circle' },
  blocked: { hue: 'red', icon: 'slash' },
  submitted: { hue: 'purple', icon: 'inbox' },
  done: { hue: 'green', icon: 'check-circle' },
  cancelled: { hue: 'grey', icon: 'x-circle' },
};

export const PRIORITY_LOOKS = {
  urgent: { hue: 'red', icon: 'chevrons-up' },
  high: { hue: 'amber', icon: 'chevron-up' },
  normal: { hue: 'grey', icon: 'minus' },
  low: { hue: 'grey', icon: 'chevron-down' },
};

export const QUICK_FIELDS = [
  { field: 'priority', title: 'Priority', icon: 'flag' },
  { field: 'dueAt', title: 'Due', icon: 'calendar' },
  { field: 'assigneeId', title: 'Reassign', icon: 'users' },
];
