import { useNavigation } from '@react-navigation/native';
import { ChipLine } from '../../components/forms/ChipsField';
import { MutedText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeTotals } from '../../domain/summary/describeSummary';
import { listChartNames, type ChartName } from '../../domain/summary/groupings';
import { findMaxAmount } from '../../domain/summary/summary';
import type { SummaryMeasure } from '../../domain/summary/summaryMeasures';
import { ChartHeading, type ChartProps } from './ChartParts';
import { MonthChart } from './MonthChart';
import { RankingChart } from './RankingChart';
import { SpellingOffer } from './SpellingOffer';
import { TotalCards } from './TotalCards';

interface SummaryBodyProps extends Omit<ChartProps, 'onOpenRecords'> {
  chartName: ChartName;
  onMeasureChange(measure: SummaryMeasure): void;
  onChartChange(chartName: ChartName): void;
}

export function SummaryBody({
  summary,
  measure,
  chartName,
  onMeasureChange,
  onChartChange,
}: SummaryBodyProps) {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const { scope, total, damagedRecords } = summary;
  const { type } = scope;

  const openRecords: ChartProps['onOpenRecords'] = (label, row, series) => {
    const dateRange = row.periods[series];
    const recordIds = row.listRecordIds(series, measure);
    if (scope.source === 'staff') {
      navigation.navigate('StaffRecords', {
        filter: { type, dateRange, recordIds },
        title: label,
      });
    } else {
      navigation.navigate('RecordList', {
        recordType: type,
        dateRange,
        subset: { label, recordIds },
      });
    }
  };

  const chartProps = { summary, measure, onOpenRecords: openRecords };
  return (
    <>
      <TotalCards
        summary={summary}
        measure={measure}
        onChange={onMeasureChange}
      />
      <MutedText variant="caption" testID="summary-dates">
        {describeTotals(summary, context)}
      </MutedText>
      {damagedRecords.size > 0 && (
        <Banner
          tone="warning"
          message={t('damage.leftOut', { count: damagedRecords.size })}
        />
      )}
      {findMaxAmount([total], measure) === 0 ? (
        <EmptyState icon="bar-chart-outline" message={t('summary.empty')} />
      ) : (
        <>
          <ChipLine
            key={type}
            label={t('summary.grouping')}
            chips={listChartNames(scope).map(key => ({
              key,
              label: t(`summary.groupings.${key}`),
              color: type,
              isSelected: key === chartName,
              onPress: () => onChartChange(key),
              testID: `summary-chart-${key}`,
            }))}
          />
          <ChartHeading
            summary={summary}
            title={t(`summary.measures.${measure}`)}
          />
          {chartName === 'month' ? (
            <MonthChart {...chartProps} />
          ) : (
            <RankingChart
              key={chartName}
              {...chartProps}
              grouping={chartName}
            />
          )}
          {chartName === 'village' && <SpellingOffer summary={summary} />}
        </>
      )}
    </>
  );
}
