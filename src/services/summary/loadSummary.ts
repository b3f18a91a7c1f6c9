import type { SqlExecutor } from '../../database/database';
import type { FormatContext } from '../../domain/formatContext';
import { SERIES_NAMES } from '../../domain/summary/comparedPeriods';
import {
  createSummary,
  type Summary,
  type SummaryScope,
} from '../../domain/summary/summary';
import {
  BATCH_LENGTH,
  readRecordBatches,
} from '../../repositories/records/recordListRepository';
import { yieldToUi } from '../tasks/cancellation';

interface LoadOptions {
  today: string;
  context: FormatContext;
  signal?: AbortSignal;
}

/** Reads only the two compared periods, so older records cost nothing. */
export async function loadSummary(
  sql: SqlExecutor,
  scope: SummaryScope,
  { today, context, signal }: LoadOptions,
): Promise<Summary> {
  const summary = createSummary(scope, today, context);
  for (const series of SERIES_NAMES) {
    const filter = { ...scope, dateRange: summary.periods[series] };
    await readRecordBatches(sql, filter, summary.damagedRecords, records => {
      records.forEach(record => summary.addRecord(series, record));
      // A short period is shown without waiting for a timer.
      return records.length === BATCH_LENGTH && yieldToUi(signal);
    });
  }
  return summary;
}
