/** Work that can pause at each `yield`. A yielded number is the progress from 0 to 1. */
export type Steps<Result> = Generator<number | undefined, Result>;

/** Runs `steps` without a pause. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
