import { changesSince } from './events';

/** Why a write failed and, after a conflict, who changed what. */
export const explainRefusal = ({ message, task, staleVersion }) => ({
  message,
  detail: task ? changesSince(task.events, staleVersion) : '',
});

export const refusalText = ({ message, detail }) => `${message} ${detail}`.trim();
