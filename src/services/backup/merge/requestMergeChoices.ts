import type { SqlExecutor } from '../../../database/database';
import type {
  AnswerDetails,
  BackupTask,
} from '../../../domain/backup/backupTask';
import {
  countRows,
  findDuplicatePosting,
  joinAncestries,
  splitPostingHistories,
  type PostingHistories,
  type PostingLink,
} from '../../../domain/backup/merge';
import { toIdentifierKey } from '../../../domain/parsing/normalizeText';
import { postingSchema } from '../../../domain/profile/profile';
import { loadUserRow } from '../../../repositories/backup/mergeRepository';
import {
  listPostings,
  loadProfile,
} from '../../../repositories/profile/profileRepository';
import { getUserTable } from '../../../repositories/storage/userTables';
import { requestAnswer } from '../backupTask';
import { toNamedRow } from '../namedRows';
import {
  forEachRowWithOutcome,
  takesBackupRow,
  type MergePlan,
  type RowReference,
} from './mergePlan';

/** The user's decisions about a MergePlan. */
export type MergeChoices = Awaited<ReturnType<typeof requestMergeChoices>>;

/**
 * Asks about each conflict in turn, so that only one is in memory, and replaces its outcome in
 * plan. Returns those rows with the ancestry that records the choice.
 */
async function resolveConflicts(
  sql: SqlExecutor,
  plan: MergePlan,
  task: BackupTask,
) {
  const resolvedRows: (RowReference & { ancestry: string })[] = [];
  let answer: AnswerDetails | undefined;
  await forEachRowWithOutcome(plan, 'conflicting', async (table, row) => {
    const { id } = row;
    const localRow = await loadUserRow(sql, table, id);
    if (!answer?.appliesToAll) {
      answer = await requestAnswer(task, {
        kind: 'conflict',
        local: { data: localRow.data, namedRow: toNamedRow(table, localRow) },
        backup: { data: row.data, namedRow: toNamedRow(table, row) },
        conflictIndex: resolvedRows.length,
        conflictCount: countRows(plan.preview.conflicting),
      });
    }
    const keepsLocal = answer.choice === 'confirm';
    const ancestry = keepsLocal
      ? joinAncestries(localRow.ancestry, row.ancestry ?? '')
      : joinAncestries(row.ancestry ?? '', localRow.ancestry);
    resolvedRows.push({ table, id, ancestry });
    plan.outcomes.get(table)?.set(id, keepsLocal ? 'localWins' : 'updated');
  });
  return resolvedRows.filter(({ table }) => table.merge === 'byAncestry');
}

async function loadPostingHistories(sql: SqlExecutor, plan: MergePlan) {
  const postings = new Map(
    (await listPostings(sql)).map(posting => [posting.id, posting]),
  );
  const backupIds = new Set<string>();
  await plan.backup.tables.readTable('postings', rows => {
    for (const row of rows) {
      const id = String(row.id);
      const posting = postingSchema.safeParse(row).data;
      backupIds.add(id);
      if (posting && takesBackupRow(plan, getUserTable('postings'), id)) {
        postings.set(id, posting);
      }
    }
  });
  return splitPostingHistories([...postings.values()], backupIds);
}

async function requestPostingLink(
  histories: PostingHistories,
  task: BackupTask,
): Promise<PostingLink | null> {
  const { local, backup } = histories;
  // A lone posting that equals an older one of the backup can be a transfer back, so the user decides.
  const duplicate =
    findDuplicatePosting(backup, local) ??
    (local.length > 1 && findDuplicatePosting(local, backup));
  if (duplicate) {
    return { posting: duplicate, transferDate: undefined };
  }
  const { choice, transferDate } = await requestAnswer(task, {
    kind: 'transfer',
    histories,
  });
  const [posting] = choice === 'confirm' ? local : backup;
  return posting ? { posting, transferDate } : null;
}

/** Asks all that the plan leaves to the user. Writes nothing. */
export async function requestMergeChoices(
  sql: SqlExecutor,
  plan: MergePlan,
  task: BackupTask,
) {
  const { owner } = plan.backup;
  const user = await loadProfile(sql);
  if (
    owner &&
    user &&
    toIdentifierKey(owner.staffId) !== toIdentifierKey(user.staffId)
  ) {
    await requestAnswer(task, { kind: 'otherOwner', owner, user });
  }
  const resolvedRows = await resolveConflicts(sql, plan, task);
  const histories = await loadPostingHistories(sql, plan);
  const postingLink = histories && (await requestPostingLink(histories, task));
  return { resolvedRows, postingLink };
}
