import type { SqlExecutor } from '../database/database';
import type { FieldRecord, RecordType } from '../domain/records/record';
import { listRecordTerms } from '../domain/search/searchTerms';
import { listBigrams, type SearchTerm } from '../domain/search/similarTerms';

async function insertTerms(
  sql: SqlExecutor,
  type: RecordType,
  terms: ReadonlySet<string>,
): Promise<void> {
  const newTerms = await sql.execute<SearchTerm>(
    'INSERT OR IGNORE INTO search_terms (type, term) SELECT ?, value FROM json_each(?) RETURNING id, term',
    [type, JSON.stringify([...terms])],
  );
  if (newTerms.length > 0) {
    await sql.execute(
      `INSERT INTO term_bigrams (term_id, type, bigram, term_length)
      SELECT search_terms.id, search_terms.type, bigram.value, length(term)
      FROM json_each(?) AS entry
      CROSS JOIN search_terms ON search_terms.id = entry.key
      CROSS JOIN json_each(entry.value) AS bigram`,
      [
        JSON.stringify(
          Object.fromEntries(
            newTerms.map(({ id, term }) => [id, listBigrams(term)]),
          ),
        ),
      ],
    );
  }
}

/** Replaces the search terms of records, whose rows already exist. */
export async function indexRecords(
  sql: SqlExecutor,
  records: readonly FieldRecord[],
): Promise<void> {
  await sql.execute(
    `DELETE FROM record_terms WHERE record_row_id IN
      (SELECT row_id FROM records WHERE id IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(records.map(({ id }) => id))],
  );
  for (const type of new Set(records.map(record => record.type))) {
    const termsByRecordId = Object.fromEntries(
      records
        .filter(record => record.type === type)
        .map(record => [record.id, listRecordTerms(record)]),
    );
    await insertTerms(
      sql,
      type,
      new Set(Object.values(termsByRecordId).flat()),
    );
    await sql.execute(
      `INSERT INTO record_terms (record_row_id, term_id)
      SELECT records.row_id, search_terms.id
      FROM json_each(?) AS entry
      CROSS JOIN records ON records.id = entry.key
      CROSS JOIN json_each(entry.value) AS word
      CROSS JOIN search_terms ON search_terms.type = ? AND search_terms.term = word.value`,
      [JSON.stringify(termsByRecordId), type],
    );
  }
}
