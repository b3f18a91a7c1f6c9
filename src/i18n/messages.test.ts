import { getLanguageForLocale, MESSAGES } from './messages';

function mapMessages(language, mapText) {
  return Object.fromEntries(
    Object.entries(MESSAGES[language]).flatMap(([groupName, group]) =>
      Object.entries(group).map(([key, text]) => [
        `${groupName}.${key}`,
        mapText(JSON.stringify(text)),
      ]),
    ),
  );
}

it('has the same keys and placeholders in both languages', () => {
  const listPlaceholders = text => [...new Set(text.match(/{{\w+}}/g))].sort();
  expect(mapMessages('gu', listPlaceholders)).toEqual(
    mapMessages('en', listPlaceholders),
  );
});

it('leaves no Gujarati message in English', () => {
  const isEnglishOnly = text =>
    /[a-z]{3}/.test(text.replace(/{{\w+}}/g, '')) &&
    !/[\u0A80-\u0AFF]/.test(text);
  const untranslatedEntries = Object.entries(
    mapMessages('gu', isEnglishOnly),
  ).filter(([, isUntranslated]) => isUntranslated);
  expect(untranslatedEntries).toEqual([]);
});

it.each([
  ['gu-IN', 'gu'],
  ['gu_IN', 'gu'],
  ['guz-KE', 'en'],
  ['hi-IN', 'en'],
])('locale %s selects %s', (locale, expectedLanguage) => {
  expect(getLanguageForLocale(locale)).toBe(expectedLanguage);
});
