export { getLoadState, type LoadState } from './loadState';
