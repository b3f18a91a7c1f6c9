import { createBlankDraft } from '../domain/forms/draft';
import { createLocationInput } from '../domain/geo/location';
import type { Photo } from '../domain/photo';
import type { FieldRecord } from '../domain/records/record';
import { writeDraft } from '../repositories/draftRepository';
import { loadRecordPhotos } from '../repositories/photoRepository';
import type { AppServices } from '../services/appServices';

/**
 * Starts a draft for another owner or animal in the same attack as kill. Photos are copied under
 * new ids, so deleting either record leaves the other whole. A missing or truncated file is skipped.
 */
export async function createLinkedKillDraft(
  { database, photoStore, adapters: { files } }: AppServices,
  kill: FieldRecord<'livestockKill'>,
): Promise<{ recordId: string; skippedPhotoCount: number }> {
  const draft = createBlankDraft('livestockKill', 'cm', {
    observedAt: kill.observedAt,
    location: {
      ...createLocationInput(kill.location),
      isAccuracyAccepted: true,
    },
    village: kill.village,
    suspectedPredator: kill.suspectedPredator,
  });
  const sourcePhotos = await loadRecordPhotos(database, kill.id);
  const photos: Photo[] = [];
  try {
    for (const photo of sourcePhotos) {
      const sourcePath = photoStore.getPhotoPath(photo.id);
      if ((await files.getFileSize(sourcePath)) === photo.sizeBytes) {
        photos.push(
          await photoStore.addPhoto(photo, path =>
            files.copyFile(sourcePath, path),
          ),
        );
      }
    }
    await writeDraft(database, { ...draft, photos });
  } catch (error) {
    await photoStore.deleteUnreferencedPhotos(photos.map(({ id }) => id));
    throw error;
  }
  return {
    recordId: draft.recordId,
    skippedPhotoCount: sourcePhotos.length - photos.length,
  };
}
