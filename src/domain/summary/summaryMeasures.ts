import type { RecordType } from '../records/record';
import { roundSum, SUM_DECIMAL_COUNT } from '../reports/recordAmounts';
import type { BySeries } from './comparedPeriods';

/** Keys of getRecordAmounts. The first of each type is its default. */
export const SUMMARY_MEASURES = {
  tree: ['treeCount'],
  tourDiary: ['distanceKm', 'tourDayCount', 'nightHaltCount'],
  sighting: ['directCount', 'animalCount', 'signCount'],
  livestockKill: ['incidentCount', 'claimCount', 'number'],
  rescue: ['caseCount', 'animalCount'],
} as const satisfies Record<RecordType, readonly string[]>;

export type SummaryMeasure = (typeof SUMMARY_MEASURES)[RecordType][number];

const AMOUNT_FORMAT = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: SUM_DECIMAL_COUNT,
});

export function formatAmount(amount: number): string {
  return AMOUNT_FORMAT.format(amount);
}

export function formatChange({ previous, current }: BySeries<number>): string {
  const change = roundSum(current - previous);
  const sign = change > 0 ? '+' : '−';
  return change === 0 ? '0' : sign + formatAmount(Math.abs(change));
}
