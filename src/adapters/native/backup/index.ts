import type { BackupAdapters } from '../../backup';
import type { PlatformAdapters } from '../../platform';

export function createNativeBackupAdapters(
  _platform: PlatformAdapters,
): BackupAdapters {
  return {};
}
