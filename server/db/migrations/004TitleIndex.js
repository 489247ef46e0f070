import { runStatements } from './runStatements.js';

// An index of each title's trigrams, so that an Admin's search need not read every title. Every task
// is in the view `indexed_titles`, which is searched by `trigrams = query`, or in `unindexed_titles`.
// Only the triggers below write to it, and a copy of the database rebuilds it from the tasks.

// A title costs a tenth as much to index in a batch as on its own.
const BATCH = 64;

const FOR_ADMIN = `(select role = 'admin' from actor)`;

const ADD_TITLE = `insert into all_titles ("taskId") values (new.id)`;

const withFts5 = ({ afterEachRow }) => [
  // A task's own rowid will not do as its number, because a VACUUM may change that.
  `create table all_titles (
    number integer primary key autoincrement,
    "taskId" text not null unique references all_tasks (id) on delete cascade
  )`,
  `create virtual table all_title_trigrams using fts5 (
    title, tokenize = 'trigram case_sensitive 1', detail = none, content = '', contentless_delete = 1
  )`,
  ...[
    { name: 'title_added', table: 'all_tasks', operation: 'insert', statements: [ADD_TITLE] },
    {
      name: 'title_changed',
      table: 'all_tasks',
      operation: 'update',
      when: `old."foldedTitle" <> new."foldedTitle"`,
      statements: [`delete from all_titles where "taskId" = old.id`, ADD_TITLE],
    },
    {
      name: 'title_removed',
      table: 'all_titles',
      operation: 'delete',
      statements: [`delete from all_title_trigrams where rowid = old.number`],
    },
    {
      name: 'title_batch_filled',
      table: 'all_titles',
      operation: 'insert',
      when: `new.number % ${BATCH} = 0`,
      statements: [
        `insert into all_title_trigrams (rowid, title)
          select number, "foldedTitle" from all_titles cross join all_tasks on id = "taskId"
          where number > new.number - ${BATCH}`,
      ],
    },
  ].flatMap((trigger) => afterEachRow({ when: 'true', ...trigger })),
  `insert into all_titles ("taskId") select id from all_tasks order by rowid`,
  `create view indexed_titles as
    select "taskId", all_title_trigrams as trigrams
    from all_title_trigrams cross join all_titles on number = all_title_trigrams.rowid
    where ${FOR_ADMIN}`,
  `create view unindexed_titles as
    select "taskId" from all_titles
    where ${FOR_ADMIN} and number > (select max(number) from all_titles) / ${BATCH} * ${BATCH}`,
];

// PostgreSQL's trigram index is an extension, which not every host has or allows.
const WITHOUT_INDEX = [
  `create view indexed_titles as select id as "taskId", title as trigrams from all_tasks where false`,
  `create view unindexed_titles as select id as "taskId" from all_tasks where ${FOR_ADMIN}`,
];

export const createTitleIndex = (db, ddl) =>
  runStatements(db, ddl.hasFts5 ? withFts5(ddl) : WITHOUT_INDEX);
