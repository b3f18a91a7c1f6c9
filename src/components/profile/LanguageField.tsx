import { useFormatContext } from '../../context/PreferencesContext';
import { usePreferenceUpdater } from '../../hooks/usePreferenceUpdater';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/messages';
import { SegmentedField } from '../forms/SegmentedField';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageField() {
  const { t, language } = useFormatContext();
  const updatePreferences = usePreferenceUpdater();
  return (
    <SegmentedField
      name="language"
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={value => updatePreferences({ language: value })}
    />
  );
}
