import { setImmediate } from 'node:timers/promises';
import { MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import type { RoutePoint } from '@dustbook/core/route';
import { simplifyLine } from '../../common/lineSimplification';
import type { ExportedRoute } from './schemas';
import {
  createElement,
  createPointElement,
  formatDecimal,
  formatLongitude,
  serializeElements,
  type XmlNode,
} from './xmlFragments';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const OPENRALLY_NAMESPACE = 'http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3';
const POINTS_PER_BATCH = 1000;

const OSM_COPYRIGHT = createElement(
  'copyright',
  [createElement('license', 'https://opendatacommons.org/licenses/odbl/')],
  { author: 'OpenStreetMap contributors' }
);

/** A matched line can have more points than its track, and an export must stay importable. */
function limitPointCount(geometry: RoutePoint[]): RoutePoint[] {
  let points = geometry;
  for (let toleranceM = 0.5; points.length > MAX_TRACK_POINT_COUNT; toleranceM *= 2) {
    points = simplifyLine(points, toleranceM);
  }
  return points;
}

/** A track point holds only numbers, so it needs no escaping and can bypass the slower builder. */
function serializeTrackPoint({ lat, lon, ele }: RoutePoint): string {
  const attributes = `lat="${formatDecimal(lat)}" lon="${formatLongitude(lon)}"`;
  if (ele === null) return `<trkpt ${attributes}/>\n`;
  return `<trkpt ${attributes}><ele>${formatDecimal(Number(ele.toFixed(1)))}</ele></trkpt>\n`;
}

async function serializeTrack({ name, geometry }: ExportedRoute): Promise<string> {
  if (geometry.length === 0) return '';
  const points = limitPointCount(geometry);
  let xml = `<trk>\n${serializeElements([createElement('name', name)])}<trkseg>\n`;
  for (let index = 0; index < points.length; index += POINTS_PER_BATCH) {
    xml += points
      .slice(index, index + POINTS_PER_BATCH)
      .map(serializeTrackPoint)
      .join('');
    await setImmediate();
  }
  return `${xml}</trkseg>\n</trk>\n`;
}

/** `openRallyMetadata` holds the metadata extensions, and makes the document an OpenRally file. */
export async function writeGpxDocument(
  route: ExportedRoute,
  waypointsXml: string,
  openRallyMetadata?: XmlNode[]
): Promise<string> {
  const usesMapData = route.segments.some(({ surface }) => surface !== 'unknown');
  const metadata = createElement('metadata', [
    createElement('name', route.name),
    ...(usesMapData ? [OSM_COPYRIGHT] : []),
    ...(openRallyMetadata ? [createElement('extensions', openRallyMetadata)] : []),
  ]);
  const extensionNamespace = openRallyMetadata ? ` xmlns:openrally="${OPENRALLY_NAMESPACE}"` : '';
  return [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    `<gpx version="1.1" creator="Dustbook" xmlns="${GPX_NAMESPACE}"${extensionNamespace}>\n`,
    serializeElements([metadata]),
    waypointsXml,
    await serializeTrack(route),
    '</gpx>\n',
  ].join('');
}

export function writeGpx(route: ExportedRoute): Promise<string> {
  const waypoints = route.waypoints.map((waypoint) =>
    createPointElement('wpt', waypoint, [
      createElement('name', waypoint.name || `WP ${waypoint.order}`),
    ])
  );
  return writeGpxDocument(route, serializeElements(waypoints));
}
