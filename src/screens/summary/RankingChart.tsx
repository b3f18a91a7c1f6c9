import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, MutedText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import type { SeriesName } from '../../domain/summary/comparedPeriods';
import { describeRanking } from '../../domain/summary/describeSummary';
import type { Grouping } from '../../domain/summary/groupings';
import { findMaxAmount, type RankedRow } from '../../domain/summary/summary';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { sizes, spacing } from '../../theme/tokens';
import {
  AmountButton,
  AmountText,
  Bar,
  estimateAmountWidth,
  type ChartProps,
} from './ChartParts';

const PAGE_LENGTH = 15;
const BAR_HEIGHT = 16;

/** A row's name and solid bar open the period's records; the hollow bar below opens those of the year before. */
export function RankingChart({
  summary,
  measure,
  grouping,
  onOpenRecords,
}: ChartProps & { grouping: Grouping }) {
  const context = useFormatContext();
  const { t } = context;
  const { fontScale } = useWindowDimensions();
  const [size, updateSize] = useLayoutSize();
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const rows = summary.rankRows(grouping, measure);
  const visibleRows = rows.slice(0, visibleCount);
  const note = describeRanking(summary, grouping, measure, context);
  const maxBarWidth = size
    ? size.width -
      estimateAmountWidth(visibleRows, measure, fontScale) -
      spacing.sm
    : 0;
  const scale = maxBarWidth / findMaxAmount(rows, measure);

  function renderSeries(row: RankedRow, series: SeriesName) {
    const amount = row.getAmounts(measure)[series];
    const years = summary.seriesLabels[series];
    return (
      <AmountButton
        label={[years, row.label, row.detail].filter(Boolean).join(', ')}
        amount={amount}
        onPress={() => onOpenRecords(`${row.label}, ${years}`, row, series)}
        style={[styles.target, styles[series]]}
        testID={`summary-row-${series}`}
      >
        {series === 'current' && (
          <>
            <AppText>{row.label}</AppText>
            <MutedText variant="caption">{row.detail}</MutedText>
          </>
        )}
        <Row gap="sm">
          <Bar
            type={summary.scope.type}
            series={series}
            width={amount * scale}
            height={BAR_HEIGHT}
          />
          <AmountText series={series} amount={amount} />
        </Row>
      </AmountButton>
    );
  }

  return (
    <>
      <MutedText variant="caption">{note}</MutedText>
      <View onLayout={updateSize}>
        {visibleRows.map(row => (
          <View key={row.key} testID="summary-row">
            {renderSeries(row, 'current')}
            {renderSeries(row, 'previous')}
          </View>
        ))}
      </View>
      {rows.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('summary.showMore', {
            rowCount: rows.length - visibleCount,
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_LENGTH)}
          testID="summary-more"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  current: { justifyContent: 'flex-end' },
  // The rest of this touch target is the space between two rows.
  previous: { justifyContent: 'flex-start' },
});
