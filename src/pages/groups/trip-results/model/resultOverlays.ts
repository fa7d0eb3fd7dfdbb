import { createRouteLines, createRouteMarkers } from '@/entities/route';
import type { RiderResult, RouteOverview, RouteVersion, TripRide } from '@/shared/api';
import { fixedColors, riderColors } from '@/shared/config';
import { decodeOutline } from '@/shared/lib/lines';
import { createCasingLine, createEndMarkers, type MapLine, type MapMarker } from '@/shared/map';
import { i18n } from '@/shared/i18n';

/** Keeps the route visible on both sides of the riders' lines. */
const ROUTE_BAND_WIDTH = 13;
const RIDER_LINE_WIDTH = 3;
const RIDER_CASING_WIDTH = 5;
/** Applies to hit and missed waypoints separately. Each marker is a native view. */
const MAX_MARKER_COUNT = 15;

type DecodedRoute = Pick<RouteVersion, 'geometry' | 'segments' | 'waypoints'>;

export function getLineColor(riderIndex: number): string {
  return riderColors[riderIndex % riderColors.length].line;
}

export function decodeRoute({ sections, waypoints }: RouteOverview): DecodedRoute {
  const route: DecodedRoute = { geometry: [], segments: [], waypoints };
  for (const { surface, line } of sections) {
    const fromIdx = route.geometry.length;
    route.geometry.push(...decodeOutline(line).map((position) => ({ ...position, ele: null })));
    const kind = surface === 'paved' ? 'road' : 'offroad';
    route.segments.push({ fromIdx, toIdx: route.geometry.length - 1, surface, kind });
  }
  return route;
}

/** Below riders' lines the route is a translucent band, which cannot be mistaken for one of them. */
export function createResultRouteLines(
  { geometry, segments }: DecodedRoute,
  hasRiderLines: boolean
): MapLine[] {
  if (geometry.length === 0) return [];
  if (!hasRiderLines) return createRouteLines(geometry, segments);
  return [
    { id: 'route', positions: geometry, color: fixedColors.routeBand, width: ROUTE_BAND_WIDTH },
  ];
}

/** Returns one line for each compared ride that touched the route. Its `id` is the rider's user id. */
export function createRiderLines(riders: RiderResult[], comparedRiders: RiderResult[]): MapLine[] {
  return comparedRiders.flatMap((rider) => {
    if (!rider.ride?.line) return [];
    const positions = decodeOutline(rider.ride.line);
    const color = getLineColor(riders.indexOf(rider));
    return [{ id: rider.userId, positions, color, width: RIDER_LINE_WIDTH }];
  });
}

/** Moves the line of `selectedUserId` above the others, on a casing. */
export function raiseSelectedLine(riderLines: MapLine[], selectedUserId?: string): MapLine[] {
  const selectedLine = riderLines.find(({ id }) => id === selectedUserId);
  if (!selectedLine) return riderLines;
  return [
    ...riderLines.filter((line) => line !== selectedLine),
    { ...createCasingLine(selectedLine.id, selectedLine.positions), width: RIDER_CASING_WIDTH },
    selectedLine,
  ];
}

function sampleMarkers(markers: MapMarker[]): MapMarker[] {
  const step = Math.ceil(markers.length / MAX_MARKER_COUNT);
  return markers.filter((_marker, index) => index % step === 0);
}

/** Marks the mandatory waypoints as hit or missed in `ride`. Without a ride, they show their number. */
export function createResultMarkers(route: DecodedRoute, ride?: TripRide | null): MapMarker[] {
  if (!ride) return createRouteMarkers(route);
  const hitOrders = new Set(ride.waypointHits.map(({ order }) => order));
  const markers = route.waypoints
    .filter(({ mandatory }) => mandatory)
    .map(({ id, lat, lon, order }): MapMarker => {
      const kind = hitOrders.has(order) ? 'hit' : 'missed';
      const accessibilityLabel = i18n.t(`groups.results.markers.${kind}`, { number: order });
      return { id, kind, position: { lat, lon }, accessibilityLabel };
    });
  return [
    ...createEndMarkers(route.geometry),
    ...sampleMarkers(markers.filter(({ kind }) => kind === 'hit')),
    ...sampleMarkers(markers.filter(({ kind }) => kind === 'missed')),
  ];
}
