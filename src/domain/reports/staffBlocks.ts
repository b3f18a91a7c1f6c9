import { shiftDate } from '../diary/calendarDates';
import {
  findPostingOnDate,
  type Posting,
  type PostingDetails,
  type Profile,
} from '../profile/profile';
import { getRecordDateTime, type FieldRecord } from '../records/record';
import type { DateRange } from '../time/dateRange';
import { getLocalDate } from '../time/dateTime';
import type { FactsBlock, SignaturesBlock } from './reportDocument';
import type { ReportContext } from './reportRequest';

const POSTING_FIELD_NAMES = [
  'headquarters',
  'circle',
  'division',
  'range',
  'round',
  'beat',
] as const;

export interface ReportAuthor {
  profile: Profile;
  /** From the first to the current one. */
  postings: readonly Posting[];
}

export type RecordPosting = PostingDetails & Partial<Posting>;

export function findRecordPosting(
  { profile, postings }: ReportAuthor,
  record: FieldRecord,
): RecordPosting {
  const localDate = getLocalDate(getRecordDateTime(record));
  return findPostingOnDate(postings, localDate) ?? profile;
}

/** Returns the postings in effect during a range, each with its share of the dates. */
export function splitAtTransfers(
  { profile, postings }: ReportAuthor,
  { startDate, endDate }: DateRange,
): { posting: RecordPosting; dateRange: DateRange }[] {
  const transferDates = postings
    .flatMap(({ effectiveFrom }) => effectiveFrom ?? [])
    .filter(date => date > startDate && date <= endDate);
  return [...new Set([startDate, ...transferDates])].map(
    (date, index, dates) => {
      const nextDate = dates[index + 1];
      return {
        posting: findPostingOnDate(postings, date) ?? profile,
        dateRange: {
          startDate: date,
          endDate: nextDate ? shiftDate(nextDate, -1) : endDate,
        },
      };
    },
  );
}

export function buildProfileBlock(
  { profile }: ReportAuthor,
  posting: RecordPosting,
  { t }: ReportContext,
): FactsBlock {
  return {
    kind: 'facts',
    facts: [
      { label: t('reports.staffName'), text: profile.name },
      {
        label: t('profile.designation'),
        text: t(`designations.${posting.designation}`),
      },
      { label: t('profile.staffId'), text: profile.staffId },
      ...POSTING_FIELD_NAMES.map(name => ({
        label: t(`profile.${name}`),
        text: posting[name] ?? '',
      })),
    ].filter(({ text }) => text !== ''),
  };
}

/** Returns spaces for the author and two superiors. */
export function buildSignaturesBlock(
  { profile }: ReportAuthor,
  { designation }: RecordPosting,
  { t }: ReportContext,
): SignaturesBlock {
  const dateLine = `${t('common.date')}:`;
  const blankLines = [
    `${t('reports.staffName')}:`,
    `${t('profile.designation')}:`,
    dateLine,
  ];
  return {
    kind: 'signatures',
    signatories: [
      [
        t('reports.staffSignature'),
        profile.name,
        designation === 'Other' ? '' : t(`designations.${designation}`),
        dateLine,
      ],
      [t('reports.checkedBy'), ...blankLines],
      [t('reports.countersignedBy'), ...blankLines],
    ],
  };
}
