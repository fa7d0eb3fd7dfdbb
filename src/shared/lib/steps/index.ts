export { completeSteps, type Steps } from '@dustbook/core/steps';
export { runSteps, type StepOptions } from './steps';
export { setTimeSlicing } from './timeSlicing';
export { useStepsResult } from './useStepsResult';
