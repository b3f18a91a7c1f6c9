import { deleteDraftRow } from '../repositories/draftRepository';
import type { AppServices } from '../services/appServices';

/** Deletes the draft of recordId and the photos that only it holds. A saved record is unchanged. */
export async function discardDraft(
  { database, draftWriter, photoStore }: AppServices,
  recordId: string,
): Promise<void> {
  const photoIds = await draftWriter.runAndDropWrites(recordId, () =>
    deleteDraftRow(database, recordId),
  );
  await photoStore.deleteUnreferencedPhotos(photoIds);
}
