export { completeSteps, type Steps } from '@dustbook/core/steps';
export { runSteps, type StepOptions } from './steps';
export { useStepsResult } from './useStepsResult';
