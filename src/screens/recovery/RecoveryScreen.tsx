import { BackupTaskRow } from '../../components/backup/BackupTaskRow';
import { RestoreRows } from '../../components/backup/RestoreRows';
import { SectionHeading } from '../../components/ui/AppText';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { WrapRow } from '../../components/ui/Chip';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { useDeleteQuestion } from '../../hooks/ui/useDestructiveQuestions';
import { useNotices } from '../../hooks/ui/useNotices';
import { createRecoveryTarget } from '../../services/backup/restore/restoreTarget';
import { moveToKeptDatabases } from '../../services/recovery/keptDatabases';
import { exportRecoveryFiles } from '../../usecases/recovery/exportRecoveryFiles';
import { ShareErrorLogButton } from '../settings/ShareErrorLogButton';

interface RecoveryScreenProps {
  error: unknown;
  /** Opens the database again. */
  onRetry(): void;
}

/** Shown instead of the app while the database is closed. None of its actions deletes a file. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const { t } = useFormatContext();
  const adapters = useAdapters();
  const confirmAndDelete = useDeleteQuestion();
  const { showNotice } = useNotices();
  const { code } = toAppError(error);

  const confirmEmptyStart = () =>
    confirmAndDelete({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      confirmLabel: t('recovery.startEmpty'),
      onDelete: () => moveToKeptDatabases(adapters).then(onRetry),
    });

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
            <SectionHeading title={t('recovery.exportTitle')} />
            <BackupTaskRow
              name="recovery-export"
              subtitle={t('recovery.exportFilesHint')}
              runUseCase={task =>
                exportRecoveryFiles(adapters, task, { isDatabaseClosed: true })
              }
            />
            <SectionHeading title={t('backup.restoreTitle')} />
            <RestoreRows
              target={createRecoveryTarget(adapters)}
              onRestored={() => {
                showNotice(t('backup.restoredNotice'));
                onRetry();
              }}
            />
          </>
        )}
        {code === 'databaseDamaged' && (
          <>
            <SectionHeading title={t('recovery.noBackupTitle')} />
            <LinkRow
              icon="refresh-outline"
              iconColor="danger"
              title={t('recovery.startEmpty')}
              subtitle={t('recovery.startEmptyHint')}
              onPress={confirmEmptyStart}
              testID="recovery-start-empty"
            />
          </>
        )}
        <WrapRow>
          <ShareErrorLogButton variant="plain" />
        </WrapRow>
      </ScrollBody>
    </Screen>
  );
}
