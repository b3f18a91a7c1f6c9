import type { SqlExecutor } from '../../database/database';
import type { HistoryCategory } from '../../domain/records/definition';
import { RECORD_TYPES, type RecordType } from '../../domain/records/record';
import { createPhoneticKeys } from '../../domain/search/phoneticKeys';
import { hasDigit, splitIntoWords } from '../../domain/search/words';
import { findHomophones } from './termVariants';

/** A trigger adds the bigrams of each term that has phonetic keys. */
async function insertMissingTerms(
  sql: SqlExecutor,
  type: RecordType,
  terms: readonly string[],
): Promise<void> {
  const missingRows = await sql.execute<{ term: string }>(
    `SELECT value AS term FROM json_each(?2)
    WHERE NOT EXISTS (SELECT 1 FROM search_terms WHERE type = ?1 AND term = value)`,
    [type, JSON.stringify(terms)],
  );
  const entries = missingRows.map(({ term }) => ({
    term,
    ...(!hasDigit(term) && createPhoneticKeys(term)),
  }));
  if (entries.length > 0) {
    await sql.execute(
      `INSERT INTO search_terms (type, term, phonetic_key, consonant_key)
      SELECT ?, value ->> 'term', value ->> 'phoneticKey', value ->> 'consonantKey' FROM json_each(?)`,
      [type, JSON.stringify(entries)],
    );
  }
}

/** Adds the terms of records that have just been written. Triggers remove old terms. */
export async function indexRecords(
  sql: SqlExecutor,
  records: readonly { rowId: number; type: RecordType; terms: string[] }[],
): Promise<void> {
  for (const type of new Set(records.map(record => record.type))) {
    // Grouped by term, a batch looks each term up once instead of once for each record.
    const rowIdsByTerm = new Map<string, number[]>();
    for (const record of records) {
      for (const term of record.type === type ? record.terms : []) {
        if (!rowIdsByTerm.get(term)?.push(record.rowId)) {
          rowIdsByTerm.set(term, [record.rowId]);
        }
      }
    }
    await insertMissingTerms(sql, type, [...rowIdsByTerm.keys()]);
    await sql.execute(
      `INSERT OR IGNORE INTO record_terms (term_id, record_row_id)
      SELECT search_terms.id, row_ids.value FROM json_each(?2) AS entry
      CROSS JOIN search_terms ON search_terms.type = ?1 AND term = entry.value ->> 0
      CROSS JOIN json_each(entry.value, '$[1]') AS row_ids`,
      [type, JSON.stringify([...rowIdsByTerm])],
    );
  }
}

/** Bounds the values that are searched in memory on each keystroke. */
export const RECENT_VALUE_LIMIT = 200;
const PREFIX_MATCH_LIMIT = 5;

/** Returns the distinct values of category in saved records, the last entered first. */
export async function listRecentValues(
  sql: SqlExecutor,
  category: HistoryCategory,
): Promise<string[]> {
  const rows = await sql.execute<{ value: string }>(
    'SELECT value FROM value_history WHERE category = ? ORDER BY revision DESC, used_at DESC LIMIT ?',
    [category, RECENT_VALUE_LIMIT],
  );
  return rows.map(({ value }) => value);
}

/** Finds values of any age that start with prefix, or with another spelling of its first word. */
export async function listValuesWithPrefix(
  sql: SqlExecutor,
  category: HistoryCategory,
  prefix: string,
): Promise<string[]> {
  const firstWords = splitIntoWords(prefix).slice(0, 1);
  const homophones = await findHomophones(sql, RECORD_TYPES, firstWords);
  const prefixes = [prefix, ...homophones.values()].flat();
  const rows = await sql.execute<{ value: string }>(
    `SELECT DISTINCT matches.value FROM json_each(?1) AS prefixes
    CROSS JOIN json_each((SELECT json_group_array(value) FROM (
      SELECT value FROM value_history
      WHERE category = ?2 AND value >= prefixes.value AND value < prefixes.value || char(0xFFFF) LIMIT ?3
    ))) AS matches`,
    [JSON.stringify(prefixes), category, PREFIX_MATCH_LIMIT],
  );
  return rows.map(({ value }) => value);
}
