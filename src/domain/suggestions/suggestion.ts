import { toComparisonKey } from '../parsing/normalizeText';

/** A value that a text field offers. */
export interface Suggestion {
  /** Equal for all spellings of one thing. */
  key: string;
  /** The text that choosing it enters. */
  value: string;
  detail?: string;
  /** The comparison keys of the names that find it. */
  aliasKeys: readonly string[];
}

export function createTextSuggestion(value: string): Suggestion {
  const key = toComparisonKey(value);
  return { key, value, aliasKeys: [key] };
}

/** Keeps the first suggestion of each key. */
export function deduplicateSuggestions(
  suggestions: readonly Suggestion[],
): Suggestion[] {
  const seenKeys = new Set<string>();
  return suggestions.filter(
    ({ key }) => !seenKeys.has(key) && seenKeys.add(key),
  );
}
