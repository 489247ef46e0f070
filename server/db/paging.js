import { sql } from 'kysely';
import * as z from 'zod';
import { refusedField } from '../errors.js';

/** One column of an order. `schema` checks its value when that comes back in a cursor. */
export const sortKey = (column, schema) => ({
  expression: sql.ref(column),
  valueIn: (row) => row[column.split('.').at(-1)],
  schema,
});

const encodeCursor = (order, row) =>
  Buffer.from(JSON.stringify(order.map((key) => key.valueIn(row)))).toString('base64url');

function decodeCursor(order, cursor) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.tuple(order.map((key) => key.schema)).parse(values);
  } catch {
    throw refusedField('invalid', 'cursor', 'Use the nextCursor of this same list.');
  }
}

const expressionsOf = (order) => sql.join(order.map((key) => key.expression));

export const inOrder = (query, order) => query.orderBy(expressionsOf(order));

/**
 * Narrows `query` to the page after `cursor`, and one row more to tell whether another follows.
 * A cursor holds a position in `order`, whose last key is unique, so a deep page costs the same as
 * the first and rows that come or go never shift it.
 */
export function onePage(query, order, { cursor, limit }) {
  const rest = cursor
    ? query.where(sql`(${expressionsOf(order)}) > (${sql.join(decodeCursor(order, cursor))})`)
    : query;
  // SQLite plans a statement anew each time that its limit is bound.
  return inOrder(rest, order).limit(sql.lit(limit + 1));
}

/** The answer for rows that were selected with `onePage`. */
export function toPage(rows, order, { limit }) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(order, items.at(-1)) : null };
}
