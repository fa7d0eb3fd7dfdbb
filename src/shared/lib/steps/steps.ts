import type { Steps } from '@dustbook/core/steps';
import { waitForNextSlice } from './timeSlicing';

/** How long steps run before the event loop gets a turn. */
const TIME_SLICE_MS = 30;

export interface StepOptions {
  /** Receives a fraction from 0 to 1 that never decreases. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Runs `steps` in time slices. It rejects when `signal` is aborted first. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  { onProgress, signal }: StepOptions = {}
): Promise<Result> {
  let progress = 0;
  let sliceStartMs = performance.now();
  while (!signal?.aborted) {
    const step = steps.next();
    if (step.done) {
      onProgress?.(1);
      return step.value;
    }
    progress = step.value ?? progress;
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(progress);
      await waitForNextSlice();
      sliceStartMs = performance.now();
    }
  }
  throw new Error(`The signal was aborted at progress=${progress}`);
}
