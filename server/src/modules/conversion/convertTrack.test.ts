import { randomUUID } from 'node:crypto';
import type { SpeedZone, Waypoint } from '@dustbook/core/route';
import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../test/conversionFactory';
import { buildWay, toPlaneLine, toPositions } from '../../../test/roadFactory';

const convertRide = setUpConversion();

const TRACK = { highway: 'track', surface: 'track' } as const;
const ride = parseLine('0,0 0,1000');
const ways = [buildWay(ride)];

function buildWaypoint(coordinates: string, overrides: Partial<Waypoint> = {}): Waypoint {
  const [position] = toPositions(parseLine(coordinates));
  const defaults = { name: '', distM: 0, radiusM: 30, order: 1, mandatory: true, generated: false };
  return { id: randomUUID(), ...position, ...defaults, ...overrides };
}

function buildZone(line: string): SpeedZone {
  const [start, end] = toPositions(parseLine(line));
  return { id: randomUUID(), start, end, startDistM: 0, endDistM: 1, limitKmh: 30 };
}

function matchDistance(expectedM: number) {
  return expect.closeTo(expectedM, -1);
}

describe('segments', () => {
  const mixedWays = [
    buildWay(parseLine('0,0 0,200')),
    buildWay(parseLine('0,200 0,400')),
    buildWay(parseLine('0,400 0,700'), { ...TRACK, motorAccess: 'private' }),
    buildWay(parseLine('0,700 0,1000'), { highway: 'path', surface: 'trail' }),
  ];

  it('joins consecutive ways of one surface', async () => {
    const { segments } = await convertRide(ride, { ways: mixedWays });

    expect(segments).toEqual([
      { fromIdx: 0, toIdx: 2, kind: 'road', surface: 'paved' },
      { fromIdx: 2, toIdx: 3, kind: 'offroad', surface: 'track' },
      { fromIdx: 3, toIdx: 4, kind: 'offroad', surface: 'trail' },
    ]);
  });

  it('makes a note between road and off-road, but not between track and trail', async () => {
    expect(listInnerTexts(await convertRide(ride, { ways: mixedWays }))).toEqual(['Onto track']);
  });

  it('warns about a private way', async () => {
    const { accessWarnings } = await convertRide(ride, { ways: mixedWays });

    expect(accessWarnings).toEqual([
      { startDistM: matchDistance(400), endDistM: matchDistance(700), restriction: 'private' },
    ]);
  });
});

describe('start and finish', () => {
  it('merges them on a route under 100 m', async () => {
    const { notes } = await convertRide(parseLine('0,0 0,60'));

    expect(notes).toMatchObject([{ text: 'Start, then finish after 60 m', capDeg: 0 }]);
  });
});

describe('generated waypoints', () => {
  const longRide = parseLine('0,0 0,6200');

  async function listWaypointDistancesM(...conversion: Parameters<typeof convertRide>) {
    const { waypoints } = await convertRide(...conversion);
    return waypoints.map(({ distM }) => distM);
  }

  it('adds one every 2 km of off-road and one at the finish', async () => {
    expect(await listWaypointDistancesM(longRide)).toEqual([2000, 4000, 6200].map(matchDistance));
  });

  it('adds one every 10 km of road', async () => {
    const road = parseLine('0,0 0,16000');

    const distancesM = await listWaypointDistancesM(road, { ways: [buildWay(road)] });

    expect(distancesM).toEqual([10_000, 16_000].map(matchDistance));
  });

  it('prefers a point that the wrong way of a junction misses', async () => {
    const tracks = ['0,0 0,1700 0,3000', '0,1700 2000,1700'].map((line) =>
      buildWay(parseLine(line), TRACK)
    );

    const { waypoints } = await convertRide(parseLine('0,0 0,1700 2000,1700'), { ways: tracks });

    expect(toPlaneLine(waypoints)[0]).toEqual([matchDistance(60), 1700]);
  });

  it('adds none inside a tunnel', async () => {
    const tracks = [
      buildWay(parseLine('0,0 0,1800'), TRACK),
      buildWay(parseLine('0,1800 0,2200'), { ...TRACK, isTunnel: true }),
      buildWay(parseLine('0,2200 0,4000'), TRACK),
    ];

    const distancesM = await listWaypointDistancesM(parseLine('0,0 0,4000'), { ways: tracks });

    expect(distancesM).toEqual([2300, 4000].map(matchDistance));
  });

  it("counts the spacing from the rider's mandatory waypoint", async () => {
    const distancesM = await listWaypointDistancesM(longRide, {
      waypoints: [buildWaypoint('0,2500')],
    });

    expect(distancesM).toEqual([2500, 4500, 6200].map(matchDistance));
  });
});

describe("the rider's plan", () => {
  it('moves a waypoint onto the route and keeps its id', async () => {
    const waypoint = buildWaypoint('40,300');

    const { waypoints } = await convertRide(ride, { ways, waypoints: [waypoint] });

    expect(waypoints[0]).toMatchObject({
      id: waypoint.id,
      distM: matchDistance(300),
      lon: -5,
      order: 1,
    });
  });

  it('makes a note with the name of a waypoint', async () => {
    const waypoints = [buildWaypoint('0,300', { name: 'Old well' })];

    expect(listInnerTexts(await convertRide(ride, { ways, waypoints }))).toEqual(['Old well']);
  });

  it('reports a waypoint that is off the route', async () => {
    const waypoints = [buildWaypoint('400,300')];

    const { detachedWaypoints } = await convertRide(ride, { ways, waypoints });

    expect(detachedWaypoints).toEqual(waypoints);
  });

  it('makes a note at each end of a speed zone', async () => {
    const result = await convertRide(ride, { ways, speedZones: [buildZone('0,300 0,600')] });

    expect(listInnerTexts(result)).toEqual(['Speed zone 30 km/h', 'Speed zone ends']);
  });

  it('keeps a speed zone on a reversed route', async () => {
    const { speedZones } = await convertRide(ride, {
      ways,
      speedZones: [buildZone('0,600 0,300')],
    });

    expect(speedZones).toMatchObject([
      { startDistM: matchDistance(300), endDistM: matchDistance(600) },
    ]);
  });

  it('reports a speed zone with an end off the route', async () => {
    const speedZones = [buildZone('0,300 400,600')];

    const result = await convertRide(ride, { ways, speedZones });

    expect(result).toMatchObject({ speedZones: [], detachedSpeedZones: speedZones });
  });
});
