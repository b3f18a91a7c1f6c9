import { str as calculateCrc32 } from 'crc-32';
import { strToU8 } from 'fflate';
import type { DateRange } from '../time/dateRange';
import type { ReportContext } from './reportRequest';

const MAX_SEGMENT_LENGTH = 36;
/** File systems allow 255. */
const MAX_NAME_BYTES = 250;
const CHECKSUM_LENGTH = 4;

export interface FileNameParts {
  title: string;
  dateRange: DateRange;
  /** What narrows the report: a filter, or a record's time and summary. */
  subject?: string;
  /** The ids of the chosen records, which subject cannot tell apart. */
  ids?: readonly string[];
}

/** Keeps letters, vowel signs and digits, so that no text can act as a path or an extension. */
export function toFileNameSegment(
  text: string,
  maxLength = MAX_SEGMENT_LENGTH,
): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, maxLength).join('').replace(/-$/, '');
}

function calculateChecksum(texts: readonly string[]): string {
  return Math.abs(calculateCrc32(texts.join()))
    .toString(36)
    .slice(-CHECKSUM_LENGTH);
}

/**
 * Returns a name such as `Trees_2026-03-01_2026-03-31_Staff-Name_Compartment-12.pdf`. A checksum
 * stands for ids and for the end of a shortened subject, so that different reports differ in name.
 */
export function buildReportFileName(
  { title, dateRange, subject = '', ids = [] }: FileNameParts,
  staffName: string,
  suffix: string,
  { t, format, omitsCoordinates }: ReportContext,
): string {
  const wholeSubject = toFileNameSegment(subject, Infinity);
  for (let maxLength = MAX_SEGMENT_LENGTH; ; maxLength--) {
    const isAmbiguous = ids.length > 0 || wholeSubject.length > maxLength;
    const segments = [
      title,
      ...new Set([dateRange.startDate, dateRange.endDate]),
      toFileNameSegment(staffName, maxLength),
      toFileNameSegment(wholeSubject, maxLength),
      isAmbiguous ? calculateChecksum([subject, ...ids]) : '',
      omitsCoordinates ? t('reports.noLocationFileSuffix') : '',
      suffix,
    ].map(text => toFileNameSegment(text));
    const fileName = `${segments.filter(Boolean).join('_')}.${format}`;
    if (strToU8(fileName).length <= MAX_NAME_BYTES || maxLength === 0) {
      return fileName;
    }
  }
}
