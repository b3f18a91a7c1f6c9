// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { MESSAGES, type Language, type Messages } from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: MESSAGES[language] } },
    // React Native renders plain text; code that writes HTML or XML escapes the whole string.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
