import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../components/ui/Banner';
import { Button, FooterButton } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import type { GenerationState } from '../../hooks/reports/useReportGeneration';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countMatchingRecords } from '../../repositories/recordListRepository';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { spacing } from '../../theme/tokens';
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
  // A leave date that is still being written would cancel the report when it is saved.
  const isWriting = useIsMutating() > 0;
  if (state.status === 'ready') {
    return <ReadyFooter report={state.report} onFailure={onReset} />;
  }
  // Cancel does not take the place of Generate, where a double tap would reach it.
  return (
    <>
      {state.status === 'idle' && <MatchCount {...countProps} />}
      {state.status === 'failed' && <ErrorBanner error={state.error} />}
      {state.status === 'running' && (
        <View style={styles.progressRow}>
          <View style={styles.progress}>
            <ProgressBar
              label={t('reports.generating')}
              fraction={state.fraction}
            />
          </View>
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={onReset}
            testID="report-cancel"
          />
        </View>
      )}
      <FooterButton
        label={t('reports.generate')}
        icon="document-text-outline"
        isBusy={state.status === 'running'}
        isDisabled={isWriting}
        onPress={onGenerate}
        testID="report-generate"
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  progress: { flex: 1 },
});
