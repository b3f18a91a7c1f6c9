import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MoreDetailsSection } from '../../components/forms/FormSection';
import { SwitchField } from '../../components/forms/SwitchField';
import { UnsavedInputBanner } from '../../components/forms/UnsavedInputBanner';
import { MutedText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Layout';
import { ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { isBeatRequired, isRangeRequired } from '../../domain/profile/profile';
import type { ProfileTextFieldName } from '../../domain/profile/profileForm';
import { useFieldNavigation } from '../../hooks/forms/useFieldNavigation';
import type { ProfileFormState } from '../../hooks/profile/useProfileForm';
import { ProfileField } from './ProfileField';

interface ProfileFieldsProps {
  form: ProfileFormState;
  /** Leaves out the fields that describe the person. */
  isPostingOnly?: boolean;
}

/** The scrolling body of a sheet. children appear above the fields. */
export function ProfileFields({
  form,
  isPostingOnly,
  children,
}: PropsWithChildren<ProfileFieldsProps>) {
  const fieldNavigation = useFieldNavigation();
  const { values, changeValues, invalidFieldNames } = form;
  const { t } = useFormatContext();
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
    <ScrollBody {...fieldNavigation.scrollProps} testID="profile-scroll">
      <Column ref={fieldNavigation.contentRef} collapsable={false} gap="gap">
        {form.isResumed && <UnsavedInputBanner />}
        {children}
        {!isPostingOnly && renderField('name', true)}
        {renderField('designation', true)}
        {!isPostingOnly && renderField('staffId', true)}
        {renderField('circle', true)}
        {renderField('division', true)}
        {renderField('range', isRangeRequired(values.designation))}
        {renderField('beat', isBeatRequired(values.designation))}
        <MoreDetailsSection
          isForcedOpen={Boolean(values.round || values.headquarters)}
        >
          {renderField('round', false)}
          {renderField('headquarters', false)}
        </MoreDetailsSection>
        {!isPostingOnly && (
          <SwitchField
            name="confirmedStaff"
            label={t('profile.confirmedStaff')}
            value={values.confirmedStaff}
            onChange={confirmedStaff => changeValues({ confirmedStaff })}
          />
        )}
        {missingLabels.length > 0 && (
          <MutedText testID="profile-missing">
            {t('profile.missingFields', {
              fieldLabels: missingLabels.join(', '),
            })}
          </MutedText>
        )}
      </Column>
    </ScrollBody>
  );
}
