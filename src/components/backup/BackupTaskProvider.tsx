import type { PropsWithChildren } from 'react';
import { BackupTaskContext } from '../../context/BackupTaskContext';
import { useRunningTask } from '../../hooks/backup/useRunningTask';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { CoverableContent } from '../ui/CoverableContent';
import { BackupTaskPanel } from './BackupTaskPanel';

export function BackupTaskProvider({ children }: PropsWithChildren) {
  const { runningTask, ...runner } = useRunningTask();
  useKeepAwake(runningTask !== null);
  const progress = runningTask?.progress ?? null;
  const isDialogOpen =
    runningTask?.prompt && runningTask.prompt.question.kind !== 'deliverFile';
  const isPanelOpen =
    runningTask !== null &&
    progress !== null &&
    !runningTask.isInBackground &&
    !isDialogOpen;
  return (
    <BackupTaskContext
      value={{
        ...runner,
        backgroundProgress: runningTask?.isInBackground ? progress : null,
      }}
    >
      <CoverableContent isCovered={isPanelOpen}>{children}</CoverableContent>
      {isPanelOpen && <BackupTaskPanel {...runningTask} progress={progress} />}
    </BackupTaskContext>
  );
}
