import { z } from 'zod';
import type { FormatContext } from '../formatContext';
import { photoSchema, type Photo } from '../photos/photo';
import type { FieldName } from '../records/definition';
import {
  getDefinition,
  parseRecord,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import { createRowParser } from '../schemas';
import { formatDateTime } from '../time/formatDate';
import type { JsonObject } from './storedRow';

/** The `data` of a row of `records`. */
export type StoredRecord = FieldRecord & { photos: readonly Photo[] };

/** A stored record that its schema refuses. */
export interface DamagedRecord {
  id: string;
  type: RecordType;
  /** Null when it is among the values that cannot be read. */
  dateTime: string | null;
  /** Empty when the damage is outside the fields, such as in a photo's details. */
  invalidFieldNames: FieldName[];
  /** The record without its invalid values. Read it only through getFieldValue. */
  remainder: FieldRecord;
}

export interface RecordWithPhotos<Row = FieldRecord> {
  record: Row;
  photos: Photo[];
}

const recordDateTimeSchema = z.iso.datetime({ offset: true, local: true });
const parsePhoto = createRowParser(photoSchema);

export function isDamaged(
  record: FieldRecord | DamagedRecord,
): record is DamagedRecord {
  return 'invalidFieldNames' in record;
}

function buildDamagedRecord(
  type: RecordType,
  id: string,
  data: JsonObject,
): DamagedRecord {
  const definition = getDefinition(type);
  const invalidKeys = new Set(
    definition.schema.safeParse(data).error?.issues.map(({ path }) => path[0]),
  );
  const remainder = {
    ...Object.fromEntries(
      Object.entries(data).filter(([key]) => !invalidKeys.has(key)),
    ),
    id,
    type,
  } as FieldRecord;
  return {
    id,
    type,
    remainder,
    dateTime:
      recordDateTimeSchema.safeParse(definition.getDateTime(remainder)).data ??
      null,
    invalidFieldNames: definition.fields
      .map(({ name }) => name)
      .filter(name => invalidKeys.has(name)),
  };
}

/** Checks the data of a stored record, and fills in absent optional fields. Never throws. */
export function parseStoredRecord(
  type: RecordType,
  id: string,
  data: JsonObject,
): RecordWithPhotos<FieldRecord | DamagedRecord> {
  const photoRows = [data.photos ?? []].flat();
  const photos = photoRows.flatMap(row => parsePhoto(row).data ?? []);
  try {
    if (photos.length === photoRows.length) {
      const row = data.id === id ? data : { ...data, id };
      return { record: parseRecord(type, row), photos };
    }
  } catch {
    // buildDamagedRecord finds the invalid fields.
  }
  return { record: buildDamagedRecord(type, id, data), photos };
}

export function formatDamagedRecordTime(
  { dateTime }: DamagedRecord,
  { t, language }: FormatContext,
): string {
  return dateTime
    ? formatDateTime(dateTime, language)
    : t('damage.unknownTime');
}
