import type { SqlExecutor } from '../database/database';
import { listBigrams, type SearchTerm } from '../domain/search/similarTerms';

const WRITTEN_TERMS = `SELECT row_id, records.type, value AS term
  FROM records CROSS JOIN json_each(terms)
  WHERE revision = (SELECT revision FROM revision_counter)`;

async function insertBigrams(
  sql: SqlExecutor,
  terms: readonly SearchTerm[],
): Promise<void> {
  await sql.execute(
    `INSERT INTO term_bigrams (term_id, type, bigram, term_length)
    SELECT search_terms.id, search_terms.type, bigram.value, length(term)
    FROM json_each(?) AS entry
    CROSS JOIN search_terms ON search_terms.id = entry.value ->> 0
    CROSS JOIN json_each(entry.value, '$[1]') AS bigram`,
    [JSON.stringify(terms.map(({ id, term }) => [id, listBigrams(term)]))],
  );
}

/** Adds the terms of the records that the current revision wrote. Triggers remove old terms. */
export async function indexCurrentRevision(sql: SqlExecutor): Promise<void> {
  const newTerms = await sql.execute<SearchTerm>(
    `INSERT OR IGNORE INTO search_terms (type, term)
    SELECT type, term FROM (${WRITTEN_TERMS}) RETURNING id, term`,
  );
  if (newTerms.length > 0) {
    await insertBigrams(sql, newTerms);
  }
  await sql.execute(
    `INSERT OR IGNORE INTO record_terms (term_id, record_row_id)
    SELECT id, row_id FROM (${WRITTEN_TERMS}) CROSS JOIN search_terms USING (type, term)`,
  );
}
