export { computeRideScore, computeScoreParts, type RideResult } from './rideScore';
