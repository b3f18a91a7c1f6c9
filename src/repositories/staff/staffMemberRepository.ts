import type { SqlExecutor } from '../../database/database';
import { selectValidRows, upsertRows } from '../../database/tables';
import { compareLogicalTimes } from '../../domain/staff/logicalTime';
import {
  groupReceipts,
  receiptSchema,
  type Receipt,
  type StaffMember,
} from '../../domain/staff/staffMember';
import { getMemberId } from '../../domain/staff/staffRecord';
import { VERSION_ID_LENGTH } from '../../domain/storage/ancestry';

export async function listStaffMembers(
  sql: SqlExecutor,
): Promise<StaffMember[]> {
  return groupReceipts(
    await selectValidRows(
      sql,
      receiptSchema,
      'SELECT data FROM staff_receipts ORDER BY id',
    ),
  );
}

/** Keeps the latest receipt of each sender and period. */
export async function writeReceipt(
  sql: SqlExecutor,
  { sender, logicalTime, period }: Omit<Receipt, 'id'>,
): Promise<void> {
  const id = `${getMemberId(sender.staffId)}-${period ? `${period.startDate}_${period.endDate}` : 'undated'}`;
  const [stored] = await selectValidRows(
    sql,
    receiptSchema,
    'SELECT data FROM staff_receipts WHERE id = ?',
    [id],
  );
  if (!stored || compareLogicalTimes(logicalTime, stored.logicalTime) > 0) {
    const data: Receipt = { id, sender, logicalTime, period };
    await upsertRows(sql, 'staff_receipts', [{ id, data }]);
  }
}

/** Returns the ids of the people who share a record, as after the correction of a staff ID. */
export async function listMembersWithDuplicates(
  sql: SqlExecutor,
): Promise<string[]> {
  const rows = await sql.execute<{ memberId: string }>(
    `SELECT DISTINCT substr(id, 1, ${VERSION_ID_LENGTH}) AS memberId FROM staff_records WHERE record_id IN (
      SELECT record_id FROM staff_records WHERE record_id IS NOT NULL GROUP BY record_id HAVING count(*) > 1)`,
  );
  return rows.map(({ memberId }) => memberId);
}

/** Deletes all that was received from one person. Needs a transaction. */
export async function deleteStaffMember(
  sql: SqlExecutor,
  memberId: string,
): Promise<void> {
  for (const tableName of ['staff_records', 'staff_receipts']) {
    await sql.execute(`DELETE FROM ${tableName} WHERE id GLOB ?`, [
      `${memberId}-*`,
    ]);
  }
}
