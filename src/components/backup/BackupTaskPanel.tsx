import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import type { BackupProgress } from '../../domain/backup/backupTask';
import type { RunningTask } from '../../hooks/backup/useRunningTask';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import { FooterButton } from '../ui/Button';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';
import { BackupProgressBar } from './BackupProgressBar';
import { BACKUP_TASK_LABELS } from './backupTaskLabels';
import { FileDeliveryPanel } from './FileDeliveryPanel';

/** Covers the app while a task runs. It is no native modal, because its dialogs must lie above it. */
export function BackupTaskPanel({
  name,
  progress,
  prompt,
  isCancelling,
  cancelTask,
  moveToBackground,
}: RunningTask & { progress: BackupProgress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(BACKUP_TASK_LABELS[name].titleKey);
  // An upload reads only its finished archive. Every other phase needs the records to stay as they are.
  const canRunInBackground = progress.phase === 'uploading' && !isCancelling;

  useBackButton(() => {
    prompt?.sendAnswer('cancel');
    if (canRunInBackground) {
      moveToBackground();
    }
  });

  const footer = (
    <>
      <FooterButton
        label={t(isCancelling ? 'backup.stopping' : 'common.cancel')}
        variant="secondary"
        isBusy={isCancelling}
        onPress={cancelTask}
        testID="backup-cancel"
      />
      {canRunInBackground && (
        <FooterButton
          label={t('backup.keepWorking')}
          onPress={moveToBackground}
          testID="backup-background"
        />
      )}
    </>
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      testID="backup-panel"
    >
      {prompt?.question.kind === 'deliverFile' ? (
        <FileDeliveryPanel {...prompt.question} onAnswer={prompt.sendAnswer} />
      ) : (
        <SheetPanel title={title} footer={footer}>
          <ScrollBody>
            <BackupProgressBar {...progress} />
            <AppText variant="small" color="mutedText">
              {t('backup.keepOpen')}
            </AppText>
          </ScrollBody>
        </SheetPanel>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({ scrim: { backgroundColor: colors.scrim } }),
);
