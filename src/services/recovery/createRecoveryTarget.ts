import type { Adapters } from '../../adapters';
import { openAppServices } from '../appServices';
import {
  createRestoreTarget,
  type RestoreTarget,
} from '../backup/restoreTarget';
import { quarantineDatabase } from './keptFiles';

/** Restores into a new database. The closed, unreadable one is moved only once the archive is verified. */
export function createRecoveryTarget(adapters: Adapters): RestoreTarget {
  return {
    adapters,
    isCommitReversible: false,
    countLocalData: async () => null,
    getLocalPhotoPath: () => null,
    // The database that can name the store does not exist before commitStore.
    registerStore: async () => undefined,
    async commitStore(storeId, writeRows) {
      await quarantineDatabase(adapters);
      const services = await openAppServices(adapters);
      try {
        const target = createRestoreTarget(services);
        await target.registerStore(storeId);
        await target.commitStore(storeId, writeRows);
      } finally {
        await services.database.close();
      }
    },
  };
}
