import { zodResolver } from '@hookform/resolvers/zod';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeIssue } from '../../domain/forms/formSchema';
import {
  findTransferDateIssue,
  hasPostingChanged,
  type Posting,
} from '../../domain/profile/profile';
import {
  convertProfileToValues,
  PROFILE_TEXT_FIELDS,
  profileFormSchema,
} from '../../domain/profile/profileForm';
import { formatDate } from '../../domain/time/formatDate';
import { useInputDraft } from '../forms/useInputDraft';
import { useRecordCounts } from '../records/recordQueries';
import { useProfile } from './useProfile';

export type ProfileFormState = ReturnType<typeof useProfileForm>;

/** With posting, the form starts from its details in place of the current posting's. */
export function useProfileForm(posting?: Posting) {
  const formatContext = useFormatContext();
  const savedProfile = useProfile().data ?? null;
  const hasRecords = Object.values(useRecordCounts().data ?? {}).some(Boolean);
  const draft = useInputDraft(
    'profile',
    posting?.id ?? 'own',
    convertProfileToValues({ ...savedProfile, ...posting }),
    {
      resolver: zodResolver(profileFormSchema, {
        error: issue => describeIssue(issue, formatContext),
      }),
      mode: 'onChange',
    },
  );
  const { data: details, error } = profileFormSchema.safeParse(draft.values);

  return {
    ...draft,
    /** Undefined until every field is valid. */
    details,
    invalidFieldNames: [
      ...PROFILE_TEXT_FIELDS,
      'confirmedStaff' as const,
    ].filter(name => error?.issues.some(({ path }) => path[0] === name)),
    /** True when saving would change the posting that existing records print under. */
    needsPostingReason: Boolean(
      hasRecords &&
      savedProfile &&
      details &&
      hasPostingChanged(savedProfile, details),
    ),
  };
}

/** Returns a function that asks about an unlikely transfer date, and resolves to whether to save it. */
export function useTransferDateCheck() {
  const { t, language } = useFormatContext();
  const showDialog = useDialog();
  return async function confirmTransferDate(transferDate: string) {
    const issue = findTransferDateIssue(transferDate, new Date());
    if (!issue) {
      return true;
    }
    const answer = await showDialog({
      title: t('postings.dateQuestion', {
        date: formatDate(transferDate, language),
      }),
      message: `${t(`postings.${issue}Date`)} ${t('profile.transferHint')}`,
      confirmLabel: t('saveQuestions.saveAnyway'),
      cancelLabel: t('postings.changeDate'),
    });
    return answer === 'confirm';
  };
}
