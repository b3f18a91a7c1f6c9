import {
  BEST_SPEED,
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Zip, ZipEntry } from '../../backup';
import type { FileSystem } from '../../files';
import { openZipSource } from './openZipSource';

const SIZE_POLL_INTERVAL_MS = 500;

export async function createZipFile(
  files: FileSystem,
  ...[sourceDirectory, archivePath, options]: Parameters<Zip['createArchive']>
): Promise<void> {
  // Android would add to an existing archive.
  if ((await files.getFileSize(archivePath)) !== null) {
    throw new Error(`EEXIST: archivePath already exists: ${archivePath}`);
  }
  const source = await openZipSource(files, sourceDirectory);
  if (options?.signal?.aborted) {
    throw new Error('signal was aborted before zipping began');
  }
  // Android reports no progress inside a subdirectory, so the file's growth is measured.
  const timer = setInterval(async () => {
    const sizeBytes = await files.getFileSize(archivePath).catch(() => null);
    options?.onProgress?.(sizeBytes ?? 0);
  }, SIZE_POLL_INTERVAL_MS);
  function stopZipping() {
    cancel().catch(() => undefined);
    source.revokePath?.().catch(() => undefined);
  }
  // With the signal as its option, the library would reject while its one thread is still zipping.
  options?.signal?.addEventListener('abort', stopZipping);
  try {
    await zip(source.path, archivePath, {
      compressionLevel: options?.isCompressed ? BEST_SPEED : NO_COMPRESSION,
    });
  } finally {
    options?.signal?.removeEventListener('abort', stopZipping);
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
