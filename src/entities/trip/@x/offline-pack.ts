export { useStoredTrips } from '../model/joinedTrips';
