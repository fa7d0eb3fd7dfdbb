export {
  deleteUnsavedRide,
  endRide,
  loadUnsavedRide,
  recordFixes,
  resumeRide,
  startRide,
  unsavedRideStore,
} from './model/rideLifecycle';
export { hasUnsavedRide, type RiddenRoute } from './model/rideLog';
export type { ReadingsStore, RideReadings } from './model/rideReadings';
export type { RideCommand, RideSession } from './model/rideSession';
export {
  assignRemoteKey,
  findRemoteAction,
  REMOTE_ACTIONS,
  REMOTE_PRESETS,
  remoteKeysSetting,
  type RemoteAction,
  type RemoteKeys,
} from './model/remoteKeys';
export { RideOverview } from './ui/RideOverview';
export { RideStatistics } from './ui/RideStatistics';
export { ScoreRing } from './ui/ScoreRing';
