import type { RecordType } from '../records/record';
import type { DateRange } from '../time/dateRange';
import type { ReportContext } from './reportRequest';

/** At up to 4 bytes a character, this keeps a file name within the usual limit of 255 bytes. */
const MAX_SEGMENT_LENGTH = 36;

interface FileNameParts {
  type: RecordType;
  dateRange: DateRange;
  staffName: string;
  /** Tells apart the files of one period: a part number or a record's time. */
  suffix?: string;
}

/** Keeps letters, vowel signs and digits, so that no text can act as a path or an extension. */
function toFileNameSegment(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_SEGMENT_LENGTH).join('');
}

/** Returns a name such as `Tour-Diary_2026-03-01_2026-03-31_Staff-Name.pdf`. */
export function buildReportFileName(
  { type, dateRange, staffName, suffix = '' }: FileNameParts,
  { t, format }: ReportContext,
): string {
  const segments = [
    t(`recordTypes.${type}`),
    ...new Set([dateRange.startDate, dateRange.endDate]),
    staffName,
    suffix,
  ];
  return `${segments.map(toFileNameSegment).filter(Boolean).join('_')}.${format}`;
}
