import type { FieldRecord } from '../../domain/records/record';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { createRecordReader } from '../../repositories/recordListRepository';
import type { ReportJob } from './reportJob';

/** Bounds both the memory in use and the time between two yields to the UI. */
const BATCH_LENGTH = 250;

/** Passes the selected records to handleBatch, oldest first, and reports progress after each call. */
export async function forEachRecordBatch(
  { services, recordCount, reportProgress }: ReportJob,
  selection: RecordSelection,
  handleBatch: (records: FieldRecord[]) => unknown,
): Promise<void> {
  const readRecords = createRecordReader(services.database, selection);
  for (let readCount = 0; readCount < recordCount; readCount += BATCH_LENGTH) {
    await handleBatch(await readRecords(BATCH_LENGTH));
    await reportProgress(Math.min(1, (readCount + BATCH_LENGTH) / recordCount));
  }
}
