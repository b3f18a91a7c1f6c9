import { PickerField } from '../../components/forms/PickerField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { LanguageField } from '../../components/profile/LanguageField';
import { SectionHeading } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import {
  useFormatContext,
  usePreferences,
} from '../../context/PreferencesContext';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import {
  COLOR_SCHEMES,
  COORDINATE_FORMATS,
  GIRTH_UNITS,
  type Preferences,
} from '../../domain/settings/preferences';
import { usePreferenceUpdater } from '../../hooks/settings/usePreferenceUpdater';

const EXAMPLE_COORDINATES = { lat: 21.1243, lng: 70.8242 };

type ChoiceName = 'colorScheme' | 'coordinateFormat' | 'girthUnit';

export function DisplaySettings() {
  const { t } = useFormatContext();
  const preferences = usePreferences();
  const { changePreferences } = usePreferenceUpdater();

  function getFieldProps(
    name: ChoiceName,
    values: readonly Preferences[ChoiceName][],
  ) {
    return {
      name,
      label: t(`settings.${name}`),
      options: values.map(value => ({ value, label: t(`settings.${value}`) })),
      value: preferences[name],
      onChange: (value: Preferences[ChoiceName]) =>
        changePreferences({ [name]: value }),
    };
  }

  return (
    <>
      <SectionHeading title={t('settings.display')} />
      <Card>
        <LanguageField />
        <SegmentedField {...getFieldProps('colorScheme', COLOR_SCHEMES)} />
        <PickerField {...getFieldProps('girthUnit', GIRTH_UNITS)} />
        <PickerField
          {...getFieldProps('coordinateFormat', COORDINATE_FORMATS)}
          hint={formatCoordinates(
            EXAMPLE_COORDINATES,
            preferences.coordinateFormat,
          )}
        />
      </Card>
    </>
  );
}
