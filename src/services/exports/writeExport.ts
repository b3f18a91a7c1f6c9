import { AppError } from '../../domain/errors';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { forEachRecordBatch } from '../reports/forEachRecordBatch';
import type { ReportJob, ReportOutput } from '../reports/reportJob';
import { createCsvEncoder } from './csvEncoder';
import { createKmlEncoder } from './kmlEncoder';
import { createXlsxEncoder } from './xlsxEncoder';

const ENCODER_FACTORIES = {
  xlsx: createXlsxEncoder,
  csv: createCsvEncoder,
  kml: createKmlEncoder,
};

export async function writeExport(
  job: ReportJob,
  selection: RecordSelection,
  format: keyof typeof ENCODER_FACTORIES,
): Promise<ReportOutput> {
  const { files, fileAppender } = job.services.adapters;
  const encoder = ENCODER_FACTORIES[format](selection.type, job.context);
  const path = job.getOutputPath();
  let unlocatedRecordCount = 0;

  async function appendContent(content: string): Promise<void> {
    if (content !== '') {
      await fileAppender.appendToFile(path, content, encoder.encoding);
    }
  }

  await files.writeText(path, '');
  await appendContent(encoder.encodeStart());
  await forEachRecordBatch(job, selection, records => {
    if (format === 'kml') {
      unlocatedRecordCount += records.filter(
        ({ location }) => !location || job.context.omitsCoordinates,
      ).length;
    }
    return appendContent(encoder.encodeRecords(records));
  });
  if (unlocatedRecordCount === job.recordCount) {
    throw new AppError(
      'reportHasNoLocations',
      `None of the ${job.recordCount} selected records has a location to export`,
    );
  }
  await appendContent(encoder.encodeEnd());
  return { paths: [path], unlocatedRecordCount };
}
