import { PickerField } from '../../components/forms/PickerField';
import { SuggestionField } from '../../components/forms/SuggestionField';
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
  form: { values, errors, changeValues },
  fieldNavigation,
}: ProfileFieldProps) {
  const { t, language } = useFormatContext();
  const fieldProps = {
    name,
    isRequired,
    value: values[name],
    onChange: (text: string) => changeValues({ [name]: text }),
    label: t(`profile.${name}`),
    error: errors[name]?.message,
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
    changeValues({ circle: resolveCircleName(values.circle, division) });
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
    case 'circle': {
      const circles = listCircleSuggestions(language);
      return (
        <SuggestionField
          {...officeProps}
          shortcuts={circles}
          candidates={circles}
        />
      );
    }
    case 'division': {
      // The circle's divisions are the chips, and a search covers those of every circle.
      const divisions = listDivisionSuggestions(language, values.circle);
      return (
        <SuggestionField
          {...officeProps}
          shortcuts={divisions}
          candidates={[...divisions, ...listDivisionSuggestions(language)]}
          onChoose={chooseDivision}
        />
      );
    }
    default:
      return <TextField {...inputProps} />;
  }
}
