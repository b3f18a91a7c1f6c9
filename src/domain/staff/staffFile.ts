import { z } from 'zod';
import { ARCHIVE_APPLICATION } from '../backup/archiveManifest';
import { AppError, assertAtMost } from '../errors';
import { idSchema, optionalTextSchema } from '../schemas';
import { ancestrySchema } from '../storage/ancestry';
import { logicalTimeSchema } from './logicalTime';
import { periodSchema, senderSchema } from './staffMember';
import { anyRecordSchema, type RecordCopy } from './staffRecord';

export const STAFF_FORMAT_VERSION = 1;
export const STAFF_HEADER_PATH = 'staff.json';
/** The sender's name and ID are stored with each record, so their length multiplies. */
export const MAX_SENDER_TEXT_LENGTH = 200;

const STAFF_FILE_LIMITS = {
  fileBytes: 20e6,
  entryBytes: 4e6,
  unpackedBytes: 100e6,
  rowCount: 100_000,
};

const headerSchema = z.object({
  application: z.literal(ARCHIVE_APPLICATION),
  formatVersion: z.literal(STAFF_FORMAT_VERSION),
  sender: senderSchema.refine(({ name, staffId }) =>
    [name, staffId].every(({ length }) => length <= MAX_SENDER_TEXT_LENGTH),
  ),
  logicalTime: logicalTimeSchema,
  period: periodSchema.nullable(),
  partCount: z.int().min(0),
});

const rowSchema = z.union([
  z.object({
    record: anyRecordSchema,
    versions: ancestrySchema,
    range: optionalTextSchema,
    beat: optionalTextSchema,
  }),
  z.object({
    deletedId: idSchema,
    versions: ancestrySchema,
    revision: z.int().min(0),
  }),
]);

export type StaffFileHeader = z.infer<typeof headerSchema>;
export type StaffFileRow = z.infer<typeof rowSchema>;

export function getPartPath(partIndex: number): string {
  return `part-${partIndex + 1}.json`;
}

export function assertStaffFileLimit(
  name: keyof typeof STAFF_FILE_LIMITS,
  value: number,
): void {
  assertAtMost('staffFileTooLarge', name, value, STAFF_FILE_LIMITS[name]);
}

/** Checks the version before the shape, which a newer release is free to change. */
export function parseStaffHeader(value: unknown): StaffFileHeader {
  const { formatVersion } = Object(value);
  if (formatVersion > STAFF_FORMAT_VERSION) {
    throw new AppError(
      'staffFileTooNew',
      `formatVersion ${formatVersion} exceeds the supported ${STAFF_FORMAT_VERSION}`,
    );
  }
  return headerSchema.parse(value);
}

/** Throws for an invalid row. */
export function parseStaffFileRow(
  value: unknown,
  { sender: { name, staffId }, logicalTime }: StaffFileHeader,
): { recordId: string; copy: RecordCopy } {
  const row = rowSchema.parse(value);
  const { versions } = row;
  if ('record' in row) {
    const { record, range, beat } = row;
    const content = { record, author: { name, staffId, range, beat } };
    return { recordId: record.id, copy: { versions, logicalTime, content } };
  }
  // Every later file repeats a deletion, and its own revision spares rewriting it each time.
  const [generation, startedAtMs, revision] = logicalTime;
  return {
    recordId: row.deletedId,
    copy: {
      versions,
      logicalTime: [generation, startedAtMs, Math.min(row.revision, revision)],
      content: null,
    },
  };
}
