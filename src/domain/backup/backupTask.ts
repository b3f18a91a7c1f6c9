import type { Draft } from '../forms/draft';
import type { FieldRecord } from '../records/record';

export interface DataCounts {
  recordCount: number;
  photoCount: number;
}

export interface ArchiveSummary extends DataCounts {
  createdAt: string;
  sizeBytes: number;
}

/** Photos whose file is missing or does not match its row. */
export interface DamagedPhotos {
  photoCount: number;
  /** The records and drafts that hold them. */
  owners: (FieldRecord | Draft)[];
}

export interface BackupProgress {
  phase:
    | 'preparing'
    | 'connecting'
    | 'checking'
    | 'packing'
    | 'uploading'
    | 'downloading'
    | 'unpacking'
    | 'restoring';
  /** From 0 to 1, within the phase. */
  fraction: number;
  /** The size of an upload or download. */
  totalBytes?: number;
}

/** Each comment gives the meaning of `confirm`, and then that of `alternative`. */
export type BackupQuestion =
  /** Transfer on mobile data. */
  | { kind: 'mobileData'; sizeBytes: number }
  /** Continue the unfinished upload; make a new archive. */
  | { kind: 'pendingUpload'; archive: ArchiveSummary }
  /** Restore the archive that another install wrote; replace it. */
  | { kind: 'foreignArchive'; archive: ArchiveSummary }
  /** Replace it for good. */
  | { kind: 'replaceArchive'; archive: ArchiveSummary; local: DataCounts }
  /** Keep the earlier archive beside the new one; replace it. */
  | { kind: 'damagedLocalPhotos'; damagedPhotos: DamagedPhotos }
  /** Replace the local data, which is null when unreadable; show the earlier archive. */
  | {
      kind: 'restore';
      archive: ArchiveSummary;
      local: DataCounts | null;
      hasEarlierArchive: boolean;
    }
  /** Restore without these photos. */
  | { kind: 'damagedArchivePhotos'; damagedPhotos: DamagedPhotos }
  /** Save the file; share it. */
  | { kind: 'deliverFile'; fileName: string; sizeBytes: number };

export type BackupAnswer = 'confirm' | 'alternative' | 'cancel';

/** The link between a running backup, restore or export and its user. */
export interface BackupTask {
  signal?: AbortSignal;
  onProgress?(progress: BackupProgress): void;
  askUser(question: BackupQuestion): Promise<BackupAnswer>;
}

export interface BackupResult {
  kind: 'uploaded' | 'saved' | 'restored';
  archive: ArchiveSummary;
  damagedPhotos: DamagedPhotos;
}
