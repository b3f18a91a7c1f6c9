import type { FormatContext } from '../formatContext';
import { summarizeDraft } from '../forms/summarizeDraft';
import { roundNumber } from '../numbers';
import { formatRecordTime, summarizeRecord } from '../records/formatRecord';
import { formatDateTime } from '../time/formatDate';
import type {
  ArchiveSummary,
  BackupResult,
  DamagedPhotos,
  DataCounts,
} from './backupTask';

const MAX_LISTED_OWNER_COUNT = 10;

export function formatTransferSize(
  sizeBytes: number,
  { t }: FormatContext,
): string {
  return sizeBytes >= 1e9
    ? t('backup.gigabytes', { size: roundNumber(sizeBytes / 1e9, 2) })
    : t('backup.megabytes', { size: Math.ceil(sizeBytes / 1e5) / 10 });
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

/** Returns the number of damaged photos, followed by one line for each record that holds one. */
export function describeDamagedPhotos(
  { photoCount, owners }: DamagedPhotos,
  context: FormatContext,
): string {
  const { t } = context;
  const lines = owners
    .slice(0, MAX_LISTED_OWNER_COUNT)
    .map(owner =>
      'recordType' in owner
        ? t('backup.draftOwner', { summary: summarizeDraft(owner, t) })
        : [
            t(`recordNames.${owner.type}`),
            summarizeRecord(owner, context).title,
            formatRecordTime(owner, context),
          ].join(' · '),
    );
  if (owners.length > lines.length) {
    lines.push(
      t('backup.moreOwners', { ownerCount: owners.length - lines.length }),
    );
  }
  return [t('backup.damagedPhotos', { count: photoCount }), ...lines].join(
    '\n• ',
  );
}

export function describeResult(
  { kind, archive, damagedPhotos }: BackupResult,
  context: FormatContext,
): string {
  const message = context.t(
    `backup.${kind}Message`,
    describeArchive(archive, context),
  );
  return damagedPhotos.photoCount === 0
    ? message
    : `${message}\n${describeDamagedPhotos(damagedPhotos, context)}`;
}
