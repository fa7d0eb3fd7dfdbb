import type { DemoFeature } from './landscape';
import { JUNCTIONS, ROUNDABOUT_CENTER, type DemoWay } from './roadNetwork';
import {
  addOffset,
  buildCurve,
  buildOutline,
  buildRectangle,
  getRandomValue,
  getSeed,
  listIndexes,
  measureDistanceKm,
  type GridPoint,
} from './shapes';

interface Settlement {
  name: string;
  kind: 'town' | 'village' | 'hamlet';
  center: GridPoint;
  /** The rotation of the street grid. */
  angleDeg: number;
}

const BLOCK_SIZE_KM = 0.15;
const PLOT_SIZE_KM = 0.03;
const MIN_BUILDING_SETBACK_KM = 0.024;
const MAX_BUILDING_SETBACK_KM = 0.07;
/** In each direction. The counts are even, so that no street runs through the centre. */
const STREET_COUNTS = { town: 6, village: 4, hamlet: 2 };

export const SETTLEMENTS: Settlement[] = [
  { name: 'Tamrout', kind: 'town', center: ROUNDABOUT_CENTER, angleDeg: -4 },
  { name: 'Amezrif', kind: 'village', center: JUNCTIONS.amezrif, angleDeg: -8 },
  { name: 'Tassilt', kind: 'village', center: JUNCTIONS.tassilt, angleDeg: -24 },
  { name: 'Aït Nour', kind: 'village', center: JUNCTIONS.aitNour, angleDeg: -24 },
  { name: 'Oumjal', kind: 'village', center: JUNCTIONS.oumjal, angleDeg: -14 },
  { name: 'Ighrem', kind: 'hamlet', center: JUNCTIONS.ighrem, angleDeg: 0 },
  { name: 'Tiniri', kind: 'hamlet', center: JUNCTIONS.tiniri, angleDeg: -15 },
];

/** Returns `count` coordinates that are `spacingKm` apart and centred on 0. */
function listOffsetsKm(count: number, spacingKm: number): number[] {
  return listIndexes(count).map((index) => (index - (count - 1) / 2) * spacingKm);
}

function displacePoint(point: GridPoint, distanceKm: number): GridPoint {
  return addOffset(point, [distanceKm, 0], 180 * getRandomValue(getSeed(point), 0));
}

function getRadiusKm({ kind }: Settlement): number {
  return (STREET_COUNTS[kind] * BLOCK_SIZE_KM) / 2;
}

export function buildStreets(settlement: Settlement): DemoWay[] {
  const { kind, center, angleDeg } = settlement;
  const offsetsKm = listOffsetsKm(STREET_COUNTS[kind], BLOCK_SIZE_KM);
  const rows = offsetsKm.map((y) => offsetsKm.map((x): GridPoint => [x, y]));
  const columns = offsetsKm.map((x) => offsetsKm.map((y): GridPoint => [x, y]));
  return [...rows, ...columns].map((offsets, index) => {
    const corners = offsets
      .filter((offset) => Math.hypot(...offset) < getRadiusKm(settlement))
      .map((offset) => displacePoint(addOffset(center, offset, angleDeg), 0.035));
    // Each street continues beyond the grid at one end.
    if (index % 2 === 0) corners.reverse();
    const [[endX, endY], [nextX, nextY]] = corners;
    const scale = 1.2 + 0.8 * getRandomValue(getSeed(center), index);
    corners.unshift([endX + scale * (endX - nextX), endY + scale * (endY - nextY)]);
    return { highway: 'residential', surface: 'paved', points: buildCurve(corners, 0) };
  });
}

export function buildSettlementFeatures(settlement: Settlement, ways: DemoWay[]): DemoFeature[] {
  const { name, kind, center, angleDeg } = settlement;
  const radiusKm = getRadiusKm(settlement);
  const wayPoints = ways
    .flatMap(({ points }) => points)
    .filter((point) => measureDistanceKm(point, center) < 2 * radiusKm);
  const offsetsKm = listOffsetsKm(Math.round((3 * radiusKm) / PLOT_SIZE_KM), PLOT_SIZE_KM);
  const buildings = offsetsKm
    .flatMap((x) => offsetsKm.map((y) => displacePoint(addOffset(center, [x, y], angleDeg), 0.004)))
    .filter(
      (plot) =>
        measureDistanceKm(plot, center) < radiusKm * (0.9 + 0.55 * getRandomValue(getSeed(plot), 1))
    )
    .filter((plot) => {
      const setbackKm = Math.min(...wayPoints.map((point) => measureDistanceKm(plot, point)));
      return setbackKm > MIN_BUILDING_SETBACK_KM && setbackKm < MAX_BUILDING_SETBACK_KM;
    })
    .map((plot): DemoFeature => {
      const [width, depth] = [2, 3].map(
        (index) => 0.019 + 0.006 * getRandomValue(getSeed(plot), index)
      );
      return { kind: 'building', points: buildRectangle(plot, [width, depth], angleDeg) };
    });
  return [
    { kind, name, points: [addOffset(center, [0, radiusKm / 2])] },
    { kind: 'built_up', points: buildOutline(center, [1.6 * radiusKm, 1.1 * radiusKm], angleDeg) },
    ...buildings,
  ];
}
