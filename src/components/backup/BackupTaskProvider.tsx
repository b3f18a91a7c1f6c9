import { useQueryClient } from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  BackupTaskContext,
  type BackupRequest,
} from '../../context/BackupTaskContext';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type {
  BackupAnswer,
  BackupProgress,
  BackupQuestion,
} from '../../domain/backup/backupTask';
import type { TaskControls } from '../../domain/tasks/task';
import { buildQuestionDialog } from '../../hooks/backup/buildQuestionDialog';
import { useTaskRunner } from '../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../hooks/ui/useNotices';
import { throwIfCancelled } from '../../services/tasks/cancellation';
import { CoverableContent } from '../ui/Layout';
import { BackupTaskPanel, type BackupPrompt } from './BackupTaskPanel';

export function BackupTaskProvider({ children }: PropsWithChildren) {
  const context = useFormatContext();
  const showDialog = useDialog();
  const queryClient = useQueryClient();
  const { showError, showNotice } = useNotices();
  const [prompt, setPrompt] = useState<BackupPrompt | null>(null);
  // True while the user works in the app during an upload.
  const [isInBackground, setIsInBackground] = useState(false);
  const task = useTaskRunner('backup', runRequest, { reloadsQueries: false });
  const { input: request, progress, result, error } = task;

  async function askUser(question: BackupQuestion, signal?: AbortSignal) {
    throwIfCancelled(signal);
    const answer = await new Promise<BackupAnswer>(onAnswer => {
      // Nobody can answer after an unmount, and the use case must release its locks and files.
      signal?.addEventListener('abort', () => onAnswer('cancel'));
      const dialog = buildQuestionDialog(question, context);
      setPrompt({ question, onAnswer, isDialog: dialog !== null });
      if (dialog) {
        showDialog(dialog).then(onAnswer);
      }
    });
    setPrompt(null);
    return answer;
  }

  async function runRequest(
    controls: TaskControls<BackupProgress>,
    { runUseCase }: BackupRequest,
  ) {
    try {
      return await runUseCase({
        ...controls,
        askUser: question => askUser(question, controls.signal),
      });
    } finally {
      // A restore also replaces the photo files, whose queries no other use case affects.
      queryClient.invalidateQueries();
    }
  }

  function startTask(newRequest: BackupRequest, onSuccess?: () => void) {
    setIsInBackground(false);
    task.start(newRequest, newResult => {
      if (!newResult) {
        showNotice(context.t('recovery.exportedNotice'));
      }
      onSuccess?.();
    });
  }

  // Any other outcome appears at the row that started the task.
  const reportBackgroundOutcome = useEffectEvent(() => {
    if (isInBackground && error) {
      showError(error);
    } else if (isInBackground && result) {
      showNotice(context.t('backup.uploadedNotice'));
    }
  });
  useEffect(() => reportBackgroundOutcome(), [error, result]);

  const isPanelOpen = progress !== null && !isInBackground && !prompt?.isDialog;
  return (
    <BackupTaskContext
      value={{
        backgroundProgress: isInBackground ? progress : null,
        outcome:
          request && (result || error)
            ? { name: request.name, result, error }
            : null,
        startTask,
        clearOutcome: task.clearOutcome,
      }}
    >
      <CoverableContent isCovered={isPanelOpen}>{children}</CoverableContent>
      {isPanelOpen && request && (
        <BackupTaskPanel
          name={request.name}
          progress={progress}
          prompt={prompt}
          isCancelling={task.isCancelling}
          onCancel={task.cancel}
          onMoveToBackground={() => {
            // A merge can have preceded the upload.
            queryClient.invalidateQueries();
            setIsInBackground(true);
          }}
        />
      )}
    </BackupTaskContext>
  );
}
