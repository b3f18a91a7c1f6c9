import type { FormValues } from '../records/definition';

/** The kinds that need no times or places. */
export const MARK_KINDS = ['headquarters', 'holiday', 'leave'] as const;
/** In order of precedence. */
export const DAY_KINDS = ['tour', ...MARK_KINDS] as const;

export type MarkKind = (typeof MARK_KINDS)[number];
export type DayKind = (typeof DAY_KINDS)[number];

/** A date counts as one kind, whatever entries it has. Returns undefined without an entry. */
export function getDateKind(
  entryKinds: readonly (DayKind | undefined)[],
): DayKind | undefined {
  return DAY_KINDS.find(kind => entryKinds.includes(kind));
}

/** A draft or an export of version 1 has isLeave and no dayKind. */
export function getInputKind({ dayKind, isLeave }: FormValues): string {
  return isLeave ? 'leave' : String(dayKind || 'tour');
}
