import { z } from 'zod';
import { AppError } from '../errors';
import { dateTimeSchema } from '../schemas';
import { ARCHIVE_TABLES, RECORD_TABLES } from './archiveLayout';
import type { ArchiveSummary } from './backupTask';

export const ARCHIVE_APPLICATION = 'van-nondh';
export const ARCHIVE_SCHEMA_VERSION = 1;

const manifestSchema = z.object({
  application: z.literal(ARCHIVE_APPLICATION),
  schemaVersion: z.int().min(1),
  createdAt: dateTimeSchema,
  rowCounts: z.partialRecord(z.enum(ARCHIVE_TABLES), z.int().min(0)),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;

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

export function summarizeManifest(
  { createdAt, rowCounts }: ArchiveManifest,
  sizeBytes: number,
): ArchiveSummary {
  return {
    createdAt,
    sizeBytes,
    photoCount: rowCounts.photos ?? 0,
    recordCount: Object.values(RECORD_TABLES).reduce(
      (total, table) => total + (rowCounts[table] ?? 0),
      0,
    ),
  };
}
