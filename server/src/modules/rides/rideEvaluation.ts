import {
  listAcceptedFixes,
  prepareRoute,
  summarizeRide,
  type RideSummary as RideFigures,
} from '@dustbook/core/navigation';
import { encodeOutline } from '../../common/lineSimplification';
import type { TripResult } from '../trips/resultRepository';
import { buildTripResult } from '../trips/tripResult';
import type { RiddenRoute } from './riddenRoute';
import type { RidePoint } from './schemas';

interface RideEvaluation {
  /** Unlike the outline of the upload, it omits the rejected fixes. */
  outline: string;
  /** Null without a route. */
  figures: RideFigures | null;
  /** Null unless the ride counts in the results of its trip. */
  tripResult: TripResult | null;
}

export function evaluateRide({
  route,
  pointsJson,
}: {
  route: RiddenRoute | null;
  pointsJson: string;
}): RideEvaluation {
  const points: RidePoint[] = JSON.parse(pointsJson);
  const acceptedFixes = listAcceptedFixes(points);
  const outline = encodeOutline(acceptedFixes);
  if (!route) return { outline, figures: null, tripResult: null };
  const figures = summarizeRide(prepareRoute(route), points);
  const { tripRouteId } = route;
  const tripResult = tripRouteId ? buildTripResult(tripRouteId, figures, acceptedFixes) : null;
  return { outline, figures, tripResult };
}
