import { formatCap } from '@dustbook/core/wording';
import type { RideReadings } from '@/entities/ride';
import { i18n, type UnitFormatter } from '@/shared/i18n';

/** A corner that is further from the next one is announced only when its turn comes. */
const MAX_FOLLOWING_CORNER_DISTANCE_M = 1000;

export interface Guidance {
  /** On the route the arrow bends like the corner. Off track, all of it points at the route. */
  isRouteReturn: boolean;
  /** Positive to the right. Null off track, while the rider's own direction is unknown. */
  angleDeg: number | null;
  distanceM: number;
  caption: string;
}

function formatCornerCaption({ followingCorner }: RideReadings, formatter: UnitFormatter): string {
  if (!followingCorner || followingCorner.distanceM > MAX_FOLLOWING_CORNER_DISTANCE_M)
    return i18n.t('riding.guidance.nextCorner');
  return i18n.t(
    followingCorner.angleDeg < 0 ? 'riding.guidance.thenLeft' : 'riding.guidance.thenRight',
    {
      distance: formatter.formatShortDistance(followingCorner.distanceM).text,
    }
  );
}

export function selectGuidance(readings: RideReadings, formatter: UnitFormatter): Guidance {
  const { routeReturn, nextCorner, remainingM } = readings;
  if (routeReturn) {
    return {
      isRouteReturn: true,
      angleDeg: routeReturn.turnDeg,
      distanceM: routeReturn.distanceM,
      caption: i18n.t('riding.guidance.routeReturn', { cap: formatCap(routeReturn.bearingDeg) }),
    };
  }
  if (nextCorner)
    return {
      isRouteReturn: false,
      ...nextCorner,
      caption: formatCornerCaption(readings, formatter),
    };
  return {
    isRouteReturn: false,
    angleDeg: 0,
    distanceM: remainingM,
    caption: i18n.t('riding.guidance.finish'),
  };
}
