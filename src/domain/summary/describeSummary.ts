import type { FormatContext } from '../formatContext';
import { sumBy } from '../numbers';
import { formatDateRange } from '../time/formatDate';
import { mapSeries, SERIES_NAMES } from './comparedPeriods';
import type { Grouping } from './groupings';
import type { Summary } from './summary';
import type { SummaryMeasure } from './summaryMeasures';

/** States the compared dates, and what the totals leave out. */
export function describeTotals(
  { scope, periods, seriesLabels, total }: Summary,
  { t, language }: FormatContext,
): string {
  const tourCounts = total.getAmounts('unknownDistanceCount');
  return [
    t(
      'summary.comparedDates',
      mapSeries(series => formatDateRange(periods[series], language)),
    ),
    ...(scope.source === 'staff' ? [t('summary.staffNote')] : []),
    ...(scope.type === 'sighting' ? [t('summary.signsNote')] : []),
    ...SERIES_NAMES.filter(series => tourCounts[series] > 0).map(series =>
      t('summary.toursWithoutKm', {
        count: tourCounts[series],
        years: seriesLabels[series],
      }),
    ),
  ].join(' ');
}

/** Returns what a reader could misread in the rows of grouping, if anything. */
export function describeRanking(
  { total, listRows }: Summary,
  grouping: Grouping,
  measure: SummaryMeasure,
  { t }: FormatContext,
): string | undefined {
  if (grouping === 'status') {
    return t('summary.statusNote');
  }
  const hasOverlap = SERIES_NAMES.some(series => {
    const rowSum = sumBy(
      listRows(grouping),
      row => row.getAmounts(measure)[series],
    );
    return Math.round(rowSum - total.getAmounts(measure)[series]) > 0;
  });
  if (!hasOverlap) {
    return undefined;
  }
  return t(
    measure === 'incidentCount'
      ? 'summary.incidentOverlapNote'
      : 'summary.dayOverlapNote',
  );
}
