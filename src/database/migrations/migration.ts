import type { StoredFile } from '../../domain/storage/storedFile';
import type { JsonObject } from '../../domain/storage/storedRow';
import type { SqlExecutor } from '../database';

export type MigrationStep = string | ((sql: SqlExecutor) => Promise<void>);

/** A version 1 database or archive. Both present their rows as the archive's tables. */
export interface Version1Source {
  /** Calls processRows with each batch of the table archiveName, before any upgrade. */
  readTable(
    archiveName: string,
    processRows: (rows: JsonObject[]) => unknown,
  ): Promise<void>;
  writeGeometryFile(fileId: string, text: string): Promise<StoredFile>;
}

/** By archive table name. A row can be damaged; an upgrade that cannot read it returns it unchanged. */
export type RowUpgrades = Record<
  string,
  (row: JsonObject) => JsonObject | Promise<JsonObject>
>;

/** One feature's part of version 2. */
export interface FeatureMigration {
  /** Change the schema. The tables of user data are empty meanwhile. */
  steps?: readonly MigrationStep[];
  /** Serves both the migration and the restore of a version 1 archive. */
  prepareUpgrades?(source: Version1Source): Promise<RowUpgrades>;
}

/** Returns the statement that creates a table of user data, which USER_TABLES must then list. */
export function defineUserTable(tableName: string): string {
  return `CREATE TABLE ${tableName} (id TEXT PRIMARY KEY, data TEXT NOT NULL CHECK (json_valid(data))) STRICT`;
}
