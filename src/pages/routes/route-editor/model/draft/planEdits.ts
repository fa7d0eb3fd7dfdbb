import type { Anchor, Draft, DraftSpeedZone, DraftWaypoint } from './draft';

export const MIN_ZONE_LENGTH_M = 20;
/** Distances are typed with two decimals, so adjacent zones can overlap by this much. */
const ZONE_OVERLAP_TOLERANCE_M = 10;

type DraftPlan = Pick<Draft, 'waypoints' | 'speedZones'>;
export type ZoneError = 'zone_off_line' | 'zone_too_short' | 'zone_overlap';

export function orderZoneEnds(zone: DraftSpeedZone): DraftSpeedZone {
  return zone.start.distM <= zone.end.distM ? zone : { ...zone, start: zone.end, end: zone.start };
}

function sortPlan({ waypoints, speedZones }: DraftPlan): DraftPlan {
  return {
    waypoints: [...waypoints].sort((first, second) => first.anchor.distM - second.anchor.distM),
    speedZones: [...speedZones].sort((first, second) => first.start.distM - second.start.distM),
  };
}

export function mapAnchors(plan: DraftPlan, convertAnchor: (anchor: Anchor) => Anchor): DraftPlan {
  return sortPlan({
    waypoints: plan.waypoints.map((waypoint) => ({
      ...waypoint,
      anchor: convertAnchor(waypoint.anchor),
    })),
    speedZones: plan.speedZones.map((zone) =>
      orderZoneEnds({ ...zone, start: convertAnchor(zone.start), end: convertAnchor(zone.end) })
    ),
  });
}

/** Keeps what lies between `start` and `end`, and measures it from `start`. */
export function clipPlan(plan: DraftPlan, start: Anchor, end: Anchor): DraftPlan {
  const waypoints = plan.waypoints.filter(
    ({ anchor }) => anchor.distM >= start.distM && anchor.distM <= end.distM
  );
  const speedZones = plan.speedZones
    .map((zone) => ({
      ...zone,
      start: zone.start.distM < start.distM ? start : zone.start,
      end: zone.end.distM > end.distM ? end : zone.end,
    }))
    .filter((zone) => zone.end.distM - zone.start.distM >= MIN_ZONE_LENGTH_M);
  return mapAnchors({ waypoints, speedZones }, (anchor) => ({
    ...anchor,
    distM: anchor.distM - start.distM,
  }));
}

export function deletePlanItem(draft: Draft, itemId: string): Draft {
  return {
    ...draft,
    waypoints: draft.waypoints.filter(({ id }) => id !== itemId),
    speedZones: draft.speedZones.filter(({ id }) => id !== itemId),
  };
}

export function putWaypoint(draft: Draft, waypoint: DraftWaypoint): Draft {
  const { waypoints, speedZones } = deletePlanItem(draft, waypoint.id);
  return { ...draft, ...sortPlan({ waypoints: [...waypoints, waypoint], speedZones }) };
}

export function putSpeedZone(draft: Draft, zone: DraftSpeedZone): Draft {
  const { waypoints, speedZones } = deletePlanItem(draft, zone.id);
  return { ...draft, ...sortPlan({ waypoints, speedZones: [...speedZones, zone] }) };
}

/** `allZones` may contain an earlier value of `zone`. */
export function findZoneError(
  zone: DraftSpeedZone,
  allZones: readonly DraftSpeedZone[]
): ZoneError | null {
  const { id, start, end } = zone;
  if (!start.isOnLine || !end.isOnLine) return 'zone_off_line';
  if (end.distM - start.distM < MIN_ZONE_LENGTH_M) return 'zone_too_short';
  const hasOverlap = allZones.some((other) => {
    const overlapM =
      Math.min(end.distM, other.end.distM) - Math.max(start.distM, other.start.distM);
    return other.id !== id && overlapM > ZONE_OVERLAP_TOLERANCE_M;
  });
  return hasOverlap ? 'zone_overlap' : null;
}
