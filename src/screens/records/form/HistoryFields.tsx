import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  SuggestionField,
  type SuggestionInputProps,
} from '../../../components/forms/SuggestionField';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import type { HistoryCategory } from '../../../domain/records/definition';
import type { SpeciesKind } from '../../../domain/species/speciesCatalog';
import {
  createSpeciesSuggestion,
  listInitialSuggestions,
  listSpeciesSuggestions,
} from '../../../domain/species/speciesSuggestions';
import {
  createTextSuggestion,
  deduplicateSuggestions,
  type Suggestion,
} from '../../../domain/suggestions/suggestion';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import {
  listRecentValues,
  listValuesWithPrefix,
  RECENT_VALUE_LIMIT,
} from '../../../repositories/search/searchIndexRepository';

const MAX_SHORTCUT_COUNT = 8;
/** A shorter prefix starts so many older values that the first few are arbitrary. */
const MIN_PREFIX_LENGTH = 3;

/**
 * Returns the recent values of category, then the older ones that start with the value of an active field.
 * Returns null until the recent values have loaded.
 * createSuggestion must keep its identity between renders.
 */
function useValueHistory(
  category: HistoryCategory,
  { value: text, isActive }: { value: string; isActive: boolean },
  createSuggestion: (value: string) => Suggestion,
): Suggestion[] | null {
  const { database } = useServices();
  const typedText = text.trim();
  const prefix =
    isActive && typedText.length >= MIN_PREFIX_LENGTH ? typedText : '';
  const { data: recentValues, isPending } = useDatabaseQuery(
    'recentValues',
    listRecentValues,
    category,
  );
  const recentSuggestions = useMemo(
    () => (recentValues ?? []).map(createSuggestion),
    [recentValues, createSuggestion],
  );
  const { data: olderValues } = useQuery({
    queryKey: ['valuesWithPrefix', category, prefix],
    queryFn: () => listValuesWithPrefix(database, category, prefix),
    enabled: prefix !== '' && recentValues?.length === RECENT_VALUE_LIMIT,
    placeholderData: previousValues => previousValues ?? [],
    // Most prefixes find only recent values, and an unchanged selection renders nothing.
    select: values =>
      values.filter(value => {
        const { key } = createSuggestion(value);
        return recentSuggestions.every(recent => recent.key !== key);
      }),
  });
  return useMemo(
    () =>
      isPending
        ? null
        : recentSuggestions.concat((olderValues ?? []).map(createSuggestion)),
    [isPending, recentSuggestions, olderValues, createSuggestion],
  );
}

interface HistoryFieldProps extends SuggestionInputProps {
  category: HistoryCategory;
}

/** A text input that offers otherValues, and the values of earlier records. */
export function HistoryField({
  category,
  otherValues = [],
  ...fieldProps
}: HistoryFieldProps & { otherValues?: readonly string[] }) {
  const history = deduplicateSuggestions([
    ...otherValues.map(createTextSuggestion),
    ...(useValueHistory(category, fieldProps, createTextSuggestion) ?? []),
  ]);
  return (
    <SuggestionField
      {...fieldProps}
      shortcuts={history.slice(0, MAX_SHORTCUT_COUNT)}
      candidates={history}
    />
  );
}

/** A HistoryField that also searches the species catalog, and names the species it recognises. */
export function SpeciesField({
  category,
  speciesKind,
  isWide,
  ...fieldProps
}: HistoryFieldProps & {
  speciesKind: SpeciesKind;
  /** True when the chips of a required species fit beside the input, where they add no height. */
  isWide?: boolean;
}) {
  const { t, language } = useFormatContext();
  const { value, isActive, isRequired } = fieldProps;
  const createSuggestion = useCallback(
    (name: string) => createSpeciesSuggestion(name, speciesKind, language),
    [speciesKind, language],
  );
  const history = useValueHistory(category, fieldProps, createSuggestion);
  const candidates = useMemo(
    () =>
      deduplicateSuggestions([
        ...(history ?? []),
        ...listInitialSuggestions(category, speciesKind, language),
        // The catalog is built on focus, because most forms are filled from a chip.
        ...(isActive ? listSpeciesSuggestions(speciesKind, language) : []),
      ]),
    [history, category, speciesKind, language, isActive],
  );
  const shortcuts = candidates.slice(0, MAX_SHORTCUT_COUNT);
  const current = createSuggestion(value);
  const isInline = isRequired && isWide && !isActive;
  // A narrow input cuts a long name, which must then be legible on its chip.
  if (
    isInline &&
    value.trim() !== '' &&
    !shortcuts.some(({ key }) => key === current.key)
  ) {
    shortcuts.unshift(current);
  }
  return (
    <SuggestionField
      {...fieldProps}
      placeholder={
        isRequired
          ? t(isInline ? 'records.search' : 'form.speciesPlaceholder')
          : undefined
      }
      hint={
        current.value === value
          ? undefined
          : t('form.recognisedSpecies', { name: current.value })
      }
      // The species of a record is chosen on every form, so its chips stay in view.
      hasPermanentShortcuts={isRequired}
      hasInlineChildren={isRequired ? isInline : fieldProps.hasInlineChildren}
      // Inline chips reserve no height, so they wait for the history that would replace them.
      shortcuts={isInline && !history ? [] : shortcuts}
      selectedKey={current.key}
      candidates={candidates}
    />
  );
}
