import { useTranslation } from 'react-i18next';
import { BackupHeading } from '../../components/backup/BackupHeading';
import { BackupTaskRow } from '../../components/backup/BackupTaskRow';
import { RestoreRows } from '../../components/backup/RestoreRows';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useDialog } from '../../context/DialogContext';
import { useAdapters } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { useNotices } from '../../hooks/useNotices';
import { createRecoveryTarget } from '../../services/recovery/createRecoveryTarget';
import { quarantineDatabase } from '../../services/recovery/keptFiles';
import { exportRecoveryFiles } from '../../usecases/exportRecoveryFiles';

interface RecoveryScreenProps {
  error: unknown;
  /** Opens the database again. */
  onRetry(): void;
}

/** Shown instead of the app while the database is closed. None of its actions deletes a file. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const showDialog = useDialog();
  const { showError } = useNotices();
  const { code } = toAppError(error);

  async function confirmEmptyStart() {
    const answer = await showDialog({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      confirmLabel: t('recovery.startEmpty'),
      isDestructive: true,
    });
    if (answer === 'confirm') {
      await quarantineDatabase(adapters);
      onRetry();
    }
  }

  const footer = (
    <FooterButton
      label={t('recovery.retry')}
      onPress={onRetry}
      testID="error-retry"
    />
  );
  return (
    <Screen title={t('recovery.title')} footer={footer} testID="recovery">
      <ScrollBody>
        <ErrorBanner error={error} />
        {code !== 'storageFull' && (
          <>
            <BackupHeading title={t('recovery.exportTitle')} />
            <BackupTaskRow
              name="recovery-export"
              subtitle={t('recovery.exportFilesHint')}
              runUseCase={task =>
                exportRecoveryFiles(adapters, task, { isDatabaseClosed: true })
              }
            />
            <BackupHeading title={t('backup.restoreTitle')} />
            <RestoreRows
              target={createRecoveryTarget(adapters)}
              onRestored={onRetry}
            />
          </>
        )}
        {code === 'databaseDamaged' && (
          <>
            <BackupHeading title={t('recovery.noBackupTitle')} />
            <LinkRow
              icon="refresh-outline"
              iconColor="danger"
              title={t('recovery.startEmpty')}
              subtitle={t('recovery.startEmptyHint')}
              onPress={() => confirmEmptyStart().catch(showError)}
              testID="recovery-start-empty"
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
