import { DateTimeField } from '../../components/forms/DateFields';
import { SubmitButton } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import type { Posting } from '../../domain/profile/profile';
import {
  useProfileForm,
  useTransferDateCheck,
} from '../../hooks/profile/useProfileForm';
import { useAction } from '../../hooks/useAction';
import { correctPosting } from '../../usecases/profile/editPostings';
import { ProfileFields } from './ProfileFields';

interface PostingSheetProps {
  posting: Posting;
  onClose(): void;
}

export function PostingSheet({ posting, onClose }: PostingSheetProps) {
  const { t } = useFormatContext();
  const form = useProfileForm(posting);
  const confirmTransferDate = useTransferDateCheck();
  const saveAction = useAction(correctPosting);
  const { effectiveFrom } = form.values;
  const newDate =
    effectiveFrom === posting.effectiveFrom ? null : effectiveFrom;

  function closeSheet() {
    form.deleteDraft();
    onClose();
  }

  async function submitForm() {
    if (!newDate || (await confirmTransferDate(newDate))) {
      saveAction.mutate(
        { ...posting, ...form.details, effectiveFrom },
        { onSuccess: closeSheet },
      );
    }
  }

  return (
    <Sheet
      title={t('postings.correct')}
      hasUnsavedInput={form.isDirty}
      onClose={closeSheet}
      footer={
        <SubmitButton
          error={saveAction.error}
          isDisabled={!form.details}
          isBusy={saveAction.isPending}
          onPress={submitForm}
          testID="posting-save"
        />
      }
    >
      <ProfileFields form={form} isPostingOnly>
        {effectiveFrom && (
          <DateTimeField
            mode="date"
            name="effectiveFrom"
            label={t('postings.startDate')}
            value={effectiveFrom}
            onChange={date => form.changeValues({ effectiveFrom: date })}
            isRequired
          />
        )}
      </ProfileFields>
    </Sheet>
  );
}
