import dayjs from 'dayjs';
import type { Trip } from '@/shared/api';

/** A trip is upcoming until its day ends. Each list starts with the trip that is nearest to today. */
export function splitTripsByDate(
  trips: Trip[],
  nowMs: number = Date.now()
): { upcomingTrips: Trip[]; pastTrips: Trip[] } {
  const sortedTrips = [...trips].sort((first, second) => dayjs(first.date).diff(second.date));
  const isPast = ({ date }: Trip): boolean => dayjs(date).isBefore(nowMs, 'day');
  return {
    upcomingTrips: sortedTrips.filter((trip) => !isPast(trip)),
    pastTrips: sortedTrips.filter(isPast).reverse(),
  };
}
