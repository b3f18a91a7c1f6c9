import type { FeatureMigration } from '../migration';

/** A term has at most 32 letters, and so 33 bigrams. */
const BIGRAM_SLOTS = JSON.stringify(Array(33).fill(0));

export const SEARCH_MIGRATION: FeatureMigration = {
  steps: [
    // Both keys are null for a term that has a digit.
    ...['phonetic_key', 'consonant_key'].flatMap(columnName => [
      `ALTER TABLE search_terms ADD COLUMN ${columnName} TEXT`,
      `CREATE INDEX search_terms_by_${columnName} ON search_terms (type, ${columnName})
      WHERE ${columnName} IS NOT NULL`,
    ]),
    `CREATE TRIGGER insert_term_bigrams AFTER INSERT ON search_terms
    WHEN new.phonetic_key IS NOT NULL BEGIN
      INSERT OR IGNORE INTO term_bigrams
      SELECT new.type, substr(' ' || new.term || ' ', key + 1, 2), new.id, length(new.term)
      FROM json_each('${BIGRAM_SLOTS}') LIMIT length(new.term) + 1;
    END`,

    // SQLite builds a temporary table for each IN subquery and updated row, and version 1 had three.
    'DROP TRIGGER remove_replaced_terms',
    `CREATE TRIGGER remove_replaced_terms AFTER UPDATE OF terms ON records
    WHEN old.terms <> new.terms BEGIN
      DELETE FROM record_terms WHERE record_row_id = old.row_id AND term_id IN (
        SELECT search_terms.id FROM json_each(old.terms) CROSS JOIN search_terms
        WHERE NOT instr(new.terms, json_quote(value)) AND search_terms.type = old.type AND term = value);
    END`,
  ],
};
