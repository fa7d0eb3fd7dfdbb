let isEnabled = true;
const resumeCallbacks = new Set<() => void>();

/** While time slicing is disabled, steps run without a pause. Disabling it also ends each pause. */
export function setTimeSlicing(shouldEnable: boolean): void {
  isEnabled = shouldEnable;
  if (!isEnabled) resumeCallbacks.forEach((resumeSteps) => resumeSteps());
}

export function waitForNextSlice(): Promise<void> {
  if (!isEnabled) return Promise.resolve();
  return new Promise((resolve) => {
    function resumeSteps(): void {
      resumeCallbacks.delete(resumeSteps);
      resolve();
    }
    resumeCallbacks.add(resumeSteps);
    setTimeout(resumeSteps, 0);
  });
}
