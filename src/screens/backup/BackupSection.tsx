import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { BackupTaskRow } from '../../components/backup/BackupTaskRow';
import { DatabaseDamageBanner } from '../../components/backup/DatabaseDamageBanner';
import { RestoreRows } from '../../components/backup/RestoreRows';
import { BaseMapBackupNote } from '../../components/map/BaseMapBackupNote';
import { MutedText, SectionHeading } from '../../components/ui/AppText';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import {
  describeChanges,
  describeDestinationLag,
  formatLastBackupTime,
  type BackupDestination,
} from '../../domain/backup/backupStatus';
import { useBackupStatus } from '../../hooks/backup/useBackupStatus';
import { createRestoreTarget } from '../../services/backup/restore/restoreTarget';
import { hasKeptDatabase } from '../../services/recovery/keptDatabases';
import { backUpToDrive } from '../../usecases/backup/backUpToDrive';
import { backUpToFile } from '../../usecases/backup/backUpToFile';
import { exportRecoveryFiles } from '../../usecases/recovery/exportRecoveryFiles';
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
    [
      t('backup.lastBackup', {
        time: formatLastBackupTime(status, destination, context),
      }),
      describeDestinationLag(status, destination, context),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <>
      <View>
        <SectionHeading title={t('backup.title')} />
        <MutedText>
          {status ? describeChanges(status, context) : t('common.loading')}
        </MutedText>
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
      <BaseMapBackupNote />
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
