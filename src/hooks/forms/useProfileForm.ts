import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeIssue } from '../../domain/forms/describeIssue';
import {
  convertProfileToValues,
  PROFILE_TEXT_FIELDS,
  profileFormSchema,
  type ProfileValues,
} from '../../domain/forms/profileForm';
import { hasPostingChanged, type ProfileDetails } from '../../domain/profile';
import { useProfile } from '../useProfile';
import { useRecordCounts } from '../useRecordCounts';

export type ProfileFormState = ReturnType<typeof useProfileForm>;

export function useProfileForm() {
  const formatContext = useFormatContext();
  const savedProfile = useProfile().data ?? null;
  const hasRecords = Object.values(useRecordCounts().data ?? {}).some(Boolean);
  const { control, formState, setValue } = useForm<
    ProfileValues,
    unknown,
    ProfileDetails
  >({
    defaultValues: convertProfileToValues(savedProfile),
    resolver: zodResolver(profileFormSchema, {
      error: issue => describeIssue(issue, formatContext),
    }),
    mode: 'onChange',
  });
  const values = useWatch({ control }) as ProfileValues;
  const { data: details, error } = profileFormSchema.safeParse(values);
  return {
    control,
    setValue,
    values,
    /** Undefined until every field is valid. */
    details,
    invalidFieldNames: [
      ...PROFILE_TEXT_FIELDS,
      'confirmedStaff' as const,
    ].filter(name => error?.issues.some(({ path }) => path[0] === name)),
    isDirty: formState.isDirty,
    /** True when saving would change the posting that existing records print under. */
    needsPostingReason: Boolean(
      hasRecords &&
      savedProfile &&
      details &&
      hasPostingChanged(savedProfile, details),
    ),
  };
}
