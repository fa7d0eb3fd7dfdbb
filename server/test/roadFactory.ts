import { createLocalProjection, type Position } from '@dustbook/core/geometry';
import type { Queryable } from '../src/common/database/database';
import { expandBounds } from '../src/modules/road-graph/corridor';
import { roundPosition } from '../src/modules/road-graph/edgeGeometry';
import { ENVELOPES_SQL, toEnvelopeParameters } from '../src/modules/road-graph/repository';
import type { WayAttributes } from '../src/modules/road-graph/roadWays';

const DEFAULT_ORIGIN: Position = { lat: 30, lon: -5 };

/** Metres east and north of an origin. */
export type PlaneCoordinates = [eastM: number, northM: number];

export interface TestWay extends Partial<WayAttributes> {
  positions: Position[];
}

/** Parses `east,north` pairs that are separated by spaces, like the points of an SVG polyline. */
export function parseLine(text: string): PlaneCoordinates[] {
  return text.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}

export function toPositions(line: PlaneCoordinates[], origin = DEFAULT_ORIGIN): Position[] {
  const { toPosition } = createLocalProjection(origin);
  return line.map(([x, y]) => roundPosition(toPosition({ x, y })));
}

/** The inverse of `toPositions`, rounded to whole metres. */
export function toPlaneLine(positions: Position[], origin = DEFAULT_ORIGIN): PlaneCoordinates[] {
  const { toPlane } = createLocalProjection(origin);
  // Adding 0 turns -0 into 0, which toEqual distinguishes.
  return positions.map(toPlane).map(({ x, y }) => [Math.round(x) + 0, Math.round(y) + 0]);
}

export function buildWay(line: PlaneCoordinates[], attributes: Partial<WayAttributes> = {}) {
  return { ...attributes, positions: toPositions(line) };
}

async function insertWay(database: Queryable, way: TestWay, nodeIds: number[]) {
  await database.query(
    `INSERT INTO osm.ways (way_id, highway, surface, name, ref, oneway, motor_access,
       is_roundabout, is_bridge, is_tunnel, is_ford, node_ids, geom)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, ST_GeomFromText($13, 4326))`,
    [
      way.wayId,
      way.highway ?? 'unclassified',
      way.surface ?? 'paved',
      way.name ?? null,
      way.ref ?? null,
      way.oneway ?? 0,
      way.motorAccess ?? 'allowed',
      way.isRoundabout ?? false,
      way.isBridge ?? false,
      way.isTunnel ?? false,
      way.isFord ?? false,
      nodeIds,
      `LINESTRING(${way.positions.map(({ lat, lon }) => `${lon} ${lat}`).join()})`,
    ]
  );
}

/** Replaces the ways and the coverage, a square. Ways are connected where they share a position. */
export async function replaceRoads(
  database: Queryable,
  ways: TestWay[],
  { origin = DEFAULT_ORIGIN, coverageRadiusM = 20_000 } = {}
) {
  await database.query('DELETE FROM osm.ways; DELETE FROM osm.coverage');
  const nodeIdsByPosition = new Map<string, number>();
  for (const [index, way] of ways.entries()) {
    const nodeIds = way.positions.map(({ lat, lon }) => {
      // Real node ids exceed 32 bits.
      const nodeId = nodeIdsByPosition.get(`${lat} ${lon}`) ?? 2 ** 33 + nodeIdsByPosition.size;
      nodeIdsByPosition.set(`${lat} ${lon}`, nodeId);
      return nodeId;
    });
    await insertWay(database, { wayId: index + 1, ...way }, nodeIds);
  }
  const center = { south: origin.lat, west: origin.lon, north: origin.lat, east: origin.lon };
  await database.query(
    `INSERT INTO osm.coverage (geom) SELECT envelope FROM ${ENVELOPES_SQL}`,
    toEnvelopeParameters(expandBounds(center, coverageRadiusM))
  );
}
