import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ReportSheet } from '../../components/reports/ReportSheet';
import { ErrorBanner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { QueryState } from '../../components/ui/QueryState';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { listChartNames, type ChartName } from '../../domain/summary/groupings';
import { findMaxAmount } from '../../domain/summary/summary';
import {
  SUMMARY_MEASURES,
  type SummaryMeasure,
} from '../../domain/summary/summaryMeasures';
import { resolvePeriod } from '../../domain/time/dateRange';
import { useToday } from '../../hooks/ui/useToday';
import type { RouteProps } from '../../navigation/routes';
import { loadSummary } from '../../services/summary/loadSummary';
import { StaffLinks } from '../staff/StaffLinks';
import { SummaryBody } from './SummaryBody';
import { SummaryFilters, type SummaryInputs } from './SummaryFilters';

/** A choice outlives a change of type where the new type has it too. */
function resolveChoice<Value>(
  options: readonly [Value, ...Value[]],
  choice: Value | undefined,
): Value {
  return options.find(option => option === choice) ?? options[0];
}

export function SummaryScreen({ route }: RouteProps<'Summary'>) {
  const context = useFormatContext();
  const { t } = context;
  const { database } = useServices();
  const today = useToday();
  const [inputs, setInputs] = useState<SummaryInputs>({
    type: route.params.type ?? 'livestockKill',
    source: route.params.source,
    period: 'financialYear',
  });
  const [chosenMeasure, setMeasure] = useState<SummaryMeasure>();
  const [chosenChartName, setChartName] = useState<ChartName>();
  const [isPrinting, setIsPrinting] = useState(false);
  const { type, source, period } = inputs;
  const scope = { type, source, dateRange: resolvePeriod(period, today) };
  const measure = resolveChoice<SummaryMeasure>(
    SUMMARY_MEASURES[type],
    chosenMeasure,
  );
  const query = useQuery({
    queryKey: ['summary', scope, today, context.language],
    queryFn: ({ signal }) =>
      loadSummary(database, scope, { today, context, signal }),
  });
  const canPrint = query.data && findMaxAmount([query.data.total], measure) > 0;
  const isPeriodTooLong =
    query.error && toAppError(query.error).code === 'summaryPeriodTooLong';

  return (
    <Screen
      title={t('summary.title')}
      headerAction={
        canPrint && (
          <IconButton
            icon="print-outline"
            accessibilityLabel={t('records.exportPdf')}
            onPress={() => setIsPrinting(true)}
            testID="summary-print"
          />
        )
      }
      testID="summary"
    >
      <ScrollBody>
        <SummaryFilters
          inputs={inputs}
          dateRange={scope.dateRange}
          onChange={changes =>
            setInputs(current => ({ ...current, ...changes }))
          }
        />
        {isPeriodTooLong ? (
          <ErrorBanner error={query.error} />
        ) : (
          <QueryState query={query}>
            {summary => (
              <SummaryBody
                summary={summary}
                measure={measure}
                chartName={resolveChoice(
                  listChartNames(scope),
                  chosenChartName,
                )}
                onMeasureChange={setMeasure}
                onChartChange={setChartName}
              />
            )}
          </QueryState>
        )}
        {source === 'staff' && (
          <StaffLinks dateRange={scope.dateRange} canSend={false} />
        )}
      </ScrollBody>
      {isPrinting && (
        <ReportSheet
          selection={{ ...scope, measure }}
          onClose={() => setIsPrinting(false)}
        />
      )}
    </Screen>
  );
}
