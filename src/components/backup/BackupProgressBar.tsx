import { useFormatContext } from '../../context/PreferencesContext';
import type { BackupProgress } from '../../domain/backup/backupTask';
import { formatTransferSize } from '../../domain/backup/describeBackup';
import { ProgressBar } from '../ui/ProgressBar';

export function BackupProgressBar({
  phase,
  fraction,
  totalBytes,
}: BackupProgress) {
  const context = useFormatContext();
  const { t } = context;
  const lines: string[] = [t(`backup.${phase}`)];
  if (totalBytes !== undefined) {
    lines.push(
      t('backup.transferred', {
        transferred: formatTransferSize(fraction * totalBytes, context),
        total: formatTransferSize(totalBytes, context),
      }),
    );
  }
  return <ProgressBar label={lines.join('\n')} fraction={fraction} />;
}
