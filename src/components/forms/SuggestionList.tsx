import { StyleSheet, View } from 'react-native';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export interface SuggestionListProps {
  name: string;
  suggestions: readonly Suggestion[];
  onChoose(suggestion: Suggestion): void;
}

/** The matches of typed text. Each row has the test id `suggestion-<name>`. */
export function SuggestionList({
  name,
  suggestions,
  onChoose,
}: SuggestionListProps) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {suggestions.map((suggestion, index) => (
        <Touchable
          key={suggestion.key}
          onPress={() => onChoose(suggestion)}
          style={[styles.row, index > 0 && styles.dividedRow]}
          testID={`suggestion-${name}`}
        >
          <AppText variant="bodyStrong" color="accent" numberOfLines={2}>
            {suggestion.value}
          </AppText>
          {suggestion.detail ? (
            <AppText variant="caption" color="mutedText">
              {suggestion.detail}
            </AppText>
          ) : null}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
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
  }),
);
