import type { OutputFile } from '../../adapters/platform';
import { AppError, toAppError } from '../../domain/errors';
import { buildReportFileName } from '../../domain/reports/reportFileName';
import {
  createReportContext,
  type ReportFormat,
  type ReportRequest,
} from '../../domain/reports/reportRequest';
import type { TaskControls } from '../../domain/tasks/task';
import { loadAuthor } from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { runInOutputDirectory } from '../../services/reports/outputDirectory';
import type {
  ReportJob,
  ReportOmissions,
} from '../../services/reports/reportJob';
import { runOnSnapshot } from '../../services/reports/runOnSnapshot';
import { throwIfCancelled, yieldToUi } from '../../services/tasks/cancellation';
import { resolveReportScope } from './reportScope';

const MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  kml: 'application/vnd.google-earth.kml+xml',
};
/** The rest stands for the last conversion, which reports no progress. */
const PDF_READING_FRACTION = 0.8;

type ReportInput = ReportRequest & TaskControls;

export interface GeneratedReport extends ReportOmissions {
  files: OutputFile[];
  damagedRecordCount: number;
}

async function writeReportFiles(
  services: AppServices,
  { signal, onProgress, ...request }: ReportInput,
  assertUnchanged: () => Promise<void>,
): Promise<GeneratedReport> {
  const { database, adapters } = services;
  const author = await loadAuthor(database);
  const context = createReportContext(request);
  const { t, format } = context;
  const scope = await resolveReportScope(
    { services, author, context },
    request.selection,
  );
  if (scope.recordCount === 0) {
    throw new AppError('reportEmpty', 'selection matches no record');
  }

  // A cancelled job must not remove the directory of the job that replaced it.
  throwIfCancelled(signal);
  return runInOutputDirectory(adapters.files, async outputDirectory => {
    const progressScale = format === 'pdf' ? PDF_READING_FRACTION : 1;
    let progress = 0;
    let partCount = 0;
    const getPartPath = (partNumber: number) =>
      `${outputDirectory}/${partNumber}.${format}`;
    const job: ReportJob = {
      services,
      context,
      author,
      recordCount: scope.recordCount,
      damagedRecords: new Map(),
      addOutputPath: () => getPartPath(++partCount),
      async advanceProgress(fraction) {
        throwIfCancelled(signal);
        progress = Math.min(1, progress + fraction);
        onProgress?.(progress * progressScale);
        await yieldToUi(signal);
        await assertUnchanged();
      },
    };
    const omissions = await scope.writeFiles(job);
    const files: OutputFile[] = [];
    for (let partNumber = 1; partNumber <= partCount; partNumber++) {
      const suffix =
        partCount > 1 ? t('reports.part', { partNumber, partCount }) : '';
      const path = `${outputDirectory}/${buildReportFileName(scope, author.profile.name, suffix, context)}`;
      await adapters.files.moveFile(getPartPath(partNumber), path);
      files.push({ path, mimeType: MIME_TYPES[format] });
    }
    throwIfCancelled(signal);
    await assertUnchanged();
    return { files, damagedRecordCount: job.damagedRecords.size, ...omissions };
  });
}

/** Writes the report's files to the cache. A failure or a cancellation leaves none. */
export async function generateReport(
  services: AppServices,
  input: ReportInput,
): Promise<GeneratedReport & { revision: number }> {
  try {
    return await runOnSnapshot(services.database, assertUnchanged =>
      writeReportFiles(services, input, assertUnchanged),
    );
  } catch (error) {
    throw toAppError(error, 'reportFailed');
  }
}
