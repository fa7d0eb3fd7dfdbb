export {
  readTripRoute,
  useBackgroundTripSync,
  useStoredTrips,
  useTripSync,
} from './model/joinedTrips';
export { splitTripsByDate } from './model/tripDates';
export type { StoredTrip } from './model/tripStore';
export { useGroupMutation } from './model/useGroupMutation';
export { TripCard } from './ui/TripCard';
