export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs exactly one statement and returns its rows. Rejects with SQLite's own message. */
  execute(
    statement: string,
    parameters: readonly SqlValue[],
  ): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /**
   * Opens or creates databaseName with SQLite's defaults; the caller sets all pragmas.
   * Closes an earlier connection to the same databaseName.
   */
  openConnection(databaseName: string): Promise<SqlConnection>;
  /** Copies the closed database and its journal files into the existing outputDirectory. */
  copyDatabaseFiles(
    databaseName: string,
    outputDirectory: string,
  ): Promise<void>;
  /** Moves the closed database and its journal files into the existing outputDirectory. */
  moveDatabaseFiles(
    databaseName: string,
    outputDirectory: string,
  ): Promise<void>;
}
