import { ChipsField } from '../../components/forms/ChipsField';
import { DateTimeField } from '../../components/forms/DateFields';
import { useFormatContext } from '../../context/PreferencesContext';

const REASONS = ['correction', 'transfer'] as const;

export interface PostingChange {
  /** Empty until the user chooses. */
  reason: (typeof REASONS)[number] | '';
  transferDate: string;
}

interface PostingChangeFieldsProps {
  value: PostingChange;
  onChange(value: PostingChange): void;
}

export function PostingChangeFields({
  value,
  onChange,
}: PostingChangeFieldsProps) {
  const { t } = useFormatContext();
  return (
    <>
      <ChipsField<PostingChange['reason']>
        name="postingChange"
        label={t('profile.postingChangeTitle')}
        hint={value.reason && t(`profile.${value.reason}Hint`)}
        options={REASONS.map(reason => ({
          value: reason,
          label: t(`profile.${reason}`),
        }))}
        value={value.reason}
        onChange={reason => onChange({ ...value, reason })}
        isRequired
      />
      {value.reason === 'transfer' && (
        <DateTimeField
          mode="date"
          name="effectiveFrom"
          label={t('profile.effectiveFrom')}
          value={value.transferDate}
          onChange={transferDate => onChange({ ...value, transferDate })}
          isRequired
        />
      )}
    </>
  );
}
