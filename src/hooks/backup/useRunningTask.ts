import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import type {
  BackupOutcome,
  BackupTaskName,
  BackupUseCase,
} from '../../context/BackupTaskContext';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import type {
  BackupAnswer,
  BackupProgress,
  BackupQuestion,
  BackupTask,
} from '../../domain/backup/backupTask';
import { isCancellation } from '../../services/tasks/cancellation';
import { useNotices } from '../useNotices';
import { buildQuestionDialog } from './buildQuestionDialog';

/** Smaller steps do not move the bar by a pixel, so they are not worth a render. */
const MIN_PROGRESS_STEP = 0.002;

export interface RunningTask {
  name: BackupTaskName;
  progress: BackupProgress | null;
  /** The question that the task is waiting on. */
  prompt: {
    question: BackupQuestion;
    sendAnswer(answer: BackupAnswer): void;
  } | null;
  isCancelling: boolean;
  /** True while the user works in the app during an upload. */
  isInBackground: boolean;
  cancelTask(): void;
  moveToBackground(): void;
}

/** The state behind BackupTaskContext. */
export function useRunningTask() {
  const context = useFormatContext();
  const showDialog = useDialog();
  const queryClient = useQueryClient();
  const { showError, showNotice } = useNotices();
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);
  // Two taps can arrive before the next render, so the guard against a second task reads a ref.
  const runningTaskRef = useRef(runningTask);

  function replaceTask(task: RunningTask | null) {
    runningTaskRef.current = task;
    setRunningTask(task);
  }

  function updateTask(changes: Partial<RunningTask>) {
    replaceTask(
      runningTaskRef.current && { ...runningTaskRef.current, ...changes },
    );
  }

  const callbacks: BackupTask = {
    onProgress(progress) {
      const shownProgress = runningTaskRef.current?.progress;
      if (
        progress.totalBytes !== undefined ||
        progress.phase !== shownProgress?.phase ||
        progress.fraction - shownProgress.fraction >= MIN_PROGRESS_STEP
      ) {
        updateTask({ progress });
      }
    },
    async askUser(question) {
      const answer = await new Promise<BackupAnswer>(sendAnswer => {
        updateTask({ prompt: { question, sendAnswer } });
        if (question.kind !== 'deliverFile') {
          showDialog(buildQuestionDialog(question, context)).then(sendAnswer);
        }
      });
      updateTask({ prompt: null });
      return answer;
    },
  };

  async function startTask(
    name: BackupTaskName,
    runUseCase: BackupUseCase,
  ): Promise<boolean> {
    if (runningTaskRef.current) {
      updateTask({ isInBackground: false });
      return false;
    }
    const controller = new AbortController();
    setOutcome(null);
    replaceTask({
      name,
      progress: null,
      prompt: null,
      isCancelling: false,
      isInBackground: false,
      cancelTask() {
        updateTask({ isCancelling: true });
        controller.abort();
      },
      moveToBackground: () => updateTask({ isInBackground: true }),
    });
    try {
      const result = await runUseCase({
        ...callbacks,
        signal: controller.signal,
      });
      setOutcome(result ? { name, result } : null);
      showNotice(
        context.t(
          result ? `backup.${result.kind}Notice` : 'recovery.exportedNotice',
        ),
      );
      return true;
    } catch (error) {
      reportFailure(name, error);
      return false;
    } finally {
      replaceTask(null);
      queryClient.invalidateQueries();
    }
  }

  function reportFailure(name: BackupTaskName, error: unknown) {
    if (isCancellation(error)) {
      return;
    }
    setOutcome({ name, error });
    if (runningTaskRef.current?.isInBackground) {
      showError(error);
    }
  }

  const clearOutcome = useCallback(() => setOutcome(null), []);
  return { runningTask, outcome, startTask, clearOutcome };
}
