/** A term has at most 32 letters, and a space is added at each edge. */
const BIGRAM_POSITIONS = Array.from({ length: 33 }, (_, index) => index + 1);

function createTermRemoval(termCondition: string): string {
  return `DELETE FROM record_terms WHERE record_row_id = old.row_id AND term_id IN (
    SELECT id FROM search_terms WHERE type = old.type
      AND term IN (SELECT value FROM json_each(old.terms) WHERE ${termCondition}));`;
}

/**
 * An inverted index of `records.terms`, which is a JSON array. It uses plain tables, because
 * the phone's SQLite has no FTS5.
 */
export const SEARCH_SCHEMA = [
  `CREATE TABLE search_terms (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    term TEXT NOT NULL,
    UNIQUE (type, term)
  ) STRICT`,

  `CREATE TABLE record_terms (
    term_id INTEGER NOT NULL,
    record_row_id INTEGER NOT NULL,
    PRIMARY KEY (term_id, record_row_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER remove_deleted_terms AFTER DELETE ON records BEGIN
    ${createTermRemoval('true')}
  END`,
  `CREATE TRIGGER remove_replaced_terms AFTER UPDATE OF terms ON records BEGIN
    ${createTermRemoval('value NOT IN (SELECT value FROM json_each(new.terms))')}
  END`,
  `CREATE TRIGGER delete_unused_term AFTER DELETE ON record_terms
  WHEN NOT EXISTS (SELECT 1 FROM record_terms WHERE term_id = old.term_id) BEGIN
    DELETE FROM search_terms WHERE id = old.term_id;
  END`,

  `CREATE TABLE term_bigrams (
    type TEXT NOT NULL,
    bigram TEXT NOT NULL,
    term_id INTEGER NOT NULL,
    term_length INTEGER NOT NULL,
    PRIMARY KEY (bigram, type, term_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER delete_term_bigrams AFTER DELETE ON search_terms BEGIN
    DELETE FROM term_bigrams WHERE type = old.type AND term_id = old.id AND bigram IN
      (SELECT substr(' ' || old.term || ' ', value, 2) FROM json_each('${JSON.stringify(BIGRAM_POSITIONS)}'));
  END`,
];
