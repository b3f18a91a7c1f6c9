import { z } from 'zod';
import { AppError } from '../errors';
import type { Location } from '../geo/location';
import { dateTimeSchema, idSchema } from '../schemas';
import type { FieldName, OptionValue, RecordDefinition } from './definition';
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

export type FieldValue = string | number | boolean | Location | null;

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

export function getDefinition(type: RecordType) {
  return DEFINITIONS[type];
}

export function getFieldValue(
  fields: RecordFields,
  name: FieldName,
): FieldValue {
  return (fields as Partial<Record<FieldName, FieldValue>>)[name] ?? null;
}

export function getRecordDateTime(record: FieldRecord): string {
  return getDefinition(record.type).getDateTime(record);
}

export function getRecordStatus(record: FieldRecord): OptionValue | null {
  const { status } = getDefinition(record.type);
  return status ? (getFieldValue(record, status.name) as OptionValue) : null;
}

/** Validates row as a record of type, fills in absent optional fields and drops unknown ones. */
export function parseRecord<Type extends RecordType>(
  type: Type,
  row: unknown,
): FieldRecord<Type> {
  const metadata = metadataSchema.safeParse(row);
  const fields = getDefinition(type).schema.safeParse(row);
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
