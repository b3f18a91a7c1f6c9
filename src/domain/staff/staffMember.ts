import { z } from 'zod';
import { compareLabels } from '../collections';
import { shiftDate } from '../diary/calendarDates';
import type { FormatContext } from '../formatContext';
import { DESIGNATIONS } from '../profile/profile';
import { dateSchema, idSchema } from '../schemas';
import type { JsonObject } from '../storage/storedRow';
import type { DateRange } from '../time/dateRange';
import { formatDateRange } from '../time/formatDate';
import { compareLogicalTimes, logicalTimeSchema } from './logicalTime';
import { getMemberId, recordAuthorSchema } from './staffRecord';

export const periodSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate);

/** A person's details on the day of sending. A spreadsheet has no designation. */
export const senderSchema = recordAuthorSchema.extend({
  designation: z.enum(DESIGNATIONS).nullable().default(null),
});

/** A row of `staff_receipts`: that a person has sent a period. */
export const receiptSchema = z.object({
  id: idSchema,
  sender: senderSchema,
  logicalTime: logicalTimeSchema,
  /** Null for a spreadsheet, which does not say what it covers. */
  period: periodSchema.nullable(),
});

type Sender = z.infer<typeof senderSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

export interface StaffMember extends Sender {
  id: string;
  /** The dates that their files cover, in order. No two ranges touch. */
  periods: DateRange[];
}

/** Chooses between two rows of one id in a merge of backups. */
export function resolveReceipts(local: JsonObject, backup: JsonObject) {
  const [localTime, backupTime] = [local, backup].map(
    row => receiptSchema.safeParse(row).data?.logicalTime,
  );
  return backupTime &&
    (!localTime || compareLogicalTimes(backupTime, localTime) > 0)
    ? backup
    : local;
}

function joinPeriods(periods: readonly DateRange[]): DateRange[] {
  const joinedPeriods: DateRange[] = [];
  for (const period of [...periods].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  )) {
    const previous = joinedPeriods.at(-1);
    if (!previous || previous.endDate < shiftDate(period.startDate, -1)) {
      joinedPeriods.push({ ...period });
    } else if (period.endDate > previous.endDate) {
      previous.endDate = period.endDate;
    }
  }
  return joinedPeriods;
}

/** Returns each sender once, by name, with the details of their latest file. */
export function groupReceipts(receipts: readonly Receipt[]): StaffMember[] {
  const members = new Map<string, StaffMember>();
  for (const { sender, period } of [...receipts].sort((first, second) =>
    compareLogicalTimes(first.logicalTime, second.logicalTime),
  )) {
    const id = getMemberId(sender.staffId);
    const periods = (members.get(id)?.periods ?? []).concat(period ?? []);
    members.set(id, { ...sender, id, periods });
  }
  return [...members.values()]
    .map(member => ({ ...member, periods: joinPeriods(member.periods) }))
    .sort((first, second) => compareLabels(first.name, second.name));
}

/** Returns the parts of dateRange that member has sent. */
export function listSentPeriods(
  { periods }: StaffMember,
  { startDate, endDate }: DateRange,
): DateRange[] {
  return periods
    .map(period => ({
      startDate: period.startDate > startDate ? period.startDate : startDate,
      endDate: period.endDate < endDate ? period.endDate : endDate,
    }))
    .filter(period => period.startDate <= period.endDate);
}

/** Returns the dates of dateRange, or of all time, that member has sent; or that there are none. */
export function describeSentPeriods(
  member: StaffMember,
  dateRange: DateRange | undefined,
  { t, language, datePattern }: FormatContext,
): string {
  const periods = dateRange
    ? listSentPeriods(member, dateRange)
    : member.periods;
  return (
    periods
      .map(period => formatDateRange(period, language, datePattern))
      .join(', ') || t('staff.notSent')
  );
}
