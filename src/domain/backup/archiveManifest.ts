import { z } from 'zod';
import { AppError, toAppError } from '../errors';
import { sumBy, sumNumbers } from '../numbers';
import { dateTimeSchema } from '../schemas';
import { preferencesSchema } from '../settings/preferences';
import { ancestrySchema } from '../storage/ancestry';
import { RECORD_TABLES } from './archiveLayout';
import type { ArchiveSummary } from './backupTask';

export const ARCHIVE_APPLICATION = 'van-nondh';
export const ARCHIVE_SCHEMA_VERSION = 2;

const countSchema = z.int().min(0);

const manifestSchema = z.object({
  application: z.literal(ARCHIVE_APPLICATION),
  schemaVersion: z.int().min(1),
  createdAt: dateTimeSchema,
  rowCounts: z.record(z.string(), countSchema),
  /** The distinct photos of all records. Version 1 has rowCounts.photos instead. */
  photoCount: countSchema.optional(),
  /** The SHA-256 of each data file, by its name. */
  dataHashes: z.record(z.string(), z.string()).optional(),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;

/**
 * The tables that an archive has besides those of user data. A backup copies their values from the
 * database unchecked, so an invalid one becomes its default and fails no restore.
 */
export const METADATA_SCHEMAS = {
  deletedRows: z.object({
    tableName: z.string(),
    id: z.string(),
    ancestry: ancestrySchema.catch(''),
  }),
  preferences: preferencesSchema,
  backupMeta: z.object({
    lastBackupAt: dateTimeSchema.nullable().catch(null),
    lastFileBackupAt: dateTimeSchema.nullable().catch(null),
    driveFileId: z.string().nullable().catch(null),
    /** See logicalTimeSchema. */
    generation: z.int32().min(0).catch(0),
    schemaVersion: z.int().min(1),
  }),
};

export type MetadataTableName = keyof typeof METADATA_SCHEMAS;
export type MetadataRow<Name extends MetadataTableName> = z.infer<
  (typeof METADATA_SCHEMAS)[Name]
>;
export type DeletedRow = MetadataRow<'deletedRows'>;
export const METADATA_TABLE_NAMES = Object.keys(
  METADATA_SCHEMAS,
) as MetadataTableName[];

export function assertArchiveValid(
  isValid: boolean,
  requirement: string,
): asserts isValid {
  if (!isValid) {
    throw new AppError('archiveDamaged', requirement);
  }
}

export function isContentDamage(error: unknown): boolean {
  const { code } = toAppError(error);
  return code === 'archiveDamaged' || code === 'archiveNotRecognized';
}

export function assertSupportedVersion(schemaVersion: unknown): void {
  if (Number(schemaVersion) > ARCHIVE_SCHEMA_VERSION) {
    throw new AppError(
      'archiveTooNew',
      `schemaVersion ${schemaVersion} exceeds the supported ${ARCHIVE_SCHEMA_VERSION}`,
    );
  }
}

export function parseEntryJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new AppError('archiveDamaged', 'An entry is not valid JSON');
  }
}

/** Checks the version before the shape, which a newer release is free to change. */
export function parseManifest(text: string): ArchiveManifest {
  const header = parseEntryJson(text) as Record<string, unknown> | null;
  if (header?.application !== ARCHIVE_APPLICATION) {
    throw new AppError(
      'archiveNotRecognized',
      `manifest.application must be ${ARCHIVE_APPLICATION}`,
    );
  }
  assertSupportedVersion(header.schemaVersion);
  const { data: manifest, error } = manifestSchema.safeParse(header);
  if (error) {
    throw new AppError('archiveDamaged', `Invalid manifest: ${error.message}`);
  }
  return manifest;
}

export function countArchiveRows({ rowCounts }: ArchiveManifest): number {
  return sumNumbers(Object.values(rowCounts));
}

export function summarizeManifest(
  { createdAt, rowCounts, photoCount }: ArchiveManifest,
  sizeBytes: number,
): ArchiveSummary {
  return {
    createdAt,
    sizeBytes,
    photoCount: photoCount ?? rowCounts.photos ?? 0,
    recordCount: sumBy(
      Object.values(RECORD_TABLES),
      table => rowCounts[table] ?? 0,
    ),
  };
}
