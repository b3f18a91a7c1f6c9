import {
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Zip, ZipEntry } from '../../backup';
import type { FileSystem } from '../../files';

const SIZE_POLL_INTERVAL_MS = 500;

export async function createZipFile(
  files: FileSystem,
  ...[sourceDirectory, archivePath, options]: Parameters<Zip['createArchive']>
): Promise<void> {
  // Android would add to an existing archive.
  if ((await files.getFileSize(archivePath)) !== null) {
    throw new Error(`EEXIST: archivePath already exists: ${archivePath}`);
  }
  // Android reports no progress inside a subdirectory, so the file's growth is measured.
  const timer = setInterval(async () => {
    const sizeBytes = await files.getFileSize(archivePath).catch(() => null);
    options?.onProgress?.(sizeBytes ?? 0);
  }, SIZE_POLL_INTERVAL_MS);
  try {
    await zip(sourceDirectory, archivePath, {
      compressionLevel: NO_COMPRESSION,
      signal: options?.signal,
    });
  } finally {
    clearInterval(timer);
  }
}

export async function listZipEntries(archivePath: string): Promise<ZipEntry[]> {
  return (await listContents(archivePath))
    .filter(entry => !entry.isDirectory)
    .map(({ path, size }) => ({ path, sizeBytes: size }));
}

export async function extractZipEntries(
  ...[archivePath, entryPaths, outputDirectory, options]: Parameters<
    Zip['extractEntries']
  >
): Promise<void> {
  const subscription = subscribe(({ progress }) =>
    options?.onProgress?.(progress),
  );
  try {
    await unzip(archivePath, outputDirectory, {
      entries: [...entryPaths],
      signal: options?.signal,
    });
  } finally {
    subscription.remove();
  }
}
