import { sql } from 'kysely';
import * as z from 'zod';
import { refusedField } from '../errors.js';

// An order is `{ column: schema }`, first key first, and its last column is unique. The schemas
// check the values that come back in a cursor. A cursor holds a position in the order, so a deep
// page costs the same as the first and rows that come or go never shift it.

const encodeCursor = (order, row) =>
  Buffer.from(JSON.stringify(Object.keys(order).map((column) => row[column]))).toString(
    'base64url'
  );

function decodeCursor(order, cursor) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(Object.values(order)).parse(values);
  } catch {
    throw refusedField('invalid', 'cursor', 'Use the nextCursor of this same list.');
  }
}

export const columnsOf = (order) =>
  sql.raw(
    Object.keys(order)
      .map((column) => `"${column}"`)
      .join()
  );

export const isAfterCursor = (order, { cursor }) =>
  cursor ? sql`(${columnsOf(order)}) > (${sql.join(decodeCursor(order, cursor))})` : sql`true`;

/**
 * One row more than the page, to tell whether another follows. It is written into the statement,
 * because SQLite plans anew each time that a limit is bound.
 */
export const rowLimit = ({ limit }) => sql.lit(limit + 1);

export const onePage = (query, order, page) =>
  query.where(isAfterCursor(order, page)).orderBy(columnsOf(order)).limit(rowLimit(page));

/** The answer for rows that were selected up to `rowLimit`. */
export function toPage(rows, order, { limit }) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(order, items.at(-1)) : null };
}
