import { measureDistanceM, measurePathLengthM } from '@dustbook/core/geometry';
import { describe, expect, it } from 'vitest';
import {
  buildWay,
  parseLine,
  toPlaneLine,
  toPositions,
  type PlaneCoordinates,
} from '../../../test/roadFactory';
import {
  buildDrawing,
  buildRecording,
  listSpanLabels,
  setUpMatching,
} from '../../../test/roadMatching';

const matchOnRoads = setUpMatching();

const mainRoad = buildWay(parseLine('0,0 1000,0 2000,0'), { name: 'Main' });
const sideRoad = buildWay(parseLine('1000,0 1000,1000'), { name: 'Side', surface: 'track' });
const junctionWays = [mainRoad, sideRoad];
const leftTurn = parseLine('0,0 1000,0 1000,1000');

describe('matchTrack on ways', () => {
  it('follows the vertices of the ways for a dense track', async () => {
    const path = await matchOnRoads({ ways: junctionWays, points: buildRecording(leftTurn) });

    expect(toPlaneLine(path.geometry)).toEqual(leftTurn);
    expect(path.spans).toMatchObject([
      { fromIdx: 0, toIdx: 1, surface: 'paved', way: { name: 'Main' } },
      { fromIdx: 1, toIdx: 2, surface: 'track', way: { name: 'Side' } },
    ]);
  });

  it('follows the ways for a track with 10 m of noise', async () => {
    const points = buildRecording(leftTurn, { noiseM: 10 });

    const path = await matchOnRoads({ ways: junctionWays, points });

    expect(listSpanLabels(path)).toEqual(['Main', 'Side']);
    expect(path.geometry).toHaveLength(3);
  });

  it('restores the switchbacks between points that are 300 m apart and have no times', async () => {
    const switchbacks = parseLine('0,0 700,0 700,40 0,40 0,80 700,80');
    const points = buildRecording(switchbacks, { spacingM: 300, hasTimes: false });

    const path = await matchOnRoads({ ways: [buildWay(switchbacks)], points });

    expect(toPlaneLine(path.geometry)).toEqual(switchbacks);
  });

  it('follows a straight road between two planned points that are 15 km apart', async () => {
    const line = parseLine('0,0 15000,0');

    const path = await matchOnRoads({ ways: [buildWay(line)], points: buildDrawing(line) });

    expect(listSpanLabels(path)).toEqual(['paved']);
  });

  it('does not enter a side road for a point that strays toward it', async () => {
    const points = buildRecording(parseLine('0,0 970,0 1000,14 1030,0 2000,0'));

    const path = await matchOnRoads({ ways: junctionWays, points });

    expect(listSpanLabels(path)).toEqual(['Main']);
  });

  it('keeps a turnaround in the middle of a way', async () => {
    const outAndBack = parseLine('0,0 610,0 100,0');

    const path = await matchOnRoads({ ways: junctionWays, points: buildRecording(outAndBack) });

    expect(toPlaneLine(path.geometry)).toEqual(outAndBack);
  });

  it('keeps a 60 m excursion into a side road', async () => {
    const excursion = parseLine('0,0 1000,0 1000,60 1000,0 2000,0');

    const path = await matchOnRoads({ ways: junctionWays, points: buildRecording(excursion) });

    expect(toPlaneLine(path.geometry)).toEqual(excursion);
  });

  it('adds no distance for a stop or a spike', async () => {
    const points = buildRecording(leftTurn, { hasTimes: false });
    const stop = buildRecording(parseLine('500,0 501,0'), {
      spacingM: 0.01,
      noiseM: 5,
      hasTimes: false,
    });
    points.splice(150, 1, ...buildDrawing(parseLine('1400,500')));
    points.splice(50, 0, ...stop);

    const path = await matchOnRoads({ ways: junctionWays, points });

    expect(toPlaneLine(path.geometry)).toEqual(leftTurn);
  });

  it('interpolates the elevation of the track onto the way', async () => {
    const points = buildRecording(leftTurn).map((point, index) => ({ ...point, ele: 500 + index }));

    const path = await matchOnRoads({ ways: junctionWays, points });

    expect(path.geometry.map(({ ele }) => ele)).toEqual([500, 600, 700]);
  });

  it('makes no step without length from a repeated vertex', async () => {
    const ways = [buildWay(parseLine('0,0 500,0 500,0 1000,0'))];

    const path = await matchOnRoads({ ways, points: buildRecording(parseLine('0,0 1000,0')) });

    expect(toPlaneLine(path.geometry)).toEqual(parseLine('0,0 500,0 1000,0'));
  });
});

