import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import type { SuggestionListProps } from './SuggestionList';

/** Leaves the edge of the next chip in view on a 320 px screen. */
const MAX_CHIP_WIDTH = 232;

interface SuggestionChipsProps extends SuggestionListProps {
  label: string;
  selectedKey: string | undefined;
}

/** One scrolling line of values. Each chip has the test id `shortcut-<name>`. */
export function SuggestionChips({
  name,
  label,
  suggestions,
  selectedKey,
  onChoose,
}: SuggestionChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('form.suggestions', { label })}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {suggestions.map(suggestion => (
        <View key={suggestion.key} style={styles.chip}>
          <Chip
            label={suggestion.value}
            isSelected={suggestion.key === selectedKey}
            onPress={() => onChoose(suggestion)}
            testID={`shortcut-${name}`}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Runs to the edge of the section card, where a cut chip shows that the line scrolls.
  scroller: { marginHorizontal: -spacing.gap },
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingTop: spacing.xs,
  },
  chip: { flexDirection: 'row', maxWidth: MAX_CHIP_WIDTH },
});
