import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoreDetailsSection } from '../../components/forms/FormSection';
import { PickerField } from '../../components/forms/PickerField';
import { SwitchField } from '../../components/forms/SwitchField';
import { TextField } from '../../components/forms/TextField';
import { AppText } from '../../components/ui/AppText';
import type { ProfileTextFieldName } from '../../domain/forms/profileForm';
import {
  DESIGNATIONS,
  isBeatRequired,
  isRangeRequired,
} from '../../domain/profile';
import type { ProfileFormState } from '../../hooks/forms/useProfileForm';

export function ProfileFields({
  form: { control, values, invalidFieldNames },
}: {
  form: ProfileFormState;
}) {
  const { t } = useTranslation();
  const missingLabels = invalidFieldNames.map(name =>
    t(
      name === 'confirmedStaff'
        ? 'profile.staffConfirmation'
        : `profile.${name}`,
    ),
  );

  function renderField(name: ProfileTextFieldName, isRequired: boolean) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange }, fieldState }) => {
          const props = {
            name,
            value,
            onChange,
            isRequired,
            label: t(`profile.${name}`),
            error: fieldState.error?.message,
          };
          return name === 'designation' ? (
            <PickerField
              {...props}
              hasEmptyOption
              options={DESIGNATIONS.map(option => ({
                value: option,
                label: t(`designations.${option}`),
              }))}
            />
          ) : (
            <TextField {...props} autoCapitalize="words" />
          );
        }}
      />
    );
  }

  return (
    <>
      {renderField('name', true)}
      {renderField('designation', true)}
      {renderField('staffId', true)}
      {renderField('circle', true)}
      {renderField('division', true)}
      {renderField('range', isRangeRequired(values.designation))}
      {renderField('beat', isBeatRequired(values.designation))}
      <MoreDetailsSection
        hasContent={Boolean(values.round || values.headquarters)}
      >
        {renderField('round', false)}
        {renderField('headquarters', false)}
      </MoreDetailsSection>
      <Controller
        control={control}
        name="confirmedStaff"
        render={({ field: { name, value, onChange } }) => (
          <SwitchField
            name={name}
            label={t('profile.confirmedStaff')}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {missingLabels.length > 0 && (
        <AppText variant="small" color="mutedText" testID="profile-missing">
          {t('profile.missingFields', {
            fieldLabels: missingLabels.join(', '),
          })}
        </AppText>
      )}
    </>
  );
}
