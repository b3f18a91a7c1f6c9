import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { BackupHeading } from '../../components/backup/BackupHeading';
import { BackupTaskRow } from '../../components/backup/BackupTaskRow';
import { DatabaseDamageBanner } from '../../components/backup/DatabaseDamageBanner';
import { RestoreRows } from '../../components/backup/RestoreRows';
import { AppText } from '../../components/ui/AppText';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { BackupDestination } from '../../domain/backup/backupStatus';
import {
  describeChanges,
  formatLastBackupTime,
} from '../../domain/backup/describeStatus';
import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { createRestoreTarget } from '../../services/backup/restoreTarget';
import { hasKeptDatabase } from '../../services/recovery/keptFiles';
import { backUpToDrive } from '../../usecases/backUpToDrive';
import { backUpToFile } from '../../usecases/backUpToFile';
import { exportRecoveryFiles } from '../../usecases/exportRecoveryFiles';
import { UploadStatus } from './UploadStatus';

/** The backup and restore rows of Settings. */
export function BackupSection() {
  const context = useFormatContext();
  const { t } = context;
  const services = useServices();
  const { adapters } = services;
  const status = useBackupStatus();
  const { data: hasKeptFiles } = useQuery({
    queryKey: ['hasKeptDatabase'],
    queryFn: () => hasKeptDatabase(adapters.files),
  });
  const formatLastBackup = (destination: BackupDestination) =>
    status &&
    t('backup.lastBackup', {
      time: formatLastBackupTime(status, destination, context),
    });
  return (
    <>
      <View>
        <BackupHeading title={t('backup.title')} />
        <AppText variant="small" color="mutedText">
          {status ? describeChanges(status, context) : t('common.loading')}
        </AppText>
      </View>
      <DatabaseDamageBanner />
      <UploadStatus pendingArchive={status?.pendingArchive ?? null} />
      <BackupTaskRow
        name="backup-drive"
        subtitle={
          adapters.getDriveEndpoint()
            ? formatLastBackup('drive')
            : t('errors.driveNotConfigured')
        }
        runUseCase={(task, isRetry) =>
          backUpToDrive(services, task, { isContinuing: isRetry })
        }
      />
      <BackupTaskRow
        name="backup-file"
        subtitle={formatLastBackup('file')}
        runUseCase={task => backUpToFile(services, task)}
      />
      <RestoreRows target={createRestoreTarget(services)} />
      {hasKeptFiles && (
        <BackupTaskRow
          name="recovery-export"
          subtitle={t('recovery.exportKeptFilesHint')}
          runUseCase={task =>
            exportRecoveryFiles(adapters, task, { isDatabaseClosed: false })
          }
        />
      )}
    </>
  );
}
