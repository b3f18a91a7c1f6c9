import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { FormatContext } from '../domain/formatContext';
import type { Preferences } from '../domain/settings/preferences';
import { createI18n } from '../i18n/createI18n';
import { getLanguageForLocale } from '../i18n/messages';
import { loadPreferences } from '../repositories/settings/preferencesRepository';
import { PaletteNameContext } from '../theme/usePalette';
import { createRequiredContext } from './createRequiredContext';
import { useAdapters } from './ServicesContext';

const [PreferencesContext, usePreferences] =
  createRequiredContext<Preferences>('PreferencesContext');
const [FormattingContext, useFormatContext] =
  createRequiredContext<FormatContext>('FormattingContext');
export { FormattingContext, useFormatContext, usePreferences };

function AppliedPreferences({
  preferences,
  children,
}: PropsWithChildren<{ preferences: Preferences }>) {
  const { device } = useAdapters();
  const { colorScheme, girthUnit, coordinateFormat } = preferences;
  const isSystemDark = useColorScheme() === 'dark';
  const isDark =
    colorScheme === 'system' ? isSystemDark : colorScheme === 'dark';
  const language =
    preferences.language ?? getLanguageForLocale(device.getLocale());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatContext = useMemo(
    () => ({ t: i18n.t, language, girthUnit, coordinateFormat }),
    [i18n, language, girthUnit, coordinateFormat],
  );
  useEffect(() => device.setColorScheme(colorScheme), [device, colorScheme]);

  return (
    <PreferencesContext value={preferences}>
      <FormattingContext value={formatContext}>
        <PaletteNameContext value={isDark ? 'dark' : 'light'}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          {children}
        </PaletteNameContext>
      </FormattingContext>
    </PreferencesContext>
  );
}

/** Loads the preferences and provides the language, palette and formats that they select. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const { data: preferences } = useQuery({
    queryKey: ['preferences'],
    queryFn: () => loadPreferences(adapters.preferences),
  });
  return preferences ? (
    <AppliedPreferences preferences={preferences}>
      {children}
    </AppliedPreferences>
  ) : null;
}
