import { Mutex } from 'async-mutex';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { createDatabaseFileOperations } from '../createDatabaseFileOperations';
import type { FileSystem } from '../files';
import type { SqlConnection, SqlDriver, SqlRow } from '../sql';
import { DATA_DIRECTORY_NAME } from './createNativeFileSystem';

const DATABASE_DIRECTORY_NAME = 'database';

/** Native connections outlive a JavaScript reload, and opening a name twice throws. */
function closeOrphanedConnection(databaseName: string) {
  try {
    NitroSQLite.native.close(databaseName);
  } catch {
    // close throws only when databaseName is not open.
  }
}

/** directoryName is relative to the data directory. */
export function openNitroConnection(
  databaseName: string,
  directoryName: string,
): SqlConnection {
  closeOrphanedConnection(databaseName);
  NitroSQLite.native.open(
    databaseName,
    `${DATA_DIRECTORY_NAME}/${directoryName}`,
  );
  // executeAsync runs on a thread pool, which does not keep the order of calls.
  const mutex = new Mutex();
  let isOpen = true;
  return {
    execute: (statement, parameters) =>
      mutex.runExclusive(async () => {
        if (!isOpen) {
          throw new Error(`The connection to ${databaseName} is closed`);
        }
        const result = await NitroSQLite.native.executeAsync(
          databaseName,
          statement,
          [...parameters],
        );
        return result.results as SqlRow[];
      }),
    close: () =>
      mutex.runExclusive(() => {
        if (isOpen) {
          isOpen = false;
          NitroSQLite.native.close(databaseName);
        }
      }),
  };
}

export function createNativeSqlDriver(files: FileSystem): SqlDriver {
  const connections = new Map<string, SqlConnection>();
  return {
    ...createDatabaseFileOperations(
      files,
      `${files.dataDirectory}/${DATABASE_DIRECTORY_NAME}`,
    ),
    async openConnection(databaseName) {
      // Also renews the directory's exclusion from iCloud backup.
      await files.createDirectory(files.dataDirectory);
      await connections.get(databaseName)?.close();
      const connection = openNitroConnection(
        databaseName,
        DATABASE_DIRECTORY_NAME,
      );
      connections.set(databaseName, connection);
      return connection;
    },
  };
}
