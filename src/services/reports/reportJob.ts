import type { ReportContext } from '../../domain/reports/reportRequest';
import type { ReportAuthor } from '../../domain/reports/staffBlocks';
import type { DamagedRecord } from '../../domain/storage/storedRecord';
import type { AppServices } from '../appServices';

export interface ReportSource {
  services: AppServices;
  context: ReportContext;
  author: ReportAuthor;
}

/** What every writer of report files needs. */
export interface ReportJob extends ReportSource {
  /** The number of selected records; at least 1. */
  recordCount: number;
  /** The selected records that have been left out so far, by id. */
  damagedRecords: Map<string, DamagedRecord>;
  /** Returns the path for the report's next file, which gets its name once all are written. */
  addOutputPath(): string;
  /** Adds fraction to the progress and yields to the UI. Rejects when the job is cancelled or stale. */
  advanceProgress(fraction: number): Promise<void>;
}

export interface ReportOmissions {
  /** Photos that are left out with the location. */
  omittedPhotoCount?: number;
  /** Photos that are printed as a placeholder. */
  unreadablePhotoCount?: number;
  /** Records that a KML file leaves out. */
  unlocatedRecordCount?: number;
}

/** Creates the job's only file, which is written piece by piece so that it is never whole in memory. */
export async function createTextOutput({ services, addOutputPath }: ReportJob) {
  const { files } = services.adapters;
  const path = addOutputPath();
  await files.writeText(path, '');
  const appendText = (text: string) => files.appendToFile(path, text, 'utf8');
  return { path, appendText };
}
