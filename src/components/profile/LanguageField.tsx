import { useFormatContext } from '../../context/PreferencesContext';
import { usePreferenceUpdater } from '../../hooks/settings/usePreferenceUpdater';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/messages';
import type { FieldProps } from '../forms/FieldFrame';
import { SegmentedField } from '../forms/SegmentedField';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageField() {
  const { t, language } = useFormatContext();
  const { changePreferences } = usePreferenceUpdater();
  return (
    <SegmentedField
      name="language"
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={value => changePreferences({ language: value })}
    />
  );
}

export function ReportLanguageField(
  props: Pick<FieldProps<Language>, 'value' | 'onChange'>,
) {
  const { t } = useFormatContext();
  return (
    <SegmentedField
      {...props}
      name="reportLanguage"
      label={t('reports.language')}
      options={LANGUAGE_OPTIONS}
    />
  );
}
