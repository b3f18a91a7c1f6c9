import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../components/forms/PickerField';
import {
  SuggestionField,
  type SuggestionInputProps,
} from '../../components/forms/SuggestionField';
import { TextField } from '../../components/forms/TextField';
import { useFormatContext } from '../../context/PreferencesContext';
import { DESIGNATIONS } from '../../domain/profile/profile';
import type { ProfileTextFieldName } from '../../domain/profile/profileForm';
import {
  listCircleSuggestions,
  listDivisionSuggestions,
  resolveCircleName,
} from '../../domain/suggestions/officeSuggestions';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import {
  useIsFieldActive,
  type FieldNavigation,
} from '../../hooks/forms/useFieldNavigation';
import type { ProfileFormState } from '../../hooks/profile/useProfileForm';

function CircleField(fieldProps: SuggestionInputProps) {
  const { language } = useFormatContext();
  const circles = useMemo(() => listCircleSuggestions(language), [language]);
  return (
    <SuggestionField {...fieldProps} shortcuts={circles} candidates={circles} />
  );
}

/** Offers the divisions of circleName as chips, and searches those of every circle. */
function DivisionField({
  circleName,
  ...fieldProps
}: SuggestionInputProps & { circleName: string }) {
  const { language } = useFormatContext();
  const allDivisions = useMemo(
    () => listDivisionSuggestions(language),
    [language],
  );
  const circleDivisions = useMemo(
    () => listDivisionSuggestions(language, circleName),
    [language, circleName],
  );
  return (
    <SuggestionField
      {...fieldProps}
      shortcuts={circleDivisions}
      candidates={[...circleDivisions, ...allDivisions]}
    />
  );
}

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
  const { t } = useFormatContext();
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
    isActive: useIsFieldActive(fieldNavigation, name),
    onChoose: inputProps.onSubmitEditing,
    onMatchesShown: () => fieldNavigation.revealField(name),
  };

  function chooseDivision(division: Suggestion) {
    setValue('circle', resolveCircleName(values.circle, division), {
      shouldValidate: true,
    });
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
