import type { BackupAdapters } from '../../../src/adapters/backup';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export async function createBrowserBackupAdapters(
  _platform: PlatformAdapters,
): Promise<BackupAdapters> {
  return {};
}
