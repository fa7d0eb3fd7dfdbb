export { applyChangeToRoute, putRouteNote } from './changeEffects';
export {
  createNewRouteChange,
  createPutChange,
  createUploadChange,
  type Change,
  type QueueEntry,
} from './changes';
export { openLocalStore, type LocalStore } from './localStore';
export type { Records, RecordType, Summaries } from './records';
export { SyncScheduler, type SyncStatus } from './syncScheduler';
