import { StyleSheet } from 'react-native';
import { AppText, MutedText } from '../../components/ui/AppText';
import { TouchableCard } from '../../components/ui/Card';
import { WrapRow } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  formatAmount,
  SUMMARY_MEASURES,
  type SummaryMeasure,
} from '../../domain/summary/summaryMeasures';
import { sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { ChartProps } from './ChartParts';

interface TotalCardsProps extends Omit<ChartProps, 'onOpenRecords'> {
  onChange(measure: SummaryMeasure): void;
}

/** One card for each measure. The selected one is what the charts show. */
export function TotalCards({ summary, measure, onChange }: TotalCardsProps) {
  const { t } = useFormatContext();
  const { scope, total, seriesLabels } = summary;
  const borderColor = usePalette()[scope.type];
  return (
    <WrapRow role="radiogroup" aria-label={t('summary.measure')}>
      {SUMMARY_MEASURES[scope.type].map(key => {
        const { previous, current } = total.getAmounts(key);
        const isSelected = key === measure;
        return (
          <TouchableCard
            key={key}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(key)}
            style={[styles.card, isSelected && { borderColor }]}
            testID={`summary-total-${key}`}
          >
            <Row gap="xs" style={styles.amountRow}>
              <AppText variant="count">{formatAmount(current)}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? scope.type : 'mutedText'}
                size={sizes.iconSmall}
              />
            </Row>
            <AppText variant="label" color="secondaryText">
              {t(`summary.measures.${key}`)}
            </AppText>
            <MutedText variant="caption">
              {`${seriesLabels.previous}: ${formatAmount(previous)}`}
            </MutedText>
          </TouchableCard>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: spacing.sm,
    borderTopWidth: sizes.accentEdge,
  },
  amountRow: { justifyContent: 'space-between' },
});
