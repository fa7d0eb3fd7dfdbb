export {
  decodeOutline,
  encodeOutline,
  simplifyLine,
  simplifyLineInSteps,
} from './lineSimplification';
