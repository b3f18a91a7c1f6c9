import type { FormatContext } from '../formatContext';
import { getRecordDateTime, type FieldRecord } from '../records/record';
import {
  createSums,
  getRecordAmounts,
  type Amounts,
} from '../reports/recordAmounts';
import { createGrouper, type Group } from '../reports/recordGrouper';
import type { SummarySelection } from '../reports/reportRequest';
import { getRescueAsOf } from '../rescues/rescueHistory';
import {
  getMemberId,
  getRecordAuthor,
  getStaffRowId,
} from '../staff/staffRecord';
import type { DamagedRecord } from '../storage/storedRecord';
import type { DateRange } from '../time/dateRange';
import { formatDate } from '../time/formatDate';
import {
  formatPartialDays,
  formatSeriesLabels,
  getComparedPeriods,
  listComparedMonths,
  mapSeries,
  type BySeries,
  type SeriesName,
} from './comparedPeriods';
import { listGroupings, type Grouping } from './groupings';
import type { SummaryMeasure } from './summaryMeasures';

export type SummaryScope = Omit<SummarySelection, 'measure'>;
export type Summary = ReturnType<typeof createSummary>;
export type Comparison = ReturnType<typeof createComparison>;
export type MonthRow = Summary['months'][number];
export type RankedRow = Group & Comparison;

interface Entry {
  recordId: string;
  /** Of a received record's author. */
  staffId?: string;
  amounts: Amounts;
}

/** Keeps each sum with the records behind it, so that a list can show exactly those. */
function createComparison(periods: BySeries<DateRange>) {
  const sums = mapSeries(createSums);
  const entries = mapSeries((): Entry[] => []);
  return {
    periods,
    addEntry(series: SeriesName, entry: Entry): void {
      sums[series].addAmounts(entry.amounts);
      entries[series].push(entry);
    },
    getAmounts: (key: string) => mapSeries(series => sums[series].getSum(key)),
    listRecordIds: (series: SeriesName, measure: SummaryMeasure) =>
      entries[series]
        .filter(({ amounts }) => amounts[measure])
        .map(({ recordId, staffId }) =>
          staffId ? getStaffRowId(getMemberId(staffId), recordId) : recordId,
        ),
  };
}

export function findMaxAmount(
  rows: readonly Comparison[],
  key: string,
): number {
  return rows.reduce((maxAmount, row) => {
    const { previous, current } = row.getAmounts(key);
    return Math.max(maxAmount, previous, current);
  }, 0);
}

/** Sums the records of scope and of the year before: in all, by month and by each grouping. */
export function createSummary(
  scope: SummaryScope,
  today: string,
  context: FormatContext,
) {
  const { language } = context;
  const periods = getComparedPeriods(scope.dateRange, today);
  const total = createComparison(periods);
  const months = listComparedMonths(periods.current).map(monthPeriods => ({
    label: formatDate(monthPeriods.current.startDate, language, 'MMM'),
    detail: formatPartialDays(monthPeriods.current, language),
    ...createComparison(monthPeriods),
  }));
  const rankings = listGroupings(scope).map(grouping => ({
    grouping,
    getGroup: createGrouper(scope.type, grouping, context),
    rows: new Map<string, RankedRow>(),
  }));

  function addRecord(series: SeriesName, savedRecord: FieldRecord): void {
    const record =
      savedRecord.type === 'rescue'
        ? getRescueAsOf(savedRecord, periods[series].endDate)
        : savedRecord;
    const entry = {
      recordId: record.id,
      staffId: getRecordAuthor(record)?.staffId,
      amounts: getRecordAmounts(record),
    };
    const monthKey = getRecordDateTime(record).slice(0, 'yyyy-MM'.length);
    total.addEntry(series, entry);
    months
      .find(month => month.periods[series].startDate.startsWith(monthKey))
      ?.addEntry(series, entry);
    for (const { getGroup, rows } of rankings) {
      const group = getGroup(record);
      const row = rows.get(group.key) ?? {
        ...group,
        ...createComparison(periods),
      };
      rows.set(group.key, row);
      row.addEntry(series, entry);
    }
  }

  const listRows = (grouping: Grouping) =>
    rankings.flatMap(ranking =>
      ranking.grouping === grouping ? [...ranking.rows.values()] : [],
    );

  /** The largest comes first, and the records without a value last. */
  const rankRows = (grouping: Grouping, measure: SummaryMeasure) =>
    listRows(grouping)
      .map(row => ({ row, ...row.getAmounts(measure) }))
      .filter(({ previous, current }) => previous > 0 || current > 0)
      .sort(
        (first, second) =>
          Number(!first.row.key) - Number(!second.row.key) ||
          second.current - first.current ||
          second.previous - first.previous ||
          (first.row.key < second.row.key ? -1 : 1),
      )
      .map(({ row }) => row);

  return {
    scope,
    periods,
    seriesLabels: formatSeriesLabels(scope.dateRange),
    total,
    months,
    damagedRecords: new Map<string, DamagedRecord>(),
    addRecord,
    listRows,
    rankRows,
  };
}
