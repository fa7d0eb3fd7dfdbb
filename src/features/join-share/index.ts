export { useOpenCopy } from './model/useOpenCopy';
export { useShareActions } from './model/useShareActions';
