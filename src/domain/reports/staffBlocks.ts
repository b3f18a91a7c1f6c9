import {
  findPostingOnDate,
  type Posting,
  type PostingDetails,
  type Profile,
} from '../profile';
import { getRecordDateTime, type FieldRecord } from '../records/record';
import { getLocalDate } from '../time/dateTime';
import { formatDate } from '../time/formatDate';
import type { FactsBlock, SignaturesBlock, TableCell } from './reportDocument';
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

export interface PostingGroup {
  posting: RecordPosting;
  records: FieldRecord[];
}

export function findRecordPosting(
  { profile, postings }: ReportAuthor,
  record: FieldRecord,
): RecordPosting {
  const localDate = getLocalDate(getRecordDateTime(record));
  return findPostingOnDate(postings, localDate) ?? profile;
}

/** Splits records, which are sorted oldest first, at each transfer. */
export function groupByPosting(
  author: ReportAuthor,
  records: readonly FieldRecord[],
): PostingGroup[] {
  const groups: PostingGroup[] = [];
  for (const record of records) {
    const posting = findRecordPosting(author, record);
    const lastGroup = groups.at(-1);
    if (lastGroup?.posting === posting) {
      lastGroup.records.push(record);
    } else {
      groups.push({ posting, records: [record] });
    }
  }
  return groups;
}

/** isTransfer titles the block with the date on which posting began. */
export function buildProfileBlock(
  { profile }: ReportAuthor,
  posting: RecordPosting,
  { t, language }: ReportContext,
  isTransfer = false,
): FactsBlock {
  return {
    kind: 'facts',
    title:
      isTransfer && posting.effectiveFrom
        ? t('reports.postingFrom', {
            date: formatDate(posting.effectiveFrom, language),
          })
        : undefined,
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

/** Returns spaces for otherSignatories, then for the author and two superiors. */
export function buildSignaturesBlock(
  { profile }: ReportAuthor,
  { designation }: RecordPosting,
  { t }: ReportContext,
  otherSignatories: readonly TableCell[] = [],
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
      ...otherSignatories,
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
