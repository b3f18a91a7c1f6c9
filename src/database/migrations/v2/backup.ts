import type { FeatureMigration } from '../migration';

export const BACKUP_MIGRATION: FeatureMigration = {
  steps: [
    'CREATE TABLE drive_files (id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
    `INSERT INTO drive_files
    SELECT drive_file_id, json_object('id', drive_file_id, 'isReplaceable', json('true'), 'storedFileIds', json_array())
    FROM last_backups WHERE drive_file_id IS NOT NULL`,
    'CREATE INDEX row_states_by_revision ON row_states (revision, is_deleted, created_revision)',
    'DROP INDEX records_by_revision',
  ],
};
