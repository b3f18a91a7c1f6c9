import type { FileEntry } from '@zip.js/zip.js';
import type { Zip } from '../../../src/adapters/backup';
import type { FileSystem } from '../../../src/adapters/files';
import { getParentDirectory } from '../../../src/adapters/paths';
import { defineDeferredAsset } from '../deferredAssets';
import type { BinaryFiles } from './binaryFiles';

const importZipJs = defineDeferredAsset(() => import('@zip.js/zip.js'));

/** zip.js over ranged reads and streamed writes, so memory does not grow with the archive. */
export function createStreamingZip(
  files: FileSystem,
  binaryFiles: BinaryFiles,
): Zip {
  async function openReader(path: string) {
    const { Reader } = await importZipJs();
    const size = await files.getFileSize(path);
    if (size === null) {
      throw new Error(`ENOENT: path is missing: ${path}`);
    }
    return Object.assign(new Reader(path), {
      size,
      readUint8Array: (offset: number, length: number) =>
        binaryFiles.readBytes(path, offset, Math.min(offset + length, size)),
    });
  }

  async function readFileEntries(archivePath: string): Promise<FileEntry[]> {
    const { ZipReader } = await importZipJs();
    const zipReader = new ZipReader(await openReader(archivePath), {
      useWebWorkers: false,
      checkCrc32: true,
      filenameValidation: 'tolerant',
    });
    return (await zipReader.getEntries()).filter(entry => !entry.directory);
  }

  async function writeStream(
    path: string,
    writeContent: (writable: WritableStream) => Promise<unknown>,
  ) {
    const writer = (await binaryFiles.createWritable(path)).getWriter();
    try {
      await writeContent(
        new WritableStream({ write: chunk => writer.write(chunk) }),
      );
    } finally {
      // An open stream would block the removal of a partial file.
      await writer.close();
    }
  }

  return {
    createArchive: (
      sourceDirectory,
      archivePath,
      { isCompressed, signal, onProgress } = {},
    ) =>
      writeStream(archivePath, async writable => {
        const { ZipWriter } = await importZipJs();
        const zipWriter = new ZipWriter(writable, {
          level: isCompressed ? undefined : 0,
          useWebWorkers: false,
        });
        let writtenBytes = 0;
        for (const path of await binaryFiles.listFilesRecursively(
          sourceDirectory,
        )) {
          signal?.throwIfAborted();
          const reader = await openReader(`${sourceDirectory}/${path}`);
          await zipWriter.add(path, reader);
          writtenBytes += reader.size;
          onProgress?.(writtenBytes);
        }
        await zipWriter.close();
      }),

    listEntries: async archivePath =>
      (await readFileEntries(archivePath)).map(entry => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
      })),

    async extractEntries(
      archivePath,
      entryPaths,
      outputDirectory,
      { signal, onProgress } = {},
    ) {
      const entries = (await readFileEntries(archivePath)).filter(
        ({ filename }) =>
          entryPaths.some(
            path => filename === path || filename.startsWith(`${path}/`),
          ),
      );
      if (entries.length === 0) {
        throw new Error(`No entry matches entryPaths ${entryPaths.join()}`);
      }
      for (const [index, entry] of entries.entries()) {
        signal?.throwIfAborted();
        if (entry.filename.split('/').includes('..')) {
          throw new Error(`Entry ${entry.filename} escapes outputDirectory`);
        }
        const path = `${outputDirectory}/${entry.filename}`;
        await files.createDirectory(getParentDirectory(path));
        await files.removePath(path);
        await writeStream(path, writable => entry.getData(writable));
        onProgress?.((index + 1) / entries.length);
      }
    },
  };
}
