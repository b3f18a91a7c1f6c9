import type { Adapters } from '../adapters';
import type { Database } from '../database/database';
import { openDatabase } from '../database/openDatabase';
import { toAppError } from '../domain/errors';
import { createDraftWriter, type DraftWriter } from './drafts/draftWriter';
import { applyPendingPreferences } from './storage/applyPendingPreferences';
import { observeDatabaseDamage } from './storage/observeDatabaseDamage';
import { openPhotoStore, type PhotoStore } from './storage/photoStore';
import { prepareStorageSweep } from './storage/sweepStorage';

/** The dependencies of every use case. */
export interface AppServices {
  adapters: Adapters;
  database: Database;
  photoStore: PhotoStore;
  draftWriter: DraftWriter;
  /** Deletes the files that earlier launches left behind. */
  sweepStorage(): Promise<void>;
}

/** onDatabaseDamage is called whenever a statement finds the database file corrupt. */
export async function openAppServices(
  adapters: Adapters,
  onDatabaseDamage?: () => void,
): Promise<AppServices> {
  let database: Database | undefined;
  try {
    await adapters.files.createDirectory(adapters.files.dataDirectory);
    database = await openDatabase(
      onDatabaseDamage
        ? observeDatabaseDamage(adapters.sql, onDatabaseDamage)
        : adapters.sql,
    );
    await applyPendingPreferences(database, adapters.preferences);
    const photoStore = await openPhotoStore(database, adapters.files);
    return {
      adapters,
      database,
      photoStore,
      draftWriter: createDraftWriter(database, photoStore),
      sweepStorage: await prepareStorageSweep(
        database,
        adapters.files,
        photoStore,
      ),
    };
  } catch (error) {
    await database?.close();
    throw toAppError(error, 'databaseUnavailable');
  }
}
