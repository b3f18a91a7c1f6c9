import { defineUserTable, type FeatureMigration } from '../migration';

export const STAFF_MIGRATION: FeatureMigration = {
  steps: [
    // It has each column of `records` that a RecordFilter reads. A deleted record has none set.
    `CREATE TABLE staff_records (
      row_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      record_id TEXT,
      type TEXT,
      local_date TEXT,
      local_time TEXT,
      status TEXT,
      compartment_key TEXT,
      tally_id TEXT,
      care_periods TEXT,
      care_end_date TEXT,
      data TEXT NOT NULL CHECK (json_valid(data))
    ) STRICT`,
    'CREATE INDEX staff_records_by_time ON staff_records (type, local_date, local_time)',
    'CREATE INDEX staff_records_by_record ON staff_records (record_id, id) WHERE record_id IS NOT NULL',
    'CREATE INDEX staff_rescues_by_care ON staff_records (care_end_date) WHERE care_end_date IS NOT NULL',
    defineUserTable('staff_receipts'),

    // The version of each own record when its period was last sent.
    'CREATE TABLE sent_records (id TEXT PRIMARY KEY, ancestry TEXT NOT NULL) STRICT, WITHOUT ROWID',

    'ALTER TABLE revision_counter ADD COLUMN generation INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE revision_counter ADD COLUMN started_at_ms INTEGER NOT NULL DEFAULT 0',
    'UPDATE revision_counter SET started_at_ms = unixepoch() * 1000',
  ],
};
