import { cacheResults } from '../collections';
import type { CellContext } from '../fields/codec';
import {
  findDateReadings,
  isAmbiguousDate,
  type DateReadings,
} from '../parsing/parseDate';
import { parseTime } from '../parsing/parseTime';
import type { FieldName } from '../records/definition';
import type { Steps } from '../tasks/task';
import { isOwnExport, type ColumnMapping } from './columnMapping';
import { listImportFields } from './importColumns';
import type { SheetRow } from './sheet';

const DECIMAL_COMMA_PATTERN = /^\d+,\d\d?$/;

export type CellContexts = Partial<
  Record<FieldName, Omit<CellContext, 'parts'>>
>;

/** A date whose day and month may be exchanged, like all others of its notation. */
export type DateDoubt = DateReadings & { rowNumber: number };

/** Returns the sum of the absolute differences between consecutive dates. */
function sumDateGapsMs(dates: readonly (string | null)[]): number {
  const timesMs = dates.flatMap(date => (date ? Date.parse(date) : []));
  return timesMs.reduce(
    (sum, timeMs, index) =>
      sum + Math.abs(timeMs - (timesMs[index - 1] ?? timeMs)),
    0,
  );
}

/**
 * A spreadsheet that is set to month first stores a typed 07/01 as the first of July, and leaves
 * 25/01 as text. The stored dates then fit between the others only when they are exchanged.
 */
function areStoredDatesSwapped(dates: readonly DateReadings[]): boolean {
  const isStored = ({ notation }: DateReadings) => notation === 'yearFirst';
  return (
    !dates.every(isStored) &&
    dates.every(
      readings => isStored(readings) === (readings.swappedDate !== null),
    ) &&
    2 *
      sumDateGapsMs(dates.map(({ date, swappedDate }) => swappedDate ?? date)) <
      sumDateGapsMs(dates.map(({ date }) => date))
  );
}

function findDateDoubt(dates: readonly DateDoubt[]): DateDoubt | undefined {
  const numericDates = dates.filter(({ notation }) => notation === 'numeric');
  const monthFirstDates = numericDates.filter(
    ({ date, swappedDate }) => !date && swappedDate,
  );
  const dayFirstDates = numericDates.filter(
    ({ date, swappedDate }) => date && !swappedDate,
  );
  if (
    monthFirstDates.length > 0 &&
    monthFirstDates.length >= dayFirstDates.length
  ) {
    return numericDates.find(isAmbiguousDate) ?? monthFirstDates[0];
  }
  return areStoredDatesSwapped(dates) ? dates.find(isAmbiguousDate) : undefined;
}

function* inspectDates(
  rows: readonly SheetRow[],
  columnIndex: number,
): Steps<{ doubt?: DateDoubt; isAlwaysMidnight: boolean }> {
  const findReadings = cacheResults(findDateReadings);
  const dates: DateDoubt[] = [];
  for (const { rowNumber, cells } of rows) {
    const readings = findReadings(cells[columnIndex] ?? '');
    if (readings) {
      dates.push({ ...readings, rowNumber });
    }
    yield;
  }
  return {
    doubt: findDateDoubt(dates),
    isAlwaysMidnight: dates.every(({ timeText }) => {
      const time = timeText ? parseTime(timeText) : null;
      return !time?.ok || time.value === '00:00';
    }),
  };
}

/** Finds what only whole columns show about the notation of their cells. */
export function* inspectColumns(
  rows: readonly SheetRow[],
  mapping: ColumnMapping,
) {
  const cellContexts: CellContexts = {};
  let dateDoubt: DateDoubt | undefined;
  let hasDecimalCommas = false;
  for (const {
    name,
    codec: { control },
  } of listImportFields(mapping.type)) {
    const columnIndex = mapping.columnIndexes[name];
    if (columnIndex !== undefined && control.type === 'decimal') {
      hasDecimalCommas ||= rows.some(({ cells }) =>
        DECIMAL_COMMA_PATTERN.test(cells[columnIndex] ?? ''),
      );
      cellContexts[name] = {};
      yield;
    } else if (columnIndex !== undefined && control.type.startsWith('date')) {
      const { doubt, isAlwaysMidnight } = yield* inspectDates(
        rows,
        columnIndex,
      );
      dateDoubt ??= doubt;
      cellContexts[name] = {
        ignoresMidnight: isAlwaysMidnight && !isOwnExport(mapping),
      };
    }
  }
  // One program wrote all columns, so what one shows holds for the others.
  const dateOrder = dateDoubt && {
    notation: dateDoubt.notation,
    isSwapped: mapping.isDateSwapped,
  };
  for (const context of Object.values(cellContexts)) {
    Object.assign(context, { dateOrder, hasDecimalCommas });
  }
  return { cellContexts, dateDoubt };
}
