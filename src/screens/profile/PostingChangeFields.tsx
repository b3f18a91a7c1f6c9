import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../components/forms/ChipsField';
import { DateOrTimeField } from '../../components/forms/DateFields';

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
  const { t } = useTranslation();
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
        <DateOrTimeField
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
