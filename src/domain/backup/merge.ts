import { sumNumbers } from '../numbers';
import { hasPostingChanged, type Posting } from '../profile/profile';
import { deriveVersionId, MAX_VERSION_COUNT } from '../storage/ancestry';
import type { JsonObject, RowLabel } from '../storage/storedRow';
import type { NamedRow } from './backupTask';

export const MAX_NAMED_ROW_COUNT = 10;

/** Some rows of user data, as a question presents them. */
export interface RowSummary {
  counts: Partial<Record<RowLabel['rowName'], number>>;
  /** At most MAX_NAMED_ROW_COUNT of them. */
  namedRows: NamedRow[];
}

/** What a merge would do. */
export interface MergePreview {
  added: RowSummary;
  updated: RowSummary;
  /** Changed both on this phone and in the backup. */
  conflicting: RowSummary;
  /** In the backup, but deleted on this phone. */
  deleted: RowSummary;
}

export interface RowCopy {
  namedRow: NamedRow;
  data: JsonObject;
}

/** Two histories that each begin with a first posting. Each is sorted by effectiveFrom. */
export interface PostingHistories {
  local: Posting[];
  backup: Posting[];
}

/** Joins two histories: the first posting of the later one gets a date, or goes as a duplicate. */
export interface PostingLink {
  posting: Posting;
  transferDate: string | undefined;
}

export function createRowSummary(): RowSummary {
  return { counts: {}, namedRows: [] };
}

export function countRows({ counts }: RowSummary): number {
  return sumNumbers(Object.values(counts));
}

/** Returns the ancestry of a new version that descends from both copies, so the choice is asked once. */
export function joinAncestries(chosen: string, rejected: string): string {
  const histories = [chosen.split(' '), rejected.split(' ')];
  const ancestorIds = Array.from({ length: MAX_VERSION_COUNT }, (_, index) =>
    histories.flatMap(versionIds => versionIds[index] || []),
  ).flat();
  return [deriveVersionId(`${chosen}/${rejected}`), ...new Set(ancestorIds)]
    .slice(0, MAX_VERSION_COUNT)
    .join(' ');
}

/** Returns null unless postings has a first posting both inside and outside of backupIds. */
export function splitPostingHistories(
  postings: readonly Posting[],
  backupIds: ReadonlySet<string>,
): PostingHistories | null {
  const sortedPostings = [...postings].sort((first, second) =>
    (first.effectiveFrom ?? '') < (second.effectiveFrom ?? '') ? -1 : 1,
  );
  const local = sortedPostings.filter(({ id }) => !backupIds.has(id));
  const backup = sortedPostings.filter(({ id }) => backupIds.has(id));
  return local[0]?.effectiveFrom === null && backup[0]?.effectiveFrom === null
    ? { local, backup }
    : null;
}

/** Returns the first posting of later when it only repeats the one that earlier has by then. */
export function findDuplicatePosting(
  earlier: readonly Posting[],
  [firstPosting, nextPosting]: readonly Posting[],
): Posting | undefined {
  const nextDate = nextPosting?.effectiveFrom;
  const previousPosting = earlier
    .filter(
      ({ effectiveFrom }) => !nextDate || (effectiveFrom ?? '') < nextDate,
    )
    .at(-1);
  return firstPosting &&
    previousPosting &&
    !hasPostingChanged(previousPosting, firstPosting)
    ? firstPosting
    : undefined;
}

/** Returns whether the first posting of later can begin on transferDate. */
export function isTransferDateValid(
  earlier: readonly Posting[],
  later: readonly Posting[],
  transferDate: string,
): boolean {
  const nextDate = later[1]?.effectiveFrom;
  return nextDate
    ? transferDate < nextDate
    : transferDate > (earlier.at(-1)?.effectiveFrom ?? '');
}
