/** Sorts `waypoints` along the route and sets `order`, starting at 1. */
export function renumberWaypoints<Item extends { distM: number }>(
  waypoints: readonly Item[]
): (Item & { order: number })[] {
  return [...waypoints]
    .sort((first, second) => first.distM - second.distM)
    .map((waypoint, index) => ({ ...waypoint, order: index + 1 }));
}
