import type { SqlExecutor } from '../../database/database';
import type {
  ReportContext,
  SummarySelection,
} from '../../domain/reports/reportRequest';
import { SERIES_NAMES } from '../../domain/summary/comparedPeriods';
import { createSummary } from '../../domain/summary/summary';
import { buildSummaryDocument } from '../../domain/summary/summaryDocument';
import { toLocalDate } from '../../domain/time/dateTime';
import { countMatchingRecords } from '../../repositories/records/recordListRepository';
import { forEachRecordBatch } from '../../services/reports/forEachRecordBatch';
import { printDocuments } from '../../services/reports/printDocuments';
import { drawMonthChart } from '../../services/summary/drawMonthChart';
import type { ReportScope } from '../reports/reportScope';

export async function resolveSummaryScope(
  sql: SqlExecutor,
  { measure, ...scope }: SummarySelection,
  context: ReportContext,
): Promise<ReportScope> {
  const { t } = context;
  const summary = createSummary(scope, toLocalDate(new Date()), context);
  const { periods } = summary;
  const title = t('summary.documentTitle', {
    typeName: t(`recordTypes.${scope.type}`),
  });
  let recordCount = 0;
  for (const series of SERIES_NAMES) {
    const dateRange = periods[series];
    recordCount += await countMatchingRecords(sql, { ...scope, dateRange });
  }
  return {
    title,
    dateRange: periods.current,
    subject: [
      scope.source === 'staff' ? t('staff.title') : '',
      t(`summary.measures.${measure}`),
    ].join(' '),
    recordCount,
    async writeFiles(job) {
      for (const series of SERIES_NAMES) {
        const selection = { ...scope, dateRange: periods[series] };
        await forEachRecordBatch(job, selection, records =>
          records.forEach(record => summary.addRecord(series, record)),
        );
      }
      const damagedRecords = job.damagedRecords.values();
      const chartSvg = drawMonthChart(summary, measure);
      const document = buildSummaryDocument(
        { title, summary, measure, chartSvg, damagedRecords },
        job.author,
        context,
      );
      await printDocuments(job, [document]);
    },
  };
}
