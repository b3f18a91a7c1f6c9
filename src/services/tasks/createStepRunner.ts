import type { Steps, TaskControls } from '../../domain/tasks/task';
import { throwIfCancelled, yieldToUi } from './cancellation';

/** A pause can last a whole frame, so shorter slices would spend much of the time waiting. */
const SLICE_DURATION_MS = 50;
const MIN_PROGRESS_INCREASE = 0.02;

/** The overall fractions at which one part of a task starts and ends. */
export type ProgressRange = readonly [start: number, end: number];

export type StepRunner = <Result>(
  steps: Steps<Result>,
  range?: ProgressRange,
) => Promise<Result>;

/** Returns a function that runs the parts of one task, and lets the UI run between time slices. */
export function createStepRunner({
  signal,
  onProgress,
}: TaskControls = {}): StepRunner {
  let sliceStartMs = Date.now();
  let reportedFraction = 0;
  return async (steps, [start, end] = [0, 0]) => {
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      const fraction = start + (end - start) * (step.value ?? 0);
      if (fraction >= reportedFraction + MIN_PROGRESS_INCREASE) {
        reportedFraction = fraction;
        onProgress?.(fraction);
        throwIfCancelled(signal);
      }
      // The difference is negative after the clock was set back.
      if (Math.abs(Date.now() - sliceStartMs) >= SLICE_DURATION_MS) {
        await yieldToUi(signal);
        sliceStartMs = Date.now();
      }
    }
    return step.value;
  };
}
