import { toBase64 } from '@exodus/bytes/base64.js';
import { Zip, type ZipInputFile } from 'fflate';
import type { Adapters } from '../../adapters';
import { joinChunks } from '../../domain/collections';
import { listPackedEntries, type PackedEntry } from '../map/zipEntries';
import { XML_DECLARATION } from '../reports/escapeMarkup';
import { runInTemporaryDirectory } from '../storage/directories';
import { readFileBytes } from '../storage/readFileBytes';
import { createStepRunner } from '../tasks/createStepRunner';

/** Bounds the time between two turns of the UI. */
const WRITE_STEP_BYTES = 128 * 1024;

/** Returns an archive of entries that are already compressed. */
function buildArchive(entries: readonly PackedEntry[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  for (const { path, method, crc32, sizeBytes, data } of entries) {
    const file: ZipInputFile = {
      filename: path,
      compression: method,
      crc: crc32,
      size: sizeBytes,
    };
    archive.add(file);
    file.ondata?.(null, data as Uint8Array<ArrayBuffer>, true);
  }
  archive.end();
  return joinChunks(chunks);
}

/**
 * Replaces the XML file at path with a workbook that holds it as partPath, and otherParts by their paths.
 *
 * The zip adapter compresses, because without a JIT that would be most of an export's time. Its
 * archive cannot be the workbook itself: Office is reported to refuse the headers that SSZipArchive
 * writes on iOS since version 2.4.
 */
export function packWorkbook(
  { files, zip }: Adapters,
  path: string,
  partPath: string,
  otherParts: Record<string, string>,
): Promise<void> {
  return runInTemporaryDirectory(files, async directory => {
    const partDirectory = `${directory}/parts`;
    const archivePath = `${directory}/parts.zip`;
    const partPaths = [...Object.keys(otherParts), partPath];
    await files.createDirectory(partDirectory);
    for (const [index, xml] of Object.values(otherParts).entries()) {
      await files.writeText(
        `${partDirectory}/${index}.xml`,
        XML_DECLARATION + xml,
      );
    }
    await files.moveFile(path, `${partDirectory}/${partPaths.length - 1}.xml`);
    await zip.createArchive(partDirectory, archivePath, { isCompressed: true });

    const entries = listPackedEntries(
      await readFileBytes(files, archivePath, createStepRunner()),
    );
    const bytes = buildArchive(
      partPaths.map((entryPath, index) => ({
        ...(entries.find(
          entry => entry.path === `${index}.xml`,
        ) as PackedEntry),
        path: entryPath,
      })),
    );
    await files.writeText(path, '');
    for (let offset = 0; offset < bytes.length; offset += WRITE_STEP_BYTES) {
      await files.appendToFile(
        path,
        toBase64(bytes.subarray(offset, offset + WRITE_STEP_BYTES)),
        'base64',
      );
    }
  });
}
