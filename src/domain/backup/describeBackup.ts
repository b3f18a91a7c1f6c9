import type { FormatContext } from '../formatContext';
import { summarizeDraft } from '../forms/draft';
import { roundNumber } from '../numbers';
import { formatRecordTime, summarizeRecord } from '../records/formatRecord';
import { formatRowLabel } from '../storage/storedRow';
import { formatDateTime } from '../time/formatDate';
import type {
  ArchiveSummary,
  BackupProgress,
  BackupResult,
  DamagedFiles,
  DataCounts,
  NamedRow,
} from './backupTask';

/** Rounds up to a multiple of 0.1 MB. */
export function roundUpSize(sizeBytes: number): number {
  return Math.ceil(sizeBytes / 1e5) * 1e5;
}

export function formatTransferSize(
  sizeBytes: number,
  { t }: FormatContext,
): string {
  return sizeBytes >= 1e9
    ? t('backup.gigabytes', { size: roundNumber(sizeBytes / 1e9, 2) })
    : t('backup.megabytes', { size: roundUpSize(sizeBytes) / 1e6 });
}

export function describeProgress(
  { phase, fraction, totalBytes }: BackupProgress,
  context: FormatContext,
): string {
  const { t } = context;
  const lines: string[] = [t(`backup.${phase}`)];
  if (totalBytes !== undefined) {
    lines.push(
      t('backup.transferred', {
        transferred: formatTransferSize(fraction * totalBytes, context),
        total: formatTransferSize(totalBytes, context),
      }),
    );
  }
  return lines.join('\n');
}

export function describeCounts(
  { recordCount, photoCount }: DataCounts,
  { t }: FormatContext,
): string {
  const records = t('backup.recordCount', { count: recordCount });
  return photoCount === 0
    ? records
    : t('backup.contents', {
        records,
        photos: t('drafts.photoCount', { count: photoCount }),
      });
}

/** Returns the values of the placeholders `time`, `contents` and `size`. */
export function describeArchive(
  archive: ArchiveSummary,
  context: FormatContext,
) {
  return {
    time: formatDateTime(archive.createdAt, context.language),
    contents: describeCounts(archive, context),
    size: formatTransferSize(archive.sizeBytes, context),
  };
}

/** Returns the owner, date and contents of archive as sentences. */
export function introduceArchive(
  archive: ArchiveSummary,
  context: FormatContext,
): string {
  const { t } = context;
  return [
    archive.ownerName && t('backup.owner', { name: archive.ownerName }),
    t('backup.archiveDescription', describeArchive(archive, context)),
    archive.hasMissingPart && t('backup.missingPart'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRow(row: NamedRow, context: FormatContext): string {
  const { t } = context;
  if ('rowName' in row) {
    return formatRowLabel(row, t);
  }
  if ('recordType' in row) {
    return t('backup.draftOwner', { summary: summarizeDraft(row, t) });
  }
  return [
    t(`recordNames.${row.type}`),
    summarizeRecord(row, context).title,
    formatRecordTime(row, context),
  ].join(' · ');
}

/** Returns one line for each of namedRows, and one for the rest of totalCount. */
export function formatRowList(
  namedRows: readonly NamedRow[],
  totalCount: number,
  context: FormatContext,
): string {
  const lines = namedRows.map(row => describeRow(row, context));
  if (totalCount > lines.length) {
    const ownerCount = totalCount - lines.length;
    lines.push(context.t('backup.moreOwners', { ownerCount }));
  }
  return lines.map(line => `• ${line}`).join('\n');
}

/** Returns the number of damaged files, followed by the rows that hold them. */
export function describeDamagedFiles(
  { fileCount, areAllPhotos, owners, ownerCount }: DamagedFiles,
  context: FormatContext,
): string {
  const heading = context.t(
    areAllPhotos ? 'backup.damagedPhotos' : 'damage.files',
    { count: fileCount },
  );
  return `${heading}\n${formatRowList(owners, ownerCount, context)}`;
}

export function describeResult(
  { kind, archive, damagedFiles }: BackupResult,
  context: FormatContext,
): string {
  const message = context.t(
    `backup.${kind}Message`,
    describeArchive(archive, context),
  );
  return damagedFiles.fileCount === 0
    ? message
    : `${message}\n${describeDamagedFiles(damagedFiles, context)}`;
}
