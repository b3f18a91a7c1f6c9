import { RECORD_TABLES } from '../../../domain/backup/archiveLayout';
import type { JsonObject } from '../../../domain/storage/storedRow';
import { defineUserTable, type FeatureMigration } from '../migration';

/** Moves each row of the table `photos` into its record, and adds the table of unfiled photos. */
export const PHOTO_MIGRATION: FeatureMigration = {
  steps: [defineUserTable('photo_sets')],
  async prepareUpgrades({ readTable }) {
    const photosByRecord = new Map<string, JsonObject[]>();
    await readTable('photos', rows => {
      for (const row of rows) {
        const { id, lat, lng, takenAt, sizeBytes, sha256 } = row;
        const recordKey = `${row.recordType}/${row.recordId}`;
        const photos = photosByRecord.get(recordKey) ?? [];
        photos.push({ id, sizeBytes, sha256, lat, lng, takenAt });
        photosByRecord.set(recordKey, photos);
      }
    });
    return Object.fromEntries(
      Object.entries(RECORD_TABLES).map(([type, archiveName]) => [
        archiveName,
        (row: JsonObject) => ({
          ...row,
          photos: photosByRecord.get(`${type}/${row.id}`) ?? [],
        }),
      ]),
    );
  },
};
