import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { joinDetails } from '../collections';
import { toIdentifierKey } from '../parsing/normalizeText';
import { parseRecord, RECORD_TYPES, type FieldRecord } from '../records/record';
import { idSchema, optionalTextSchema, requiredTextSchema } from '../schemas';
import {
  ancestrySchema,
  compareAncestry,
  deriveVersionId,
} from '../storage/ancestry';
import type { JsonObject } from '../storage/storedRow';
import { compareLogicalTimes, logicalTimeSchema } from './logicalTime';

/** With a member id and a checksum, a row id stays within the 64 characters of idSchema. */
const MAX_RECORD_ID_LENGTH = 47;

/** Who made a record, with their range and beat on its date. */
export const recordAuthorSchema = z.object({
  name: requiredTextSchema,
  staffId: requiredTextSchema,
  range: optionalTextSchema,
  beat: optionalTextSchema,
});

/** A record of any type. It drops photos and every other unknown property. */
export const anyRecordSchema = z
  .custom<FieldRecord>(row => RECORD_TYPES.includes(Object(row).type))
  .transform((row, context) => {
    try {
      return parseRecord(row.type, row);
    } catch (error) {
      context.addIssue(String(error));
      return z.NEVER;
    }
  });

const recordCopySchema = z.object({
  /** Empty for a row of a spreadsheet. */
  versions: ancestrySchema,
  logicalTime: logicalTimeSchema,
  /** Null when the author deleted the record. */
  content: z
    .object({ record: anyRecordSchema, author: recordAuthorSchema })
    .nullable(),
});

/** A row of `staff_records`. The first copy is shown; the others are deletions or diverge from it. */
export const staffRowSchema = z.object({
  id: idSchema,
  copies: z.array(recordCopySchema).min(1),
});

export type RecordAuthor = z.infer<typeof recordAuthorSchema>;
export type RecordCopy = z.infer<typeof recordCopySchema>;

/** Returns the author of a received record, or undefined for one of the user's own. */
export function getRecordAuthor(record: FieldRecord): RecordAuthor | undefined {
  return (record as { author?: RecordAuthor }).author;
}

export function formatRecordAuthor(record: FieldRecord): string {
  const author = getRecordAuthor(record);
  return joinDetails([author?.name, author?.beat]);
}

/** Staff IDs that differ only in case, spacing or digit script are one person's. */
export function getMemberId(staffId: string): string {
  return deriveVersionId(toIdentifierKey(staffId));
}

/** Two ranges can each have a beat of one name. */
export function getBeatKey(beat: string, range: string): string {
  return JSON.stringify([beat, range].map(toIdentifierKey));
}

/** The id includes the author's, so that no file can change another person's records. */
export function getStaffRowId(memberId: string, recordId: string): string {
  return recordId.length > MAX_RECORD_ID_LENGTH
    ? `${memberId}-${recordId.slice(0, MAX_RECORD_ID_LENGTH)}${deriveVersionId(recordId)}`
    : `${memberId}-${recordId}`;
}

/** A total order. Files of one logical time differ only in whether they include locations. */
function compareCopies(first: RecordCopy, second: RecordCopy): number {
  const toSortKey = ({ content }: RecordCopy) =>
    JSON.stringify([Boolean(content?.record.location), content]);
  return (
    compareLogicalTimes(first.logicalTime, second.logicalTime) ||
    (toSortKey(first) < toSortKey(second) ? -1 : 1)
  );
}

/**
 * Returns the copies that no other supersedes, the last sent first. The result depends neither on
 * the order of copies nor on repetitions, so files can be opened in any order.
 */
export function mergeCopies(copies: readonly RecordCopy[]): RecordCopy[] {
  const sortedCopies = [...copies].sort((first, second) =>
    compareCopies(second, first),
  );
  const currentCopies = sortedCopies.filter((copy, index) =>
    sortedCopies.every((other, otherIndex) => {
      // A deletion makes no version, so only its logical time ranks it against a live copy.
      if (!copy.content && other.content) {
        return true;
      }
      const relation = copy.versions
        ? compareAncestry(copy.versions, other.versions)
        : 'same';
      return relation === 'same'
        ? index <= otherIndex
        : relation !== 'ancestor';
    }),
  );
  // Edited files can claim a cycle of ancestors, which would leave no copy.
  return currentCopies.length > 0 ? currentCopies : sortedCopies.slice(0, 1);
}

/** Combines two rows of one id in a merge of backups. */
export function resolveStaffRows(local: JsonObject, backup: JsonObject) {
  const [localCopies = [], backupCopies = []] = [local, backup].map(
    row => staffRowSchema.safeParse(row).data?.copies,
  );
  const copies = mergeCopies([...localCopies, ...backupCopies]);
  return isEqual(copies, localCopies) ? local : { ...backup, copies };
}
