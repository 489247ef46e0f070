import { FIELD_LABELS, PRIORITY_LABELS } from '../../rules/tasks.js';
import { moveBetween } from '../../rules/transitions.js';
import { fixedMomentText } from './dates';

const ACTION_PHRASES = {
  created: 'created this task',
  start: 'started work',
  block: 'reported being blocked',
  resume: 'resumed work',
  submit: 'submitted this for review',
  approve: 'approved this task',
  reopen: 'reopened this task',
  cancel: 'cancelled this task',
  comment: 'commented',
};

const VALUE_TEXT = {
  title: (title) => `“${title}”`,
  priority: (priority) => PRIORITY_LABELS[priority],
  dueAt: fixedMomentText,
};

/** What an event did: the name of its move if it changed the status, else its type. */
export const actionOf = (event) =>
  event.action ??
  (event.type === 'status' ? moveBetween(event.fromValue, event.toValue) : event.type);

/** A sentence without its subject: "changed priority from Normal to Urgent". */
export function phraseOf(event) {
  const { type, field, fromValue, toValue, fromName, toName } = event;
  if (type === 'progress') {
    return fromValue
      ? `moved progress from ${fromValue}% to ${toValue}%`
      : `set progress to ${toValue}%`;
  }
  if (type === 'reassigned') return `reassigned this from ${fromName} to ${toName}`;
  if (type !== 'edited') return ACTION_PHRASES[actionOf(event)];
  if (field === 'managerId') return `handed this over from ${fromName} to ${toName}`;
  if (field === 'instructions') return 'changed the instructions';
  const text = VALUE_TEXT[field];
  return `changed ${FIELD_LABELS[field]} from ${text(fromValue)} to ${text(toValue)}`;
}

/** Each run of progress changes by one person becomes a single change. */
export function foldProgress(events) {
  const folded = [];
  const isBareProgress = (event) => event?.type === 'progress' && !event.text && !event.unsent;
  for (const event of events) {
    const last = folded.at(-1);
    if (isBareProgress(last) && isBareProgress(event) && last.actorId === event.actorId) {
      folded[folded.length - 1] = {
        ...event,
        fromValue: last.fromValue,
        steps: (last.steps ?? 1) + 1,
      };
    } else {
      folded.push(event);
    }
  }
  return folded;
}

/** Who changed what after the version `updatedAt`, as sentences. */
export const changesSince = (events, updatedAt) =>
  foldProgress(events.filter((event) => event.type !== 'comment' && event.at > updatedAt))
    .map(
      (event) =>
        `${event.actorName} ${event.field === 'title' ? 'changed the title' : phraseOf(event)}.`
    )
    .join(' ');
