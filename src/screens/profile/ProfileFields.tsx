import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoreDetailsSection } from '../../components/forms/FormSection';
import { SwitchField } from '../../components/forms/SwitchField';
import { AppText } from '../../components/ui/AppText';
import type { ProfileTextFieldName } from '../../domain/forms/profileForm';
import { isBeatRequired, isRangeRequired } from '../../domain/profile';
import type { FieldNavigation } from '../../hooks/forms/useFieldNavigation';
import type { ProfileFormState } from '../../hooks/forms/useProfileForm';
import { ProfileField } from './ProfileField';

interface ProfileFieldsProps {
  form: ProfileFormState;
  fieldNavigation: FieldNavigation;
}

export function ProfileFields({ form, fieldNavigation }: ProfileFieldsProps) {
  const { control, values, invalidFieldNames } = form;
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
      <View ref={fieldNavigation.registerField(name)} collapsable={false}>
        <ProfileField
          name={name}
          isRequired={isRequired}
          form={form}
          fieldNavigation={fieldNavigation}
        />
      </View>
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
