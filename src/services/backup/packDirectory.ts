import type { Adapters } from '../../adapters';
import type { BackupTask } from '../../domain/backup/backupTask';

interface PackOptions {
  directory: string;
  archivePath: string;
  estimatedBytes: number;
}

/** Zips directory with progress, and returns the size of the archive. */
export async function packDirectory(
  { files, zip }: Adapters,
  { directory, archivePath, estimatedBytes }: PackOptions,
  { signal, onProgress }: BackupTask,
): Promise<number> {
  onProgress?.({ phase: 'packing', fraction: 0 });
  await zip.createArchive(directory, archivePath, {
    signal,
    onProgress: writtenBytes =>
      onProgress?.({
        phase: 'packing',
        fraction: writtenBytes / Math.max(estimatedBytes, writtenBytes, 1),
      }),
  });
  return (await files.getFileSize(archivePath)) ?? 0;
}
