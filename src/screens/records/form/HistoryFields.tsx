import { useCallback, useMemo } from 'react';
import {
  SuggestionField,
  type SuggestionInputProps,
} from '../../../components/forms/SuggestionField';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { HistoryCategory } from '../../../domain/records/definition';
import type { SpeciesKind } from '../../../domain/species/speciesCatalog';
import {
  createSpeciesSuggestion,
  listPredatorSuggestions,
  listSpeciesSuggestions,
} from '../../../domain/species/speciesSuggestions';
import {
  createTextSuggestion,
  deduplicateSuggestions,
} from '../../../domain/suggestions/suggestion';
import { useValueHistory } from '../../../hooks/forms/useValueHistory';

const MAX_SHORTCUT_COUNT = 8;

interface HistoryFieldProps extends SuggestionInputProps {
  category: HistoryCategory;
}

/** A text input that offers the values of earlier records. */
export function HistoryField({ category, ...fieldProps }: HistoryFieldProps) {
  const history = useValueHistory(
    category,
    fieldProps.value,
    createTextSuggestion,
  );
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
  ...fieldProps
}: HistoryFieldProps & { speciesKind: SpeciesKind }) {
  const { t, language } = useFormatContext();
  const { value, isActive } = fieldProps;
  const createSuggestion = useCallback(
    (name: string) => createSpeciesSuggestion(name, speciesKind, language),
    [speciesKind, language],
  );
  const history = useValueHistory(category, value, createSuggestion);
  const predators = useMemo(
    () => (category === 'predator' ? listPredatorSuggestions(language) : []),
    [category, language],
  );
  // Built on focus, because most forms are filled from a chip.
  const catalog = useMemo(
    () => (isActive ? listSpeciesSuggestions(speciesKind, language) : []),
    [isActive, speciesKind, language],
  );
  const likelySpecies = deduplicateSuggestions([...history, ...predators]);
  const current = createSuggestion(value);
  return (
    <SuggestionField
      {...fieldProps}
      placeholder={t('form.speciesPlaceholder')}
      hint={
        current.value === value
          ? undefined
          : t('form.recognisedSpecies', { name: current.value })
      }
      hasPermanentShortcuts
      shortcuts={likelySpecies.slice(0, MAX_SHORTCUT_COUNT)}
      selectedKey={current.key}
      candidates={[...likelySpecies, ...catalog]}
    />
  );
}
