import type { DialogRequest } from '../../context/DialogContext';
import type {
  ArchiveSummary,
  BackupQuestion,
} from '../../domain/backup/backupTask';
import {
  describeArchive,
  describeDamagedFiles,
  formatTransferSize,
  introduceArchive,
} from '../../domain/backup/describeBackup';
import { describeReplacement } from '../../domain/backup/describeMerge';
import type { FormatContext } from '../../domain/formatContext';

type SizeMessageKey = 'mobileDataMessage' | 'sendSupplement' | 'sendWhole';

/** Returns null for the questions of QuestionPanel. */
export function buildQuestionDialog(
  question: BackupQuestion,
  context: FormatContext,
): DialogRequest | null {
  const { t } = context;
  const describeSize = (key: SizeMessageKey, sizeBytes: number) =>
    t(`backup.${key}`, { size: formatTransferSize(sizeBytes, context) });
  const describeWith = (archive: ArchiveSummary, consequence: string) =>
    `${introduceArchive(archive, context)}\n\n${consequence}`;
  switch (question.kind) {
    case 'mobileData':
      return {
        title: t('backup.mobileDataTitle'),
        message: describeSize('mobileDataMessage', question.sizeBytes),
        confirmLabel: t('backup.continue'),
      };
    case 'pendingUpload':
      return {
        title: t('backup.pendingUploadTitle'),
        message: [
          t(
            'backup.pendingUploadMessage',
            describeArchive(question.archive, context),
          ),
          ...(question.isOutdated ? [t('backup.pendingUploadOutdated')] : []),
        ].join(' '),
        confirmLabel: t('backup.pendingUploadConfirm'),
        alternativeLabel: t('backup.pendingUploadAlternative'),
      };
    case 'foreignArchive':
      return {
        title: t('backup.foreignArchiveTitle'),
        message: describeWith(
          question.archive,
          t('backup.foreignArchiveMessage'),
        ),
        confirmLabel: t('backup.foreignArchiveConfirm'),
        alternativeLabel: t('backup.keepPrevious'),
      };
    case 'supplement':
      return {
        title: t('backup.supplementTitle'),
        message: t('backup.supplementMessage'),
        confirmLabel: describeSize('sendSupplement', question.supplementBytes),
        alternativeLabel: describeSize('sendWhole', question.wholeBytes),
      };
    case 'deleteBackup':
      return {
        title: t('backup.deleteBackupTitle'),
        message: [
          describeWith(question.archive, t('backup.deleteBackupMessage')),
          ...(question.isOnlyBackup ? [t('backup.onlyBackup')] : []),
        ].join(' '),
        confirmLabel: t('backup.deleteBackup'),
        isDestructive: true,
      };
    case 'otherOwner':
      return {
        title: t('merge.otherOwnerTitle'),
        message: t('merge.otherOwnerMessage', {
          ownerName: question.owner.name,
          ownerId: question.owner.staffId,
          userName: question.user.name,
          userId: question.user.staffId,
        }),
        confirmLabel: t('merge.otherOwnerConfirm'),
      };
    case 'shareSent':
      return {
        title: t('backup.shareSentTitle'),
        message: t('backup.shareSentMessage'),
        confirmLabel: t('backup.shareSent'),
        cancelLabel: t('backup.shareNotSent'),
      };
    case 'damagedLocalFiles':
      return {
        title: t('backup.damagedFilesTitle'),
        message: `${describeDamagedFiles(question.damagedFiles, context)}\n\n${t('backup.damagedLocalFilesMessage')}`,
        confirmLabel: t('backup.keepPrevious'),
        alternativeLabel: t('backup.replacePrevious'),
      };
    case 'damagedLocalRecords':
      return {
        title: t('damage.title'),
        message: t('backup.damagedLocalRecordsMessage'),
        confirmLabel: t('backup.keepPrevious'),
        alternativeLabel: t('backup.replacePrevious'),
      };
    case 'damagedArchiveFiles':
      return {
        title: t('backup.damagedFilesTitle'),
        message: `${describeDamagedFiles(question.damagedFiles, context)}\n\n${t('backup.damagedArchiveFilesMessage')}`,
        confirmLabel: t('backup.restoreAnyway'),
      };
    case 'restore': {
      const isDestructive = typeof question.local === 'object';
      return {
        title: t(
          isDestructive ? 'merge.replaceTitle' : 'backup.confirmRestoreTitle',
        ),
        message: describeReplacement(question, context),
        confirmLabel: t(isDestructive ? 'merge.replace' : 'backup.restore'),
        isDestructive,
      };
    }
    default:
      return null;
  }
}
