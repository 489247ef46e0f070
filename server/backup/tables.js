import { withFoldedName } from '../people/store.js';
import { toColumns } from '../tasks/store.js';

/** How many rows are read or written at a time, which bounds the memory needed. */
export const BATCH_ROWS = 200;

const names = (text) => text.trim().split(/\s+/);

const table = (name, { key = 'id', columns, withDerived = (row) => row, numbered = false }) => ({
  name,
  baseTable: `all_${name}`,
  key: names(key),
  columns: names(columns),
  withDerived,
  numbered,
});

/**
 * What a backup holds, each table after those that it refers to. Whatever can be worked out from
 * these columns is left out, so that indexes and search can change without changing the format.
 * The database gives out the ids of a `numbered` table.
 */
export const TABLES = [
  table('organizations', {
    columns: 'id name createdAt managerCanDeleteTasks managerCanCreateEmployees reminderLeadHours',
  }),
  table('users', {
    columns: `id orgId email name role supervisorId jobTitle phoneExtension active disabledByAdmin
      notificationsEnabled invitedAt lastSeenAt`,
    withDerived: withFoldedName,
  }),
  table('passwords', { key: 'userId', columns: 'userId hash' }),
  table('sessions', { key: 'tokenHash', columns: 'tokenHash userId signedInAt lastUsedAt' }),
  table('devices', { key: 'userId platform', columns: 'userId platform pushInterest updatedAt' }),
  table('tasks', {
    columns: `id orgId assigneeId managerId createdBy status priority progress dueAt createdAt
      updatedAt submittedAt completedAt reminderSent title reopenReason instructions`,
    withDerived: toColumns,
  }),
  table('task_events', {
    columns: 'id taskId actorId type at requestId field fromValue toValue text',
    numbered: true,
  }),
  table('notifications', {
    columns: 'id userId senderId taskId type title body at',
    numbered: true,
  }),
];
