import type { BackupTaskName } from '../../context/BackupTaskContext';
import type { IconName } from '../ui/Icon';

export const BACKUP_TASK_LABELS = {
  'backup-drive': {
    titleKey: 'backup.backUpToDrive',
    icon: 'cloud-upload-outline',
  },
  'backup-file': { titleKey: 'backup.backUpToFile', icon: 'archive-outline' },
  'restore-drive': {
    titleKey: 'backup.restoreFromDrive',
    icon: 'cloud-download-outline',
  },
  'restore-file': {
    titleKey: 'backup.restoreFromFile',
    icon: 'folder-open-outline',
  },
  'recovery-export': {
    titleKey: 'recovery.exportFiles',
    icon: 'medkit-outline',
  },
} as const satisfies Record<
  BackupTaskName,
  { titleKey: string; icon: IconName }
>;
