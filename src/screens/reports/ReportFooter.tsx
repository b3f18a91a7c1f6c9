import {
  ReadyStatus,
  ReportActions,
} from '../../components/reports/ReportActions';
import { ReportStatus } from '../../components/reports/ReportStatus';
import { TaskProgress } from '../../components/tasks/TaskProgress';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { useFormatContext } from '../../context/PreferencesContext';
import { sumBy } from '../../domain/numbers';
import { formatTypeCounts } from '../../domain/reports/reportFields';
import type { ReportRequest } from '../../domain/reports/reportRequest';
import type { ReportTask } from '../../hooks/reports/useReportTask';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { countReportEntries } from '../../services/reports/planRegisters';

interface ReportFooterProps {
  task: ReportTask;
  request: ReportRequest;
}

function EntryCount({ request }: { request: ReportRequest }) {
  const { t } = useFormatContext();
  const {
    data: entryCounts = [],
    isPending,
    error,
  } = useDatabaseQuery('reportEntryCounts', countReportEntries, request);
  if (error) {
    return <ErrorBanner error={error} />;
  }
  if (entryCounts.length === 0) {
    return (
      <ReportStatus
        icon={isPending ? 'documents-outline' : 'warning-outline'}
        color={isPending ? 'mutedText' : 'warning'}
        title={t(isPending ? 'common.loading' : 'errors.reportEmpty')}
        testID="report-count"
      />
    );
  }
  return (
    <ReportStatus
      icon="documents-outline"
      color="accent"
      title={t('reports.matchCount', {
        count: sumBy(entryCounts, entry => entry.count),
      })}
      detail={
        request.selection.type === 'pack'
          ? formatTypeCounts(entryCounts, t)
          : ''
      }
      testID="report-count"
    />
  );
}

export function ReportFooter({ task, request }: ReportFooterProps) {
  const { t } = useFormatContext();
  if (task.result) {
    return (
      <>
        <ReadyStatus report={task.result} />
        <ReportActions
          files={task.result.files}
          canView={request.format === 'pdf'}
          onFailure={task.discard}
        />
      </>
    );
  }
  return (
    <>
      {!task.isRunning && !task.error && <EntryCount request={request} />}
      {task.error && <ErrorBanner error={task.error} />}
      {task.isRunning && (
        <TaskProgress
          label={t('reports.generating')}
          fraction={task.progress ?? 0}
          onCancel={task.discard}
          cancelTestID="report-cancel"
        />
      )}
      <FooterButton
        label={t('reports.generate')}
        icon="document-text-outline"
        isBusy={task.isRunning}
        onPress={() => task.start(request)}
        testID="report-generate"
      />
    </>
  );
}
