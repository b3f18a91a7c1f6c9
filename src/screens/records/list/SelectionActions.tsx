import { useState } from 'react';
import { ReportSheet } from '../../../components/reports/ReportSheet';
import { TaskProgress } from '../../../components/tasks/TaskProgress';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import { BULK_FIELD_NAMES } from '../../../domain/records/bulkChange';
import type { TaskControls } from '../../../domain/tasks/task';
import type { ListSelection } from '../../../hooks/records/useRecordSelection';
import { useUndoOffer } from '../../../hooks/storage/useUndoableAction';
import { useTaskRunner } from '../../../hooks/tasks/useTaskRunner';
import { useDeleteQuestion } from '../../../hooks/ui/useDestructiveQuestions';
import { deleteRecords } from '../../../usecases/records/changeRecords';
import { ChangeSheet } from './ChangeSheet';

/** The footer of a list in selection mode. */
export function SelectionActions({ selection }: { selection: ListSelection }) {
  const { t } = useFormatContext();
  const services = useServices();
  const confirmAndDelete = useDeleteQuestion();
  const offerUndo = useUndoOffer();
  const { recordType, selectedIds, selectIds, endSelection } = selection;
  const count = selectedIds.length;
  // A sheet keeps its ids while the list below it reloads, such as at midnight.
  const [changeIds, setChangeIds] = useState<string[] | null>(null);
  const [reportIds, setReportIds] = useState<string[] | null>(null);
  const deletion = useTaskRunner(
    'deleteRecords',
    async (controls: TaskControls, recordIds: string[]) =>
      offerUndo(
        await deleteRecords(services, recordIds, controls),
        t('lists.deleted', { count: recordIds.length }),
      ),
  );
  const error = deletion.error ?? selection.error;

  const confirmAndDeleteRecords = () =>
    confirmAndDelete({
      title: t('lists.deleteTitle', { count }),
      message: t(count === 1 ? 'records.deleteMessage' : 'lists.deleteMessage'),
      onDelete: () => deletion.start(selectedIds, endSelection),
    });

  function finishChange(conflictIds: readonly string[]) {
    setChangeIds(null);
    if (conflictIds.length > 0) {
      selectIds(conflictIds);
    } else {
      endSelection();
    }
  }

  if (deletion.isRunning) {
    return (
      <TaskProgress
        label={t('lists.deleting')}
        fraction={deletion.progress ?? 0}
        isCancelling={deletion.isCancelling}
        onCancel={deletion.cancel}
        cancelTestID="selection-cancel"
      />
    );
  }
  return (
    <>
      {error && <ErrorBanner error={error} />}
      <FooterButton
        label={t('common.delete')}
        variant="secondary"
        isDisabled={count === 0}
        onPress={confirmAndDeleteRecords}
        testID="selection-delete"
      />
      <FooterButton
        label={t('lists.report')}
        variant="secondary"
        isDisabled={count === 0}
        onPress={() => setReportIds(selectedIds)}
        testID="selection-report"
      />
      {BULK_FIELD_NAMES[recordType].length > 0 && (
        <FooterButton
          label={t('lists.change')}
          isDisabled={count === 0}
          onPress={() => setChangeIds(selectedIds)}
          testID="selection-change"
        />
      )}
      {changeIds && (
        <ChangeSheet
          recordType={recordType}
          recordIds={changeIds}
          onChanged={finishChange}
          onClose={() => setChangeIds(null)}
        />
      )}
      {reportIds && (
        <ReportSheet
          selection={{ type: recordType, recordIds: reportIds }}
          onClose={() => setReportIds(null)}
        />
      )}
    </>
  );
}
