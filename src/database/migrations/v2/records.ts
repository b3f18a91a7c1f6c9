import type { FeatureMigration } from '../migration';

export const RECORD_MIGRATION: FeatureMigration = {
  steps: [
    'DROP TRIGGER increment_record_count',
    'DROP TRIGGER move_record_count',
    'DROP TRIGGER decrement_record_count',
    'DROP TABLE record_counts',

    // An index or a delete trigger that parses `data` makes a row with malformed JSON undeletable.
    'DROP INDEX rescues_by_release_date',
    'ALTER TABLE records ADD COLUMN release_date TEXT',
    'CREATE INDEX rescues_by_release_date ON records (release_date) WHERE release_date IS NOT NULL',
    'DROP TRIGGER remove_history_values',
    `CREATE TRIGGER remove_history_values AFTER DELETE ON records WHEN json_valid(old.data) BEGIN
      INSERT INTO value_history SELECT category, old.data ->> name, 0, 0, ''
      FROM history_fields WHERE type = old.type AND old.data ->> name <> ''
      ON CONFLICT DO UPDATE SET use_count = use_count - 1;
    END`,
  ],
};
