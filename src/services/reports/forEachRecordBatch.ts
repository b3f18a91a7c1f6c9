import type { FieldRecord } from '../../domain/records/record';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { redactTypedLocations } from '../../domain/reports/reportFields';
import { readRecordBatches } from '../../repositories/records/recordListRepository';
import type { ReportJob } from './reportJob';

/** Passes the selected records to handleBatch, oldest first, and reports progress after each call. */
export function forEachRecordBatch(
  job: ReportJob,
  selection: RecordSelection,
  handleBatch: (records: FieldRecord[]) => unknown,
  mapRecord = (record: FieldRecord) => record,
): Promise<void> {
  const { context, damagedRecords } = job;
  const sql = job.services.database;
  return readRecordBatches(sql, selection, damagedRecords, async records => {
    await handleBatch(
      records.map(record => redactTypedLocations(mapRecord(record), context)),
    );
    await job.advanceProgress(records.length / job.recordCount);
  });
}
