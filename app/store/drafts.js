import { createAccountStore } from './accountStore';

/** Notes, reasons, comments and editor contents that were typed but not sent. */
export const useDrafts = createAccountStore({});

const keyOf = (taskId, action) => `${taskId}/${action}`;

export const useDraft = (taskId, action) =>
  useDrafts((drafts) => drafts[keyOf(taskId, action)] ?? '');

export const recallDraft = (taskId, action) => useDrafts.getState()[keyOf(taskId, action)];

export function saveDraft(taskId, action, text) {
  const key = keyOf(taskId, action);
  useDrafts.setState(
    ({ [key]: replaced, ...rest }) => (text ? { ...rest, [key]: text } : rest),
    true
  );
}

/** Puts back text that could not be sent, unless something newer was typed since. */
export function restoreDraft(taskId, action, text) {
  if (!recallDraft(taskId, action)) saveDraft(taskId, action, text);
}
