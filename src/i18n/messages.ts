import { en } from './en';
import { gu } from './gu';

export const LANGUAGES = ['gu', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, gu };

/** Each language's name in that language, so a reader can find theirs in any setting. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  gu: 'ગુજરાતી',
  en: 'English',
};

export function getLanguageForLocale(locale: string): Language {
  return /^gu\b/i.test(locale.replace('_', '-')) ? 'gu' : 'en';
}
