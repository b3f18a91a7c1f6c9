import type { SqlValue } from '../adapters/sql';
import type { SqlExecutor } from '../database/database';
import type { RecordType } from '../domain/records/record';
import {
  listBigrams,
  listTranspositions,
  selectSimilarTerms,
  type SearchTerm,
} from '../domain/search/similarTerms';

/** A boolean SQL expression over `records`, with the values of its placeholders. */
export interface SqlCondition {
  expression: string;
  parameters: readonly SqlValue[];
}

/** fuse.js scores only this many terms, so its cost does not grow with the vocabulary. */
const SHORTLIST_LENGTH = 50;
const PREFIX_TERM_QUERY =
  'SELECT id FROM search_terms WHERE type = ? AND term >= ? AND term < ?';

async function findSimilarTermIds(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<number[]> {
  const bigrams = listBigrams(word);
  if (bigrams.length === 0) {
    return [];
  }
  const shortlist = await sql.execute<SearchTerm>(
    `SELECT id, term FROM (
      SELECT term_id FROM term_bigrams
      WHERE type = ? AND bigram IN (SELECT value FROM json_each(?))
      GROUP BY term_id ORDER BY count(*) DESC, abs(term_length - ?) LIMIT ?
    ) JOIN search_terms ON id = term_id
    UNION
    SELECT id, term FROM search_terms WHERE type = ? AND term IN (SELECT value FROM json_each(?))`,
    [
      type,
      JSON.stringify(bigrams),
      word.length,
      SHORTLIST_LENGTH,
      type,
      JSON.stringify(listTranspositions(word)),
    ],
  );
  return selectSimilarTerms(word, shortlist).map(({ id }) => id);
}

/** Matches records that have a term starting with word or, when none has, a similar term. */
export async function createWordCondition(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<SqlCondition> {
  const prefixParameters = [type, word, `${word}\uFFFF`];
  const [prefixMatch] = await sql.execute(
    `${PREFIX_TERM_QUERY} LIMIT 1`,
    prefixParameters,
  );
  const termQuery = prefixMatch
    ? PREFIX_TERM_QUERY
    : 'SELECT value FROM json_each(?)';
  return {
    expression: `row_id IN (SELECT record_row_id FROM record_terms WHERE term_id IN (${termQuery}))`,
    parameters: prefixMatch
      ? prefixParameters
      : [JSON.stringify(await findSimilarTermIds(sql, type, word))],
  };
}
