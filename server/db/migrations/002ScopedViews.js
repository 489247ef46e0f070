import { runStatements } from './runStatements.js';

// Request code reads and writes these views, never the `all_` tables. Everything derives from
// `actor`, which has no row when nobody is signed in or the person is disabled.
const ACTOR = `create view actor as select id, role from all_users where id = actor_id() and active`;

const ME = `(select id from actor)`;
const ME_AS_MANAGER = `(select id from actor where role = 'manager')`;
const IS_ADMIN = `(select role = 'admin' from actor)`;

export const taskInScope = (row) =>
  `${IS_ADMIN} or ${row}."managerId" = ${ME_AS_MANAGER} or ${row}."assigneeId" = ${ME}`;

const seesTask = (row) => `exists (select 1 from tasks where tasks.id = ${row}."taskId")`;

// `allows(row)` is the condition for reading a row, and for the row that a write leaves behind.
const WRITABLE_VIEWS = [
  {
    name: 'administered_organization',
    table: 'all_organizations',
    allows: () => IS_ADMIN,
  },
  {
    name: 'users',
    table: 'all_users',
    allows: (row) => `${IS_ADMIN} or ${row}.id = ${ME} or ${row}."supervisorId" = ${ME_AS_MANAGER}`,
  },
  {
    name: 'tasks',
    table: 'all_tasks',
    allows: taskInScope,
  },
  {
    name: 'task_events',
    table: 'all_task_events',
    allows: seesTask,
  },
  {
    name: 'sent_notifications',
    table: 'all_notifications',
    allows: (row) => `${row}."senderId" = ${ME} and ${seesTask(row)}`,
  },
  {
    name: 'devices',
    table: 'all_devices',
    primaryKey: ['userId', 'platform'],
    allows: (row) => `${row}."userId" = ${ME}`,
  },
];

// Neither engine writes through a view that joins.
const READ_ONLY_VIEWS = [
  `create view organization as select org.* from all_organizations org, actor`,
  `create view notifications as
    select notice.* from all_notifications notice join actor on actor.id = notice."userId"
    where notice.type = 'unassigned' or ${seesTask('notice')}`,
  // What it takes to name or notify a colleague, with no address.
  `create view directory as
    select person.id, name, "foldedName", person.role, active, "notificationsEnabled"
    from all_users person, actor`,
  // Tells a task that is out of scope from one that is gone.
  `create view task_ids as select task.id from all_tasks task, actor`,
  // Recognizes a repeated write even after its task has left the actor's scope.
  `create view applied_requests as
    select event."requestId", event."taskId", event.type, event.at
    from all_task_events event join actor on actor.id = event."actorId"`,
];

// Grows whenever something changes that a task shows of the people in it.
const directoryVersion = ({ afterEachRow }) => [
  `create table all_directory_version (version bigint not null)`,
  `insert into all_directory_version values (0)`,
  ...afterEachRow({
    name: 'directory_changed',
    table: 'all_users',
    operation: 'update',
    when: `(old.name, old.active) <> (new.name, new.active)`,
    statements: [`update all_directory_version set version = version + 1`],
  }),
  `create view directory_version as select version from all_directory_version, actor`,
];

export async function createScopedViews(db, ddl) {
  const tables = await db.introspection.getTables();
  const columnsOf = (table) =>
    tables.find(({ name }) => name === table).columns.map(({ name }) => name);
  const writableViews = WRITABLE_VIEWS.flatMap((view) =>
    ddl.writableView({ primaryKey: ['id'], columns: columnsOf(view.table), ...view })
  );
  await runStatements(db, [
    ...ddl.functions,
    ACTOR,
    ...writableViews,
    ...READ_ONLY_VIEWS,
    ...directoryVersion(ddl),
  ]);
}
