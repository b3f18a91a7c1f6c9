import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { TouchableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { useFormatContext } from '../../../context/PreferencesContext';
import type { Tally } from '../../../domain/forms/tally';
import { summarizeRecord } from '../../../domain/records/formatRecord';
import type { FieldRecord } from '../../../domain/records/record';
import { formatGirth } from '../../../domain/records/tree';
import { useTallyProgress } from '../../../hooks/forms/useTallyProgress';
import { sizes, spacing } from '../../../theme/tokens';

interface TallyPanelProps {
  tally: Tally;
  onCorrect(recordId: string): void;
}

/** The last few trees of a tally, newest first. */
export function TallyPanel({ tally, onCorrect }: TallyPanelProps) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const { lastTrees } = useTallyProgress(tally);

  function renderTree(tree: FieldRecord<'tree'>) {
    return (
      <TouchableCard
        key={tree.id}
        accessibilityHint={t('common.edit')}
        onPress={() => onCorrect(tree.id)}
        style={styles.tree}
        testID="tally-tree"
      >
        <View>
          <AppText variant="smallStrong">
            {summarizeRecord(tree, formatContext).title}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {t('tally.measurements', {
              girth: formatGirth(tree.girthCm, formatContext),
              heightM: tree.heightM,
            })}
          </AppText>
        </View>
        <Icon name="create-outline" color="accent" size={sizes.iconSmall} />
      </TouchableCard>
    );
  }

  return (
    <View style={styles.panel}>
      <AppText variant="small" color="mutedText">
        {t('tally.lastTrees')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.trees}
      >
        {lastTrees.map(renderTree)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  scroller: { marginHorizontal: -spacing.md },
  trees: {
    minHeight: sizes.thumbnail,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  tree: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
  },
});
