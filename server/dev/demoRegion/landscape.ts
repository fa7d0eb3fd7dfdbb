import type { AreaKind, LabelKind, LineKind } from '../../src/modules/map-data/mapKinds';
import { JUNCTIONS } from './roadNetwork';
import {
  addOffset,
  buildCurve,
  buildOutline,
  buildRectangle,
  getRandomValue,
  getSeed,
  listIndexes,
  measureDistanceKm,
  parseGridPoints,
  type GridPoint,
} from './shapes';

export interface DemoFeature {
  kind: AreaKind | LineKind | LabelKind;
  name?: string;
  /** One point, a line, or a closed ring. */
  points: GridPoint[];
}

interface Mountain {
  name: string;
  center: GridPoint;
  radiiKm: GridPoint;
  heightM: number;
}

const VALLEY_ANGLE_DEG = -15;
const RIDGE_ANGLE_DEG = 10;
const DUNE_FIELD_CENTER: GridPoint = [15.9, 2];

const MOUNTAINS: Mountain[] = [
  { name: 'Adrar Azgar', center: [4.9, 13.3], radiiKm: [3.6, 1.5], heightM: 380 },
  { name: 'Jbel Tamrout', center: [11.6, 12.6], radiiKm: [3.4, 1.8], heightM: 560 },
  { name: 'Jbel Ouzal', center: [17, 11.8], radiiKm: [2.3, 1.5], heightM: 340 },
  { name: 'Gara Kahla', center: [3.7, 3.6], radiiKm: [2.1, 1.4], heightM: 260 },
  { name: 'Gara Sghira', center: [9.9, 2.8], radiiKm: [0.9, 0.8], heightM: 120 },
  { name: 'Adrar Amellal', center: [-3.4, 7.2], radiiKm: [2.8, 1.4], heightM: 300 },
  { name: 'Jbel Isk', center: [23.6, 10.6], radiiKm: [2.6, 1.3], heightM: 280 },
  { name: 'Jbel Tafraout', center: [9, 17.4], radiiKm: [4.6, 1.3], heightM: 420 },
  { name: 'Gara Beida', center: [11.6, -2.2], radiiKm: [2.4, 1], heightM: 150 },
];

const RIVER = buildCurve(
  parseGridPoints(
    '-9,11.6 -5,10.4 -1,10.6 1.4,10.1 4.5,9.25 7,8.6 9.1,7.72 9.9,7.48 12,7.2 14.5,6.2 17,5.8 19,4.9 22,4.7 25,3.2 29,2.8'
  ),
  0.2
);

const WADIS = [
  '4.6,12.9 3.7,11.6 3.6,10.4',
  '6.5,13 6.3,11.2 5.9,9.6',
  '9.3,12.4 8.7,11 8.2,9.2',
  '11.9,12 11.5,10.6 11.3,8.6',
  '14.4,13 14.2,10.6 13.4,8.2',
  '17,11.2 16.9,9.2 16.3,7.2',
  '19.8,11.6 19.6,8.8 18.9,6.4',
  '3.4,4.2 3,6 3.3,8.2',
  '4.8,3.6 6.7,4.4 7.5,6.6',
  '10,3.2 10.4,5 10.8,6.4',
  '12.2,2.4 12.5,4 13,5.6',
].map((text) => {
  const controlPoints = parseGridPoints(text);
  const mouth = findNearestRiverPoint(controlPoints[controlPoints.length - 1]);
  return buildCurve([...controlPoints, mouth], 0.2);
});

function findNearestRiverPoint(point: GridPoint): GridPoint {
  return RIVER.reduce((nearest, candidate) =>
    measureDistanceKm(point, candidate) < measureDistanceKm(point, nearest) ? candidate : nearest
  );
}

/** The valley floor falls to the east, and each mountain is a Gaussian hill. */
export function computeElevationM([xKm, yKm]: GridPoint): number {
  let elevationM = 790 - 4 * xKm + 9 * Math.abs(yKm - (10.4 - 0.28 * xKm));
  for (const { center, radiiKm, heightM } of MOUNTAINS) {
    const distance = Math.hypot((xKm - center[0]) / radiiKm[0], (yKm - center[1]) / radiiKm[1]);
    elevationM += heightM * Math.exp(-1.5 * distance ** 2);
  }
  return elevationM;
}

/** Returns every `step`th point, displaced by up to `spreadKm`, with a scale from 0.5 to 1.5. */
function scatterAlong(
  line: GridPoint[],
  step: number,
  spreadKm: number
): { center: GridPoint; scale: number }[] {
  return line
    .filter((_, index) => index % step === 0)
    .map((point) => {
      const [x, y, size] = [0, 1, 2].map((index) => getRandomValue(getSeed(point) + step, index));
      return { center: addOffset(point, [x * spreadKm, y * spreadKm]), scale: 1 + size / 2 };
    });
}

