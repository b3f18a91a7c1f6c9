import {
  createBlankDraft,
  createInitialValues,
} from '../../domain/forms/draft';
import { createLocationInput } from '../../domain/location/location';
import {
  getPhotoLocation,
  hasUntrustedFix,
  type Photo,
} from '../../domain/photos/photo';
import type { FormValues } from '../../domain/records/definition';
import type { RecordType } from '../../domain/records/record';
import type { GirthUnit } from '../../domain/settings/preferences';
import { writeDraft } from '../../repositories/forms/draftRepository';
import {
  loadUnfiledPhotos,
  writeUnfiledPhotos,
} from '../../repositories/photos/photoSetRepository';
import type { AppServices } from '../../services/appServices';
import { runUndoableTransaction } from '../../services/storage/undo';

/** Appends photo to the set, which its first photo creates. */
export function addUnfiledPhoto(
  { database }: AppServices,
  { photoSetId, photo }: { photoSetId: string; photo: Photo },
): Promise<void> {
  return database.runTransaction(async sql =>
    writeUnfiledPhotos(sql, photoSetId, [
      ...(await loadUnfiledPhotos(sql, photoSetId)),
      photo,
    ]),
  );
}

/** Removes photoIds from the set, and returns the id of an Undo. */
export function discardUnfiledPhotos(
  { database }: AppServices,
  { photoSetId, photoIds }: { photoSetId: string; photoIds: string[] },
): Promise<string> {
  return runUndoableTransaction(database, async sql => {
    const photos = await loadUnfiledPhotos(sql, photoSetId);
    await writeUnfiledPhotos(
      sql,
      photoSetId,
      photos.filter(({ id }) => !photoIds.includes(id)),
    );
  });
}

/** An aged or mock fix is left for the form to offer. */
function createPhotoValues(recordType: RecordType, photo: Photo): FormValues {
  const location = hasUntrustedFix(photo) ? null : getPhotoLocation(photo);
  return {
    ...createInitialValues(recordType, new Date(photo.takenAt)),
    location: {
      ...createLocationInput(location),
      isAutomatic: location !== null,
    },
  };
}

interface FilingInput {
  photoSetId: string;
  recordType: RecordType;
  girthUnit: GirthUnit;
}

/**
 * Moves the set into a new draft with the time and location of its first photo. Returns the
 * draft's recordId, or null when the set no longer exists.
 */
export function convertPhotoSetToDraft(
  { database }: AppServices,
  { photoSetId, recordType, girthUnit }: FilingInput,
): Promise<string | null> {
  return database.runTransaction(async sql => {
    const photos = await loadUnfiledPhotos(sql, photoSetId);
    const [firstPhoto] = photos;
    if (!firstPhoto) {
      return null;
    }
    const draft = createBlankDraft(
      recordType,
      girthUnit,
      createPhotoValues(recordType, firstPhoto),
    );
    // Save compares the record's time with createdAt, as the time of the automatic location.
    await writeDraft(sql, { ...draft, photos, createdAt: firstPhoto.takenAt });
    await writeUnfiledPhotos(sql, photoSetId, []);
    return draft.recordId;
  });
}
