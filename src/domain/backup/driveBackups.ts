import { z } from 'zod';
import { groupItems } from '../collections';
import { sumSizeBytes } from './archiveLayout';
import type { ArchiveSummary } from './backupTask';
import type { DriveArchive } from './driveArchive';

/** A whole archive and its supplements, of which any can be missing. */
export interface DriveBackup {
  /** The newest first. */
  parts: DriveArchive[];
  /** The newest intact part, or the newest when none is intact. */
  head: DriveArchive;
  /** Describes head, with the size of all parts. */
  summary: ArchiveSummary;
}

/** What this phone knows about a Drive file that it wrote, restored, merged or chose to keep. */
export const knownDriveFileSchema = z.object({
  id: z.string(),
  /** True when the phone has taken over its content, so that a new backup may delete it. */
  isReplaceable: z.boolean(),
  /** The file's tables hold every write up to this revision. */
  revision: z.int().optional(),
  /** The stored files that it was seen to hold intact. */
  storedFileIds: z.array(z.string()),
});

export type KnownDriveFile = z.infer<typeof knownDriveFileSchema>;

/** Returns the part fileId and those that it depends on, or null when one is missing or damaged. */
export function findChain(
  archives: readonly DriveArchive[],
  fileId: string | null,
): DriveArchive[] | null {
  const part = archives.find(archive => archive.fileId === fileId);
  if (!part?.isIntact) {
    return null;
  }
  const previousParts = part.link
    ? findChain(
        archives.filter(archive => archive !== part),
        part.link.previousFileId,
      )
    : [];
  return previousParts && [part, ...previousParts];
}

export function getSequenceNumber({ link }: DriveArchive): number {
  return link?.sequenceNumber ?? 0;
}

export function getBaseFileId({ link, fileId }: DriveArchive): string {
  return link?.baseFileId ?? fileId;
}

/** Returns the backups that archives make up, the last uploaded first. */
export function groupDriveBackups(
  archives: readonly DriveArchive[],
): DriveBackup[] {
  const sortedArchives = [...archives].sort(
    (first, second) => second.uploadedAtMs - first.uploadedAtMs,
  );
  return groupItems(sortedArchives, getBaseFileId).map(parts => {
    parts.sort(
      (first, second) => getSequenceNumber(second) - getSequenceNumber(first),
    );
    const head = parts.find(({ isIntact }) => isIntact) ?? parts[0];
    const summary = {
      ...head.summary,
      sizeBytes: sumSizeBytes(parts.map(part => part.summary)),
      hasMissingPart: head !== parts[0] || !findChain(parts, head.fileId),
    };
    return { parts, head, summary };
  });
}
