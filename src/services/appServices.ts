import type { Adapters } from '../adapters';
import type { Database } from '../database/database';
import { openDatabase } from '../database/openDatabase';
import { toAppError } from '../domain/errors';
import {
  openPatrolRecorder,
  type PatrolRecorder,
} from './patrol/patrolRecorder';
import { applyPendingPreferences } from '../repositories/settings/preferencesRepository';
import { installTriggers } from '../repositories/storage/installTriggers';
import { createDraftWriter, type DraftWriter } from './forms/draftWriter';
import { createGpsTracker, type GpsTracker } from './location/createGpsTracker';
import {
  createBaseMapStore,
  type BaseMapStore,
} from './map/baseMaps/baseMapStore';
import { openFileStore, type FileStore } from './storage/fileStore';
import { prepareStorageSweep } from './storage/sweepStorage';
import { upgradeVersion1Rows } from './storage/upgradeVersion1';

/** The dependencies of every use case. */
export interface AppServices {
  adapters: Adapters;
  database: Database;
  fileStore: FileStore;
  draftWriter: DraftWriter;
  gpsTracker: GpsTracker;
  patrolRecorder: PatrolRecorder;
  baseMapStore: BaseMapStore;
  /** Deletes the files that earlier launches left behind. They are listed at opening, so it runs once. */
  sweepStorage(): Promise<void>;
}

/**
 * onDatabaseDamage is called whenever a statement finds the database file corrupt.
 * onUpgradeProgress receives 0 to 1 while the data of an earlier release is migrated.
 */
export async function openAppServices(
  adapters: Adapters,
  onDatabaseDamage?: () => void,
  onUpgradeProgress?: (fraction: number) => void,
): Promise<AppServices> {
  let database: Database | undefined;
  try {
    await adapters.files.createDirectory(adapters.files.dataDirectory);
    database = await openDatabase(adapters.sql, {
      async completeMigration(sql, sourceVersion) {
        await installTriggers(sql);
        // Only the step from version 1 to 2 creates version1_rows.
        if (sourceVersion <= 1) {
          await upgradeVersion1Rows(sql, adapters.files, onUpgradeProgress);
        }
      },
      onUpgradeStart: () => onUpgradeProgress?.(0),
      onDamage: onDatabaseDamage,
    });
    await applyPendingPreferences(database, adapters.preferences);
    const fileStore = await openFileStore(database, adapters.files);
    const baseMapStore = createBaseMapStore(adapters);
    const gpsTracker = createGpsTracker(adapters.gps);
    const [sweepUserFiles, patrolRecorder] = await Promise.all([
      prepareStorageSweep(database, adapters.files, fileStore),
      openPatrolRecorder(adapters, database, gpsTracker),
    ]);
    let sweepPromise: Promise<void> | undefined;
    return {
      adapters,
      database,
      fileStore,
      draftWriter: createDraftWriter(database, fileStore),
      gpsTracker,
      patrolRecorder,
      baseMapStore,
      sweepStorage: () =>
        (sweepPromise ??= sweepUserFiles().then(baseMapStore.sweepFiles)),
    };
  } catch (error) {
    await database?.close();
    throw toAppError(error, 'databaseUnavailable');
  }
}
