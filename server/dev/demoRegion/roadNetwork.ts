import { toDegrees } from '@dustbook/core/geometry';
import {
  addOffset,
  buildCurve,
  getRandomValue,
  getSeed,
  listIndexes,
  parseGridPoint,
  type GridPoint,
} from './shapes';

export interface DemoWay {
  highway: string;
  surface: 'paved' | 'track' | 'trail';
  name?: string;
  ref?: string;
  isBridge?: boolean;
  isRoundabout?: boolean;
  points: GridPoint[];
}

/** In points of the main track. */
const SIDE_TRACK_INTERVAL = 140;

export const ROUNDABOUT_CENTER: GridPoint = [9.8, 8.6];
/** Anticlockwise from the east. */
const roundabout = listIndexes(16).map((index) =>
  addOffset(ROUNDABOUT_CENTER, [0.028, 0], 22.5 * index)
);

export const JUNCTIONS = {
  roundaboutEast: roundabout[0],
  roundaboutNorth: roundabout[4],
  roundaboutWest: roundabout[8],
  roundaboutSouth: roundabout[12],
  bridgeNorth: [9.52, 7.67],
  bridgeSouth: [9.48, 7.53],
  lakeTurn: [2.3, 11],
  amezrif: [4.6, 10],
  westTurn: [7.2, 9.5],
  eastTurn: [12.3, 8.1],
  tassilt: [14.9, 7.05],
  oumjal: [17.6, 6.6],
  foothill: [10.1, 10.4],
  pass: [10.5, 12.7],
  mine: [12.2, 13.7],
  plateau: [2.8, 13.3],
  spring: [5.2, 12.1],
  quarry: [7.7, 11.3],
  saddle: [7.4, 13.8],
  acacia: [13, 10.5],
  ruin: [15.7, 9.7],
  cairn: [18.4, 9.1],
  gorge: [15, 12.7],
  sheepfold: [18, 12.3],
  damFoot: [1.7, 7.9],
  ighrem: [4.1, 8.45],
  palmGrove: [6.6, 7.5],
  aitNour: [9.2, 6.65],
  gardens: [11.8, 6],
  tiniri: [14.2, 5.25],
  saltPan: [17.2, 4.5],
  mesa: [2.2, 5],
  well: [5.6, 5.1],
  crossroads: [8.3, 4.7],
  plain: [11.1, 3.9],
  camp: [13.1, 2.9],
  duneExit: [18.3, 2.7],
  canyon: [4.4, 1.9],
  southTurn: [8.2, 2.1],
  fossilBed: [10.9, 1.1],
} satisfies Record<string, GridPoint>;

const junctionsByName = new Map<string, GridPoint>(Object.entries(JUNCTIONS));

/** Parses a space-separated list of keys of `JUNCTIONS` and `x,y` points. */
export function parseStops(stops: string): GridPoint[] {
  return stops.split(/\s+/).map((stop) => junctionsByName.get(stop) ?? parseGridPoint(stop));
}

function buildRoad(highway: string, ref: string, stops: string): DemoWay {
  return { highway, surface: 'paved', ref, points: buildCurve(parseStops(stops), 0.012) };
}

function buildTrack(stops: string, name?: string): DemoWay {
  return { highway: 'track', surface: 'track', name, points: buildCurve(parseStops(stops), 0.2) };
}

function buildTrail(stops: string): DemoWay {
  return { highway: 'path', surface: 'trail', points: buildCurve(parseStops(stops), 0.24) };
}

