import type { DialogRequest } from '../../context/DialogContext';
import type {
  BackupQuestion,
  DataCounts,
} from '../../domain/backup/backupTask';
import {
  describeArchive,
  describeCounts,
  describeDamagedPhotos,
  formatTransferSize,
} from '../../domain/backup/describeBackup';
import type { FormatContext } from '../../domain/formatContext';

function describeReplacedData(
  local: DataCounts | null,
  context: FormatContext,
): string {
  const { t } = context;
  if (!local) {
    return t('backup.replacesUnreadableData');
  }
  return local.recordCount === 0
    ? t('backup.replacesNoRecords')
    : t('backup.replacesLocalData', {
        localContents: describeCounts(local, context),
      });
}

export function buildQuestionDialog(
  question: Exclude<BackupQuestion, { kind: 'deliverFile' }>,
  context: FormatContext,
): DialogRequest {
  const { t } = context;
  switch (question.kind) {
    case 'mobileData':
      return {
        title: t('backup.mobileDataTitle'),
        message: t('backup.mobileDataMessage', {
          size: formatTransferSize(question.sizeBytes, context),
        }),
        confirmLabel: t('backup.continue'),
      };
    case 'pendingUpload':
    case 'foreignArchive':
      return {
        title: t(`backup.${question.kind}Title`),
        message: t(
          `backup.${question.kind}Message`,
          describeArchive(question.archive, context),
        ),
        confirmLabel: t(`backup.${question.kind}Confirm`),
        alternativeLabel: t(`backup.${question.kind}Alternative`),
      };
    case 'replaceArchive':
      return {
        title: t('backup.replaceArchiveTitle'),
        message: t('backup.replaceArchiveMessage', {
          ...describeArchive(question.archive, context),
          localContents: describeCounts(question.local, context),
        }),
        confirmLabel: t('backup.foreignArchiveAlternative'),
        isDestructive: true,
      };
    case 'damagedLocalPhotos':
      return {
        title: t('backup.damagedPhotosTitle'),
        message: `${describeDamagedPhotos(question.damagedPhotos, context)}\n\n${t('backup.damagedLocalPhotosMessage')}`,
        confirmLabel: t('backup.keepEarlier'),
        alternativeLabel: t('backup.replaceEarlier'),
      };
    case 'damagedArchivePhotos':
      return {
        title: t('backup.damagedPhotosTitle'),
        message: `${describeDamagedPhotos(question.damagedPhotos, context)}\n\n${t('backup.damagedArchivePhotosMessage')}`,
        confirmLabel: t('backup.restoreAnyway'),
      };
    case 'restore':
      return {
        title: t('backup.confirmRestoreTitle'),
        message: `${t('backup.archiveDescription', describeArchive(question.archive, context))}\n\n${describeReplacedData(question.local, context)}`,
        confirmLabel: t('backup.restore'),
        alternativeLabel: question.hasEarlierArchive
          ? t('backup.showEarlier')
          : undefined,
        isDestructive: Boolean(question.local?.recordCount),
      };
  }
}
