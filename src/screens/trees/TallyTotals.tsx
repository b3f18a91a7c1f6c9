import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { ValueRow } from '../../components/ui/ValueRow';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatSpeciesName } from '../../domain/species/speciesCatalog';
import { formatVolume } from '../../domain/trees/volume';
import {
  describeVolumeMethods,
  type VolumeSum,
  type VolumeTotals,
} from '../../domain/trees/volumeTotals';
import { useUndoableAction } from '../../hooks/storage/useUndoableAction';
import { useNotices } from '../../hooks/ui/useNotices';
import { spacing } from '../../theme/tokens';
import { applyCurrentMethods } from '../../usecases/trees/changeVolumeMethods';

interface TallyTotalsProps {
  tallyId: string;
  totals: VolumeTotals;
  /** What the current methods give, when the tally keeps others. */
  currentTotals: VolumeTotals | null;
}

/** The count and volume of a tally, in all and by species, with the method behind the volume. */
export function TallyTotals({
  tallyId,
  totals,
  currentTotals,
}: TallyTotalsProps) {
  const context = useFormatContext();
  const { t, language } = context;
  const navigation = useNavigation();
  const { showError } = useNotices();
  const applyAction = useUndoableAction(applyCurrentMethods, () =>
    t('volume.applied'),
  );
  const formatSum = ({ treeCount, volumeM3 }: VolumeSum) => [
    t('tally.treeCount', { count: treeCount }),
    t('volume.amount', { volume: formatVolume(volumeM3) }),
  ];
  return (
    <Card testID="tally-totals">
      <View style={styles.total}>
        {formatSum(totals.total).map(text => (
          <AppText key={text} variant="title">
            {text}
          </AppText>
        ))}
      </View>
      {totals.bySpecies.map(sum => (
        <ValueRow
          key={sum.species}
          label={formatSpeciesName(sum.species, 'tree', language)}
          text={formatSum(sum).join(' · ')}
          testID="tally-species-total"
        />
      ))}
      <Column gap="xs" testID="tally-method">
        {describeVolumeMethods(totals, context).map((sentence, index) => (
          <AppText
            key={sentence}
            variant="small"
            color={
              index === 0 && totals.estimated.treeCount > 0
                ? 'warning'
                : 'mutedText'
            }
          >
            {sentence}
          </AppText>
        ))}
      </Column>
      {currentTotals && (
        <Banner
          tone="info"
          message={t('volume.methodsChanged', {
            volume: formatVolume(currentTotals.total.volumeM3),
          })}
          testID="tally-methods-changed"
        >
          <Button
            variant="secondary"
            label={t('volume.apply')}
            onPress={() => applyAction.mutate(tallyId, { onError: showError })}
            testID="tally-apply-methods"
          />
        </Banner>
      )}
      <Button
        variant="secondary"
        icon="calculator-outline"
        label={t('volume.title')}
        onPress={() => navigation.navigate('VolumeMethods')}
        testID="open-volume-methods"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
