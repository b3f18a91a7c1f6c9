import { RECORD_TYPE_EXPRESSION } from '../../recordTypeExpression';
import { clearTables } from '../../tables';
import {
  defineUserTable,
  type FeatureMigration,
  type MigrationStep,
} from '../migration';

/** json_object alone would round a number to 15 digits. */
function toExactJson(column: string): string {
  return `json(iif(${column} IS NULL, 'null', format('%!.20e', ${column})))`;
}

/**
 * Moves all user data to version1_rows. upgradeVersion1Rows writes it back through the current
 * code, which computes every derived column and table anew.
 */
const ROW_TRANSFER_STEPS: MigrationStep[] = [
  `UPDATE records SET type = ${RECORD_TYPE_EXPRESSION} WHERE type <> ${RECORD_TYPE_EXPRESSION}`,
  'CREATE TABLE version1_rows (archive_name TEXT, id TEXT, revision INTEGER, data TEXT) STRICT',
  `INSERT INTO version1_rows
  SELECT iif(type = 'tourDiary', 'tourDiaryEntries', type || 's'), id, revision, data FROM records
  UNION ALL SELECT 'profiles', id, NULL, data FROM profiles
  UNION ALL SELECT 'postings', id, NULL, data FROM postings
  UNION ALL SELECT 'drafts', record_id, NULL, data FROM drafts
  UNION ALL SELECT 'mapOverlays', id, NULL, '{"geoJson":' || ifnull(geo_json, 'null') || ',' || substr(data, 2)
    FROM map_overlays LEFT JOIN map_overlay_geometries ON overlay_id = id`,
  `INSERT INTO version1_rows
  SELECT 'photos', photos.id, NULL, json_object('id', photos.id, 'recordId', record_id, 'recordType', type,
    'lat', ${toExactJson('photos.lat')}, 'lng', ${toExactJson('photos.lng')},
    'takenAt', taken_at, 'sizeBytes', size_bytes, 'sha256', sha256)
  FROM photos JOIN records ON records.id = record_id ORDER BY record_id, sort_index`,
  'DROP TABLE photos',
  'DROP TABLE map_overlay_geometries',
  'DROP TABLE drafts',
  'DROP TABLE postings',
  defineUserTable('drafts'),
  defineUserTable('postings'),
  sql =>
    clearTables(sql, [
      'profiles',
      'map_overlays',
      'records',
      'search_terms',
      'record_terms',
      'term_bigrams',
      'value_history',
      'map_cells',
    ]),
];

/** installTriggers adds the triggers that fill these tables from each table of user data. */
const BOOKKEEPING_STEPS = [
  // A deleted row keeps its entry.
  `CREATE TABLE row_states (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    created_revision INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    is_deleted INTEGER NOT NULL,
    ancestry TEXT NOT NULL,
    PRIMARY KEY (table_name, id)
  ) STRICT, WITHOUT ROWID`,

  // The size and hash are whatever the row says, and a damaged row can say anything.
  `CREATE TABLE file_references (
    table_name TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    file_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    size_bytes ANY,
    sha256 ANY,
    PRIMARY KEY (table_name, owner_id, file_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX file_references_by_file ON file_references (file_id)',

  // Files that have lost their last reference, until they are deleted from the disk.
  'CREATE TABLE unreferenced_files (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  `CREATE TRIGGER release_file AFTER DELETE ON file_references
  WHEN NOT EXISTS (SELECT 1 FROM file_references WHERE file_id = old.file_id) BEGIN
    INSERT INTO unreferenced_files VALUES (old.file_id) ON CONFLICT DO NOTHING;
  END`,
  `CREATE TRIGGER retain_file AFTER INSERT ON file_references BEGIN
    DELETE FROM unreferenced_files WHERE id = new.file_id;
  END`,

  // Copies of new files. SQLite syncs to the disk, and no file library does.
  `CREATE TABLE unsynced_files (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    written_at_ms INTEGER NOT NULL,
    base64 TEXT NOT NULL
  ) STRICT`,

  // While undo_id is set, each written row's previous data goes to undo_rows; null if it is new.
  'ALTER TABLE revision_counter ADD COLUMN undo_id TEXT',
  `CREATE TABLE undo_rows (
    undo_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    record_type TEXT,
    original_row_id INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    data TEXT,
    UNIQUE (undo_id, table_name, id)
  ) STRICT`,
  `CREATE TRIGGER retain_undo_files AFTER INSERT ON undo_rows BEGIN
    INSERT INTO file_references SELECT 'undo_rows', new.undo_id, file_id, kind, size_bytes, sha256
    FROM file_references WHERE table_name = new.table_name AND owner_id = new.id
    ON CONFLICT DO NOTHING;
  END`,
];

export const STORAGE_MIGRATION: FeatureMigration = {
  steps: [
    ...ROW_TRANSFER_STEPS,
    ...BOOKKEEPING_STEPS,
    // Its archive has version 1, and Drive would label it with the current version.
    "DELETE FROM pending_operations WHERE name = 'upload'",
  ],
};
