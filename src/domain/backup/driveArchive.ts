import { z } from 'zod';
import { dateTimeSchema } from '../schemas';
import { toDateTime } from '../time/dateTime';
import { ARCHIVE_MIME_TYPE } from './archiveLayout';
import { ARCHIVE_SCHEMA_VERSION } from './archiveManifest';
import type { PendingUpload } from './pendingOperations';

export const DRIVE_FILE_FIELDS =
  'id,size,md5Checksum,createdTime,appProperties';

/** Drive allows 124 bytes for a property's key and value, and a code point takes up to 4. */
const MAX_OWNER_NAME_LENGTH = 28;

export const linkSchema = z.object({
  /** The whole archive. */
  baseFileId: z.string(),
  /** The part that, with its own predecessors, holds the files that the supplement leaves out. */
  previousFileId: z.string(),
  /** From 1. It orders the supplements of one archive without a clock. */
  sequenceNumber: z.coerce.number(),
});

const countSchema = z.coerce.number().catch(0).default(0);

const propertiesSchema = z.looseObject({
  ownerName: z.string().optional(),
  createdAt: dateTimeSchema.optional().catch(undefined),
  recordCount: countSchema,
  photoCount: countSchema,
  schemaVersion: countSchema,
  storeId: z.string().optional(),
  md5: z.string().optional(),
});

const driveFileSchema = z.object({
  id: z.string(),
  size: z.coerce.number(),
  md5Checksum: z.string().regex(/^[0-9a-f]{32}$/),
  createdTime: z.coerce.date(),
  appProperties: propertiesSchema.prefault({}),
});

export type SupplementLink = z.infer<typeof linkSchema>;
/** One file on Drive: a whole archive or a supplement. */
export type DriveArchive = ReturnType<typeof parseDriveArchive>;

export function parseDriveArchive(resource: unknown) {
  const { id, size, md5Checksum, createdTime, appProperties } =
    driveFileSchema.parse(resource);
  const { recordCount, photoCount, ownerName } = appProperties;
  const createdAt = appProperties.createdAt ?? toDateTime(createdTime);
  return {
    fileId: id,
    md5: md5Checksum,
    /** False when Drive stored other bytes than the phone sent. */
    isIntact: (appProperties.md5 ?? md5Checksum) === md5Checksum,
    /** By Google's clock, because a phone's can be wrong. */
    uploadedAtMs: createdTime.getTime(),
    schemaVersion: appProperties.schemaVersion,
    /** The file store that was backed up. Each install and each replacing restore has its own. */
    storeId: appProperties.storeId,
    /** Null for a whole archive. */
    link: linkSchema.safeParse(appProperties).data ?? null,
    summary: { createdAt, recordCount, photoCount, ownerName, sizeBytes: size },
  };
}

/** The properties describe an archive to the user before it is downloaded. */
export function buildArchiveMetadata(
  { archive, md5, link }: PendingUpload,
  storeId: string,
) {
  const { createdAt, recordCount, photoCount, ownerName = '' } = archive;
  return {
    name: link
      ? `van-nondh-supplement-${link.sequenceNumber}.zip`
      : 'van-nondh-backup.zip',
    mimeType: ARCHIVE_MIME_TYPE,
    parents: ['appDataFolder'],
    appProperties: {
      createdAt,
      storeId,
      md5,
      recordCount: String(recordCount),
      photoCount: String(photoCount),
      schemaVersion: String(ARCHIVE_SCHEMA_VERSION),
      ownerName: [...ownerName].slice(0, MAX_OWNER_NAME_LENGTH).join(''),
      ...(link && { ...link, sequenceNumber: String(link.sequenceNumber) }),
    },
  };
}
