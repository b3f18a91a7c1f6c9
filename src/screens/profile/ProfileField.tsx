import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/forms/PickerField';
import { TextField } from '../../components/forms/TextField';
import type { ProfileTextFieldName } from '../../domain/forms/profileForm';
import { DESIGNATIONS } from '../../domain/profile';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import type { FieldNavigation } from '../../hooks/forms/useFieldNavigation';
import type { ProfileFormState } from '../../hooks/forms/useProfileForm';
import { CircleField, DivisionField } from './OfficeFields';

/** Where the keyboard's Next key leads. */
const NEXT_NAMES: Partial<Record<ProfileTextFieldName, ProfileTextFieldName>> =
  {
    name: 'staffId',
    staffId: 'circle',
    circle: 'division',
    division: 'range',
    range: 'beat',
    round: 'headquarters',
  };

interface ProfileFieldProps {
  name: ProfileTextFieldName;
  isRequired: boolean;
  form: ProfileFormState;
  fieldNavigation: FieldNavigation;
}

export function ProfileField({
  name,
  isRequired,
  form: { control, values, setValue },
  fieldNavigation,
}: ProfileFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const fieldProps = {
    name,
    isRequired,
    value: field.value,
    onChange: field.onChange,
    label: t(`profile.${name}`),
    error: fieldState.error?.message,
  };
  const inputProps = {
    ...fieldProps,
    ...fieldNavigation.getInputProps(name, NEXT_NAMES[name]),
    autoCapitalize: 'words' as const,
  };
  const officeProps = {
    ...inputProps,
    isActive: fieldNavigation.activeName === name,
    onChoose: inputProps.onSubmitEditing,
    onMatchesShown: () => fieldNavigation.revealField(name),
  };

  function chooseDivision({ detail: circleName }: Suggestion) {
    if (circleName && values.circle.trim() === '') {
      setValue('circle', circleName, { shouldValidate: true });
    }
    officeProps.onChoose();
  }

  switch (name) {
    case 'designation':
      return (
        <PickerField
          {...fieldProps}
          hasEmptyOption
          options={DESIGNATIONS.map(option => ({
            value: option,
            label: t(`designations.${option}`),
          }))}
        />
      );
    case 'circle':
      return <CircleField {...officeProps} />;
    case 'division':
      return (
        <DivisionField
          {...officeProps}
          circleName={values.circle}
          onChoose={chooseDivision}
        />
      );
    default:
      return <TextField {...inputProps} />;
  }
}
