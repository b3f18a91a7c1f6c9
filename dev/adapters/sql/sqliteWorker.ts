import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '../../../src/adapters/sql';
import { installPool } from './installPool';

/** Room for an imported file and for journals. */
const SPARE_FILE_COUNT = 6;

const poolPromise = installPool();
const connections = new Map<
  number,
  { databaseName: string; database: Database }
>();
let lastConnectionId = 0;

function closeConnection(connectionId: number) {
  connections.get(connectionId)?.database.close();
  connections.delete(connectionId);
}

const methods = {
  async waitUntilReady() {
    await poolPromise;
  },
  async openConnection(databaseName: string) {
    const pool = await poolPromise;
    for (const [connectionId, connection] of connections) {
      if (connection.databaseName === databaseName) {
        closeConnection(connectionId);
      }
    }
    const database = new pool.OpfsSAHPoolDb(`/${databaseName}`);
    // The pool has no shared memory, so WAL works only in this locking mode.
    database.exec('PRAGMA locking_mode=EXCLUSIVE');
    connections.set(++lastConnectionId, { databaseName, database });
    return lastConnectionId;
  },
  closeConnection,
  executeStatement(
    connectionId: number,
    statement: string,
    parameters: readonly SqlValue[],
  ) {
    const connection = connections.get(connectionId);
    if (!connection) {
      throw new Error(`Connection ${connectionId} is closed`);
    }
    const bind = parameters.length > 0 ? [...parameters] : undefined;
    return connection.database.selectObjects(statement, bind) as SqlRow[];
  },
  /** Returns the pool's paths of the database and its journal files. */
  async listFiles(databaseName: string) {
    return (await poolPromise)
      .getFileNames()
      .filter(
        path => path.replace(/-(wal|journal)$/, '') === `/${databaseName}`,
      );
  },
  async readFile(path: string) {
    return new Uint8Array(await (await poolPromise).exportFile(path));
  },
  async importFile(databaseName: string, file: File) {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
    await pool.importDb(`/${databaseName}`, await file.arrayBuffer());
  },
  async removeFile(path: string) {
    (await poolPromise).unlink(path);
  },
  async removeAllFiles() {
    Array.from(connections.keys()).forEach(closeConnection);
    await (await poolPromise).wipeFiles();
  },
};

export type SqliteWorkerMethods = typeof methods;

self.onmessage = async ({ data: { requestId, method, args } }) => {
  try {
    const handler = methods[method as keyof SqliteWorkerMethods];
    self.postMessage({
      requestId,
      result: await Reflect.apply(handler, methods, args),
    });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: (error as Error).message });
  }
};