describe('matchTrack beside a parallel way', () => {
  const road = buildWay(parseLine('0,0 500,0 900,0 1500,0'), { name: 'Road' });

  it('stays on the road when the position error drifts toward a side path', async () => {
    const sidePath = buildWay(parseLine('500,0 500,6 900,6 900,0'));
    const points = buildRecording(parseLine('0,0 450,0 550,4 850,4 950,0 1500,0'), { noiseM: 2 });

    const path = await matchOnRoads({ ways: [road, sidePath], points });

    expect(listSpanLabels(path)).toEqual(['Road']);
  });

  it('starts on the nearer of two ways although the other is a shorter start', async () => {
    const lane = buildWay(parseLine('0,7 480,7 500,0'), { name: 'Lane' });
    const points = buildRecording(parseLine('200,7 480,7 500,0 1500,0'));

    const path = await matchOnRoads({ ways: [road, lane], points });

    expect(listSpanLabels(path)).toEqual(['Lane', 'Road']);
  });

  it('takes a longer parallel way that the track clearly follows', async () => {
    const lane = buildWay(parseLine('500,0 500,15 900,15 900,0'), { name: 'Lane' });
    const points = buildRecording(parseLine('0,0 500,0 500,15 900,15 900,0 1500,0'));

    const path = await matchOnRoads({ ways: [road, lane], points });

    expect(listSpanLabels(path)).toEqual(['Road', 'Lane', 'Road']);
  });
});

describe('matchTrack in a town', () => {
  const street = buildWay(parseLine('0,0 500,0 900,0 1500,0'), { name: 'Street' });

  it('stays on the street when the position error puts the track on its sidewalk', async () => {
    const sidewalk = buildWay(parseLine('0,0 50,10 1450,10 1500,0'), { highway: 'footway' });
    const points = buildRecording(parseLine('0,0 50,10 1450,10 1500,0'));

    const path = await matchOnRoads({ ways: [street, sidewalk], points });

    expect(listSpanLabels(path)).toEqual(['Street']);
  });

  it('follows a pedestrian street that has no road beside it', async () => {
    const mall = buildWay(parseLine('500,0 500,1000'), { name: 'Mall', highway: 'pedestrian' });
    const points = buildRecording(parseLine('0,0 500,0 500,1000'), { noiseM: 3 });

    const path = await matchOnRoads({ ways: [street, mall], points });

    expect(listSpanLabels(path)).toEqual(['Street', 'Mall']);
  });

  it('reaches a pedestrian street by the road and not by its sidewalk', async () => {
    const mall = buildWay(parseLine('500,0 500,10 500,1000'), {
      name: 'Mall',
      highway: 'pedestrian',
    });
    const sidewalk = buildWay(parseLine('0,10 500,10'), { highway: 'footway' });
    const points = buildRecording(parseLine('0,10 500,10 500,1000'));

    const path = await matchOnRoads({ ways: [street, mall, sidewalk], points });

    expect(listSpanLabels(path)).toEqual(['Street', 'Mall']);
  });

  it('takes a 20 m footway between two dead ends', async () => {
    const link = buildWay(parseLine('1500,0 1520,0'), { name: 'Link', highway: 'footway' });
    const lane = buildWay(parseLine('1520,0 2500,0'), { name: 'Lane' });
    const points = buildRecording(parseLine('0,0 2500,0'));

    const path = await matchOnRoads({ ways: [street, link, lane], points });

    expect(listSpanLabels(path)).toEqual(['Street', 'Link', 'Lane']);
  });

  it('follows several footways between two distant planned points', async () => {
    const ways = ['0,0 50,0', '50,0 950,0', '950,0 1000,0'].map((line) =>
      buildWay(parseLine(line), { highway: 'footway' })
    );

    const path = await matchOnRoads({ ways, points: buildDrawing(parseLine('0,0 1000,0')) });

    expect(listSpanLabels(path)).toEqual(['paved', 'paved', 'paved']);
  });
});

describe('matchTrack anywhere on Earth', () => {
  it('matches a 1,000 km track across nine degrees of latitude', async () => {
    const line = Array.from({ length: 2001 }, (_, index): PlaneCoordinates => [
      100 * (index % 2),
      500 * index,
    ]);
    const way = buildWay(line);
    const points = buildRecording(line, { spacingM: 25, noiseM: 4 });

    const path = await matchOnRoads({ ways: [way], points });

    expect(listSpanLabels(path)).toEqual(['paved']);
    expect(measurePathLengthM(path.geometry)).toBeCloseTo(measurePathLengthM(way.positions), -2);
  });

  it('measures offsets in metres at 78 degrees north', async () => {
    const origin = { lat: 78, lon: 15 };
    const ways = [{ positions: toPositions(parseLine('0,0 0,2000'), origin) }];
    const points = buildRecording(parseLine('8,0 8,2000'), { origin });

    const path = await matchOnRoads({ ways, points, origin });

    expect(toPlaneLine(path.geometry, origin)).toEqual(parseLine('0,0 0,2000'));
  });

  it('follows a road that is cut at the antimeridian', async () => {
    const origin = { lat: -16.8, lon: 180 };
    const [west, east] = toPositions(parseLine('-1000,0 1000,0'), origin);
    const ways = [
      { name: 'West', positions: [west, origin] },
      { name: 'East', positions: [{ lat: origin.lat, lon: -180 }, east] },
    ];
    const points = buildRecording(parseLine('-1000,3 1000,3'), { origin });

    const path = await matchOnRoads({ ways, points, origin });

    expect(listSpanLabels(path)).toEqual(['West', 'East']);
    expect(measurePathLengthM(path.geometry)).toBeCloseTo(measureDistanceM(west, east), 0);
  });
});
