export { applyChangeToRoute, putRouteNote } from './changeEffects';
export { createPutChange, createUploadChange, type Change, type QueueEntry } from './changes';
export { openLocalStore, type LocalStore } from './localStore';
export { extractSummary, type Records, type RecordType, type Summaries } from './records';
export { SyncScheduler, type SyncStatus } from './syncScheduler';
