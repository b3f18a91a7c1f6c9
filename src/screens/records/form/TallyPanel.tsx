import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { TouchableCard } from '../../../components/ui/Card';
import { WrapRow } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import type { Tally } from '../../../domain/forms/tally';
import { summarizeRecord } from '../../../domain/records/formatRecord';
import type { FieldRecord } from '../../../domain/records/record';
import { formatGirth } from '../../../domain/records/tree';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { loadTallyProgress } from '../../../repositories/tallyRepository';
import { sizes, spacing } from '../../../theme/tokens';

interface TallyPanelProps {
  tally: Tally;
  form: RecordFormState;
  onCorrect(recordId: string): void;
}

/** The running count, the number of the tree in hand, and the last few trees. */
export function TallyPanel({ tally, form, onCorrect }: TallyPanelProps) {
  const { control, formatContext } = form;
  const { t } = formatContext;
  const treeNumber = useWatch({ control, name: 'treeNumber' });
  const { data: progress } = useDatabaseQuery(
    'tallyProgress',
    loadTallyProgress,
    tally.recordIds,
  );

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
      <WrapRow style={styles.heading}>
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          color="accent"
          testID="tally-count"
        >
          {t('tally.count', {
            count: progress?.treeCount ?? tally.recordIds.length,
          })}
        </AppText>
        {treeNumber ? (
          <AppText variant="smallStrong" color="secondaryText">
            {t('tally.currentNumber', { treeNumber })}
          </AppText>
        ) : null}
      </WrapRow>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.trees}
      >
        {progress?.lastTrees.map(renderTree)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  heading: { alignItems: 'center', justifyContent: 'space-between', rowGap: 0 },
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
