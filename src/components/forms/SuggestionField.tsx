import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useFormatContext } from '../../context/PreferencesContext';
import { toComparisonKey } from '../../domain/parsing/normalizeText';
import { searchSuggestions } from '../../domain/suggestions/searchSuggestions';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, MutedText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ChipLine } from './ChipsField';
import { TextField, type TextFieldProps } from './TextField';

interface SuggestionRowProps {
  name: string;
  suggestion: Suggestion;
  hasDivider: boolean;
  onChoose(suggestion: Suggestion): void;
}

const SuggestionRow = memo(function SuggestionRowContent({
  name,
  suggestion,
  hasDivider,
  onChoose,
}: SuggestionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onChoose(suggestion)}
      style={[styles.row, hasDivider && styles.dividedRow]}
      testID={`suggestion-${name}`}
    >
      <AppText variant="bodyStrong" color="accent" numberOfLines={2}>
        {suggestion.value}
      </AppText>
      <MutedText variant="caption">{suggestion.detail}</MutedText>
    </Touchable>
  );
});

export interface SuggestionInputProps extends TextFieldProps {
  /** True while this is the form's last focused input. */
  isActive: boolean;
  /** Called after onChange when the user taps a suggestion. */
  onChoose(suggestion: Suggestion): void;
  /** Called when the list of matches grows, so that the form can keep it in view. */
  onMatchesShown?(): void;
}

interface SuggestionFieldProps extends SuggestionInputProps {
  /** Offered as chips while the field is active, beside the input, or required and empty. */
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
  children,
  ...fieldProps
}: SuggestionFieldProps) {
  const { t } = useFormatContext();
  const styles = useStyles();
  const { name, label, value, isRequired, hasInlineChildren } = fieldProps;
  const [typedText, setTypedText] = useState('');
  const valueKey = toComparisonKey(value);
  const isSearching = isActive && valueKey !== '' && typedText === value;
  const matches = isSearching ? searchSuggestions(value, candidates) : [];
  const hasShortcuts =
    hasPermanentShortcuts ||
    hasInlineChildren ||
    (isActive && !isSearching) ||
    (isRequired && valueKey === '');

  const reportMatches = useEffectEvent(() => onMatchesShown?.());
  const shownCountRef = useRef(0);
  useEffect(() => {
    if (matches.length > shownCountRef.current) {
      reportMatches();
    }
    shownCountRef.current = matches.length;
  }, [matches.length]);

  function changeText(text: string) {
    setTypedText(text);
    onChange(text);
  }

  const chooseSuggestion = useLatestCallback((suggestion: Suggestion) => {
    setTypedText('');
    onChange(suggestion.value);
    onChoose(suggestion);
  });

  return (
    <TextField {...fieldProps} autoComplete="off" onChange={changeText}>
      {matches.length > 0 && (
        <View style={styles.list}>
          {matches.map((suggestion, index) => (
            <SuggestionRow
              // A keystroke changes the texts of a row, and does not mount it again.
              key={index}
              name={name}
              suggestion={suggestion}
              hasDivider={index > 0}
              onChoose={chooseSuggestion}
            />
          ))}
        </View>
      )}
      {matches.length === 0 && hasShortcuts && shortcuts.length > 0 && (
        <ChipLine
          label={t('form.suggestions', { label })}
          isBesideInput={hasInlineChildren}
          chips={shortcuts.map(shortcut => ({
            key: shortcut.key,
            label: shortcut.value,
            isSelected: selectedKey
              ? shortcut.key === selectedKey
              : shortcut.aliasKeys.includes(valueKey),
            onPress: () => chooseSuggestion(shortcut),
            testID: `shortcut-${name}`,
          }))}
        />
      )}
      {children}
    </TextField>
  );
}

const useStyles = createStyleHook(colors => ({
  list: {
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.background,
  },
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
  },
  dividedRow: {
    borderTopWidth: sizes.border,
    borderColor: colors.cardBorder,
  },
}));
