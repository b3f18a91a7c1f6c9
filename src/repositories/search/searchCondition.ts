import type { SqlValue } from '../../adapters/sql';
import type { SqlExecutor } from '../../database/database';
import type { RecordType } from '../../domain/records/record';
import { isSameScript } from '../../domain/search/phoneticKeys';
import { listCompounds, splitIntoWords } from '../../domain/search/words';
import { findApproximateTerms, findHomophones } from './termVariants';

/** A boolean SQL expression over `records`, with the values of its placeholders. */
export interface SqlCondition {
  expression: string;
  parameters: readonly SqlValue[];
}

const TERM_RECORDS_QUERY =
  'SELECT record_row_id FROM search_terms CROSS JOIN record_terms ON term_id = id WHERE type = ?';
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
  hasPrefixMatch: boolean;
}

/** Matches the terms that start with prefix, and the terms in variants. */
async function loadWordMatch(
  sql: SqlExecutor,
  type: RecordType,
  prefix: string,
  variants: readonly string[],
): Promise<WordMatch> {
  const prefixQuery = {
    expression: `${TERM_RECORDS_QUERY} AND term >= ? AND term < ?`,
    parameters: [type, prefix, `${prefix}\uFFFF`],
  };
  const indexQuery =
    variants.length === 0
      ? prefixQuery
      : {
          expression: `${prefixQuery.expression}
            UNION ALL ${TERM_RECORDS_QUERY} AND term IN (SELECT value FROM json_each(?))`,
          parameters: [
            ...prefixQuery.parameters,
            type,
            JSON.stringify(variants),
          ],
        };
  const [row] = await sql.execute<{ match_count: number; has_prefix: number }>(
    `SELECT count(*) AS match_count, EXISTS (${prefixQuery.expression}) AS has_prefix
    FROM (${indexQuery.expression} LIMIT ${COMMON_MATCH_COUNT})`,
    [...prefixQuery.parameters, ...indexQuery.parameters],
  );
  // A term holds no character that JSON escapes.
  const substrings = [...variants.map(term => `"${term}"`), `"${prefix}`];
  return {
    indexQuery,
    matchCount: row?.match_count ?? 0,
    hasPrefixMatch: Boolean(row?.has_prefix),
    rowCondition: {
      expression: `(${substrings.map(() => 'instr(terms, ?)').join(' OR ')})`,
      parameters: substrings,
    },
  };
}

async function matchWords(
  sql: SqlExecutor,
  type: RecordType,
  words: readonly string[],
): Promise<WordMatch[]> {
  const homophonesByWord = await findHomophones(
    sql,
    [type],
    [...words, ...listCompounds(words)],
  );
  const listHomophones = (word: string) => homophonesByWord.get(word) ?? [];
  const matches = [];
  for (const [index, word] of words.entries()) {
    const neighbourhood = words.slice(Math.max(index - 1, 0), index + 2);
    const compoundTerms = listCompounds(neighbourhood).flatMap(listHomophones);
    const loadMatch = (terms: readonly string[]) =>
      loadWordMatch(sql, type, word, [...terms, ...compoundTerms]);
    const homophones = listHomophones(word);
    // Within one script, a spelling that exists is a word of its own: વડ is not વાડ.
    let match = await loadMatch(
      homophones.filter(term => !isSameScript(term, word)),
    );
    if (!match.hasPrefixMatch) {
      match = await loadMatch(
        await findApproximateTerms(sql, type, word, homophones),
      );
    }
    matches.push(match);
  }
  return matches;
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
  const words = splitIntoWords(searchText).slice(0, MAX_WORD_COUNT);
  const matches = words.length > 0 ? await matchWords(sql, type, words) : [];
  return [
    ...listIndexConditions(matches),
    ...matches.map(({ rowCondition }) => rowCondition),
  ];
}
