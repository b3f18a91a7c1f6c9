import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import {
  createDefaultOptions,
  listReportedTypes,
  type ReportRequest,
  type ReportSelection,
} from '../../domain/reports/reportRequest';
import { useReportTask } from '../../hooks/reports/useReportTask';
import { useLocationChoice } from '../../hooks/sharing/useLocationChoice';
import { sizes } from '../../theme/tokens';
import { ReportLanguageField } from '../profile/LanguageField';
import { LocationSwitch } from '../sharing/LocationSwitch';
import { SubmitButton } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { ScrollSheet } from '../ui/Sheet';
import { ReadyStatus, ReportActions } from './ReportActions';

interface ReportSheetProps {
  selection: ReportSelection;
  title?: string;
  onClose(): void;
}

/**
 * Generates a report at once, and again whenever the request or the data changes; then offers
 * View, Save and Share.
 */
export function ReportSheet({ selection, title, onClose }: ReportSheetProps) {
  const context = useFormatContext();
  const { t } = context;
  const [language, setLanguage] = useState(context.language);
  const locationChoice = useLocationChoice(
    'report',
    listReportedTypes(selection.type),
  );
  const request: ReportRequest = {
    ...createDefaultOptions(context),
    language,
    omitsCoordinates: !locationChoice.includesLocation,
    selection,
  };
  const task = useReportTask();

  function restartTask() {
    task.discard();
    task.start(request);
  }

  const requestKey = JSON.stringify(request);
  const regenerateReport = useEffectEvent(restartTask);
  useEffect(() => regenerateReport(), [requestKey]);
  useEffect(() => {
    if (task.isOutdated) {
      regenerateReport();
    }
  }, [task.isOutdated]);

  const footer = task.error ? (
    <SubmitButton
      error={task.error}
      label={t('common.retry')}
      onPress={restartTask}
      testID="report-generate"
    />
  ) : (
    <>
      <View style={styles.status}>
        {task.result ? (
          <ReadyStatus report={task.result} />
        ) : (
          <ProgressBar
            label={t('reports.generating')}
            fraction={task.progress ?? 0}
          />
        )}
      </View>
      <ReportActions
        files={task.result?.files}
        canView
        onFailure={restartTask}
      />
    </>
  );

  return (
    <ScrollSheet
      title={title ?? t('records.exportPdf')}
      onClose={onClose}
      footer={footer}
    >
      <LocationSwitch choice={locationChoice} />
      <ReportLanguageField value={language} onChange={setLanguage} />
    </ScrollSheet>
  );
}

const styles = StyleSheet.create({
  // One height for both states, so that the choices above do not move under a finger.
  status: {
    width: '100%',
    minHeight: sizes.footerButton,
    justifyContent: 'center',
  },
});
