import type { Route, SpeedZone, Waypoint } from '@/shared/api';
import type { Change } from '@/shared/sync';
import type { Draft, DraftSpeedZone, DraftWaypoint } from '../draft/draft';

const SAME_DISTANCE_TOLERANCE_M = 1;

function convertWaypoint({ anchor, ...fields }: DraftWaypoint, index: number): Waypoint {
  return { ...fields, ...anchor.position, distM: anchor.distM, order: index + 1, generated: false };
}

function convertSpeedZone({ start, end, ...fields }: DraftSpeedZone): SpeedZone {
  return {
    ...fields,
    start: start.position,
    startDistM: start.distM,
    end: end.position,
    endDistM: end.distM,
  };
}

function isSameDistance(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) < SAME_DISTANCE_TOLERANCE_M;
}

function isSameWaypoint(first: Waypoint, second: Waypoint | undefined): boolean {
  return (
    second !== undefined &&
    first.name === second.name &&
    first.radiusM === second.radiusM &&
    first.mandatory === second.mandatory &&
    first.lat === second.lat &&
    first.lon === second.lon &&
    isSameDistance(first.distM, second.distM)
  );
}

function isSameSpeedZone(first: SpeedZone, second: SpeedZone | undefined): boolean {
  return (
    second !== undefined &&
    first.limitKmh === second.limitKmh &&
    first.start?.lat === second.start?.lat &&
    first.start?.lon === second.start?.lon &&
    first.end?.lat === second.end?.lat &&
    first.end?.lon === second.end?.lon &&
    isSameDistance(first.startDistM, second.startDistM) &&
    isSameDistance(first.endDistM, second.endDistM)
  );
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns the changes that turn the plan of `route` into that of `draft`. */
export function listPlanChanges({ id: recordId, plan }: Route, draft: Draft): Change[] {
  const key = { recordType: 'route', recordId } as const;
  const draftItems = indexById([...draft.waypoints, ...draft.speedZones]);
  const savedWaypoints = indexById(plan.waypoints);
  const savedZones = indexById(plan.speedZones);
  const deletedIds = draft.initialItemIds.filter((itemId) => !draftItems.has(itemId));
  return [
    ...deletedIds
      .filter((itemId) => savedWaypoints.has(itemId))
      .map((itemId): Change => ({ ...key, kind: 'deleteWaypoint', itemId })),
    ...deletedIds
      .filter((itemId) => savedZones.has(itemId))
      .map((itemId): Change => ({ ...key, kind: 'deleteSpeedZone', itemId })),
    ...draft.waypoints
      .map(convertWaypoint)
      .filter((waypoint) => !isSameWaypoint(waypoint, savedWaypoints.get(waypoint.id)))
      .map((waypoint): Change => ({ ...key, kind: 'putWaypoint', waypoint })),
    ...draft.speedZones
      .map(convertSpeedZone)
      .filter((speedZone) => !isSameSpeedZone(speedZone, savedZones.get(speedZone.id)))
      .map((speedZone): Change => ({ ...key, kind: 'putSpeedZone', speedZone })),
  ];
}
