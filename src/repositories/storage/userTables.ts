import { z } from 'zod';
import type { SqlExecutor } from '../../database/database';
import { RECORD_TABLES } from '../../domain/backup/archiveLayout';
import { draftSchema } from '../../domain/forms/draftSchema';
import { mapOverlaySchema } from '../../domain/map/mapOverlay';
import { photoSetSchema } from '../../domain/photos/photo';
import { postingSchema, profileSchema } from '../../domain/profile/profile';
import { RECORD_TYPES, type RecordType } from '../../domain/records/record';
import { receiptSchema, resolveReceipts } from '../../domain/staff/staffMember';
import {
  resolveStaffRows,
  staffRowSchema,
} from '../../domain/staff/staffRecord';
import type { FileKind } from '../../domain/storage/storedFile';
import {
  isDamaged,
  parseStoredRecord,
} from '../../domain/storage/storedRecord';
import {
  isJsonObject,
  type JsonObject,
  type RowLabel,
  type StoredRow,
} from '../../domain/storage/storedRow';
import { tallyHeadingSchema } from '../../domain/trees/tally';
import {
  tallyMethodsSchema,
  volumeSettingsSchema,
  volumeTableSchema,
} from '../../domain/trees/volume';
import { writeRecordRows } from '../records/recordRepository';
import { writeStaffRows } from '../staff/staffRecordRepository';

/** A table of user data: an SQL table with the columns `id` and `data`, and a table of the archive. */
export interface UserTable {
  tableName: string;
  archiveName: string;
  /** What users call one row. */
  rowName: RowLabel['rowName'];
  /** A row that it refuses is damaged, so it must accept all that any release has stored. */
  schema: z.ZodType;
  /**
   * `byAncestry`: of two copies of a row, the descendant wins, and else the user chooses. Only
   * such tables keep an ancestry and archive the ids of deleted rows.
   * `preferLocal`: a union by id, in which this phone's copy wins.
   * `singleRow`: the table has at most one row, and this phone's wins.
   */
  merge: 'byAncestry' | 'preferLocal' | 'singleRow';
  /**
   * Overrides `merge` for two differing copies of which neither descends from the other. Returns
   * the data to keep, which can combine both. Either copy can be damaged.
   */
  resolveCopies?(local: JsonObject, backup: JsonObject): JsonObject | 'ask';
  /** The properties of `data` that hold a StoredFile, or an array of them. */
  files?: Record<string, FileKind>;
  /** The property of `data` that repeats the row's id. The default is `id`. */
  idProperty?: string;
  /** Selects the rows by their column `type`, when several entries share one SQL table. */
  recordType?: RecordType;
  /** Replaces the plain upsert, for a table with derived columns. A row can be damaged. */
  writeRows?(sql: SqlExecutor, rows: readonly StoredRow[]): Promise<void>;
}

/** Drives the archive, the revision counter, file references, Undo and the migration's rewrite. */
export const USER_TABLES: readonly UserTable[] = [
  {
    tableName: 'profiles',
    archiveName: 'profiles',
    rowName: 'profile',
    schema: profileSchema,
    merge: 'singleRow',
  },
  {
    tableName: 'postings',
    archiveName: 'postings',
    rowName: 'posting',
    schema: postingSchema,
    merge: 'byAncestry',
  },
  ...RECORD_TYPES.map((type): UserTable => ({
    tableName: 'records',
    archiveName: RECORD_TABLES[type],
    rowName: 'record',
    schema: z.custom(
      data =>
        isJsonObject(data) &&
        !isDamaged(parseStoredRecord(type, String(data.id), data).record),
    ),
    merge: 'byAncestry',
    files: { photos: 'photo', track: 'geometry' },
    recordType: type,
    writeRows: (sql, rows) => writeRecordRows(sql, type, rows),
  })),
  {
    tableName: 'tallies',
    archiveName: 'tallies',
    rowName: 'tally',
    schema: tallyHeadingSchema,
    merge: 'byAncestry',
  },
  {
    tableName: 'tally_methods',
    archiveName: 'tallyMethods',
    rowName: 'tallyMethods',
    schema: tallyMethodsSchema,
    merge: 'byAncestry',
  },
  {
    tableName: 'volume_tables',
    archiveName: 'volumeTables',
    rowName: 'volumeTable',
    schema: volumeTableSchema,
    merge: 'byAncestry',
  },
  {
    tableName: 'volume_settings',
    archiveName: 'volumeSettings',
    rowName: 'formFactor',
    schema: volumeSettingsSchema,
    merge: 'singleRow',
    resolveCopies: () => 'ask',
  },
  {
    tableName: 'drafts',
    archiveName: 'drafts',
    rowName: 'draft',
    schema: draftSchema,
    merge: 'preferLocal',
    files: { photos: 'photo', track: 'geometry' },
    idProperty: 'recordId',
    resolveCopies: () => 'ask',
  },
  {
    tableName: 'photo_sets',
    archiveName: 'photoSets',
    rowName: 'photoSet',
    schema: photoSetSchema,
    merge: 'byAncestry',
    files: { photos: 'photo' },
  },
  {
    tableName: 'map_overlays',
    archiveName: 'mapOverlays',
    rowName: 'mapOverlay',
    schema: mapOverlaySchema,
    merge: 'byAncestry',
    files: { geometry: 'geometry' },
  },
  {
    tableName: 'staff_receipts',
    archiveName: 'staffReceipts',
    rowName: 'staffReceipt',
    schema: receiptSchema,
    merge: 'preferLocal',
    resolveCopies: resolveReceipts,
  },
  {
    tableName: 'staff_records',
    archiveName: 'staffRecords',
    rowName: 'staffRecord',
    schema: staffRowSchema,
    merge: 'preferLocal',
    resolveCopies: resolveStaffRows,
    writeRows: writeStaffRows,
  },
];

export function getUserTable(tableName: 'drafts' | 'postings'): UserTable {
  return USER_TABLES.find(table => table.tableName === tableName) as UserTable;
}

export const USER_TABLE_NAMES = [
  ...new Set(USER_TABLES.map(({ tableName }) => tableName)),
];

/** Filled by the writes to USER_TABLES. A restore empties them, and its writes fill them again. */
export const DERIVED_TABLE_NAMES = [
  'row_states',
  'file_references',
  'unreferenced_files',
  'undo_rows',
  'search_terms',
  'record_terms',
  'term_bigrams',
  'value_history',
  'map_cells',
];

/** This phone's own state, which no archive holds, and what a restore does with each table. */
export const LOCAL_TABLES: Record<string, 'clear' | 'keep'> = {
  history_fields: 'keep',
  revision_counter: 'keep',
  stores: 'keep',
  sent_records: 'keep',
  running_patrol: 'keep',
  patrol_points: 'keep',
  last_backups: 'clear',
  drive_files: 'clear',
  pending_operations: 'clear',
  unsynced_files: 'clear',
};
