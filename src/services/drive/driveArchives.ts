import { z } from 'zod';
import { ARCHIVE_MIME_TYPE } from '../../domain/backup/archiveLayout';
import { ARCHIVE_SCHEMA_VERSION } from '../../domain/backup/archiveManifest';
import type { ArchiveSummary } from '../../domain/backup/backupTask';
import { dateTimeSchema } from '../../domain/schemas';
import { toDateTime } from '../../domain/time/dateTime';
import type { DriveClient } from './driveClient';
import { isNotFound } from './driveErrors';

export const DRIVE_FILE_FIELDS =
  'id,size,md5Checksum,createdTime,appProperties';

export interface DriveArchive {
  fileId: string;
  md5: string;
  /** False when Drive stored other bytes than the phone sent. */
  isIntact: boolean;
  /** By Google's clock, because a phone's can be wrong. */
  uploadedAtMs: number;
  schemaVersion: number;
  /** The photo store that was backed up. Each install and each restore has its own. */
  storeId: string | undefined;
  summary: ArchiveSummary;
}

const countSchema = z.coerce.number().catch(0).default(0);

const driveFileSchema = z.object({
  id: z.string(),
  size: z.coerce.number(),
  md5Checksum: z.string().regex(/^[0-9a-f]{32}$/),
  createdTime: z.coerce.date(),
  appProperties: z
    .object({
      createdAt: dateTimeSchema.optional().catch(undefined),
      recordCount: countSchema,
      photoCount: countSchema,
      schemaVersion: countSchema,
      storeId: z.string().optional(),
      md5: z.string().optional(),
    })
    .prefault({}),
});

export function parseDriveArchive(resource: unknown): DriveArchive {
  const { id, size, md5Checksum, createdTime, appProperties } =
    driveFileSchema.parse(resource);
  const {
    createdAt = toDateTime(createdTime),
    md5 = md5Checksum,
    recordCount,
    photoCount,
    schemaVersion,
    storeId,
  } = appProperties;
  return {
    fileId: id,
    md5: md5Checksum,
    isIntact: md5 === md5Checksum,
    uploadedAtMs: createdTime.getTime(),
    schemaVersion,
    storeId,
    summary: { createdAt, recordCount, photoCount, sizeBytes: size },
  };
}

/** The properties describe an archive to the user before it is downloaded. */
export function buildArchiveMetadata(
  { createdAt, recordCount, photoCount }: ArchiveSummary,
  storeId: string,
  md5: string,
) {
  return {
    name: 'van-nondh-backup.zip',
    mimeType: ARCHIVE_MIME_TYPE,
    parents: ['appDataFolder'],
    appProperties: {
      createdAt,
      storeId,
      md5,
      recordCount: String(recordCount),
      photoCount: String(photoCount),
      schemaVersion: String(ARCHIVE_SCHEMA_VERSION),
    },
  };
}

/** Returns the archives in the app folder, the newest first. */
export async function listDriveArchives(
  drive: DriveClient,
): Promise<DriveArchive[]> {
  const listUrl = `${drive.apiUrl}/drive/v3/files?spaces=appDataFolder&fields=nextPageToken,files(${DRIVE_FILE_FIELDS})`;
  const archives: DriveArchive[] = [];
  let pageToken: string | undefined;
  // A page can be empty and still have a successor.
  do {
    const url = pageToken
      ? `${listUrl}&pageToken=${encodeURIComponent(pageToken)}`
      : listUrl;
    const { body } = await drive.runWithRetries(() =>
      drive.sendRequest({ method: 'GET', url }),
    );
    const page: { files?: unknown[]; nextPageToken?: string } =
      JSON.parse(body);
    archives.push(...(page.files ?? []).map(parseDriveArchive));
    pageToken = page.nextPageToken;
  } while (pageToken);
  return archives.sort(
    (first, second) => second.uploadedAtMs - first.uploadedAtMs,
  );
}

export function getDriveFileUrl(
  { apiUrl }: DriveClient,
  fileId: string,
): string {
  return `${apiUrl}/drive/v3/files/${encodeURIComponent(fileId)}`;
}

/** Succeeds when the file is already gone. */
export async function deleteDriveFile(
  drive: DriveClient,
  fileId: string,
): Promise<void> {
  try {
    await drive.runWithRetries(() =>
      drive.sendRequest({
        method: 'DELETE',
        url: getDriveFileUrl(drive, fileId),
      }),
    );
  } catch (error) {
    if (!isNotFound(error)) {
      throw error;
    }
  }
}
