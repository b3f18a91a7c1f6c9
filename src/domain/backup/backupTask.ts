import type { Draft } from '../forms/draft';
import type { Profile } from '../profile/profile';
import type { FieldRecord } from '../records/record';
import type { RowLabel } from '../storage/storedRow';
import type { TaskControls } from '../tasks/task';
import type {
  MergePreview,
  PostingHistories,
  RowCopy,
  RowSummary,
} from './merge';

export interface DataCounts {
  recordCount: number;
  /** Includes the photos of drafts, and those that are in no record yet. */
  photoCount: number;
}

export interface ArchiveSummary extends DataCounts {
  createdAt: string;
  sizeBytes: number;
  ownerName?: string;
  /** True when the whole archive or a supplement is missing or damaged. */
  hasMissingPart?: boolean;
}

/** A row in the form in which users can be told which one it is. */
export type NamedRow = FieldRecord | Draft | RowLabel;

/** Files that are missing or do not match their row. */
export interface DamagedFiles {
  fileCount: number;
  areAllPhotos: boolean;
  /** The first of the rows that hold them. */
  owners: NamedRow[];
  ownerCount: number;
}

/** The data on the phone that a restore would replace. */
export interface ReplacedData extends DataCounts {
  /** The rows that are in no backup. */
  erased: RowSummary;
  /** The rows that the restored backup lacks, but the phone's last one holds. */
  otherBackupRowCount: number;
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
  | { kind: 'pendingUpload'; archive: ArchiveSummary; isOutdated: boolean }
  /** Merge the backup that another install wrote; keep both. */
  | { kind: 'foreignArchive'; archive: ArchiveSummary }
  /** Send a supplement; send a whole archive. */
  | { kind: 'supplement'; supplementBytes: number; wholeBytes: number }
  /** Keep the previous archive beside the new one; replace it. */
  | { kind: 'damagedLocalFiles'; damagedFiles: DamagedFiles }
  /** As for damagedLocalFiles. */
  | { kind: 'damagedLocalRecords' }
  /** Restore the backup at backupIndex; delete it. */
  | { kind: 'chooseBackup'; backups: ArchiveSummary[] }
  /** Delete it from Drive. */
  | { kind: 'deleteBackup'; archive: ArchiveSummary; isOnlyBackup: boolean }
  /** Merge; replace. */
  | {
      kind: 'restoreMode';
      archive: ArchiveSummary;
      preview: MergePreview;
      canReplace: boolean;
    }
  /** The backup is the user's own, although its staff ID differs. */
  | { kind: 'otherOwner'; owner: Profile; user: Profile }
  /** Keep this phone's copy; take the backup's. */
  | {
      kind: 'conflict';
      local: RowCopy;
      backup: RowCopy;
      conflictIndex: number;
      conflictCount: number;
    }
  /** This phone's history is the later one; the backup's is. Without transferDate, it was no transfer. */
  | { kind: 'transfer'; histories: PostingHistories }
  /** Replace the local data. */
  | {
      kind: 'restore';
      archive: ArchiveSummary;
      local: ReplacedData | 'empty' | 'unreadable';
    }
  /** Restore without these files. */
  | { kind: 'damagedArchiveFiles'; damagedFiles: DamagedFiles }
  /** Save the file; share it. */
  | { kind: 'deliverFile'; fileName: string; sizeBytes: number }
  /** The shared file was sent. */
  | { kind: 'shareSent' };

export type QuestionOfKind<Kind extends BackupQuestion['kind']> = Extract<
  BackupQuestion,
  { kind: Kind }
>;

export interface AnswerDetails {
  choice: 'confirm' | 'alternative';
  backupIndex?: number;
  /** A merge also brings back the rows that were deleted on this phone. */
  returnsDeletedRows?: boolean;
  /** The choice also settles all further conflicts. */
  appliesToAll?: boolean;
  transferDate?: string;
}

export type BackupAnswer = AnswerDetails | AnswerDetails['choice'] | 'cancel';

/** The link between a running backup, restore or export and its user. */
export interface BackupTask extends TaskControls<BackupProgress> {
  askUser(question: BackupQuestion): Promise<BackupAnswer>;
}

export interface BackupResult {
  kind: 'uploaded' | 'unchanged' | 'saved' | 'restored' | 'merged';
  archive: ArchiveSummary;
  damagedFiles: DamagedFiles;
}
