import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { TouchableCard } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useBackupTaskRunner } from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { ArchiveSummary } from '../../domain/backup/backupTask';
import {
  describeArchive,
  describeProgress,
} from '../../domain/backup/describeBackup';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import { discardPendingUpload } from '../../services/backup/upload/pendingUpload';
import { backUpToDrive } from '../../usecases/backup/backUpToDrive';

/** The progress of a running upload, or the offer to continue an unfinished one. */
export function UploadStatus({
  pendingArchive,
}: {
  pendingArchive: ArchiveSummary | null;
}) {
  const context = useFormatContext();
  const { t } = context;
  const services = useServices();
  const { showError } = useNotices();
  const { backgroundProgress, outcome, startTask } = useBackupTaskRunner();
  const discardAction = useAction<void, void>(discardPendingUpload);
  const continueUpload = () =>
    startTask({
      name: 'backup-drive',
      runUseCase: task => backUpToDrive(services, task, { isContinuing: true }),
    });

  if (backgroundProgress) {
    return (
      <TouchableCard onPress={continueUpload} testID="backup-running">
        <ProgressBar
          label={describeProgress(backgroundProgress, context)}
          fraction={backgroundProgress.fraction}
        />
      </TouchableCard>
    );
  }
  // After a failure, the error's own button continues the upload.
  if (!pendingArchive || outcome?.name === 'backup-drive') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t(
        'backup.pendingNotice',
        describeArchive(pendingArchive, context),
      )}
    >
      <Button
        label={t('backup.continue')}
        onPress={continueUpload}
        testID="backup-continue"
      />
      <Button
        label={t('backup.discard')}
        variant="secondary"
        onPress={() => discardAction.mutate(undefined, { onError: showError })}
        testID="backup-discard"
      />
    </Banner>
  );
}
