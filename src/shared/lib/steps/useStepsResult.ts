import type { Steps } from '@dustbook/core/steps';
import { useEffect, useState } from 'react';
import { runSteps } from './steps';

/**
 * Like `useMemo`, for work that is too long for one render. `createSteps` must be memoised. Until
 * its steps are complete, the hook returns the previous result, or null.
 */
export function useStepsResult<Result>(createSteps: () => Steps<Result>): Result | null {
  const [outcome, setOutcome] = useState<PromiseSettledResult<Result> | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    void Promise.allSettled([runSteps(createSteps(), { signal })]).then(([nextOutcome]) => {
      if (!signal.aborted) setOutcome(nextOutcome);
    });
    return () => abortController.abort();
  }, [createSteps]);

  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value ?? null;
}
