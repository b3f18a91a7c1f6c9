import type { SqlConnection, SqlDriver } from '../../../src/adapters/sql';
import { getSimulation } from '../../controls/simulation';
import { getOpfsFile, writeOpfsFile } from '../opfs';
import { assertPortableStatement } from './assertPortableStatement';
import { startSqliteWorker } from './startSqliteWorker';

const WRITE_STATEMENT =
  /\b(INSERT|UPDATE|DELETE|REPLACE\s+INTO|CREATE|ALTER|DROP|VACUUM)\b/i;
const COMMIT_STATEMENT = /^\s*(COMMIT|END)\b/i;

export interface BrowserSqlDriver extends SqlDriver {
  /** Opens a copy of the file at path: the pool reads only its own files. */
  openFileCopy(path: string): Promise<SqlConnection>;
  /** Closes every connection and deletes every database. */
  removeDatabases(): Promise<void>;
}

async function simulateStorage(statement: string) {
  const { storageMode, commitDelayMs } = getSimulation();
  if (storageMode === 'full' && WRITE_STATEMENT.test(statement)) {
    throw new Error('SQLITE_FULL: database or disk is full');
  }
  if (commitDelayMs > 0 && COMMIT_STATEMENT.test(statement)) {
    await new Promise(resolve => setTimeout(resolve, commitDelayMs));
  }
}

export async function createBrowserSqlDriver(): Promise<BrowserSqlDriver> {
  const callWorker = startSqliteWorker();
  await callWorker('waitUntilReady');

  async function copyDatabaseFiles(
    databaseName: string,
    outputDirectory: string,
  ) {
    for (const path of await callWorker('listFiles', databaseName)) {
      await writeOpfsFile(
        outputDirectory + path,
        await callWorker('readFile', path),
      );
    }
  }

  const driver: BrowserSqlDriver = {
    async openConnection(databaseName) {
      const connectionId = await callWorker('openConnection', databaseName);
      return {
        async execute(statement, parameters) {
          assertPortableStatement(statement, parameters);
          await simulateStorage(statement);
          return callWorker(
            'executeStatement',
            connectionId,
            statement,
            parameters,
          );
        },
        close: () => callWorker('closeConnection', connectionId),
      };
    },
    async openFileCopy(path) {
      const file = await getOpfsFile(path);
      await callWorker('importFile', file.name, file).catch(cause => {
        throw new Error('file is not a database', { cause });
      });
      const { execute, close } = await driver.openConnection(file.name);
      return {
        execute,
        close: () =>
          close().then(() => callWorker('removeFile', `/${file.name}`)),
      };
    },
    copyDatabaseFiles,
    async moveDatabaseFiles(databaseName, outputDirectory) {
      await copyDatabaseFiles(databaseName, outputDirectory);
      for (const path of await callWorker('listFiles', databaseName)) {
        await callWorker('removeFile', path);
      }
    },
    removeDatabases: () => callWorker('removeAllFiles'),
  };
  return driver;
}
