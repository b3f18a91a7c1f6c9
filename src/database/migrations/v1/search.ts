/** An inverted index in plain tables: the phone's SQLite has no FTS5. */
export const SEARCH_SCHEMA = [
  `CREATE TABLE search_terms (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL,
    term TEXT NOT NULL,
    UNIQUE (type, term)
  ) STRICT`,

  `CREATE TABLE record_terms (
    record_row_id INTEGER NOT NULL REFERENCES records (row_id) ON DELETE CASCADE,
    term_id INTEGER NOT NULL,
    PRIMARY KEY (record_row_id, term_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX record_terms_by_term ON record_terms (term_id)',
  `CREATE TRIGGER delete_unused_term AFTER DELETE ON record_terms
  WHEN NOT EXISTS (SELECT 1 FROM record_terms WHERE term_id = old.term_id) BEGIN
    DELETE FROM search_terms WHERE id = old.term_id;
  END`,

  `CREATE TABLE term_bigrams (
    term_id INTEGER NOT NULL REFERENCES search_terms (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    bigram TEXT NOT NULL,
    term_length INTEGER NOT NULL,
    PRIMARY KEY (term_id, bigram)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX term_bigrams_by_bigram ON term_bigrams (type, bigram, term_length)',
];
