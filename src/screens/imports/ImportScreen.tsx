import { TaskProgress } from '../../components/tasks/TaskProgress';
import { ErrorBanner } from '../../components/ui/Banner';
import { FooterButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScrollBody } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useRegisterImport } from '../../hooks/imports/useRegisterImport';
import { useUndoOffer } from '../../hooks/storage/useUndoableAction';
import type { RouteProps } from '../../navigation/routes';
import type { ImportPreview } from '../../usecases/imports/previewImport';
import { MappingSummary } from './MappingSummary';
import { PreviewList } from './PreviewList';

export function ImportScreen({ route, navigation }: RouteProps<'Import'>) {
  const { t } = useFormatContext();
  const offerUndo = useUndoOffer();
  const { openTask, previewTask, importTask, openFile, startPreview } =
    useRegisterImport(route.params);
  const { input: request, result: preview } = previewTask;
  const count = preview ? preview.newRows.length + preview.staffRows.length : 0;
  const error = openTask.error ?? previewTask.error ?? importTask.error;
  const errorBanner = error && <ErrorBanner error={error} />;

  function addRows(rows: ImportPreview) {
    const staffRowCount = rows.staffRows.length;
    importTask.start(rows, undoId => {
      const staffText =
        staffRowCount > 0 ? t('imports.addedToStaff', { staffRowCount }) : '';
      offerUndo(undoId, `${t('imports.added', { count })} ${staffText}`.trim());
      if (rows.newRows.length > 0) {
        navigation.popTo('RecordList', { recordType: rows.type });
      } else {
        navigation.goBack();
      }
    });
  }

  function renderFooter() {
    const running = [
      { task: openTask, label: t('imports.reading') },
      { task: previewTask, label: t('imports.checking') },
      { task: importTask, label: t('imports.adding') },
    ].find(({ task }) => task.isRunning);
    if (running) {
      const { task, label } = running;
      return (
        <TaskProgress
          label={label}
          fraction={task.progress ?? 0}
          isCancelling={task.isCancelling}
          onCancel={task.cancel}
          cancelTestID="import-cancel"
        />
      );
    }
    if (preview) {
      return (
        <FooterButton
          label={
            count > 0 ? t('imports.add', { count }) : t('imports.nothingToAdd')
          }
          isDisabled={count === 0}
          onPress={() => addRows(preview)}
          testID="import-confirm"
        />
      );
    }
    return request ? (
      <FooterButton
        label={t('common.retry')}
        onPress={() => previewTask.start(request)}
        testID="import-retry"
      />
    ) : (
      <FooterButton
        label={t('imports.chooseFile')}
        icon="folder-open-outline"
        onPress={openFile}
        testID="import-choose-file"
      />
    );
  }

  return (
    <Screen
      title={t('imports.title')}
      headerAction={
        request &&
        !importTask.isRunning && (
          <IconButton
            icon="folder-open-outline"
            accessibilityLabel={t('imports.otherFile')}
            onPress={() => openFile()}
            testID="import-choose-file"
          />
        )
      }
      footer={renderFooter()}
      testID="import"
    >
      {request ? (
        <PreviewList key={request.file.sha256} preview={preview}>
          {errorBanner}
          <MappingSummary
            {...request}
            preview={preview}
            onChange={mapping =>
              importTask.isRunning || startPreview(request.file, mapping)
            }
          />
        </PreviewList>
      ) : (
        <ScrollBody>
          {errorBanner}
          <EmptyState icon="grid-outline" message={t('imports.introduction')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
