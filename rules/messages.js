/** Wording that the server sends and the app also shows on its own. */
export const MESSAGES = {
  disabled: 'Your account is disabled. Contact your admin.',
  forbidden: "You don't have access to this.",
  conflict: 'This task changed in the meantime. The newer version won.',
  assigneeRequired: 'Choose who does this task.',
  dueInPast: 'Choose a due time in the future.',
  reasonRequired: 'Say why you are reopening this task.',
};
