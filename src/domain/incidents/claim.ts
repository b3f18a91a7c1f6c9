import { countDates, shiftDate } from '../diary/calendarDates';
import type { FormatContext } from '../formatContext';
import type { FieldConflict, RecordChange } from '../records/definition';
import type { LivestockKillFields } from '../records/livestockKill';
import { getLocalDate, isAtOrAfter } from '../time/dateTime';
import { listMissingPapers, papersCodec } from './claimPapers';

/** The fields of a claim's progress that each status has. */
export const PROGRESS_NAMES: Record<
  LivestockKillFields['compensationStatus'],
  readonly ('appliedDate' | 'decidedDate' | 'paidAmountInr')[]
> = {
  not_applied: [],
  applied: ['appliedDate'],
  rejected: ['appliedDate', 'decidedDate'],
  paid: ['appliedDate', 'decidedDate', 'paidAmountInr'],
};

/** Each decision is a step of its own. A claim that returns from one keeps its application. */
function isNewStep(
  { compensationStatus: previousStatus }: LivestockKillFields,
  { compensationStatus: status }: LivestockKillFields,
): boolean {
  return status === 'applied'
    ? previousStatus === 'not_applied'
    : previousStatus !== status;
}

/** Clears the progress that the status does not have. A change of status dates the step that it reaches. */
export function deriveClaimValues(
  claim: LivestockKillFields,
  change?: RecordChange<LivestockKillFields>,
): Partial<LivestockKillFields> {
  const names = PROGRESS_NAMES[claim.compensationStatus];
  const values: Partial<LivestockKillFields> = Object.fromEntries(
    PROGRESS_NAMES.paid.map(name => [
      name,
      names.includes(name) ? claim[name] : null,
    ]),
  );
  const dateName = names.filter(name => name !== 'paidAmountInr').at(-1);
  if (change && dateName && isNewStep(change.previous, claim)) {
    values[dateName] =
      (dateName in change.inputFields && claim[dateName]) ||
      getLocalDate(change.now);
  }
  return { ...values, papers: claim.papers?.length ? claim.papers : null };
}

export function listClaimConflicts({
  observedAt,
  visitedAt,
  appliedDate,
  decidedDate,
}: LivestockKillFields): FieldConflict[] {
  const attackDate = getLocalDate(observedAt);
  const conflicts: FieldConflict[] = [];
  if (!isAtOrAfter(visitedAt, observedAt)) {
    conflicts.push({ name: 'visitedAt', errorCode: 'visitBeforeAttack' });
  }
  if (appliedDate && appliedDate < attackDate) {
    conflicts.push({ name: 'appliedDate', errorCode: 'appliedBeforeAttack' });
  }
  if (decidedDate && decidedDate < (appliedDate ?? attackDate)) {
    conflicts.push({ name: 'decidedDate', errorCode: 'decidedBeforeApplied' });
  }
  return conflicts;
}

/** Counts from the attack, which is when the owner began to wait. */
export function countWaitingDays(
  { observedAt }: LivestockKillFields,
  today: string,
): number {
  const startDate = shiftDate(getLocalDate(observedAt), 1);
  return countDates({ startDate, endDate: today });
}

/** Returns an empty string when the claim has every paper. */
export function formatMissingPapers(
  { papers }: LivestockKillFields,
  context: FormatContext,
): string {
  return papers
    ? papersCodec.formatValue(listMissingPapers(papers), context)
    : context.t('claims.allPapers');
}
