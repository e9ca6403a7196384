export interface Progress {
  completedStepCount: number;
  stepCount: number;
}

export type ProgressListener = (progress: Progress) => void;

export const INITIAL_PROGRESS: Progress = { completedStepCount: 0, stepCount: 1 };

/** Returns a function that awaits one of `stepCount` steps, reports the progress and passes the result through. */
export function createStepTracker(
  stepCount: number,
  onProgress?: ProgressListener,
): <Result>(step: Promise<Result>) => Promise<Result> {
  let completedStepCount = 0;
  return async function trackStep(step) {
    const result = await step;
    completedStepCount++;
    onProgress?.({ completedStepCount, stepCount });
    return result;
  };
}
