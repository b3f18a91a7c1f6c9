import { z } from 'zod';
import { AppError } from '../errors';
import { locationCodec } from '../fields/locationCodec';
import type { Location } from '../location/location';
import { createRowParser, dateTimeSchema, idSchema } from '../schemas';
import type {
  FieldDefinition,
  FieldName,
  OptionValue,
  RecordDefinition,
  ValidFields,
} from './definition';
import { createFieldParser } from './fieldParser';
import {
  livestockKillDefinition,
  type LivestockKillFields,
} from './livestockKill';
import { rescueDefinition, type RescueFields } from './rescue';
import { sightingDefinition, type SightingFields } from './sighting';
import { tourDiaryDefinition, type TourDiaryFields } from './tourDiary';
import { treeDefinition, type TreeFields } from './tree';

export const RECORD_TYPES = [
  'tree',
  'tourDiary',
  'sighting',
  'livestockKill',
  'rescue',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

interface FieldsByType {
  tree: TreeFields;
  tourDiary: TourDiaryFields;
  sighting: SightingFields;
  livestockKill: LivestockKillFields;
  rescue: RescueFields;
}

const metadataSchema = z.object({
  id: idSchema,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export type RecordFields<Type extends RecordType = RecordType> =
  FieldsByType[Type];

/** A saved record; a union that `type` discriminates. */
export type FieldRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: { type: Key } & z.infer<typeof metadataSchema> &
    FieldsByType[Key];
}[Type];

const DEFINITIONS: Record<
  RecordType,
  RecordDefinition<RecordFields, FieldName>
> = {
  tree: treeDefinition,
  tourDiary: tourDiaryDefinition,
  sighting: sightingDefinition,
  livestockKill: livestockKillDefinition,
  rescue: rescueDefinition,
};

const parseMetadata = createRowParser(metadataSchema);
const FIELD_PARSERS = Object.fromEntries(
  RECORD_TYPES.map(type => [type, createFieldParser(DEFINITIONS[type].schema)]),
) as Record<RecordType, ReturnType<typeof createFieldParser>>;

export function getDefinition(type: RecordType) {
  return DEFINITIONS[type];
}

/** Returns the value that the codec of field formats, or null when it is unset. */
export function getFieldValue(
  fields: object,
  field: Pick<FieldDefinition, 'name' | 'deriveValue'>,
): unknown {
  return field.deriveValue
    ? field.deriveValue(fields)
    : ((fields as Record<string, unknown>)[field.name] ?? null);
}

/** Returns null when field is unset or is not a location. */
export function getFieldLocation(
  fields: object,
  field: FieldDefinition,
): Location | null {
  return field.codec === locationCodec
    ? (getFieldValue(fields, field) as Location | null)
    : null;
}

export function getRecordDateTime(record: FieldRecord): string {
  return getDefinition(record.type).getDateTime(record);
}

export function getRecordStatus(record: FieldRecord): OptionValue | null {
  const { status } = getDefinition(record.type);
  return status ? (getFieldValue(record, status) as OptionValue) : null;
}

/**
 * Validates row as a record of type, fills in absent optional fields and drops unknown ones.
 * A field whose value is that of validFields is not validated again.
 */
export function parseRecord<Type extends RecordType>(
  type: Type,
  row: unknown,
  validFields?: ValidFields | FieldRecord<Type>,
): FieldRecord<Type> {
  const metadata = parseMetadata(row);
  const fields = FIELD_PARSERS[type](row, validFields);
  const error = metadata.error ?? fields.error;
  if (error) {
    const fieldPaths = error.issues.map(issue => issue.path.join('.'));
    throw new AppError(
      'invalidRecord',
      `Invalid ${type} fields: ${fieldPaths.join(', ')}`,
    );
  }
  return { type, ...metadata.data, ...fields.data } as FieldRecord<Type>;
}
