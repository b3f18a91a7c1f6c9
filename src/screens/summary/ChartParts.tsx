import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, Heading, SecondaryText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Layout';
import { Touchable } from '../../components/ui/Touchable';
import type { RecordType } from '../../domain/records/record';
import {
  SERIES_NAMES,
  type SeriesName,
} from '../../domain/summary/comparedPeriods';
import type { Comparison, Summary } from '../../domain/summary/summary';
import {
  formatAmount,
  type SummaryMeasure,
} from '../../domain/summary/summaryMeasures';
import { sizes, spacing } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** Keeps a small amount visible beside a large one. */
const MIN_BAR_LENGTH = 3;
const BAR_RADIUS = 2;
/** The widest digit of AmountText at a font scale of 1. */
const DIGIT_WIDTH = 8.5;

export interface ChartProps {
  summary: Summary;
  measure: SummaryMeasure;
  onOpenRecords(label: string, row: Comparison, series: SeriesName): void;
}

/** Returns a width that fits the longest of the amounts of rows. */
export function estimateAmountWidth(
  rows: readonly Comparison[],
  measure: SummaryMeasure,
  fontScale: number,
): number {
  const maxLength = rows
    .flatMap(row => Object.values(row.getAmounts(measure)))
    .reduce(
      (length, amount) => Math.max(length, formatAmount(amount).length),
      0,
    );
  return Math.max(
    sizes.touchTarget,
    maxLength * DIGIT_WIDTH * fontScale + spacing.sm,
  );
}

interface BarProps {
  type: RecordType;
  series: SeriesName;
  width: number;
  height: number;
}

/** The year before is hollow, so that colour is not the only signal. */
export function Bar({ type, series, ...size }: BarProps) {
  const colors = usePalette();
  if (size.width === 0 || size.height === 0) {
    return null;
  }
  const width = Math.max(size.width, MIN_BAR_LENGTH);
  const height = Math.max(size.height, MIN_BAR_LENGTH);
  const isCurrent = series === 'current';
  return (
    <Svg width={width} height={height} pointerEvents="none" aria-hidden>
      <Rect
        x={sizes.border / 2}
        y={sizes.border / 2}
        width={width - sizes.border}
        height={height - sizes.border}
        rx={BAR_RADIUS}
        fill={isCurrent ? colors[type] : colors.secondSurface}
        stroke={isCurrent ? colors[type] : colors.inputBorder}
        strokeWidth={sizes.border}
      />
    </Svg>
  );
}

export function AmountText({
  series,
  amount,
}: {
  series: SeriesName;
  amount: number;
}) {
  const isCurrent = series === 'current';
  return (
    <AppText
      variant={isCurrent ? 'smallStrong' : 'small'}
      color={isCurrent ? 'text' : 'mutedText'}
    >
      {formatAmount(amount)}
    </AppText>
  );
}

interface AmountButtonProps extends Pick<ViewProps, 'style' | 'testID'> {
  label: string;
  amount: number;
  onPress(): void;
}

/** An amount of 0 has no records to open, and so is no button. */
export function AmountButton({
  label,
  amount,
  onPress,
  ...viewProps
}: PropsWithChildren<AmountButtonProps>) {
  const description = `${label}: ${formatAmount(amount)}`;
  return amount > 0 ? (
    <Touchable {...viewProps} aria-label={description} onPress={onPress} />
  ) : (
    <View {...viewProps} accessible role="group" aria-label={description} />
  );
}

export function ChartHeading({
  summary,
  title,
}: {
  summary: Summary;
  title: string;
}) {
  return (
    <Row style={styles.heading}>
      <Heading style={styles.title}>{title}</Heading>
      <View style={styles.legend}>
        {SERIES_NAMES.map(series => (
          <Row key={series} gap="xs">
            <Bar
              type={summary.scope.type}
              series={series}
              width={spacing.gap}
              height={spacing.gap}
            />
            <SecondaryText variant="caption">
              {summary.seriesLabels[series]}
            </SecondaryText>
          </Row>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  legend: { flexDirection: 'row', gap: spacing.gap },
});
