export {
  deleteUnsavedRide,
  endRide,
  loadUnsavedRide,
  recordFixes,
  resumeRide,
  startRide,
  unsavedRideStore,
} from './model/rideLifecycle';
export { hasUnsavedRide, type RiddenRoute, type RideHeader } from './model/rideLog';
export type { ReadingsStore, RideReadings } from './model/rideReadings';
export type { RideCommand, RideSession } from './model/rideSession';
