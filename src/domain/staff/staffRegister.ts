import type { Register, RegisterColumn } from '../reports/registers/register';
import type { PeriodSelection, ReportContext } from '../reports/reportRequest';
import type { StaffMember } from './staffMember';
import { getRecordAuthor } from './staffRecord';
import { createStaffTotals } from './staffTotals';

const AUTHOR_WIDTH_PERCENT = 12;

function addAuthorColumn(
  columns: readonly RegisterColumn[],
  { t }: ReportContext,
): RegisterColumn[] {
  const scale = 1 - AUTHOR_WIDTH_PERCENT / 100;
  return [
    {
      heading: t('staff.authorHeading'),
      widthPercent: AUTHOR_WIDTH_PERCENT,
      formatCell(record) {
        const author = getRecordAuthor(record);
        return author ? [author.name, author.beat] : '';
      },
    },
    ...columns.map(column => ({
      ...column,
      widthPercent: column.widthPercent && column.widthPercent * scale,
    })),
  ];
}

/** Turns a type's register into that of "My staff": each row names its author, and totals by person and beat come first. */
export function toStaffRegister(
  { columns, totals, appendix, mapRecord }: Register,
  selection: PeriodSelection,
  members: readonly StaffMember[],
  context: ReportContext,
): Register {
  const isDiary = selection.type === 'tourDiary';
  const staffTables = createStaffTotals(selection, members, context);
  return {
    mapRecord,
    columns: addAuthorColumn(columns, context),
    totals: {
      addRecord(record) {
        staffTables.forEach(table => table.totals.addRecord(record));
        totals.addRecord(record);
      },
      buildBlocks: () => [
        ...staffTables
          .map(table => table.totals.buildTable(table))
          .filter(({ rows }) => rows.length > 0),
        // A diary's facts count dates, which is true only of one person.
        ...totals
          .buildBlocks()
          .filter(({ kind }) => !isDiary || kind !== 'facts'),
      ],
    },
    appendix: appendix && {
      ...appendix,
      columns: addAuthorColumn(appendix.columns, context),
    },
  };
}
