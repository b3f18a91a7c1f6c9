import type { ReportContext } from '../../domain/reports/reportRequest';
import type { ReportAuthor } from '../../domain/reports/staffBlocks';
import type { AppServices } from '../appServices';

/** What every writer of report files needs. */
export interface ReportJob {
  services: AppServices;
  context: ReportContext;
  author: ReportAuthor;
  /** The number of selected records; at least 1. */
  recordCount: number;
  /** Returns a path in the job's empty output directory. suffix ends the file's name. */
  getOutputPath(suffix?: string): string;
  /** Publishes a fraction from 0 to 1, yields to the UI, and rejects when the job is cancelled. */
  reportProgress(fraction: number): Promise<void>;
}

export interface ReportOutput {
  paths: string[];
  /** Photos that are printed as a placeholder. */
  unreadablePhotoCount?: number;
  /** Records that a KML file leaves out. */
  unlocatedRecordCount?: number;
}
