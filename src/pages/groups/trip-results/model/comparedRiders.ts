import type { RiderResult } from '@/shared/api';

/** More lines would hide each other on the map, and the waypoint table does not virtualise its rows. */
export const MAX_LEADER_COUNT = 10;

/** Returns the rider with `userId` when they have a ride, and otherwise the first rider who has one. */
export function findSelectedRider(riders: RiderResult[], userId: string): RiderResult | undefined {
  const ridersWithRide = riders.filter(({ ride }) => ride !== null);
  return ridersWithRide.find((rider) => rider.userId === userId) ?? ridersWithRide.at(0);
}

/** Returns the riders of the map and the waypoint table: the leaders, the viewer and the selected one. */
export function listComparedRiders(
  riders: RiderResult[],
  viewerId: string,
  selectedRider?: RiderResult
): RiderResult[] {
  return riders
    .filter(({ ride }) => ride !== null)
    .filter(
      (rider, index) =>
        index < MAX_LEADER_COUNT || rider.userId === viewerId || rider === selectedRider
    );
}
