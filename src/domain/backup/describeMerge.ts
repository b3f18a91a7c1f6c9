import { joinDetails } from '../collections';
import type { FormatContext } from '../formatContext';
import type { Posting } from '../profile/profile';
import { type RowLabel } from '../storage/storedRow';
import type { QuestionOfKind } from './backupTask';
import {
  describeCounts,
  formatRowList,
  introduceArchive,
} from './describeBackup';
import { countRows, type RowSummary } from './merge';

/** Returns each kind of row in summary, with its count. */
export function describeRowCounts(
  { counts }: RowSummary,
  { t }: FormatContext,
): string {
  const { record: recordCount, ...otherCounts } = counts;
  return joinDetails([
    recordCount && t('backup.recordCount', { count: recordCount }),
    ...Object.entries(otherCounts).map(
      ([rowName, count]) =>
        `${t(`rowNames.${rowName as RowLabel['rowName']}`)}: ${count}`,
    ),
  ]);
}

export function describeRowNames(
  summary: RowSummary,
  context: FormatContext,
): string {
  return formatRowList(summary.namedRows, countRows(summary), context);
}

/** What will be lost comes first, because a small screen shows only the first lines. */
export function describeReplacement(
  { archive, local }: QuestionOfKind<'restore'>,
  context: FormatContext,
): string {
  const { t } = context;
  const introduction = introduceArchive(archive, context);
  if (typeof local === 'string') {
    const key =
      local === 'empty' ? 'replacesNoRecords' : 'replacesUnreadableData';
    return `${introduction}\n\n${t(`backup.${key}`)}`;
  }
  const { erased, otherBackupRowCount: count } = local;
  return [
    countRows(erased) > 0 &&
      [
        t('merge.erased'),
        describeRowCounts(erased, context),
        describeRowNames(erased, context),
      ].join('\n'),
    count > 0 && t('merge.inOtherBackup', { count }),
    introduction,
    t('backup.replacesLocalData', {
      localContents: describeCounts(local, context),
    }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function describePosting(posting: Posting, { t }: FormatContext) {
  const { designation, beat, round, range, division, circle } = posting;
  const names = [beat, round, range, division, circle, posting.headquarters];
  return joinDetails([t(`designations.${designation}`), ...names]);
}
