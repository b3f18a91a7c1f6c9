import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import {
  createRequiredIssue,
  dateSchema,
  dateTimeSchema,
  idSchema,
  nullableTextSchema,
  optionalTextSchema,
  requiredTextSchema,
} from '../schemas';

export const DESIGNATIONS = [
  'Forester',
  'BeatGuard',
  'RFO',
  'ACF',
  'DCF',
  'Other',
] as const;

/** An older transfer date more probably has the wrong year. */
const MAX_USUAL_TRANSFER_AGE_DAYS = 180;

const postingDetailsSchema = z.object({
  designation: z.enum(DESIGNATIONS),
  circle: requiredTextSchema,
  division: requiredTextSchema,
  range: optionalTextSchema,
  round: nullableTextSchema,
  beat: optionalTextSchema,
  headquarters: nullableTextSchema,
});

export const postingSchema = postingDetailsSchema.extend({
  id: idSchema,
  /** Null for the first posting. */
  effectiveFrom: dateSchema.nullable().default(null),
});

export const profileSchema = postingDetailsSchema.extend({
  id: idSchema,
  name: requiredTextSchema,
  staffId: requiredTextSchema,
  confirmedStaff: z.boolean(),
  updatedAt: dateTimeSchema,
});

export function isRangeRequired(designation: string): boolean {
  return ['BeatGuard', 'Forester', 'RFO'].includes(designation);
}

export function isBeatRequired(designation: string): boolean {
  return designation === 'BeatGuard';
}

export const profileDetailsSchema = profileSchema
  .omit({ id: true, updatedAt: true })
  .refine(
    ({ designation, range }) => !isRangeRequired(designation) || range !== '',
    createRequiredIssue('range'),
  )
  .refine(
    ({ designation, beat }) => !isBeatRequired(designation) || beat !== '',
    createRequiredIssue('beat'),
  )
  .refine(
    ({ confirmedStaff }) => confirmedStaff,
    createRequiredIssue('confirmedStaff'),
  );

export type Profile = z.infer<typeof profileSchema>;
export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
export type Posting = z.infer<typeof postingSchema>;
export type PostingDetails = z.infer<typeof postingDetailsSchema>;

export function hasPostingChanged(
  previous: PostingDetails,
  next: PostingDetails,
): boolean {
  return postingDetailsSchema
    .keyof()
    .options.some(name => (previous[name] ?? '') !== (next[name] ?? ''));
}

/** Returns the posting in effect on localDate. postings is sorted by effectiveFrom, null first. */
export function findPostingOnDate(
  postings: readonly Posting[],
  localDate: string,
): Posting | undefined {
  return (
    postings
      .filter(({ effectiveFrom }) => (effectiveFrom ?? '') <= localDate)
      .at(-1) ?? postings[0]
  );
}

/** Returns why transferDate is a probable mistake, or null. The form starts with today's date. */
export function findTransferDateIssue(transferDate: string, now: Date) {
  const ageDays = differenceInCalendarDays(now, parseISO(transferDate));
  if (ageDays < 0) {
    return 'future';
  }
  if (ageDays === 0) {
    return 'today';
  }
  return ageDays > MAX_USUAL_TRANSFER_AGE_DAYS ? 'old' : null;
}
