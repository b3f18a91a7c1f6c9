import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/ServicesContext';
import type { RestoreTarget } from '../../services/backup/restoreTarget';
import { restoreFromDrive } from '../../usecases/restoreFromDrive';
import { restoreFromFile } from '../../usecases/restoreFromFile';
import { BackupTaskRow } from './BackupTaskRow';
import { DriveAccountCard } from './DriveAccountCard';

interface RestoreRowsProps {
  target: RestoreTarget;
  onRestored?(): void;
}

export function RestoreRows({ target, onRestored }: RestoreRowsProps) {
  const { t } = useTranslation();
  const hasDrive = useAdapters().getDriveEndpoint() !== null;
  return (
    <>
      <BackupTaskRow
        name="restore-drive"
        subtitle={t(
          hasDrive ? 'backup.restoreFromDriveHint' : 'backup.unavailable',
        )}
        runUseCase={task => restoreFromDrive(target, task)}
        onSuccess={onRestored}
      />
      <BackupTaskRow
        name="restore-file"
        subtitle={t('backup.restoreFromFileHint')}
        runUseCase={task => restoreFromFile(target, task)}
        onSuccess={onRestored}
      />
      {hasDrive && <DriveAccountCard />}
    </>
  );
}
