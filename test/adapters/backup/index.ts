import type { BackupAdapters } from '../../../src/adapters/backup';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export function createNodeBackupAdapters(
  _platform: PlatformAdapters,
): BackupAdapters {
  return {};
}
