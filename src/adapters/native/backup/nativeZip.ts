import { exists, moveFile } from 'react-native-fs';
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
import { getParentDirectory } from '../../paths';
import { createSymbolicLink } from '../createSymbolicLink';

const SIZE_POLL_INTERVAL_MS = 500;

/**
 * On Android the zip library adds a subdirectory in one call, which ignores a cancellation. So it
 * reads through a symbolic link, which revokePath renames to stop it at the next file. Never unlink
 * the link: both file libraries would delete the files behind it.
 */
async function openZipSource(
  { dataDirectory }: FileSystem,
  sourceDirectory: string,
) {
  const linkPath = `${getParentDirectory(dataDirectory)}/zip-source`;
  const isLinked =
    sourceDirectory.startsWith(`${dataDirectory}/`) &&
    ((await exists(linkPath)) ||
      // Without a link, Android finishes the subdirectory. iOS checks for a cancellation itself.
      (await createSymbolicLink(dataDirectory, linkPath)));
  return isLinked
    ? {
        path: linkPath + sourceDirectory.slice(dataDirectory.length),
        revokePath: () => moveFile(linkPath, `${linkPath}-revoked`),
      }
    : { path: sourceDirectory };
}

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
