import { useEffect, useEffectEvent, useState } from 'react';
import { toComparisonKey } from '../../domain/parsing/normalizeText';
import { searchSuggestions } from '../../domain/suggestions/searchSuggestions';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { SuggestionChips } from './SuggestionChips';
import { SuggestionList } from './SuggestionList';
import { TextField, type TextFieldProps } from './TextField';

export interface SuggestionInputProps extends TextFieldProps {
  /** True while this is the form's last focused input. */
  isActive: boolean;
  /** Called after onChange when the user taps a suggestion. */
  onChoose(suggestion: Suggestion): void;
  /** Called when the list of matches changes height, so that the form can keep it in view. */
  onMatchesShown(): void;
}

interface SuggestionFieldProps extends SuggestionInputProps {
  /** Offered as chips while the field is active, or required and empty. */
  shortcuts: readonly Suggestion[];
  hasPermanentShortcuts?: boolean;
  /** The key of the shortcut that value names. Defaults to the one with value as an alias. */
  selectedKey?: string;
  /** Searched as the user types. */
  candidates: readonly Suggestion[];
}

/** A text input that offers values below it. Only a tap on one ever replaces the typed text. */
export function SuggestionField({
  shortcuts,
  hasPermanentShortcuts,
  selectedKey,
  candidates,
  isActive,
  onChoose,
  onMatchesShown,
  onChange,
  ...fieldProps
}: SuggestionFieldProps) {
  const { name, label, value, isRequired } = fieldProps;
  const [typedText, setTypedText] = useState('');
  const valueKey = toComparisonKey(value);
  const isSearching = isActive && valueKey !== '' && typedText === value;
  const matches = isSearching ? searchSuggestions(value, candidates) : [];
  const hasShortcuts =
    hasPermanentShortcuts ||
    (isActive && !isSearching) ||
    (isRequired && valueKey === '');

  const reportMatches = useEffectEvent(onMatchesShown);
  useEffect(() => {
    if (matches.length > 0) {
      reportMatches();
    }
  }, [matches.length]);

  function changeText(text: string) {
    setTypedText(text);
    onChange(text);
  }

  function chooseSuggestion(suggestion: Suggestion) {
    setTypedText('');
    onChange(suggestion.value);
    onChoose(suggestion);
  }

  return (
    <TextField {...fieldProps} autoComplete="off" onChange={changeText}>
      {matches.length > 0 && (
        <SuggestionList
          name={name}
          suggestions={matches}
          onChoose={chooseSuggestion}
        />
      )}
      {matches.length === 0 && hasShortcuts && shortcuts.length > 0 && (
        <SuggestionChips
          name={name}
          label={label}
          suggestions={shortcuts}
          selectedKey={
            selectedKey ??
            shortcuts.find(({ aliasKeys }) => aliasKeys.includes(valueKey))?.key
          }
          onChoose={chooseSuggestion}
        />
      )}
    </TextField>
  );
}
