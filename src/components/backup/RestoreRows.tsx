import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import type { RestoreTarget } from '../../services/backup/restore/restoreTarget';
import { restoreFromDrive } from '../../usecases/backup/restoreFromDrive';
import { restoreFromFile } from '../../usecases/backup/restoreFromFile';
import { BackupTaskRow } from './BackupTaskRow';
import { DriveAccountCard } from './DriveAccountCard';

interface RestoreRowsProps {
  target: RestoreTarget;
  onRestored?(): void;
}

export function RestoreRows({ target, onRestored }: RestoreRowsProps) {
  const { t } = useFormatContext();
  const hasDrive = useAdapters().getDriveEndpoint() !== null;
  return (
    <>
      <BackupTaskRow
        name="restore-drive"
        subtitle={hasDrive ? undefined : t('backup.unavailable')}
        runUseCase={task => restoreFromDrive(target, task)}
        onSuccess={onRestored}
      />
      <BackupTaskRow
        name="restore-file"
        runUseCase={task => restoreFromFile(target, task)}
        onSuccess={onRestored}
      />
      {hasDrive && <DriveAccountCard />}
    </>
  );
}