function buildMountain({ name, center, radiiKm: [xKm, yKm] }: Mountain): DemoFeature[] {
  const ledges = [0.88, 0.7, 0.52, 0.34, 0.18].flatMap((scale, index): DemoFeature[] => {
    const ledgeCenter = addOffset(center, [0.02 * (index + 1), 0]);
    const ring = buildOutline(ledgeCenter, [xKm * scale * 0.9, yKm * scale * 0.9], RIDGE_ANGLE_DEG);
    const firstIndex = (index % 2) * 35;
    return [firstIndex, firstIndex + 80].map((start) => ({
      kind: 'cliff',
      points: ring.slice(start, start + 45),
    }));
  });
  const outline = buildOutline(center, [xKm, yKm], RIDGE_ANGLE_DEG);
  const outcrops = scatterAlong(outline, 9, 0.7).map((outcrop): DemoFeature => ({
    kind: 'rock',
    points: buildOutline(outcrop.center, [0.4 * outcrop.scale, 0.16 * outcrop.scale], 25),
  }));
  return [
    { kind: 'rock', points: outline },
    { kind: 'peak', name, points: [center] },
    ...ledges,
    ...outcrops,
  ];
}

function buildOasis(): DemoFeature[] {
  const irrigatedRiver = RIVER.filter(([xKm]) => xKm > 3 && xKm < 19.5);
  const fields = scatterAlong(irrigatedRiver, 2, 0.62).map(({ center, scale }): DemoFeature => ({
    kind: scale > 1 ? 'farmland' : 'grass',
    points: buildRectangle(center, [0.2 * scale, 0.26], VALLEY_ANGLE_DEG * scale),
  }));
  const palmGroves = scatterAlong(irrigatedRiver, 17, 0.24).map(
    ({ center, scale }): DemoFeature => ({
      kind: 'orchard',
      points: buildOutline(center, [0.5 * scale, 0.27 * scale], VALLEY_ANGLE_DEG),
    })
  );
  return [...fields, ...palmGroves];
}

function buildScrub(watercourse: GridPoint[], angleDeg: number): DemoFeature[] {
  return scatterAlong(watercourse, 23, 0.14).map(({ center, scale }) => ({
    kind: 'scrub',
    points: buildOutline(center, [0.34 * scale, 0.15 * scale], angleDeg),
  }));
}

function buildDuneField(): DemoFeature[] {
  const crests = listIndexes(70).map((index): DemoFeature => {
    // The golden angle spreads the crests evenly over the ellipse.
    const [x, y] = addOffset([0, 0], [Math.sqrt(index / 70), 0], 137.5 * index);
    const center = addOffset(DUNE_FIELD_CENTER, [2.3 * x, 1.2 * y]);
    const controlPoints = parseGridPoints('-0.06,-0.16 0.03,0 -0.06,0.16').map((offset) =>
      addOffset(center, offset, 25 + 20 * getRandomValue(1, index))
    );
    return { kind: 'cliff', points: buildCurve(controlPoints, 0) };
  });
  return [
    { kind: 'sand', points: buildOutline(DUNE_FIELD_CENTER, [3, 1.7], 0) },
    { kind: 'sand', points: buildOutline([19.6, 0.9], [2, 0.8], 15) },
    { kind: 'sand', points: buildOutline([6.3, 0.5], [1.2, 0.5], 15) },
    ...crests,
  ];
}

export function buildLandscape(): DemoFeature[] {
  return [
    { kind: 'river', name: 'Oued Tamrout', points: RIVER },
    { kind: 'water', name: 'Lac Amezrif', points: buildOutline([1.3, 10.1], [1.1, 0.45], -12) },
    ...buildScrub(RIVER, VALLEY_ANGLE_DEG),
    ...WADIS.flatMap((points): DemoFeature[] => [
      { kind: 'wadi', points },
      ...buildScrub(points, 80),
    ]),
    ...MOUNTAINS.flatMap(buildMountain),
    ...buildOasis(),
    ...buildDuneField(),
    { kind: 'locality', name: 'Erg Tiniri', points: [DUNE_FIELD_CENTER] },
    { kind: 'locality', name: "Tizi n'Tamrout", points: [JUNCTIONS.pass] },
    { kind: 'locality', name: 'Hassi Lahmar', points: [JUNCTIONS.well] },
    { kind: 'locality', name: 'Ksar Qdim', points: [JUNCTIONS.ruin] },
    { kind: 'locality', name: 'Old lead mine', points: [JUNCTIONS.mine] },
  ];
}
