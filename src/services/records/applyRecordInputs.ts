import isEqual from 'fast-deep-equal';
import type { SqlExecutor } from '../../database/database';
import { AppError } from '../../domain/errors';
import { MAX_PHOTO_COUNT, type Photo } from '../../domain/photos/photo';
import type { ValidFields } from '../../domain/records/definition';
import { deriveRecord } from '../../domain/records/deriveRecord';
import {
  parseRecord,
  type FieldRecord,
  type RecordFields,
  type RecordType,
} from '../../domain/records/record';
import type { RecordWithPhotos } from '../../domain/storage/storedRecord';
import { toDateTime } from '../../domain/time/dateTime';
import {
  loadValidRecords,
  writeRecords,
} from '../../repositories/records/recordRepository';
import { shareIncidentFacts } from './shareIncidentFacts';
import { updateDrafts } from './updateDrafts';

export interface RecordInput {
  id: string;
  type: RecordType;
  /** A field that is absent keeps its saved value. */
  fields: Partial<RecordFields>;
  /** What the form of this type has validated. Any other value of the record is validated here. */
  validFields?: ValidFields;
  /** Undefined keeps the saved photos. */
  photos?: readonly Photo[];
}

function buildRecord(
  { id, type, fields, validFields }: RecordInput,
  previous: FieldRecord | undefined,
  now: string,
): FieldRecord {
  const row = {
    ...previous,
    ...fields,
    id,
    createdAt: previous?.createdAt ?? now,
    updatedAt: previous?.updatedAt ?? now,
  };
  const edited = parseRecord(type, row, validFields);
  const { record, conflicts } = deriveRecord(edited, previous, now, fields);
  if (conflicts[0]) {
    const { name, errorCode } = conflicts[0];
    throw new AppError(errorCode, `${name} of record ${id} is out of order`);
  }
  // A derived value must meet the schema too, or the record would be read as damaged.
  return isEqual(record, edited) ? edited : parseRecord(type, record, edited);
}

/** The claims of a version 1 incident can hold more than the limit together, and keep them. */
function assertPhotoCount(
  photos: readonly Photo[],
  savedPhotoIds: ReadonlySet<string>,
): void {
  if (
    photos.length > MAX_PHOTO_COUNT &&
    photos.some(({ id }) => !savedPhotoIds.has(id))
  ) {
    throw new AppError(
      'invalidRecord',
      `photos.length must be at most ${MAX_PHOTO_COUNT}, received ${photos.length}`,
    );
  }
}

/**
 * Creates or edits records under every rule that spans fields, records or drafts. Needs a
 * transaction. Returns the record of each input, then the other claims that share their facts.
 * loadedById is the result of loadValidRecords for inputs, from a caller that already has it.
 */
export async function applyRecordInputs(
  sql: SqlExecutor,
  inputs: readonly RecordInput[],
  loadedById?: Map<string, RecordWithPhotos>,
): Promise<FieldRecord[]> {
  const now = toDateTime(new Date());
  const savedById =
    loadedById ??
    (await loadValidRecords(
      sql,
      inputs.map(({ id }) => id),
    ));
  const allInputs = await shareIncidentFacts(sql, inputs, savedById);
  const savedPhotoIds = new Set(
    [...savedById.values()].flatMap(({ photos }) => photos.map(({ id }) => id)),
  );
  const results = allInputs.map(input => {
    const saved = savedById.get(input.id);
    const record = buildRecord(input, saved?.record, now);
    const photos = input.photos ?? saved?.photos ?? [];
    assertPhotoCount(photos, savedPhotoIds);
    const isChanged = !isEqual({ record, photos }, saved);
    return {
      record: isChanged ? { ...record, updatedAt: now } : record,
      photos,
      isChanged,
    };
  });
  const changedRecords = results
    .filter(({ isChanged }) => isChanged)
    .map(({ record, photos }) => ({ ...record, photos }));
  await writeRecords(sql, changedRecords);
  if (savedById.size > 0) {
    await updateDrafts(sql, changedRecords, savedById);
  }
  return results.map(({ record }) => record);
}
