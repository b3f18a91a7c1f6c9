import type { Adapters } from '../../adapters';
import type { SqlExecutor } from '../../database/database';
import type { DataCounts } from '../../domain/backup/backupTask';
import { measureLocalData } from '../../repositories/archiveRepository';
import { activateStore, insertStore } from '../../repositories/storeRepository';
import type { AppServices } from '../appServices';
import { applyPendingPreferences } from '../storage/applyPendingPreferences';

/** The data that a restore replaces: that of the running app, or a database that cannot open. */
export interface RestoreTarget {
  adapters: Adapters;
  /** False when a rollback cannot undo all that commitStore does, so it must not be cancelled. */
  isCommitReversible: boolean;
  /** Returns null when the data is unreadable. */
  countLocalData(): Promise<DataCounts | null>;
  /** Returns where the local copy of a photo would be, or null when that is unknown. */
  getLocalPhotoPath(photoId: string): string | null;
  /** Precedes the first file that is written to the store. */
  registerStore(storeId: string): Promise<void>;
  /** Runs writeRows and makes storeId the current store, in one transaction. */
  commitStore(
    storeId: string,
    writeRows: (sql: SqlExecutor) => Promise<void>,
  ): Promise<void>;
}

export function createRestoreTarget({
  adapters,
  database,
  draftWriter,
  photoStore,
}: AppServices): RestoreTarget {
  return {
    adapters,
    isCommitReversible: true,
    countLocalData: () => measureLocalData(database),
    getLocalPhotoPath: photoStore.getPhotoPath,
    registerStore: storeId => insertStore(database, storeId, 'staged'),
    async commitStore(storeId, writeRows) {
      await photoStore.runExclusive(async () => {
        await draftWriter.runAndDropWrites(null, () =>
          database.runTransaction(async sql => {
            await writeRows(sql);
            await activateStore(sql, storeId);
          }),
        );
        photoStore.setStoreId(storeId);
      });
      await applyPendingPreferences(database, adapters.preferences);
    },
  };
}
