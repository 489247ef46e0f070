import { sql } from 'kysely';
import { foldText } from '../../rules/text.js';
import { peopleConditions } from './filters.js';

// With more matches than this, reading the tasks in order fills a page sooner.
const MOST_CANDIDATES = 500;
// Each takes time to look up, and a few already rule out nearly every title.
const MOST_TRIGRAMS = 4;

/** A query for the title index: the starts of the words in `typed`, then their ends. */
function trigramsOf(typed) {
  const text = foldText(typed);
  // Short words are a last resort, because nearly every title has "the" or "and".
  const words = (text.match(/\S{4,}/gu) ?? text.match(/\S{3}/gu) ?? []).map((word) => [...word]);
  return [...words.map((word) => word.slice(0, 3)), ...words.map((word) => word.slice(-3))]
    .slice(0, MOST_TRIGRAMS)
    .map((letters) => `"${letters.join('').replaceAll('"', '""')}"`)
    .join(' ');
}

/**
 * Adds `candidateIds` to the filters of a search through the whole organization, if the title index
 * leaves only a few. That saves reading the other tasks, and never changes the result.
 */
export async function narrowSearch(context, filters) {
  const trigrams = filters.q && trigramsOf(filters.q);
  if (!trigrams || peopleConditions(context, filters).some(Boolean)) return filters;

  const { rows } = await sql`
    select "taskId" from indexed_titles where trigrams = ${trigrams}
    union all select "taskId" from unindexed_titles
    limit ${sql.lit(MOST_CANDIDATES + 1)}
  `.execute(context.db);
  if (rows.length > MOST_CANDIDATES) return filters;
  return { ...filters, candidateIds: rows.map(({ taskId }) => taskId) };
}
