import { v4 as createUuid } from 'uuid';
import { AppError, toAppError } from '../../domain/errors';
import {
  postingSchema,
  profileDetailsSchema,
  type Posting,
  type ProfileDetails,
} from '../../domain/profile/profile';
import { toDateTime } from '../../domain/time/dateTime';
import {
  listPostings,
  loadProfile,
  writePosting,
  writeProfile,
} from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';

export interface ProfileInput {
  details: ProfileDetails;
  /** Starts a new posting on this date. Without it, the current posting is corrected. */
  transferDate?: string;
}

function buildPosting(
  { details, transferDate }: ProfileInput,
  currentPosting: Posting | undefined,
): Posting {
  const createPosting = (effectiveFrom: string | null) =>
    postingSchema.parse({ ...details, id: createUuid(), effectiveFrom });
  if (!currentPosting) {
    return createPosting(null);
  }
  if (
    transferDate === undefined ||
    transferDate === currentPosting.effectiveFrom
  ) {
    return postingSchema.parse({ ...currentPosting, ...details });
  }
  if (transferDate < (currentPosting.effectiveFrom ?? '')) {
    throw new AppError(
      'transferBeforeCurrentPosting',
      `transferDate ${transferDate} precedes effectiveFrom ${currentPosting.effectiveFrom}`,
    );
  }
  return createPosting(transferDate);
}

export async function saveProfile(
  { database }: AppServices,
  input: ProfileInput,
): Promise<void> {
  try {
    const details = profileDetailsSchema.parse(input.details);
    await database.runTransaction(async sql => {
      const savedProfile = await loadProfile(sql);
      const postings = await listPostings(sql);
      await writePosting(
        sql,
        buildPosting({ ...input, details }, postings.at(-1)),
      );
      await writeProfile(sql, {
        ...details,
        id: savedProfile?.id ?? createUuid(),
        updatedAt: toDateTime(new Date()),
      });
    });
  } catch (error) {
    throw toAppError(error, 'saveFailed');
  }
}
