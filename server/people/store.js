import { sql } from 'kysely';
import { id, verbatim } from '../../rules/schemas/fields.js';
import { foldText } from '../../rules/text.js';
import { allOf, contains } from '../db/conditions.js';
import { onePage, toPage } from '../db/paging.js';
import { finder } from '../db/precompiled.js';
import { forbidden, notFound } from '../errors.js';
import { newId } from '../records.js';

const BY_NAME = { foldedName: verbatim({ max: Infinity }), id: id() };

/** The name of the person whose id is in `column`, in or out of the actor's scope. */
export const nameOf = (column) =>
  sql`(select name from directory where directory.id = ${sql.ref(column)})`;

const selectPeople = (db) =>
  db.selectFrom('users').selectAll().select(nameOf('users.supervisorId').as('supervisorName'));

export const withFoldedName = (fields) =>
  'name' in fields ? { ...fields, foldedName: foldText(fields.name) } : fields;

export const newPersonRow = (fields, now) => ({
  id: newId(),
  active: true,
  disabledByAdmin: false,
  notificationsEnabled: true,
  invitedAt: now,
  lastSeenAt: null,
  ...withFoldedName(fields),
});

/** A person in the actor's scope, or undefined. */
export const findPerson = finder((personId, db) => selectPeople(db).where('id', '=', personId));

/** The little that anyone may know of a colleague, or undefined. */
export const findColleague = finder((personId, db) =>
  db.selectFrom('directory').selectAll().where('id', '=', personId)
);

export async function requirePerson(db, personId) {
  const person = await findPerson(db, personId);
  if (person) return person;
  throw (await findColleague(db, personId)) ? forbidden() : notFound('There is no such person.');
}

export const findReports = (db, supervisorId) =>
  db.selectFrom('users').select('id').where('supervisorId', '=', supervisorId).execute();

/** The longest-serving active Admin apart from this person, or undefined. */
export const findOtherAdmin = (db, personId) =>
  db
    .selectFrom('users')
    .select('id')
    .where(sql`role = 'admin' and active and id <> ${personId}`)
    .orderBy('invitedAt')
    .executeTakeFirst();

export async function listPeople({ db }, { q, role, active, ...page }) {
  const matching = selectPeople(db).where(
    allOf(
      q && sql`(${contains('foldedName', q)} or ${contains('email', q)})`,
      role && sql`role = ${role}`,
      active !== undefined && sql`active = ${active}`
    )
  );
  return toPage(await onePage(matching, BY_NAME, page).execute(), BY_NAME, page);
}

export const insertPerson = (db, row) => db.insertInto('users').values(row).execute();

export const savePerson = (db, personId, changes) =>
  db.updateTable('users').set(withFoldedName(changes)).where('id', '=', personId).execute();

export const moveReports = (db, fromId, toId) =>
  db.updateTable('users').set({ supervisorId: toId }).where('supervisorId', '=', fromId).execute();
