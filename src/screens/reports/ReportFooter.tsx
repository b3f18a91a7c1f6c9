import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import type { GenerationState } from '../../hooks/reports/useReportGeneration';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countMatchingRecords } from '../../repositories/recordListRepository';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { FooterStatus } from './FooterStatus';
import { ReadyFooter } from './ReadyFooter';

interface MatchCountProps {
  selection: RecordSelection;
  missingDateCount: number;
}

interface ReportFooterProps extends MatchCountProps {
  state: GenerationState;
  onGenerate(): void;
  onReset(): void;
}

function MatchCount({ selection, missingDateCount }: MatchCountProps) {
  const { t } = useTranslation();
  const { data: count, error } = useDatabaseQuery(
    'matchingRecordCount',
    countMatchingRecords,
    selection,
  );
  if (error) {
    return <ErrorBanner error={error} />;
  }
  const countText =
    count === undefined
      ? t('common.loading')
      : t('reports.matchCount', { count });
  return (
    <FooterStatus
      icon={count === 0 ? 'warning-outline' : RECORD_ICONS[selection.type]}
      color={count === 0 ? 'warning' : selection.type}
      title={count === 0 ? t('errors.reportEmpty') : countText}
      warning={
        count && missingDateCount > 0
          ? t('reports.missingDates', { count: missingDateCount })
          : undefined
      }
      testID="report-count"
    />
  );
}

export function ReportFooter({
  state,
  onGenerate,
  onReset,
  ...countProps
}: ReportFooterProps) {
  const { t } = useTranslation();
  if (state.status === 'ready') {
    return <ReadyFooter report={state.report} onFailure={onReset} />;
  }
  if (state.status === 'running') {
    return (
      <>
        <ProgressBar
          label={t('reports.generating')}
          fraction={state.fraction}
        />
        <FooterButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={onReset}
          testID="report-cancel"
        />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' ? (
        <ErrorBanner error={state.error} />
      ) : (
        <MatchCount {...countProps} />
      )}
      <FooterButton
        label={t('reports.generate')}
        icon="document-text-outline"
        onPress={onGenerate}
        testID="report-generate"
      />
    </>
  );
}
