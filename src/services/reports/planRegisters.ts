import type { SqlExecutor } from '../../database/database';
import { sumBy } from '../../domain/numbers';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { createRegister } from '../../domain/reports/registers/registerComposer';
import {
  createReportContext,
  listReportedTypes,
  type PackSelection,
  type PeriodSelection,
  type ReportContext,
  type ReportRequest,
} from '../../domain/reports/reportRequest';
import { splitAtTransfers } from '../../domain/reports/staffBlocks';
import { countMatchingRecords } from '../../repositories/records/recordListRepository';
import { listStaffMembers } from '../../repositories/staff/staffMemberRepository';
import type { ReportSource } from './reportJob';

/** Returns the register of each type that is worth printing, with the number of its entries. */
async function listFilledRegisters(
  sql: SqlExecutor,
  reportSelection: PeriodSelection | PackSelection,
  context: ReportContext,
  isDiaryPrinted = false,
) {
  const staffMembers =
    reportSelection.source === 'staff' ? await listStaffMembers(sql) : [];
  const filledRegisters = [];
  // Earlier pending claims join a pack, but an otherwise empty period makes no file.
  let isPrinted = false;
  for (const type of listReportedTypes(reportSelection.type)) {
    const selection = { ...reportSelection, type };
    const register = createRegister(selection, context, staffMembers);
    const { appendix } = register;
    const appendixCount = appendix
      ? await countMatchingRecords(sql, appendix.selection)
      : 0;
    const count =
      (await countMatchingRecords(sql, selection)) +
      (appendix?.isPrintedAlone ? appendixCount : 0);
    const hasRows =
      count > 0 || (isDiaryPrinted && Boolean(register.hasDueDates));
    if (hasRows || appendixCount > 0) {
      filledRegisters.push({ type, selection, register, count });
      isPrinted ||= hasRows;
    }
  }
  return isPrinted ? filledRegisters : [];
}

/** Returns a plan for each posting and type that has entries, and the sum of those entries. */
export async function planRegisters(
  { services, author, context }: ReportSource,
  selection: PeriodSelection | PackSelection,
) {
  const sql = services.database;
  const plans = [];
  const periods = splitAtTransfers(author, selection.dateRange);
  // A diary has a row for each date, also under a posting without an entry.
  const isDiaryPrinted =
    periods.length > 1 &&
    (await countMatchingRecords(sql, { ...selection, type: 'tourDiary' })) > 0;
  for (const { posting, dateRange } of periods) {
    const postingSelection = { ...selection, dateRange };
    const registers = await listFilledRegisters(
      sql,
      postingSelection,
      context,
      isDiaryPrinted,
    );
    plans.push(...registers.map(register => ({ ...register, posting })));
  }
  return { plans, recordCount: sumBy(plans, ({ count }) => count) };
}

function hasPeriod(selection: RecordSelection): selection is PeriodSelection {
  return selection.dateRange !== undefined;
}

/** Returns each type of which request would report any record, with their number. */
export async function countReportEntries(
  sql: SqlExecutor,
  request: ReportRequest,
) {
  const context = createReportContext(request);
  const { selection } = request;
  if (
    selection.type === 'pack' ||
    (context.format === 'pdf' && hasPeriod(selection))
  ) {
    const registers = await listFilledRegisters(sql, selection, context);
    return registers.flatMap(({ type, count }) =>
      count > 0 ? { type, count } : [],
    );
  }
  const count = await countMatchingRecords(sql, selection);
  return count > 0 ? [{ type: selection.type, count }] : [];
}
