/** What a long use case takes from its caller. The default Progress is a fraction from 0 to 1. */
export interface TaskControls<Progress = number> {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

/**
 * Long synchronous work that yields wherever it may be paused. A yielded number is the completed
 * fraction, from 0 to 1.
 */
export type Steps<Result = void> = Generator<number | void, Result, void>;

/** Runs steps as the first part of a task, which ends at endFraction. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  endFraction: number,
): Steps<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    yield (step.value ?? 0) * endFraction;
  }
  return step.value;
}
