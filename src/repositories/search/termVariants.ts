import type { SqlExecutor } from '../../database/database';
import type { RecordType } from '../../domain/records/record';
import {
  createPhoneticKeys,
  getPhoneticPrefix,
  isSameScript,
  selectCompletions,
  selectNearMatches,
  type PhoneticKeys,
} from '../../domain/search/phoneticKeys';
import {
  listBigrams,
  listTranspositions,
  selectOneEditTerms,
  selectSimilarTerms,
  type SearchTerm,
} from '../../domain/search/similarTerms';
import { hasDigit } from '../../domain/search/words';

/** Each lookup reads only this many terms, so its cost does not grow with the vocabulary. */
const SHORTLIST_LENGTH = 50;

const PHONETIC_TERMS_QUERY =
  'SELECT term, phonetic_key AS phoneticKey, consonant_key AS consonantKey FROM search_terms';

type PhoneticTerm = PhoneticKeys & { term: string };

/** Maps each of words to the terms that have its phonetic key, in either script. */
export async function findHomophones(
  sql: SqlExecutor,
  types: readonly RecordType[],
  words: readonly string[],
): Promise<Map<string, string[]>> {
  const keys = words.map(word => createPhoneticKeys(word).phoneticKey);
  const rows = await sql.execute<PhoneticTerm>(
    `${PHONETIC_TERMS_QUERY} WHERE type IN (SELECT value FROM json_each(?))
      AND phonetic_key IN (SELECT value FROM json_each(?)) LIMIT ?`,
    [
      JSON.stringify(types),
      JSON.stringify(keys),
      SHORTLIST_LENGTH * words.length,
    ],
  );
  return new Map(
    words.map((word, index) => [
      word,
      rows.filter(row => row.phoneticKey === keys[index]).map(row => row.term),
    ]),
  );
}

/** Returns the terms of the other script that sound almost like word, or complete it. */
async function findTransliterations(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<string[]> {
  const keys = createPhoneticKeys(word);
  const prefix = getPhoneticPrefix(keys);
  const shortlist = await sql.execute<PhoneticTerm>(
    ['consonant_key = ?', 'phonetic_key >= ? AND phonetic_key < ?']
      .map(
        condition =>
          `SELECT * FROM (${PHONETIC_TERMS_QUERY} WHERE type = ? AND ${condition} LIMIT ${SHORTLIST_LENGTH})`,
      )
      .join(' UNION '),
    [type, keys.consonantKey, type, prefix, `${prefix}\uFFFF`],
  );
  const candidates = shortlist.filter(({ term }) => !isSameScript(term, word));
  return [
    ...selectNearMatches(keys, candidates),
    ...selectCompletions(keys, candidates),
  ].map(({ term }) => term);
}

/** Returns the terms of which word can be a typo. */
function loadTypoShortlist(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
): Promise<SearchTerm[]> {
  return sql.execute<SearchTerm>(
    `SELECT id, term FROM (
      SELECT term_id FROM term_bigrams
      WHERE type = ? AND bigram IN (SELECT value FROM json_each(?))
      GROUP BY term_id ORDER BY count(*) DESC, abs(term_length - ?) LIMIT ?
    ) JOIN search_terms ON id = term_id
    UNION
    SELECT id, term FROM search_terms WHERE type = ? AND term IN (SELECT value FROM json_each(?))`,
    [
      type,
      JSON.stringify(listBigrams(word)),
      word.length,
      SHORTLIST_LENGTH,
      type,
      JSON.stringify(listTranspositions(word)),
    ],
  );
}

/** Returns the terms that word may stand for, its homophones included, when no term starts with it. */
export async function findApproximateTerms(
  sql: SqlExecutor,
  type: RecordType,
  word: string,
  homophones: readonly string[],
): Promise<readonly string[]> {
  if (hasDigit(word)) {
    return homophones;
  }
  const shortlist = await loadTypoShortlist(sql, type, word);
  // A typo can sound like an unrelated term, so a homophone excludes only the looser matches.
  const [similarTerms, phoneticTerms] =
    homophones.length > 0
      ? [selectOneEditTerms(word, shortlist), homophones]
      : [
          selectSimilarTerms(word, shortlist),
          await findTransliterations(sql, type, word),
        ];
  return [...similarTerms.map(({ term }) => term), ...phoneticTerms];
}
