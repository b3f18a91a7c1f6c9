import { z } from 'zod';
import { parseTextInput } from '../fields/textCodecs';
import {
  profileDetailsSchema,
  type Posting,
  type Profile,
  type ProfileDetails,
} from './profile';

export const PROFILE_TEXT_FIELDS = [
  'name',
  'designation',
  'staffId',
  'circle',
  'division',
  'range',
  'beat',
  'round',
  'headquarters',
] as const;

export type ProfileTextFieldName = (typeof PROFILE_TEXT_FIELDS)[number];
export type ProfileValues = Record<ProfileTextFieldName, string> & {
  confirmedStaff: boolean;
  /** The first date of a posting that is being corrected. */
  effectiveFrom: string | null;
};

export const profileFormSchema = z.preprocess(
  (values: ProfileValues) => ({
    ...Object.fromEntries(
      PROFILE_TEXT_FIELDS.map(name => [name, parseTextInput(values[name])]),
    ),
    confirmedStaff: values.confirmedStaff,
  }),
  profileDetailsSchema,
) as z.ZodType<ProfileDetails, ProfileValues>;

export function convertProfileToValues(
  profile: Partial<Profile & Posting>,
): ProfileValues {
  return {
    ...Object.fromEntries(
      PROFILE_TEXT_FIELDS.map(name => [name, profile[name] ?? '']),
    ),
    confirmedStaff: profile.confirmedStaff ?? false,
    effectiveFrom: profile.effectiveFrom ?? null,
  } as ProfileValues;
}
