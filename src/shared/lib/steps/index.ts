export { runSteps, type StepOptions, type Steps } from './steps';
