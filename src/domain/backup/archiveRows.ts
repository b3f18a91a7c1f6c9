import { z } from 'zod';
import { AppError } from '../errors';
import type { Draft } from '../forms/draft';
import { locationSchema } from '../geo/location';
import { mapOverlaySchema } from '../map/mapOverlay';
import { photoSchema } from '../photo';
import { GIRTH_UNITS, preferencesSchema } from '../preferences';
import { postingSchema, profileSchema } from '../profile';
import { parseRecord, RECORD_TYPES } from '../records/record';
import { dateTimeSchema, flagSchema, idSchema } from '../schemas';
import { getPhotoEntryPath, type ArchiveTable } from './archiveLayout';
import { parseEntryJson } from './archiveManifest';

const photoRowSchema = photoSchema
  .extend({
    recordId: idSchema,
    recordType: z.enum(RECORD_TYPES),
    fileUri: z.string(),
  })
  .refine(({ id, fileUri }) => fileUri === getPhotoEntryPath(id), {
    path: ['fileUri'],
  });

const locationInputSchema = z.looseObject({
  location: locationSchema.nullable().default(null),
  typedText: z.string().default(''),
  isAutomatic: flagSchema,
  isAccuracyAccepted: flagSchema,
});

/** A draft holds unvalidated input, so only its shape is checked. Unknown properties are kept. */
const draftSchema = z.looseObject({
  recordId: idSchema,
  recordType: z.enum(RECORD_TYPES),
  values: z.record(
    z.string(),
    z.union([z.string(), z.boolean(), locationInputSchema]),
  ),
  girthUnit: z.enum(GIRTH_UNITS).default('cm'),
  photos: z.array(photoSchema.loose()).default([]),
  tally: z
    .looseObject({
      recordIds: z.array(idSchema),
      isAccuracyAccepted: flagSchema,
    })
    .optional(),
  createdAt: dateTimeSchema,
});

const backupMetaSchema = z.object({
  lastBackupAt: dateTimeSchema.nullable().default(null),
  lastFileBackupAt: dateTimeSchema.nullable().default(null),
  driveFileId: z.string().nullable().default(null),
  schemaVersion: z.int().min(1),
});

const ROW_PARSERS = {
  profiles: row => profileSchema.parse(row),
  postings: row => postingSchema.parse(row),
  trees: row => parseRecord('tree', row),
  tourDiaryEntries: row => parseRecord('tourDiary', row),
  sightings: row => parseRecord('sighting', row),
  livestockKills: row => parseRecord('livestockKill', row),
  rescues: row => parseRecord('rescue', row),
  photos: row => photoRowSchema.parse(row),
  drafts: (row): Draft => draftSchema.parse(row),
  mapOverlays: row => mapOverlaySchema.parse(row),
  preferences: row => preferencesSchema.parse(row),
  backupMeta: row => backupMetaSchema.parse(row),
} satisfies Record<ArchiveTable, (row: unknown) => object>;

export type ArchiveRow<Table extends ArchiveTable> = ReturnType<
  (typeof ROW_PARSERS)[Table]
>;

/** Parses the text of one data file, and fills in absent optional fields. */
export function parseArchiveRows<Table extends ArchiveTable>(
  table: Table,
  text: string,
): ArchiveRow<Table>[] {
  try {
    return z
      .array(z.unknown())
      .parse(parseEntryJson(text))
      .map(row => ROW_PARSERS[table](row) as ArchiveRow<Table>);
  } catch (error) {
    throw new AppError('archiveDamaged', `Invalid rows in ${table}: ${error}`);
  }
}
