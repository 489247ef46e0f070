import { taskIndexes } from './001TaskIndexes.js';
import { runStatements } from './runStatements.js';

// Times are epoch milliseconds. Columns carry the API's field names, so rows need no mapping.

const people = ({ key }) => [
  `create table all_organizations (
    id ${key} not null primary key,
    name text not null,
    "createdAt" bigint not null,
    "managerCanDeleteTasks" boolean not null default true,
    "managerCanCreateEmployees" boolean not null default true,
    "reminderLeadHours" integer not null default 24
  )`,
  `create table all_users (
    id ${key} not null primary key,
    "orgId" ${key} not null references all_organizations (id),
    email text not null unique,
    name text not null,
    "foldedName" ${key} not null,
    role text not null check (role in ('admin', 'manager', 'employee')),
    "supervisorId" ${key} references all_users (id) deferrable initially deferred,
    "jobTitle" text,
    "phoneExtension" text,
    active boolean not null,
    "disabledByAdmin" boolean not null,
    "notificationsEnabled" boolean not null,
    "invitedAt" bigint not null,
    "lastSeenAt" bigint
  )`,
  `create index users_by_name on all_users ("foldedName", id)`,
];

const signIn = ({ key, serialPrimaryKey }) => [
  `create table all_passwords (
    "userId" ${key} not null primary key references all_users (id),
    hash text not null
  )`,
  `create table all_sessions (
    "tokenHash" ${key} not null primary key,
    "userId" ${key} not null references all_users (id),
    "signedInAt" bigint not null,
    "lastUsedAt" bigint not null
  )`,
  `create index sessions_by_user on all_sessions ("userId")`,
  `create table all_sign_in_codes (
    "userId" ${key} not null references all_users (id),
    delivery text not null check (delivery in ('mailed', 'printed')),
    hash text not null,
    "expiresAt" bigint not null,
    "wrongTries" integer not null,
    primary key ("userId", delivery)
  )`,
  `create table all_setup_codes (hash ${key} not null primary key)`,
  `create table all_attempts (
    id ${serialPrimaryKey},
    kind text not null check (kind in ('sign_in', 'code_request')),
    email text not null,
    ip text not null,
    at bigint not null
  )`,
  `create index attempts_by_email on all_attempts (email, kind)`,
  `create index attempts_by_time on all_attempts (at)`,
];

const tasks = ({ key, serialPrimaryKey }) => [
  `create table all_tasks (
    id ${key} not null primary key,
    "orgId" ${key} not null references all_organizations (id),
    "assigneeId" ${key} not null references all_users (id),
    "managerId" ${key} not null references all_users (id),
    "createdBy" ${key} not null references all_users (id),
    status ${key} not null
      check (status in ('todo', 'in_progress', 'blocked', 'submitted', 'done', 'cancelled')),
    priority text not null check (priority in ('urgent', 'high', 'normal', 'low')),
    "priorityRank" integer not null,
    progress integer not null check (progress between 0 and 100),
    "dueAt" bigint not null,
    "createdAt" bigint not null,
    "updatedAt" bigint not null,
    "submittedAt" bigint,
    "submissionRank" bigint not null,
    "completedAt" bigint,
    "reminderSent" boolean not null,
    title text not null,
    "foldedTitle" text not null,
    "reopenReason" text,
    instructions text not null,
    check ((status = 'done') = ("completedAt" is not null))
  )`,
  `create table all_task_events (
    id ${serialPrimaryKey},
    "taskId" ${key} not null references all_tasks (id) on delete cascade,
    "actorId" ${key} not null references all_users (id),
    type text not null
      check (type in ('created', 'edited', 'status', 'progress', 'comment', 'reassigned')),
    at bigint not null,
    "requestId" text,
    field text,
    "fromValue" text,
    "toValue" text,
    text text
  )`,
  `create index events_by_task on all_task_events ("taskId", id)`,
  `create index events_by_request on all_task_events ("actorId", "requestId")
    where "requestId" is not null`,
  `create index reopenings_by_actor on all_task_events ("actorId", id)
    where type = 'status' and "toValue" = 'in_progress' and "fromValue" in ('submitted', 'done')`,
];

const notifications = ({ key, serialPrimaryKey }) => [
  `create table all_notifications (
    id ${serialPrimaryKey},
    "userId" ${key} not null references all_users (id),
    "senderId" ${key} references all_users (id),
    "taskId" ${key} not null references all_tasks (id) on delete cascade,
    type text not null,
    title text not null,
    body text not null,
    at bigint not null
  )`,
  `create index notifications_by_user on all_notifications ("userId", id)`,
  `create index notifications_by_task on all_notifications ("taskId")`,
  `create table all_devices (
    "userId" ${key} not null references all_users (id),
    platform text not null,
    "pushInterest" text not null,
    "updatedAt" bigint not null,
    primary key ("userId", platform)
  )`,
];

export const createTables = (db, ddl) =>
  runStatements(
    db,
    [people, signIn, tasks, taskIndexes, notifications].flatMap((part) => part(ddl))
  );
