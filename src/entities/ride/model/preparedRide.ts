import {
  findCorners,
  prepareRouteInSteps,
  type Corner,
  type PreparedRoute,
} from '@dustbook/core/navigation';
import { simplifyLine } from '@/shared/lib/lines';
import type { Steps } from '@/shared/lib/steps';
import type { RideHeader } from './rideLog';

/** The part of a ride that no event changes. */
export interface PreparedRide {
  header: RideHeader;
  preparedRoute: PreparedRoute;
  corners: readonly Corner[];
}

export function* prepareRide(header: RideHeader): Steps<PreparedRide> {
  const preparedRoute = yield* prepareRouteInSteps(header.route);
  return { header, preparedRoute, corners: yield* findCorners(preparedRoute, simplifyLine) };
}
