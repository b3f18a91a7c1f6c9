import { z } from 'zod';
import { dateTimeSchema, idSchema } from '../schemas';
import { preferencesSchema } from '../settings/preferences';
import { isJsonObject } from '../storage/storedRow';
import type { NamedRow } from './backupTask';
import { linkSchema } from './driveArchive';

const createdArchiveSchema = z.object({
  archive: z.object({
    createdAt: dateTimeSchema,
    sizeBytes: z.int(),
    recordCount: z.int(),
    photoCount: z.int(),
    ownerName: z.string().optional(),
  }),
  /** The value of the revision counter in the snapshot. */
  revision: z.int(),
  /** The stored files that it holds intact. */
  storedFileIds: z.array(z.string()),
  damagedFiles: z.object({
    fileCount: z.int(),
    areAllPhotos: z.boolean(),
    owners: z.array(z.custom<NamedRow>(isJsonObject)),
    ownerCount: z.int(),
  }),
});

/** An archive whose upload can be continued. */
const pendingUploadSchema = createdArchiveSchema.extend({
  /** The entry of the transfer directory that holds the archive. */
  directoryName: idSchema,
  /** Null for a whole archive. */
  link: linkSchema.nullable(),
  md5: z.string(),
  /** The Drive files that are deleted once the upload has been verified. */
  replacedFileIds: z.array(z.string()),
  session: z
    .object({ url: z.string().startsWith('http'), accountEmail: z.string() })
    .nullable(),
});

/** The work that a later launch finishes, by its name. */
export const PENDING_OPERATION_SCHEMAS = {
  upload: pendingUploadSchema,
  /** Restored preferences, until they have been copied to the preference store. */
  preferences: preferencesSchema,
};

export type OperationName = keyof typeof PENDING_OPERATION_SCHEMAS;
export type PendingOperation<Name extends OperationName> = z.infer<
  (typeof PENDING_OPERATION_SCHEMAS)[Name]
>;
export type CreatedArchive = z.infer<typeof createdArchiveSchema>;
export type PendingUpload = PendingOperation<'upload'>;
