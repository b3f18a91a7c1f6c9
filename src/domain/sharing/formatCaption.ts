import { findPostingOnDate } from '../profile/profile';
import { formatRecordTime } from '../records/formatRecord';
import { getRecordDateTime, type FieldRecord } from '../records/record';
import type { ReportAuthor } from '../reports/staffBlocks';
import { getLocalDate } from '../time/dateTime';
import { formatDate } from '../time/formatDate';
import type { ChatContext } from './captionFields';
import { listCaptionItems } from './captionGroups';

interface CaptionRequest {
  records: readonly FieldRecord[];
  author: ReportAuthor;
  /** The local date of a daily report, which has a title and numbers its items. */
  reportDate?: string;
}

/** Returns the smallest unit and the signature of the posting that was in effect on localDate. */
function describeAuthor(
  { profile, postings }: ReportAuthor,
  localDate: string,
  { t }: ChatContext,
) {
  const posting = findPostingOnDate(postings, localDate) ?? profile;
  const unitName =
    (['beat', 'round', 'range'] as const).find(name => posting[name]) ??
    'division';
  return {
    unitLine: `${t(`profile.${unitName}`)}: ${posting[unitName]}`,
    signature:
      posting.designation === 'Other'
        ? `– ${profile.name}`
        : `– ${profile.name}, ${t(`designations.${posting.designation}`)}`,
  };
}

/** Returns the text of a chat message, and the labels of the filled fields that it leaves out. */
export function formatCaption(
  { records, author, reportDate }: CaptionRequest,
  context: ChatContext,
): { text: string; omittedLabels: string[] } {
  const { t, language } = context;
  const items = listCaptionItems(records, context);
  const [dateTime = ''] = records.map(getRecordDateTime);
  const { unitLine, signature } = describeAuthor(
    author,
    reportDate ?? getLocalDate(dateTime),
    context,
  );
  const itemTexts = items.map(({ record, fields }) =>
    [
      t(`recordNames.${record.type}`),
      formatRecordTime(record, context),
      ...fields.flatMap(({ label, text }) => (text ? `${label}: ${text}` : [])),
    ].join('\n'),
  );
  const omittedLabels = items
    .flatMap(({ fields }) => fields)
    .flatMap(({ label, text }) => (text === null ? label : []));
  return {
    text: reportDate
      ? [
          `${t('sharing.dayTitle')}, ${formatDate(reportDate, language)}\n${unitLine}`,
          ...itemTexts.map((itemText, index) => `${index + 1}. ${itemText}`),
          signature,
        ].join('\n\n')
      : [...itemTexts, unitLine, signature].join('\n'),
    omittedLabels: [...new Set(omittedLabels)],
  };
}
