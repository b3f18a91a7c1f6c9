import { AppError, toAppError } from '../domain/errors';
import { MAX_PHOTO_COUNT, type Photo } from '../domain/photo';
import {
  getDefinition,
  parseRecord,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from '../domain/records/record';
import { toDateTime } from '../domain/time/dateTime';
import { deleteDraftRow } from '../repositories/draftRepository';
import { replacePhotoRows } from '../repositories/photoRepository';
import { loadRecord, writeRecords } from '../repositories/recordRepository';
import type { AppServices } from '../services/appServices';

export interface RecordInput {
  id: string;
  type: RecordType;
  /** A field that is absent keeps its saved value. */
  fields: Partial<RecordFields>;
  /** Undefined keeps the saved photos. */
  photos?: readonly Photo[];
}

/** Returns savedRecord with the input's fields applied, validated and with its derived values. */
export function buildRecord(
  { id, type, fields, photos = [] }: RecordInput,
  savedRecord: FieldRecord | null,
): FieldRecord {
  if (photos.length > MAX_PHOTO_COUNT) {
    throw new AppError(
      'invalidRecord',
      `photos.length must be at most ${MAX_PHOTO_COUNT}, received ${photos.length}`,
    );
  }
  const updatedAt = toDateTime(new Date());
  const record = parseRecord(type, {
    ...savedRecord,
    ...fields,
    id,
    createdAt: savedRecord?.createdAt ?? updatedAt,
    updatedAt,
  });
  return Object.assign(record, getDefinition(type).deriveValues?.(record));
}

/** Creates or updates a record with its photos, and removes its draft, in one transaction. */
export async function saveRecord(
  { database, draftWriter, photoStore }: AppServices,
  input: RecordInput,
): Promise<FieldRecord> {
  try {
    const { record, releasedPhotoIds } = await draftWriter.runAndDropWrites(
      input.id,
      () =>
        database.runTransaction(async sql => {
          const newRecord = buildRecord(input, await loadRecord(sql, input.id));
          await writeRecords(sql, [newRecord]);
          const replacedPhotoIds = input.photos
            ? await replacePhotoRows(sql, input.id, input.photos)
            : [];
          const draftPhotoIds = await deleteDraftRow(sql, input.id);
          return {
            record: newRecord,
            releasedPhotoIds: [...replacedPhotoIds, ...draftPhotoIds],
          };
        }),
    );
    await photoStore.deleteUnreferencedPhotos(releasedPhotoIds);
    return record;
  } catch (error) {
    throw toAppError(error, 'saveFailed');
  }
}
