import { StyleSheet, View } from 'react-native';
import {
  type BackupTaskName,
  BACKUP_TASK_LABELS,
} from '../../context/BackupTaskContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type {
  BackupAnswer,
  BackupProgress,
  BackupQuestion,
} from '../../domain/backup/backupTask';
import { describeProgress } from '../../domain/backup/describeBackup';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { createStyleHook } from '../../theme/usePalette';
import { TaskProgress } from '../tasks/TaskProgress';
import { MutedText } from '../ui/AppText';
import { FooterButton } from '../ui/Button';
import { ScrollBody } from '../ui/Screen';
import { SheetPanel } from '../ui/Sheet';
import { BackupListPanel } from './BackupListPanel';
import { ConflictPanel } from './ConflictPanel';
import { FileDeliveryPanel } from './FileDeliveryPanel';
import { MergePanel } from './MergePanel';
import { TransferPanel } from './TransferPanel';

/** The question that the task is waiting on. */
export interface BackupPrompt {
  question: BackupQuestion;
  isDialog: boolean;
  onAnswer(answer: BackupAnswer): void;
}

/** The questions that need more than a dialog's text and buttons. */
function QuestionPanel({ question, onAnswer }: BackupPrompt) {
  switch (question.kind) {
    case 'deliverFile':
      return <FileDeliveryPanel {...question} onAnswer={onAnswer} />;
    case 'chooseBackup':
      return <BackupListPanel {...question} onAnswer={onAnswer} />;
    case 'restoreMode':
      return <MergePanel {...question} onAnswer={onAnswer} />;
    case 'conflict':
      return (
        <ConflictPanel
          key={question.conflictIndex}
          {...question}
          onAnswer={onAnswer}
        />
      );
    case 'transfer':
      return <TransferPanel {...question} onAnswer={onAnswer} />;
    default:
      return null;
  }
}

interface BackupTaskPanelProps {
  name: BackupTaskName;
  progress: BackupProgress;
  prompt: BackupPrompt | null;
  isCancelling: boolean;
  onCancel(): void;
  onMoveToBackground(): void;
}

/** Covers the app while a task runs. It is no native modal, because its dialogs must lie above it. */
export function BackupTaskPanel({
  name,
  progress,
  prompt,
  isCancelling,
  onCancel,
  onMoveToBackground,
}: BackupTaskPanelProps) {
  const context = useFormatContext();
  const { t } = context;
  const styles = useStyles();
  const title = t(BACKUP_TASK_LABELS[name].titleKey);
  // An upload reads only its finished archive. Every other phase needs the records to stay as they are.
  const canRunInBackground = progress.phase === 'uploading' && !isCancelling;

  useBackButton(() => {
    prompt?.onAnswer('cancel');
    if (canRunInBackground) {
      onMoveToBackground();
    }
  });

  const footer = canRunInBackground && (
    <FooterButton
      label={t('backup.keepWorking')}
      onPress={onMoveToBackground}
      testID="backup-background"
    />
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      testID="backup-panel"
    >
      {prompt ? (
        <QuestionPanel {...prompt} />
      ) : (
        <SheetPanel title={title} footer={footer}>
          <ScrollBody>
            <TaskProgress
              label={describeProgress(progress, context)}
              fraction={progress.fraction}
              isCancelling={isCancelling}
              onCancel={onCancel}
              cancelTestID="backup-cancel"
            />
            <MutedText>{t('backup.keepOpen')}</MutedText>
          </ScrollBody>
        </SheetPanel>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { backgroundColor: colors.scrim },
}));
