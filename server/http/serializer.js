import fastJson from 'fast-json-stringify';
import * as z from 'zod';

/** A function that turns the milliseconds in a value into dates, or null if `schema` has none. */
function compileDates(schema) {
  if (schema.format === 'date-time') return (time) => (time === null ? null : new Date(time));
  if (schema.items) {
    const convert = compileDates(schema.items);
    return convert && ((items) => items.map(convert));
  }
  const converters = Object.entries(schema.properties ?? {})
    .map(([name, property]) => [name, compileDates(property)])
    .filter(([, convert]) => convert);
  if (converters.length === 0) return null;
  return (record) => {
    const copy = { ...record };
    for (const [name, convert] of converters) copy[name] = convert(record[name]);
    return copy;
  };
}

function compile(schema) {
  // This dialect's `nullable`, unlike `anyOf`, needs no validation at run time. The empty
  // registry inlines named schemas.
  const jsonSchema = z.toJSONSchema(schema, { target: 'openapi-3.0', metadata: z.registry() });
  const stringify = fastJson(jsonSchema);
  const withDates = compileDates(jsonSchema);
  return withDates ? (answer) => stringify(withDates(answer)) : stringify;
}

// Routes share most of their schemas, and compiling them is the slowest part of a start.
const compiled = new WeakMap();

/**
 * The serializer for an answer's schema. Only the fields that it names are sent, and times, which
 * are epoch milliseconds everywhere inside the server, leave as ISO 8601.
 */
export function compileSerializer({ schema }) {
  if (!compiled.has(schema)) compiled.set(schema, compile(schema));
  return compiled.get(schema);
}

const COMMA = Buffer.from(',');

/** The JSON of a page whose items are already JSON, all as bytes. */
export function pageOfJson({ items, nextCursor }) {
  const parts = [Buffer.from('{"items":[')];
  for (const item of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(item);
  }
  parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(parts);
}
