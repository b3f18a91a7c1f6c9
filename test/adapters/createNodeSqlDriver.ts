import { mkdirSync, rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import { assertPortableStatement } from '../../dev/adapters/sql/assertPortableStatement';
import { createDatabaseFileOperations } from '../../src/adapters/createDatabaseFileOperations';
import type { FileSystem } from '../../src/adapters/files';
import { getParentDirectory } from '../../src/adapters/paths';
import type { SqlConnection, SqlDriver, SqlRow } from '../../src/adapters/sql';

/** Opens path with the defaults of the phone's SQLite. */
export function openSqliteFile(path: string): Database {
  mkdirSync(getParentDirectory(path), { recursive: true });
  // The library locks with a directory, which a killed process leaves behind.
  rmSync(`${path}.lock`, { recursive: true, force: true });
  const database = new Database(path);
  // Its VFS has no shared memory, so it ignores journal_mode=WAL in any other locking mode.
  database.exec('PRAGMA locking_mode=EXCLUSIVE; PRAGMA foreign_keys=OFF');
  return database;
}

function closeDatabase(database: Database | undefined) {
  if (database?.isOpen) {
    database.close();
  }
}

export function createNodeConnection(database: Database): SqlConnection {
  return {
    async execute(statement, parameters) {
      assertPortableStatement(statement, parameters);
      return database.all(statement, [...parameters]) as SqlRow[];
    },
    close: async () => closeDatabase(database),
  };
}

/** Keeps each database in `<dataDirectory>/database/`, as the phone does. */
export function createNodeSqlDriver(files: FileSystem): SqlDriver {
  const databaseDirectory = `${files.dataDirectory}/database`;
  const databases = new Map<string, Database>();

  return {
    ...createDatabaseFileOperations(files, databaseDirectory),
    async openConnection(databaseName) {
      closeDatabase(databases.get(databaseName));
      const database = openSqliteFile(`${databaseDirectory}/${databaseName}`);
      databases.set(databaseName, database);
      return createNodeConnection(database);
    },
  };
}
