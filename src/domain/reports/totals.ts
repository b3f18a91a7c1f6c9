import { compareLabels } from '../collections';
import type { FormatContext } from '../formatContext';
import { LIVESTOCK_KINDS } from '../incidents/livestockKind';
import { COMPENSATION_STATUSES } from '../records/livestockKill';
import type { FieldRecord, RecordType } from '../records/record';
import { TRAVEL_MODES } from '../records/tourDiary';
import type { Measure } from './measures';
import {
  createSums,
  getRecordAmounts,
  roundSum,
  type Sums,
} from './recordAmounts';
import {
  createGrouper,
  formatGroupHeading,
  type Group,
  type GroupBy,
} from './recordGrouper';
import type { TableBlock, TableCell, TableColumn } from './reportDocument';

interface GroupColumn extends TableColumn {
  formatCell(group: Group): TableCell;
}

export type TotalsRow = Group & Sums & { isTotal?: boolean };

export interface TotalsLayout {
  title: string;
  note?: string;
  /** Defaults to one, under the name of what the rows are grouped by. */
  groupColumns?: readonly GroupColumn[];
  measures: readonly Measure[];
}

const DEFAULT_GROUP_WIDTH_PERCENT = 28;

/** Other groups sort by label, with the unrecorded one last. */
const KEY_ORDERS: Partial<Record<GroupBy, readonly string[]>> = {
  mode: TRAVEL_MODES,
  livestockKind: LIVESTOCK_KINDS,
  compensationStatus: COMPENSATION_STATUSES,
};

const formatSum = (sum: number) => String(roundSum(sum));

export function createGroupColumn(
  heading: string,
  widthPercent = DEFAULT_GROUP_WIDTH_PERCENT,
): GroupColumn {
  const formatCell = ({ label, detail = '' }: Group) => [label, detail];
  return { heading, widthPercent, formatCell };
}

/** Sums records of type by group. Its memory grows with the groups, not with the records. */
export function createTotals(
  type: RecordType,
  groupBy: GroupBy,
  context: FormatContext,
) {
  const { t } = context;
  const getGroup = createGrouper(type, groupBy, context);
  const groupRows = new Map<string, TotalsRow>();
  const total = createSums();

  /** Gives group a row, also when no record follows. */
  function addGroup(group: Group): TotalsRow {
    const row = groupRows.get(group.key) ?? { ...group, ...createSums() };
    groupRows.set(group.key, row);
    return row;
  }

  function addRecord(record: FieldRecord, amounts = getRecordAmounts(record)) {
    addGroup(getGroup(record)).addAmounts(amounts);
    total.addAmounts(amounts);
  }

  function listRows(): TotalsRow[] {
    const keyOrder = KEY_ORDERS[groupBy] ?? [];
    const rows = [...groupRows.values()].sort(
      (first, second) =>
        keyOrder.indexOf(first.key) - keyOrder.indexOf(second.key) ||
        Number(!first.key) - Number(!second.key) ||
        compareLabels(first.label, second.label) ||
        compareLabels(first.detail ?? '', second.detail ?? ''),
    );
    const totalRow = { key: '', label: t('reports.total'), isTotal: true };
    // The total of one group would only repeat it.
    return rows.length > 1 ? [...rows, { ...totalRow, ...total }] : rows;
  }

  function buildTable({
    title,
    note,
    groupColumns = [createGroupColumn(formatGroupHeading(groupBy, t))],
    measures,
  }: TotalsLayout): TableBlock {
    return {
      kind: 'table',
      title,
      note: groupRows.size > 0 ? note : t('reports.none'),
      columns: [
        ...groupColumns,
        ...measures.map(measure => ({ ...measure, style: 'number' as const })),
      ],
      rows: listRows().map(row => ({
        cells: [
          ...groupColumns.map(column => column.formatCell(row)),
          ...measures.map(({ key, formatAmount = formatSum }) =>
            row.getSum(key) ? formatAmount(row.getSum(key)) : '',
          ),
        ],
        isTotal: row.isTotal,
      })),
      isTotals: true,
    };
  }

  const getTotal = total.getSum;
  return { getGroup, addGroup, addRecord, getTotal, listRows, buildTable };
}
