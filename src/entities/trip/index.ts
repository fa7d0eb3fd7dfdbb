export {
  readTripRoute,
  refreshGroupsAndTrips,
  useBackgroundTripSync,
  useStoredTrips,
  useTripSync,
} from './model/joinedTrips';
export type { StoredTrip } from './model/tripStore';
