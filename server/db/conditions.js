import { sql } from 'kysely';
import { foldText } from '../../rules/text.js';

/** All of the conditions that are given; `false`, `''` and `undefined` are left out. */
export function allOf(...conditions) {
  const given = conditions.filter(Boolean);
  return given.length > 0 ? sql`(${sql.join(given, sql` and `)})` : sql`true`;
}

/** For constants only. They are written into the statement, where the planner can see them. */
export const isOneOf = (column, constants) =>
  sql`${sql.ref(column)} in (${sql.join(constants.map((constant) => sql.lit(constant)))})`;

export const isAmong = (column, values) =>
  values.length > 0 ? sql`${sql.ref(column)} in (${sql.join(values)})` : sql`false`;

/** Whether a column of folded text holds what someone typed, `%` and `_` included. */
export function contains(column, typed) {
  const escaped = foldText(typed).replace(/[!%_]/g, '!$&');
  // SQLite would plan the statement anew each time if the whole pattern were a parameter.
  return sql`${sql.ref(column)} like ('%' || ${escaped} || '%') escape '!'`;
}
