export { decodeOutline, encodeOutline, simplifyLine } from './lineSimplification';
