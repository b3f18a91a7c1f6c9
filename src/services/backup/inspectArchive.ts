import type { Adapters } from '../../adapters';
import type { ZipEntry } from '../../adapters/backup';
import {
  assertArchiveLayout,
  assertJsonEntrySize,
  assertWithinLimits,
  MANIFEST_PATH,
  sumEntryBytes,
} from '../../domain/backup/archiveLayout';
import {
  parseManifest,
  summarizeManifest,
  type ArchiveManifest,
} from '../../domain/backup/archiveManifest';
import type { ArchiveSummary } from '../../domain/backup/backupTask';
import { AppError } from '../../domain/errors';
import { runInTemporaryDirectory } from '../storage/directories';
import { extractRequiredEntries } from './extractArchive';

/** The first three bytes of a zip file, `PK\x03`. */
const ZIP_SIGNATURE_BASE64 = 'UEsD';

export interface InspectedArchive {
  archivePath: string;
  manifest: ArchiveManifest;
  /** Its size is that of all entries after extraction. */
  summary: ArchiveSummary;
  /** The top-level names of the entries, such as `data` and `photos`. */
  rootNames: ReadonlySet<string>;
}

async function listArchiveEntries(
  { files, zip }: Adapters,
  archivePath: string,
): Promise<ZipEntry[]> {
  try {
    return await zip.listEntries(archivePath);
  } catch (error) {
    const isZip =
      (await files.readBase64(archivePath, 3)) === ZIP_SIGNATURE_BASE64;
    throw new AppError(
      isZip ? 'archiveDamaged' : 'archiveNotRecognized',
      String(error),
    );
  }
}

/** Checks the version, layout and limits of an archive, and extracts nothing but its manifest. */
export async function inspectArchive(
  adapters: Adapters,
  archivePath: string,
): Promise<InspectedArchive> {
  const { files } = adapters;
  const entries = await listArchiveEntries(adapters, archivePath);
  const manifestEntry = entries.find(({ path }) => path === MANIFEST_PATH);
  if (!manifestEntry) {
    throw new AppError(
      'archiveNotRecognized',
      `The archive has no ${MANIFEST_PATH}`,
    );
  }
  assertJsonEntrySize(manifestEntry);
  const manifest = await runInTemporaryDirectory(files, async directory => {
    await extractRequiredEntries(
      adapters,
      archivePath,
      [MANIFEST_PATH],
      directory,
    );
    return parseManifest(await files.readText(`${directory}/${MANIFEST_PATH}`));
  });
  const summary = summarizeManifest(manifest, sumEntryBytes(entries));
  assertWithinLimits(summary.recordCount, summary.sizeBytes);
  assertArchiveLayout(entries);
  const rootNames = new Set(
    entries.map(({ path }) => path.replace(/\/.*/, '')),
  );
  return { archivePath, manifest, summary, rootNames };
}
