import type { Adapters } from '../../../adapters';
import type { SqlExecutor } from '../../../database/database';
import { AppError } from '../../../domain/errors';
import { applyPendingPreferences } from '../../../repositories/settings/preferencesRepository';
import {
  activateStore,
  insertStore,
} from '../../../repositories/storage/storeRepository';
import { openAppServices, type AppServices } from '../../appServices';
import { moveToKeptDatabases } from '../../recovery/keptDatabases';

/** The data that a restore merges into or replaces: that of the running app, or a database that cannot open. */
export interface RestoreTarget {
  adapters: Adapters;
  /** Null when the database cannot open. */
  services: AppServices | null;
  /** Precedes the first file that is written to the store. */
  registerStore(storeId: string): Promise<void>;
  /** Runs writeRows and makes storeId the current store, in one transaction. */
  commitStore(
    storeId: string,
    writeRows: (sql: SqlExecutor) => Promise<void>,
  ): Promise<void>;
}

export function createRestoreTarget(services: AppServices): RestoreTarget {
  const { adapters, database, draftWriter, fileStore } = services;
  return {
    adapters,
    services,
    registerStore: storeId => insertStore(database, storeId, 'staged'),
    async commitStore(storeId, writeRows) {
      await fileStore.runExclusive(async () => {
        await draftWriter.runAndDropWrites(null, () =>
          database.runTransaction(async sql => {
            await writeRows(sql);
            await activateStore(sql, storeId);
          }),
        );
        fileStore.setStoreId(storeId);
      });
      await applyPendingPreferences(database, adapters.preferences);
    },
  };
}

/** Restores into a new database. The closed, unreadable one is moved only once the archive is verified. */
export function createRecoveryTarget(adapters: Adapters): RestoreTarget {
  return {
    adapters,
    services: null,
    // The database that can name the store does not exist before commitStore.
    registerStore: async () => undefined,
    async commitStore(storeId, writeRows) {
      await moveToKeptDatabases(adapters);
      let services: AppServices | undefined;
      try {
        services = await openAppServices(adapters);
        const target = createRestoreTarget(services);
        await target.registerStore(storeId);
        await target.commitStore(storeId, writeRows);
      } catch (error) {
        throw new AppError('recoveryRestoreFailed', String(error), {}, error);
      } finally {
        await services?.database.close();
      }
    },
  };
}