export const DEMO_WAYS: DemoWay[] = [
  {
    highway: 'primary',
    surface: 'paved',
    isRoundabout: true,
    points: [...roundabout, roundabout[0]],
  },
  buildRoad(
    'primary',
    'N 27',
    '-9,13 -5,11.6 -2,11.9 0.6,11.1 lakeTurn 3.4,10.3 amezrif 6,9.95 westTurn 8.5,8.8 roundaboutWest'
  ),
  buildRoad(
    'primary',
    'N 27',
    'roundaboutEast 11,8.55 eastTurn 13.6,7.85 tassilt 16.2,6.7 oumjal 19.2,5.8 22,5.6 25,4.2 29,4'
  ),
  buildRoad('secondary', 'R 418', 'roundaboutSouth 9.72,8.1 bridgeNorth'),
  { ...buildRoad('secondary', 'R 418', 'bridgeNorth bridgeSouth'), isBridge: true },
  buildRoad(
    'secondary',
    'R 418',
    'bridgeSouth aitNour 8.5,5.8 crossroads 8.7,3.4 southTurn 7.4,0.6 7.6,-2'
  ),
  buildRoad(
    'tertiary',
    'P 52',
    `roundaboutNorth 9.75,9.5 foothill 10.5,11.1 10.05,11.35 10.65,11.6 10.1,11.9 10.7,12.15
     10.35,12.4 pass 11.3,13.05 mine`
  ),

  buildTrack('lakeTurn 2.1,12.2 plateau 5,14.1 saddle 9,13.1 pass', 'Ridge Piste'),
  buildTrack(
    'plateau 4,12.6 spring quarry 8.9,10.5 foothill 11.6,10.2 acacia ruin cairn 21,9.6',
    'Caravan Piste'
  ),
  buildTrack('amezrif 4.7,11 spring'),
  buildTrack('westTurn 7.2,10.4 quarry'),
  buildTrack('mine 13.7,13.5 gorge 15.1,11.2 ruin 15.5,8.3 tassilt', 'Old Mine Road'),
  buildTrack(
    'eastTurn 12.4,9.3 acacia 13.7,11.7 gorge 16.5,13 sheepfold 18.8,10.8 cairn 17.8,7.9 oumjal'
  ),
  buildTrack(
    'lakeTurn 2.9,10.1 2.6,9 damFoot 1.3,6.4 mesa 1.6,3.2 2.7,1.9 canyon 6.3,1.5 southTurn'
  ),
  buildTrack(
    'damFoot ighrem 5.4,8.2 palmGrove 7.9,7.2 aitNour gardens tiniri 15.7,5.1 saltPan 21,3.4',
    'Palm Piste'
  ),
  buildTrack('amezrif ighrem 4.3,6.8 well 5.7,3.4 canyon 4,-0.5'),
  buildTrack('mesa 3.9,5.5 well crossroads 9.7,4.5 plain camp', 'Salt Piste'),
  buildTrack('palmGrove 6.5,6.2 well'),
  buildTrack('gardens 11.2,5 plain 11.3,2.4 fossilBed 9.5,1.3 southTurn'),
  buildTrack('tassilt tiniri 13.9,4 camp'),
  buildTrack('oumjal saltPan 18,3.7 duneExit'),
  buildTrack('fossilBed 12.1,1.7 camp'),
  buildTrack('sheepfold 19,13.4 20.5,14'),

  buildTrail('spring 5.9,13 saddle 7.9,12.6 quarry'),
  buildTrail('pass 11.8,12.2 12.3,11.3 acacia'),
  buildTrail('saddle 9,14.5 10.8,14.3 mine'),
  buildTrail('ruin 16.8,11 sheepfold'),
  buildTrail('acacia 14,9 tassilt'),
  buildTrail('mesa 3.6,3.7 canyon'),
  buildTrail('damFoot 3,6.9 well 7,3.5 southTurn'),
  buildTrail('aitNour 10,5.4 plain 12.6,4.5 tiniri'),
  buildTrail('westTurn palmGrove 7.4,6 crossroads'),
  buildTrail('plateau 1.2,13.9 0.2,13.2'),
  buildTrail('gorge 15.6,14.2 17.3,14.4'),
];

/** Returns dead-end tracks that fork off `way` at regular intervals. */
export function buildSideTracks({ surface, points }: DemoWay): DemoWay[] {
  if (surface !== 'track') return [];
  return listIndexes(Math.floor(points.length / SIDE_TRACK_INTERVAL)).map((index) => {
    const [fork, next] = points.slice((index + 0.5) * SIDE_TRACK_INTERVAL);
    const variation = getRandomValue(getSeed(fork), 0);
    const wayAngleDeg = toDegrees(Math.atan2(next[1] - fork[1], next[0] - fork[0]));
    const angleDeg = wayAngleDeg + (index % 2 === 0 ? 55 : -55);
    const bend = addOffset(fork, [0.45, 0], angleDeg);
    const end = addOffset(bend, [0.5 + 0.3 * variation, 0], angleDeg + 35 * variation);
    return { highway: 'track', surface, points: buildCurve([fork, bend, end], 0.2) };
  });
}

/** Follows the way that joins two junctions, or goes off-piste when there is none. */
export function listPointsBetween(start: GridPoint, end: GridPoint): GridPoint[] {
  const wayParts = DEMO_WAYS.filter(({ points }) => points.includes(start) && points.includes(end))
    .map(({ points }) => {
      const startIndex = points.indexOf(start);
      const endIndex = points.lastIndexOf(end);
      return startIndex < endIndex
        ? points.slice(startIndex, endIndex + 1)
        : points.slice(endIndex, startIndex + 1).reverse();
    })
    .sort((first, second) => first.length - second.length);
  return wayParts.at(0) ?? buildCurve([start, end], 0.12);
}
