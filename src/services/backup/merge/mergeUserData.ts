import type { SqlExecutor } from '../../../database/database';
import { loadCurrentRevision, deleteRows } from '../../../database/tables';
import type { BackupTask } from '../../../domain/backup/backupTask';
import type { PostingLink } from '../../../domain/backup/merge';
import { AppError } from '../../../domain/errors';
import { readClaimLines } from '../../../domain/incidents/claimLines';
import {
  hasPostingChanged,
  profileSchema,
  type Posting,
} from '../../../domain/profile/profile';
import { isJsonObject } from '../../../domain/storage/storedRow';
import {
  listLastBackups,
  recordExternalChange,
} from '../../../repositories/backup/backupRepository';
import {
  loadUserRow,
  markRowsChanged,
  writeAncestry,
} from '../../../repositories/backup/mergeRepository';
import { listDrafts } from '../../../repositories/forms/draftRepository';
import {
  listPostings,
  loadProfile,
  writePosting,
  writeProfile,
} from '../../../repositories/profile/profileRepository';
import { loadValidRecords } from '../../../repositories/records/recordRepository';
import { deleteUndoRows } from '../../../repositories/storage/undoRepository';
import { writeUserRows } from '../../../repositories/storage/userRowRepository';
import { getUserTable } from '../../../repositories/storage/userTables';
import { updateDrafts } from '../../records/updateDrafts';
import { writeArchiveRows } from '../restore/replaceUserData';
import {
  forEachRowWithOutcome,
  takesBackupRow,
  type MergePlan,
  type RowReference,
} from './mergePlan';
import type { MergeChoices } from './requestMergeChoices';

/** Joins the two histories, and gives the profile the details of the posting that is now the last. */
async function mergePostings(
  sql: SqlExecutor,
  link: PostingLink | null,
  previousPosting: Posting | undefined,
): Promise<void> {
  if (link) {
    await (link.transferDate
      ? writePosting(sql, { ...link.posting, effectiveFrom: link.transferDate })
      : deleteRows(sql, 'postings', [link.posting.id]));
  }
  const profile = await loadProfile(sql);
  const posting = (await listPostings(sql)).at(-1);
  if (
    profile &&
    posting &&
    previousPosting &&
    hasPostingChanged(previousPosting, posting)
  ) {
    await writeProfile(
      sql,
      profileSchema.parse({ ...profile, ...posting, id: profile.id }),
    );
  }
}

function writeCombinedRows(sql: SqlExecutor, plan: MergePlan): Promise<void> {
  return forEachRowWithOutcome(plan, 'combined', async (table, row) => {
    const localRow = await loadUserRow(sql, table, row.id);
    const data = table.resolveCopies?.(localRow.data, row.data);
    if (isJsonObject(data)) {
      await writeUserRows(sql, table, [{ id: row.id, data }]);
    }
  });
}

/** Returns the ids of the records that this phone's remaining drafts would save. */
async function listDraftedRecordIds(sql: SqlExecutor, plan: MergePlan) {
  const table = getUserTable('drafts');
  return (await listDrafts(sql))
    .filter(({ recordId }) => !takesBackupRow(plan, table, recordId))
    .flatMap(draft => readClaimLines(draft).ids);
}

/** Returns the rows in which the phone differs from the backup after the merge. */
function listDifferingRows(plan: MergePlan): RowReference[] {
  const deletedRows = [...plan.outcomes].flatMap(([table, outcomes]) =>
    [...outcomes.keys()]
      .filter(id => outcomes.get(id) === 'deleted')
      .map(id => ({ table, id })),
  );
  return [...plan.localOnlyRows, ...deletedRows].filter(
    ({ table, id }) => !takesBackupRow(plan, table, id),
  );
}

/**
 * Writes the chosen rows of the backup. Needs a transaction. On a phone that had none, it
 * becomes the last backup, and the result is the revision up to which it holds every row.
 */
export async function mergeUserData(
  sql: SqlExecutor,
  plan: MergePlan,
  choices: MergeChoices,
  task: BackupTask,
): Promise<number | undefined> {
  if ((await loadCurrentRevision(sql)) !== plan.revision) {
    throw new AppError(
      'restoreFailed',
      `User data was written after revision ${plan.revision} was compared`,
    );
  }
  await deleteUndoRows(sql, null);
  const previousPosting = (await listPostings(sql)).at(-1);
  const draftedIds = await listDraftedRecordIds(sql, plan);
  const previousRecords = await loadValidRecords(sql, draftedIds);
  await writeArchiveRows(sql, plan.backup.tables, task, (table, id) =>
    takesBackupRow(plan, table, id),
  );
  await writeCombinedRows(sql, plan);
  for (const { table, id, ancestry } of choices.resolvedRows) {
    await writeAncestry(sql, table.tableName, id, ancestry);
  }
  const [lastBackup] = await listLastBackups(sql);
  let backedUpRevision;
  if (!lastBackup?.revision) {
    backedUpRevision = await loadCurrentRevision(sql);
    await markRowsChanged(sql, listDifferingRows(plan));
    if (plan.usesLocalFiles) {
      await recordExternalChange(sql);
    }
  }
  await mergePostings(sql, choices.postingLink, previousPosting);
  const mergedRecords = await loadValidRecords(sql, draftedIds);
  await updateDrafts(
    sql,
    [...mergedRecords.values()].map(({ record, photos }) => ({
      ...record,
      photos,
    })),
    previousRecords,
  );
  return backedUpRevision;
}
