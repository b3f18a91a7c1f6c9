import { formatGroupHeading } from '../reports/recordGrouper';
import { buildDamageBlocks } from '../reports/registers/registerComposer';
import type {
  ReportDocument,
  TableBlock,
  TableCell,
  TableRow,
} from '../reports/reportDocument';
import type { ReportContext } from '../reports/reportRequest';
import {
  buildProfileBlock,
  buildSignaturesBlock,
  splitAtTransfers,
  type ReportAuthor,
} from '../reports/staffBlocks';
import type { DamagedRecord } from '../storage/storedRecord';
import { formatDateRange } from '../time/formatDate';
import { SERIES_NAMES, type BySeries } from './comparedPeriods';
import { describeRanking, describeTotals } from './describeSummary';
import { listGroupings, type ChartName, type Grouping } from './groupings';
import type { Summary } from './summary';
import {
  formatAmount,
  formatChange,
  SUMMARY_MEASURES,
  type SummaryMeasure,
} from './summaryMeasures';

const LABEL_WIDTH_PERCENT = 52;

function buildRow(label: TableCell, amounts: BySeries<number>): TableRow {
  const texts = SERIES_NAMES.map(series => formatAmount(amounts[series]));
  return { cells: [label, ...texts, formatChange(amounts)] };
}

interface SummaryContent {
  title: string;
  summary: Summary;
  measure: SummaryMeasure;
  chartSvg: string;
  damagedRecords: Iterable<DamagedRecord>;
}

/** Holds the totals of every measure, then the chart and every ranking of one. */
export function buildSummaryDocument(
  { title, summary, measure, chartSvg, damagedRecords }: SummaryContent,
  author: ReportAuthor,
  context: ReportContext,
): ReportDocument {
  const { t, language } = context;
  const { scope, periods, seriesLabels, total } = summary;
  const formatTitle = (chartName: ChartName) =>
    `${t(`summary.groupings.${chartName}`)}: ${t(`summary.measures.${measure}`)}`;
  const postingPeriods = splitAtTransfers(author, periods.current);
  const amountColumns = [
    ...SERIES_NAMES.map(series => seriesLabels[series]),
    t('summary.change'),
  ].map(heading => ({ heading, style: 'number' as const }));

  const buildTable = (heading: string, rows: TableRow[]): TableBlock => ({
    kind: 'table',
    columns: [{ heading, widthPercent: LABEL_WIDTH_PERCENT }, ...amountColumns],
    rows,
    isTotals: true,
  });

  function buildRanking(grouping: Grouping): TableBlock {
    const rows = summary
      .rankRows(grouping, measure)
      .map(({ label, detail, getAmounts }) =>
        buildRow(detail ? `${label} (${detail})` : label, getAmounts(measure)),
      );
    const totalRow = buildRow(t('reports.total'), total.getAmounts(measure));
    return {
      ...buildTable(formatGroupHeading(grouping, t), [
        ...rows,
        ...(rows.length > 1 ? [{ ...totalRow, isTotal: true }] : []),
      ]),
      title: formatTitle(grouping),
      note: describeRanking(summary, grouping, measure, context),
    };
  }

  const totalRows = SUMMARY_MEASURES[scope.type].map(key =>
    buildRow(t(`summary.measures.${key}`), total.getAmounts(key)),
  );
  return {
    title,
    subtitles: [
      formatDateRange(periods.current, language),
      scope.source === 'staff' ? t('staff.title') : '',
    ],
    blocks: [
      ...postingPeriods.map(({ posting, dateRange }) => ({
        ...buildProfileBlock(author, posting, context),
        ...(postingPeriods.length > 1 && {
          note: formatDateRange(dateRange, language),
        }),
      })),
      {
        ...buildTable(t(`recordTypes.${scope.type}`), totalRows),
        title: t('reports.totals'),
        note: describeTotals(summary, context),
      },
      { kind: 'svg', title: formatTitle('month'), svg: chartSvg },
      ...listGroupings(scope).map(buildRanking),
      ...buildDamageBlocks(damagedRecords, context),
      buildSignaturesBlock(
        author,
        postingPeriods.at(-1)?.posting ?? author.profile,
        context,
      ),
    ],
  };
}
