import type { Adapters } from '../../../adapters';
import {
  assertArchiveLayout,
  assertJsonEntrySize,
  assertWithinLimits,
  DATA_DIRECTORY_PATH,
  MANIFEST_PATH,
  sumSizeBytes,
} from '../../../domain/backup/archiveLayout';
import {
  assertArchiveValid,
  countArchiveRows,
  parseManifest,
  summarizeManifest,
} from '../../../domain/backup/archiveManifest';
import { AppError } from '../../../domain/errors';
import { runInTemporaryDirectory } from '../../storage/directories';
import { listArchiveTableNames } from './unpackedArchive';
import { openZipReader } from './zipReader';

export type InspectedArchive = Awaited<ReturnType<typeof inspectArchive>>;

/** Checks the version, layout and limits of an archive, and extracts nothing but its manifest. */
export async function inspectArchive(adapters: Adapters, archivePath: string) {
  const { files } = adapters;
  const { entries, extractEntries } = await openZipReader(
    adapters,
    archivePath,
  );
  const manifestEntry = entries.find(({ path }) => path === MANIFEST_PATH);
  if (!manifestEntry) {
    throw new AppError(
      'archiveNotRecognized',
      `The archive has no ${MANIFEST_PATH}`,
    );
  }
  assertJsonEntrySize(manifestEntry);
  const manifest = await runInTemporaryDirectory(files, async directory => {
    await extractEntries([MANIFEST_PATH], directory);
    return parseManifest(await files.readText(`${directory}/${MANIFEST_PATH}`));
  });
  const summary = summarizeManifest(manifest, sumSizeBytes(entries));
  assertWithinLimits(summary.recordCount, summary.sizeBytes);
  assertArchiveLayout(entries, listArchiveTableNames(manifest));
  assertArchiveValid(
    countArchiveRows(manifest) > 0 &&
      entries.some(({ path }) => path.startsWith(`${DATA_DIRECTORY_PATH}/`)),
    'The archive must have a table',
  );
  return { entries, extractEntries, manifest, summary };
}
