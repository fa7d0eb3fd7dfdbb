export { createLineSimplifier } from './lineSimplifier';
