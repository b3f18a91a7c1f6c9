import { useWindowDimensions, View } from 'react-native';
import { SecondaryText } from '../../components/ui/AppText';
import { Column } from '../../components/ui/Layout';
import { useFormatContext } from '../../context/PreferencesContext';
import { splitIntoChunks } from '../../domain/collections';
import {
  formatPartialDays,
  SERIES_NAMES,
} from '../../domain/summary/comparedPeriods';
import { findMaxAmount, type MonthRow } from '../../domain/summary/summary';
import { formatDate } from '../../domain/time/formatDate';
import { sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import {
  AmountButton,
  AmountText,
  Bar,
  estimateAmountWidth,
  type ChartProps,
} from './ChartParts';

const BAR_WIDTH = 32;
const MAX_BAR_HEIGHT = 60;
/** Each divides a year evenly. */
const MONTHS_PER_LINE = [12, 6, 3, 2];

/** Wraps its months into lines of one scale, so that every bar has its number and a full touch target. */
export function MonthChart({ summary, measure, onOpenRecords }: ChartProps) {
  const styles = useStyles();
  const { language } = useFormatContext();
  const { width, fontScale } = useWindowDimensions();
  const { months, scope } = summary;
  const maxAmount = findMaxAmount(months, measure);
  const monthWidth =
    SERIES_NAMES.length * estimateAmountWidth(months, measure, fontScale);
  const lineLength =
    MONTHS_PER_LINE.find(
      count => count * monthWidth <= width - 2 * spacing.md,
    ) ?? 1;
  const columnStyle = { width: `${100 / lineLength}%` } as const;

  function renderBars(month: MonthRow) {
    const { periods, getAmounts } = month;
    return SERIES_NAMES.map(series => {
      const amount = getAmounts(measure)[series];
      const { startDate } = periods[series];
      const label =
        `${formatPartialDays(periods[series], language)} ${formatDate(startDate, language, 'MMM yyyy')}`.trim();
      return (
        <AmountButton
          key={series}
          label={label}
          amount={amount}
          onPress={() => onOpenRecords(label, month, series)}
          style={[styles.target, styles[series]]}
          testID={`summary-bar-${startDate}`}
        >
          <View style={styles.amount}>
            <AmountText series={series} amount={amount} />
          </View>
          <Bar
            type={scope.type}
            series={series}
            width={BAR_WIDTH}
            height={(amount / maxAmount) * MAX_BAR_HEIGHT}
          />
        </AmountButton>
      );
    });
  }

  return (
    <Column gap="sm" testID="summary-months">
      {splitIntoChunks(months, lineLength).map((lineMonths, lineIndex) => (
        <View key={lineIndex}>
          <View style={[styles.line, styles.plot]}>
            {lineMonths.map(month => (
              <View key={month.label} style={[styles.bars, columnStyle]}>
                {renderBars(month)}
              </View>
            ))}
          </View>
          <View style={styles.line} aria-hidden>
            {lineMonths.map(({ label, detail }) => (
              <SecondaryText
                key={label}
                variant="caption"
                style={[styles.monthName, columnStyle]}
              >
                {`${detail} ${label}`.trim()}
              </SecondaryText>
            ))}
          </View>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  line: { flexDirection: 'row' },
  plot: { borderBottomWidth: sizes.border, borderColor: colors.inputBorder },
  bars: { flexDirection: 'row' },
  target: {
    // With `flex: 1`, Yoga adds a button's minWidth to its share, and an amount of 0 is no button.
    width: '50%',
    justifyContent: 'flex-end',
    paddingHorizontal: sizes.border,
  },
  previous: { alignItems: 'flex-end' },
  current: { alignItems: 'flex-start' },
  amount: {
    minWidth: BAR_WIDTH,
    alignItems: 'center',
    paddingHorizontal: spacing.xs - sizes.border,
  },
  monthName: { textAlign: 'center', paddingTop: spacing.xs },
}));
