import type { OutputFile } from '../adapters/platform';
import { AppError, toAppError } from '../domain/errors';
import { getRecordDateTime } from '../domain/records/record';
import { buildReportFileName } from '../domain/reports/reportFileName';
import type {
  ReportFormat,
  ReportRequest,
} from '../domain/reports/reportRequest';
import type { DateRange } from '../domain/time/dateRange';
import { getLocalDate, getLocalTime } from '../domain/time/dateTime';
import { createI18n } from '../i18n/createI18n';
import { listPostings, loadProfile } from '../repositories/profileRepository';
import { countMatchingRecords } from '../repositories/recordListRepository';
import { loadRecordWithPhotos } from '../repositories/recordRepository';
import type { AppServices } from '../services/appServices';
import { writeExport } from '../services/exports/writeExport';
import { runInOutputDirectory } from '../services/reports/outputDirectory';
import type { ReportJob, ReportOutput } from '../services/reports/reportJob';
import { writeRecordPdf } from '../services/reports/writeRecordPdf';
import {
  writeAbstractPdf,
  writeRegisterPdf,
} from '../services/reports/writeRegisterPdf';
import { throwIfCancelled } from '../services/tasks/cancellation';
import { yieldToUi } from '../services/tasks/yieldToUi';

const MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  kml: 'application/vnd.google-earth.kml+xml',
};

export interface ReportInput extends ReportRequest {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface GeneratedReport extends Omit<ReportOutput, 'paths'> {
  files: OutputFile[];
}

/** What differs between the report of a period and the report of one record. */
interface ReportScope {
  dateRange: DateRange;
  fileNameSuffix?: string;
  writePdf(job: ReportJob): Promise<ReportOutput>;
}

async function resolveScope(
  { database }: AppServices,
  { selection, isAbstractOnly }: ReportRequest,
): Promise<ReportScope> {
  if (selection.recordId === undefined) {
    const writePeriodPdf =
      isAbstractOnly && selection.type === 'tree'
        ? writeAbstractPdf
        : writeRegisterPdf;
    return {
      dateRange: selection.dateRange,
      writePdf: job => writePeriodPdf(job, selection),
    };
  }
  const source = await loadRecordWithPhotos(database, selection.recordId);
  if (!source) {
    throw new AppError('reportEmpty', `No record has id ${selection.recordId}`);
  }
  const dateTime = getRecordDateTime(source.record);
  const localDate = getLocalDate(dateTime);
  return {
    dateRange: { startDate: localDate, endDate: localDate },
    fileNameSuffix: getLocalTime(dateTime),
    writePdf: job => writeRecordPdf(job, source),
  };
}

async function writeReportFiles(
  services: AppServices,
  { signal, onProgress, ...request }: ReportInput,
): Promise<ReportOutput> {
  const { database, adapters } = services;
  const { selection, format } = request;
  const recordCount = await countMatchingRecords(database, selection);
  if (recordCount === 0) {
    throw new AppError('reportEmpty', 'selection matches no record');
  }
  const profile = await loadProfile(database);
  if (!profile) {
    throw new Error('A report needs a saved profile');
  }
  const author = { profile, postings: await listPostings(database) };
  const context = { ...request, t: createI18n(request.language).t };
  const { dateRange, fileNameSuffix, writePdf } = await resolveScope(
    services,
    request,
  );
  const nameParts = {
    type: selection.type,
    dateRange,
    staffName: profile.name,
  };

  // A cancelled job must not remove the directory of the job that replaced it.
  throwIfCancelled(signal);
  return runInOutputDirectory(adapters.files, async outputDirectory => {
    const job: ReportJob = {
      services,
      context,
      author,
      recordCount,
      getOutputPath: (suffix = fileNameSuffix) =>
        `${outputDirectory}/${buildReportFileName({ ...nameParts, suffix }, context)}`,
      reportProgress(fraction) {
        throwIfCancelled(signal);
        onProgress?.(fraction);
        return yieldToUi(signal);
      },
    };
    const output = await (format === 'pdf'
      ? writePdf(job)
      : writeExport(job, selection, format));
    throwIfCancelled(signal);
    return output;
  });
}

/** Writes the report's files to the cache. A failure or a cancellation leaves none. */
export async function generateReport(
  services: AppServices,
  input: ReportInput,
): Promise<GeneratedReport> {
  try {
    const { paths, ...omissions } = await writeReportFiles(services, input);
    const mimeType = MIME_TYPES[input.format];
    return { files: paths.map(path => ({ path, mimeType })), ...omissions };
  } catch (error) {
    throw toAppError(error, 'reportFailed');
  }
}
