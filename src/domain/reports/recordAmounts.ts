import { getIncidentId } from '../incidents/incident';
import { roundNumber } from '../numbers';
import type { FieldRecord } from '../records/record';
import { PART_NAMES } from '../records/sighting';
import type { DiaryEntry } from '../records/tourDiary';
import { getMemberId, getRecordAuthor } from '../staff/staffRecord';

/** By the key of their measure. A number is summed; a string counts once, however often it is added. */
export type Amounts = Partial<Record<string, number | string>>;

/** Rounds kilometres to a metre, which removes the floating-point noise of a sum. */
export const SUM_DECIMAL_COUNT = 3;

export function roundSum(sum: number): number {
  return roundNumber(sum, SUM_DECIMAL_COUNT);
}

export type Sums = ReturnType<typeof createSums>;

export function createSums() {
  const sums: Partial<Record<string, number>> = {};
  const distinctValues: Partial<Record<string, Set<string>>> = {};
  return {
    addAmounts(amounts: Amounts): void {
      for (const key in amounts) {
        const amount = amounts[key] ?? 0;
        sums[key] =
          typeof amount === 'string'
            ? (distinctValues[key] ??= new Set()).add(amount).size
            : (sums[key] ?? 0) + amount;
      }
    },
    getSum: (key: string) => sums[key] ?? 0,
  };
}

/** Makes value count once for each author, so that a total of staff is the sum of their own totals. */
function qualifyByAuthor(record: FieldRecord, value: string): string {
  const author = getRecordAuthor(record);
  return author ? `${getMemberId(author.staffId)} ${value}` : value;
}

/** A tour that ends the next day belongs to its first date. */
function getTourAmounts(entry: DiaryEntry): Amounts {
  const dayKey = qualifyByAuthor(entry, entry.date);
  return {
    journeyCount: 1,
    distanceKm: entry.distanceKm ?? 0,
    tourDayCount: dayKey,
    nightHaltCount: entry.nightHaltPlace ? dayKey : 0,
    holidayDutyCount: entry.isHolidayDuty ? dayKey : 0,
    unknownDistanceCount: Number(entry.distanceKm === null),
    unknownTimeCount: Number(!entry.startTime),
  };
}

/** A census counts direct sightings only, so other evidence is counted in records, not animals. */
function getSightingAmounts(sighting: FieldRecord<'sighting'>): Amounts {
  if (sighting.evidence !== 'direct') {
    return { recordCount: 1, signCount: 1, [sighting.evidence]: 1 };
  }
  const amounts: Amounts = {
    recordCount: 1,
    directCount: 1,
    animalCount: sighting.count,
  };
  for (const name of PART_NAMES) {
    amounts[name] = sighting[name] ?? 0;
  }
  return amounts;
}

/** Returns what record adds to every total, in registers and in the summary. */
export function getRecordAmounts(record: FieldRecord): Amounts {
  switch (record.type) {
    case 'tree':
      return { treeCount: 1 };
    case 'tourDiary':
      return record.dayKind === 'tour' ? getTourAmounts(record) : {};
    case 'sighting':
      return getSightingAmounts(record);
    case 'livestockKill':
      return {
        incidentCount: qualifyByAuthor(record, getIncidentId(record)),
        claimCount: 1,
        number: record.number,
        injuredCount: record.injuredCount ?? 0,
        claimAmountInr: record.claimAmountInr ?? 0,
        paidAmountInr: record.paidAmountInr ?? 0,
      };
    case 'rescue':
      return { caseCount: 1, animalCount: record.animalCount ?? 1 };
  }
}
