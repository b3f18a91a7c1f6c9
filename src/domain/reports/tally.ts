import type { OptionValue } from '../records/definition';
import {
  findSpecies,
  formatSpeciesName,
  getSpeciesKey,
  type SpeciesKind,
} from '../species/speciesCatalog';
import type { TableBlock, TableCell } from './reportDocument';
import { cacheResults } from './reportFields';
import type { ReportContext } from './reportRequest';

/** Sums by the key of their measure. */
export type Amounts = Partial<Record<string, number>>;

/** One row of a table of totals. */
export interface TallyGroup {
  key: string;
  label: TableCell;
  sortKey: string;
}

/** One column of a table of totals. */
export interface Measure {
  key: string;
  heading: string;
  widthPercent?: number;
  formatAmount?(amount: number): string;
}

interface TotalsLayout {
  title: string;
  note?: string;
  groupHeading: string;
  groupWidthPercent?: number;
  measures: readonly Measure[];
}

const DEFAULT_GROUP_WIDTH_PERCENT = 28;

function addToSums(sums: Amounts, amounts: Amounts): void {
  for (const key in amounts) {
    sums[key] = (sums[key] ?? 0) + (amounts[key] ?? 0);
  }
}

/** Sums amounts by group. Its memory grows with the groups, not with the records. */
export function createTally({ t }: ReportContext) {
  const entries = new Map<string, TallyGroup & { sums: Amounts }>();
  const totals: Amounts = {};

  function addAmounts(group: TallyGroup, amounts: Amounts): void {
    const entry = entries.get(group.key) ?? { ...group, sums: {} };
    entries.set(group.key, entry);
    addToSums(entry.sums, amounts);
    addToSums(totals, amounts);
  }

  function buildTable({
    groupHeading,
    groupWidthPercent = DEFAULT_GROUP_WIDTH_PERCENT,
    measures,
    ...heading
  }: TotalsLayout): TableBlock {
    const formatSums = (sums: Amounts) =>
      measures.map(({ key, formatAmount = String }) =>
        sums[key] ? formatAmount(sums[key]) : '',
      );
    const groupRows = [...entries.values()]
      .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
      .map(({ label, sums }) => ({ cells: [label, ...formatSums(sums)] }));
    return {
      kind: 'table',
      ...heading,
      columns: [
        { heading: groupHeading, widthPercent: groupWidthPercent },
        ...measures.map(measure => ({ ...measure, style: 'number' as const })),
      ],
      rows: [
        ...groupRows,
        { cells: [t('reports.total'), ...formatSums(totals)], isTotal: true },
      ],
    };
  }

  return {
    addAmounts,
    buildTable,
    getTotal: (key: string) => totals[key] ?? 0,
  };
}

/** Returns a function that gives one group for all names of one known species. */
export function createSpeciesGrouper(
  kind: SpeciesKind,
  { t, language }: ReportContext,
): (name: string) => TallyGroup {
  return cacheResults((name: string) => {
    const label =
      formatSpeciesName(name, kind, language) || t('reports.notRecorded');
    return {
      key: getSpeciesKey(name, kind),
      // Local tree names vary between districts, so foresters confirm them by the botanical name.
      label:
        kind === 'tree'
          ? [label, findSpecies(name, kind)?.scientificName ?? '']
          : label,
      // An unrecorded name sorts last.
      sortKey: name ? `0${label}` : '1',
    };
  });
}

/** Returns a function that gives the group of an option. Groups sort in the order of options. */
export function createOptionGrouper(
  options: readonly OptionValue[],
  { t }: ReportContext,
): (option: OptionValue) => TallyGroup {
  return cacheResults((option: OptionValue) => ({
    key: option,
    label: t(`options.${option}`),
    sortKey: String(options.indexOf(option)).padStart(2, '0'),
  }));
}
