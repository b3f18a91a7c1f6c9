import type { SqlExecutor } from '../../database/database';
import { deleteRows } from '../../database/tables';
import { AppError, toAppError } from '../../domain/errors';
import {
  postingSchema,
  profileSchema,
  type Posting,
} from '../../domain/profile/profile';
import { toDateTime } from '../../domain/time/dateTime';
import { deleteInputDrafts } from '../../repositories/forms/inputDraftRepository';
import {
  listPostings,
  loadProfile,
  writePosting,
  writeProfile,
} from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { runUndoableTransaction } from '../../services/storage/undo';

/** Restores both rules: the first posting has no date, and the profile repeats the last. */
async function normalizePostings(sql: SqlExecutor): Promise<void> {
  const postings = await listPostings(sql);
  const profile = await loadProfile(sql);
  if (!postings[0] || !profile) {
    throw new Error('A profile and at least one posting must remain');
  }
  await writePosting(sql, { ...postings[0], effectiveFrom: null });
  await writeProfile(
    sql,
    profileSchema.parse({
      ...profile,
      ...postings.at(-1),
      id: profile.id,
      updatedAt: toDateTime(new Date()),
    }),
  );
}

/** Replaces the stored posting that has the id of posting. A new date can change their order. */
export async function correctPosting(
  { database }: AppServices,
  posting: Posting,
): Promise<void> {
  try {
    await database.runTransaction(async sql => {
      const isDateTaken = (await listPostings(sql)).some(
        ({ id, effectiveFrom }) =>
          id !== posting.id &&
          effectiveFrom &&
          effectiveFrom === posting.effectiveFrom,
      );
      if (isDateTaken) {
        throw new AppError(
          'postingDateTaken',
          `Another posting has effectiveFrom ${posting.effectiveFrom}`,
        );
      }
      await writePosting(sql, postingSchema.parse(posting));
      await normalizePostings(sql);
    });
  } catch (error) {
    throw toAppError(error, 'saveFailed');
  }
}

/** Its dates pass to the preceding posting, or else to the next. Returns the id of an Undo. */
export function deletePosting(
  { database }: AppServices,
  postingId: string,
): Promise<string> {
  return runUndoableTransaction(database, async sql => {
    await deleteRows(sql, 'postings', [postingId]);
    await deleteInputDrafts(sql, [postingId]);
    await normalizePostings(sql);
  });
}
