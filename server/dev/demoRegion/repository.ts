import type { Transaction } from '../../src/common/database/database';
import type { DemoFeature } from './landscape';
import type { DemoWay } from './roadNetwork';
import { measureDistanceKm, toPosition, type GridPoint } from './shapes';

export interface DemoLandmark {
  kind: 'gate' | 'fuel' | 'village';
  name?: string;
  point: GridPoint;
}

const SNAP_TOLERANCE_DEG = 1e-7;

function formatCoordinates(points: GridPoint[]): string {
  return points
    .map(toPosition)
    .map(({ lat, lon }) => `${lon} ${lat}`)
    .join(',');
}

function formatWkt(points: GridPoint[]): string {
  const coordinates = formatCoordinates(points);
  if (points.length === 1) return `POINT(${coordinates})`;
  const isClosed = measureDistanceKm(points[0], points[points.length - 1]) === 0;
  return isClosed ? `POLYGON((${coordinates}))` : `LINESTRING(${coordinates})`;
}

/** Ways get a shared node wherever they meet or cross. */
export async function stageWays(transaction: Transaction, ways: DemoWay[]): Promise<void> {
  const rows = ways.map(({ points, ...way }, index) => ({
    isBridge: false,
    isRoundabout: false,
    ...way,
    id: index + 1,
    geom: `SRID=4326;LINESTRING(${formatCoordinates(points)})`,
  }));
  await transaction.query(
    `WITH ways AS (
       SELECT * FROM json_to_recordset($1) AS way (id bigint, highway text, surface text, name text,
         ref text, "isBridge" boolean, "isRoundabout" boolean, geom geometry)
     ), crossings AS (
       SELECT ways.id, ST_Collect(ST_Points(ST_Intersection(ways.geom, other.geom))) AS geom
       FROM ways JOIN ways AS other ON other.id <> ways.id AND ST_Intersects(ways.geom, other.geom)
       GROUP BY ways.id
     ), nodes AS (
       SELECT id, path, point, dense_rank() OVER (ORDER BY ST_X(point), ST_Y(point)) AS node_id
       FROM ways JOIN crossings USING (id),
            ST_DumpPoints(ST_Snap(ways.geom, crossings.geom, $2::float8 / 100)) AS vertex,
            ST_SnapToGrid(vertex.geom, $2::float8) AS point
     ), lines AS (
       SELECT id, array_agg(node_id ORDER BY path) AS node_ids,
              ST_MakeLine(point ORDER BY path) AS geom
       FROM nodes GROUP BY id
     )
     INSERT INTO osm_staging.ways (way_id, highway, surface, name, ref, oneway, motor_access,
                                   is_roundabout, is_bridge, is_tunnel, is_ford, node_ids, geom)
     SELECT id, highway, surface, name, ref, "isRoundabout"::int, 'allowed',
            "isRoundabout", "isBridge", false, false, node_ids, lines.geom
     FROM ways JOIN lines USING (id)`,
    [JSON.stringify(rows), SNAP_TOLERANCE_DEG]
  );
}

export async function stageFeatures(
  transaction: Transaction,
  features: DemoFeature[]
): Promise<void> {
  const rows = features.map(({ points, ...feature }) => ({ ...feature, wkt: formatWkt(points) }));
  await transaction.query(
    `INSERT INTO source_features (kind, name, geom)
     SELECT kind, name, ST_Transform(ST_GeomFromText(wkt, 4326), 3857)
     FROM json_to_recordset($1) AS feature (kind text, name text, wkt text)`,
    [JSON.stringify(rows)]
  );
}

/** Also adds a ford wherever a staged unpaved way crosses the staged river. */
export async function stageLandmarks(
  transaction: Transaction,
  landmarks: DemoLandmark[]
): Promise<void> {
  const rows = landmarks.map(({ point, ...landmark }) => ({
    ...landmark,
    wkt: formatWkt([point]),
  }));
  await transaction.query(
    `INSERT INTO osm_staging.landmarks (kind, name, geom)
     SELECT kind, name, ST_GeomFromText(wkt, 4326)
     FROM json_to_recordset($1) AS landmark (kind text, name text, wkt text)
     UNION ALL
     SELECT 'ford', NULL, crossing.geom
     FROM osm_staging.ways, source_features AS river,
          ST_DumpPoints(ST_Intersection(ways.geom, ST_Transform(river.geom, 4326))) AS crossing
     WHERE river.kind = 'river' AND ways.surface <> 'paved'`,
    [JSON.stringify(rows)]
  );
}
