import { en } from './en';
import { gu } from './gu';

export const LANGUAGES = ['gu', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Messages = typeof en;

/** Metro inlines requires, so the getters leave an unused language unevaluated. */
export const MESSAGES: Record<Language, Messages> = {
  get en() {
    return en;
  },
  get gu() {
    return gu;
  },
};

/** Each language's name in that language, so a reader can find theirs in any setting. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  gu: 'ગુજરાતી',
  en: 'English',
};

export function getLanguageForLocale(locale: string): Language {
  return /^gu\b/i.test(locale.replace('_', '-')) ? 'gu' : 'en';
}
