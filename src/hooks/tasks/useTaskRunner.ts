import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { TaskControls } from '../../domain/tasks/task';
import {
  isCancellation,
  throwIfCancelled,
} from '../../services/tasks/cancellation';
import { reloadQueries } from '../useAction';
import { useKeepAwake } from './useKeepAwake';

/** A use case may report each row, and every render takes time from its work. */
const PROGRESS_INTERVAL_MS = 100;
/** The mutation cache polls an unobserved run at its gcTime, which is otherwise 0. */
const DISCARDED_RUN_POLL_MS = 500;

/** Publishes the first value at once, and then the latest one of each interval. */
function throttleProgress<Progress>(publish: (progress: Progress) => void) {
  let latestProgress: Progress;
  let isThrottled = false;
  return function reportProgress(progress: Progress) {
    latestProgress = progress;
    if (isThrottled) {
      return;
    }
    isThrottled = true;
    publish(progress);
    setTimeout(() => {
      isThrottled = false;
      if (!Object.is(latestProgress, progress)) {
        reportProgress(latestProgress);
      }
    }, PROGRESS_INTERVAL_MS);
  };
}

/** True while any component runs the task taskName. */
export function useIsTaskRunning(taskName: string): boolean {
  return useIsMutating({ mutationKey: [taskName] }) > 0;
}

/**
 * Runs a long use case, one run at a time, with progress, cancellation and the screen kept on.
 * Unmounting cancels it. The queries reload however it ends, because it may have written batches.
 */
export function useTaskRunner<Result, Progress = number, Input = void>(
  taskName: string,
  runUseCase: (
    controls: TaskControls<Progress>,
    input: Input,
  ) => Promise<Result>,
  { reloadsQueries = true } = {},
) {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<Progress | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  // Two taps can arrive before the next render, so the current run is identified by a ref.
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, isPending, variables, data, error } = useMutation({
    mutationKey: [taskName],
    gcTime: DISCARDED_RUN_POLL_MS,
    async mutationFn(run: { controller: AbortController; input: Input }) {
      const { signal } = run.controller;
      const isCurrent = () => controllerRef.current === run.controller;
      const onProgress = throttleProgress<Progress>(
        value => isCurrent() && setProgress(value),
      );
      try {
        return await runUseCase({ signal, onProgress }, run.input);
      } catch (cause) {
        // Each library reports an abort in its own way.
        throwIfCancelled(signal);
        throw cause;
      } finally {
        if (isCurrent()) {
          controllerRef.current = null;
        }
        if (reloadsQueries) {
          reloadQueries(queryClient);
        }
      }
    },
  });
  useKeepAwake(isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    isRunning: isPending,
    isCancelling: isPending && isCancelling,
    /** Null until the running use case reports any. */
    progress: isPending ? progress : null,
    input: variables?.input,
    result: data,
    /** Null after a cancellation. */
    error: isCancellation(error) ? null : error,
    /** Does nothing during a run. onSuccess is not called after unmounting or discard. */
    start: useCallback(
      (input: Input, onSuccess?: (result: Result) => void) => {
        if (!controllerRef.current) {
          controllerRef.current = new AbortController();
          setProgress(null);
          setIsCancelling(false);
          mutate({ controller: controllerRef.current, input }, { onSuccess });
        }
      },
      [mutate],
    ),
    /** Aborts the run, which lasts until the use case has cleaned up or finished after all. */
    cancel() {
      setIsCancelling(true);
      controllerRef.current?.abort();
    },
    /** Aborts the run and drops its outcome at once. The next run can overlap its clean-up. */
    discard() {
      controllerRef.current?.abort();
      controllerRef.current = null;
      reset();
    },
    /** Drops result and error. Does nothing during a run. */
    clearOutcome: useCallback(() => {
      if (!controllerRef.current) {
        reset();
      }
    }, [reset]),
  };
}
