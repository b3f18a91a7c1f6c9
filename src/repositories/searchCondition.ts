import type { SqlValue } from '../adapters/sql';
import type { SqlExecutor } from '../database/database';
import type { RecordType } from '../domain/records/record';
import { splitIntoTerms } from '../domain/search/searchTerms';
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
/** Bounds the size of the SQL expression when a whole paragraph is pasted into search. */
const MAX_WORD_COUNT = 12;
/** Up to this many matches, reading their dates costs less than a scan of the time index. */
const RARE_MATCH_COUNT = 150;
/** From this many matches, the newest records fill a page sooner than the index lists them all. */
const COMMON_MATCH_COUNT = 1500;

interface WordMatch {
  /** Tests the `terms` column of one record. */
  rowCondition: SqlCondition;
  /** Selects the row ids of the same records from the inverted index. */
  indexQuery: SqlCondition;
  /** At most COMMON_MATCH_COUNT. */
  matchCount: number;
}

async function findSimilarTerms(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<string[]> {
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
  return selectSimilarTerms(word, shortlist).map(({ term }) => term);
}

/** termCondition selects rows of search_terms, and substrings find the same terms in a JSON array. */
async function loadWordMatch(
  sql: SqlExecutor,
  termCondition: SqlCondition,
  substrings: readonly string[],
): Promise<WordMatch> {
  const indexQuery = {
    ...termCondition,
    expression: `SELECT record_row_id FROM search_terms CROSS JOIN record_terms ON term_id = id
      WHERE ${termCondition.expression}`,
  };
  const [row] = await sql.execute<{ match_count: number }>(
    `SELECT count(*) AS match_count FROM (${indexQuery.expression} LIMIT ${COMMON_MATCH_COUNT})`,
    indexQuery.parameters,
  );
  return {
    indexQuery,
    matchCount: row?.match_count ?? 0,
    rowCondition: {
      expression: `(${substrings.map(() => 'instr(terms, ?)').join(' OR ') || 'false'})`,
      parameters: substrings,
    },
  };
}

/** Matches the terms that start with word or, when there is none, similar terms. */
async function matchWord(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<WordMatch> {
  // A term holds no character that JSON escapes.
  const prefixMatch = await loadWordMatch(
    sql,
    {
      expression: 'type = ? AND term >= ? AND term < ?',
      parameters: [type, word, `${word}\uFFFF`],
    },
    [`"${word}`],
  );
  if (prefixMatch.matchCount > 0) {
    return prefixMatch;
  }
  const terms = await findSimilarTerms(sql, type, word);
  return loadWordMatch(
    sql,
    {
      expression: 'type = ? AND term IN (SELECT value FROM json_each(?))',
      parameters: [type, JSON.stringify(terms)],
    },
    terms.map(term => `"${term}"`),
  );
}

function createRowIdCondition({ indexQuery }: WordMatch): SqlCondition {
  // The unary plus keeps SQLite from seeking each row id, so it reads in time order.
  return { ...indexQuery, expression: `+row_id IN (${indexQuery.expression})` };
}

function createDateCondition({ indexQuery }: WordMatch): SqlCondition {
  return {
    ...indexQuery,
    expression: `local_date IN (SELECT local_date FROM records WHERE row_id IN (${indexQuery.expression}))`,
  };
}

/** Returns conditions that change no result, but let SQLite skip records without reading them. */
function listIndexConditions(matches: readonly WordMatch[]): SqlCondition[] {
  const [rarest, nextRarest] = [...matches].sort(
    (first, second) => first.matchCount - second.matchCount,
  );
  if (!rarest) {
    return [];
  }
  if (rarest.matchCount <= RARE_MATCH_COUNT) {
    return [createRowIdCondition(rarest), createDateCondition(rarest)];
  }
  if (rarest.matchCount < COMMON_MATCH_COUNT) {
    return [createRowIdCondition(rarest)];
  }
  // Two common words can have no record in common, and a scan would then read every record.
  return nextRarest ? [rarest, nextRarest].map(createRowIdCondition) : [];
}

/** Returns the conditions for the records of type that match every word of searchText. */
export async function listSearchConditions(
  sql: SqlExecutor,
  type: RecordType,
  searchText: string,
): Promise<SqlCondition[]> {
  const matches = [];
  for (const word of splitIntoTerms(searchText).slice(0, MAX_WORD_COUNT)) {
    matches.push(await matchWord(sql, type, word));
  }
  return [
    ...listIndexConditions(matches),
    ...matches.map(({ rowCondition }) => rowCondition),
  ];
}
