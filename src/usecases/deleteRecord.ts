import { deleteDraftRow } from '../repositories/draftRepository';
import { replacePhotoRows } from '../repositories/photoRepository';
import { deleteRecordRow } from '../repositories/recordRepository';
import type { AppServices } from '../services/appServices';

/** Deletes a record with its draft, and then their photo files. */
export async function deleteRecord(
  { database, draftWriter, photoStore }: AppServices,
  recordId: string,
): Promise<void> {
  const photoIds = await draftWriter.runAndDropWrites(recordId, () =>
    database.runTransaction(async sql => {
      const recordPhotoIds = await replacePhotoRows(sql, recordId, []);
      await deleteRecordRow(sql, recordId);
      return [...recordPhotoIds, ...(await deleteDraftRow(sql, recordId))];
    }),
  );
  await photoStore.deleteUnreferencedPhotos(photoIds);
}
