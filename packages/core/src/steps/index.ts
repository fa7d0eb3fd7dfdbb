export { completeSteps, type Steps } from './steps';
