import type { TFunction } from 'i18next';
import { ARCHIVE_APPLICATION } from '../../domain/backup/archiveManifest';
import { getDueRange } from '../../domain/diary/calendarDates';
import {
  getRecordDateTime,
  type FieldRecord,
} from '../../domain/records/record';
import { redactTypedLocations } from '../../domain/reports/reportFields';
import {
  findRecordPosting,
  type ReportAuthor,
} from '../../domain/reports/staffBlocks';
import {
  assertStaffFileLimit,
  getPartPath,
  MAX_SENDER_TEXT_LENGTH,
  STAFF_FORMAT_VERSION,
  STAFF_HEADER_PATH,
  type StaffFileHeader,
  type StaffFileRow,
} from '../../domain/staff/staffFile';
import type { DamagedRecord } from '../../domain/storage/storedRecord';
import { forEachJsonBatch } from '../../domain/storage/storedRow';
import type { TaskControls } from '../../domain/tasks/task';
import type { DateRange } from '../../domain/time/dateRange';
import { getLocalDate, toLocalDate } from '../../domain/time/dateTime';
import { loadAncestries } from '../../repositories/backup/mergeRepository';
import {
  countMatchingRecords,
  readRecordBatches,
} from '../../repositories/records/recordListRepository';
import {
  listDeletions,
  listExtraRecordIds,
  loadLogicalTime,
  type SentRecord,
} from '../../repositories/staff/sentRecordRepository';
import type { AppServices } from '../appServices';
import { yieldToUi } from '../tasks/cancellation';

export interface StaffFileRequest {
  dateRange: DateRange;
  omitsCoordinates: boolean;
  t: TFunction;
}

/** Drops the route, and on request every location, also those in a rescue's events and in typed text. */
function toSentRecord(record: FieldRecord, request: StaffFileRequest) {
  const sentRecord = {
    ...redactTypedLocations(record, request),
    track: undefined,
  };
  return request.omitsCoordinates
    ? (JSON.parse(JSON.stringify(sentRecord), (_key, value) =>
        typeof value?.lat === 'number' ? null : value,
      ) as FieldRecord)
    : sentRecord;
}

/** Writes the entries of a staff file into directory. */
export async function writeStaffEntries(
  { database, adapters: { files } }: AppServices,
  directory: string,
  author: ReportAuthor,
  request: StaffFileRequest & TaskControls,
) {
  const { dateRange, signal, onProgress } = request;
  const damagedRecords = new Map<string, DamagedRecord>();
  const periodRecords: SentRecord[] = [];
  const extraRecords: SentRecord[] = [];
  const recordIds = await listExtraRecordIds(database, dateRange);
  const deletions = await listDeletions(database);
  const rowCount =
    (await countMatchingRecords(database, { dateRange })) +
    recordIds.length +
    deletions.length;
  assertStaffFileLimit('rowCount', rowCount);
  // A clock that is behind must not make the file claim fewer dates than it holds.
  let lastDate = toLocalDate(new Date());
  let [partCount, writtenCount, unpackedBytes] = [0, 0, 0];

  function writeRows(rows: readonly StaffFileRow[]) {
    return forEachJsonBatch(rows, async jsonRows => {
      const path = `${directory}/${getPartPath(partCount++)}`;
      await files.writeText(path, `[${jsonRows.join(',\n')}]`);
      unpackedBytes += (await files.getFileSize(path)) ?? 0;
      assertStaffFileLimit('unpackedBytes', unpackedBytes);
      writtenCount += jsonRows.length;
      onProgress?.(writtenCount / rowCount);
      await yieldToUi(signal);
    });
  }

  for (const filter of [{ dateRange }, { recordIds }]) {
    await readRecordBatches(database, filter, damagedRecords, async records => {
      const ids = records.map(({ id }) => id);
      const ancestries = await loadAncestries(database, 'records', ids);
      const rows = [];
      for (const record of records) {
        const { range, beat } = findRecordPosting(author, record);
        const versions = ancestries.get(record.id) ?? '';
        rows.push({
          record: toSentRecord(record, request),
          versions,
          range,
          beat,
        });
        if (filter.dateRange) {
          const date = getLocalDate(getRecordDateTime(record));
          lastDate = date > lastDate ? date : lastDate;
          periodRecords.push([record.id, versions]);
        } else {
          extraRecords.push([record.id, versions]);
        }
      }
      await writeRows(rows);
    });
  }
  await writeRows(deletions);

  const { name, staffId, designation, range, beat } = author.profile;
  const header: StaffFileHeader = {
    application: ARCHIVE_APPLICATION,
    formatVersion: STAFF_FORMAT_VERSION,
    sender: {
      name: name.slice(0, MAX_SENDER_TEXT_LENGTH),
      staffId: staffId.slice(0, MAX_SENDER_TEXT_LENGTH),
      designation,
      range,
      beat,
    },
    logicalTime: await loadLogicalTime(database),
    // Dates to come cannot have been sent.
    period:
      lastDate < dateRange.startDate ? null : getDueRange(dateRange, lastDate),
    partCount,
  };
  await files.writeText(
    `${directory}/${STAFF_HEADER_PATH}`,
    JSON.stringify(header),
  );
  return { periodRecords, extraRecords, damagedRecords };
}
