import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { TouchableCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Fill, Row } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import { summarizeRecord } from '../../domain/records/formatRecord';
import type { FieldRecord } from '../../domain/records/record';
import { formatGirth } from '../../domain/trees/girthCodec';
import type { Tally } from '../../domain/trees/tally';
import { sizes, spacing } from '../../theme/tokens';
import { HeadingButton } from './HeadingButton';

interface TallyPanelProps {
  /** Undefined while loading; the panel keeps its height. */
  tally?: Tally;
  lastTrees?: readonly FieldRecord<'tree'>[];
  onCorrect(recordId: string): void;
  onOpenTally(): void;
}

/** The heading of a tally and its last few trees, newest first. */
export function TallyPanel({
  tally,
  lastTrees = [],
  onCorrect,
  onOpenTally,
}: TallyPanelProps) {
  const formatContext = useFormatContext();
  const { t } = formatContext;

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
          <SecondaryText>
            {t('tally.measurements', {
              girth: formatGirth(tree.girthCm, formatContext),
              heightM: tree.heightM,
            })}
          </SecondaryText>
        </View>
        <Icon name="create-outline" color="accent" size={sizes.iconSmall} />
      </TouchableCard>
    );
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Fill>
          {tally && (
            <HeadingButton
              tally={tally}
              treeLocation={lastTrees[0]?.location}
              isCompact
            />
          )}
        </Fill>
        <Button
          variant="secondary"
          label={t('tally.totals')}
          onPress={onOpenTally}
          testID="tally-open"
        />
      </Row>
      {tally?.treeCount !== 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.trees}
        >
          {lastTrees.map(renderTree)}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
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
