import { measurePathLengthM, movePosition, type Position } from '@dustbook/core/geometry';
import { buildLine, ORIGIN } from '@test/gpxFactory';
import { runSteps } from '../lib/steps';
import { findExceededTrackLimit, joinTracks, selectWaypointsOnLine } from '.';

const LINE = buildLine({ pointCount: 101, spacingM: 20 });

function buildTrack(line: Position[]) {
  const points = line.map((position) => ({ ...position, ele: null, t: null }));
  return { name: 'Stage', points, distanceM: measurePathLengthM(line) };
}

function buildWaypoint(name: string, distM: number, offsetM = 0) {
  return { ...movePosition(movePosition(ORIGIN, 0, distM), 90, offsetM), name, note: '' };
}

function createId() {
  return 'id';
}

describe('joinTracks', () => {
  it('counts the gap between the tracks', () => {
    const secondLine = buildLine({ start: movePosition(ORIGIN, 0, 1000) });

    const track = joinTracks([buildTrack(buildLine()), buildTrack(secondLine)]);

    expect(track.distanceM).toBeCloseTo(1200);
  });
});

describe('findExceededTrackLimit', () => {
  it('reports a track over 5,000 km', () => {
    const track = buildTrack(buildLine({ pointCount: 2, spacingM: 5_001_000 }));

    expect(findExceededTrackLimit(track)).toBe('route_too_long');
  });
});

describe('selectWaypointsOnLine', () => {
  it('orders waypoints along the line', async () => {
    const waypoints = [
      buildWaypoint('Finish', 2010),
      buildWaypoint('Fuel', 510),
      buildWaypoint('Start', -10),
    ];

    expect(await runSteps(selectWaypointsOnLine(waypoints, LINE, createId))).toMatchObject([
      { name: 'Start', order: 1, distM: 0 },
      { name: 'Fuel', order: 2, distM: expect.closeTo(510) },
      { name: 'Finish', order: 3, distM: expect.closeTo(2000) },
    ]);
  });

  it('moves a nearby waypoint onto the line', async () => {
    const [waypoint] = await runSteps(
      selectWaypointsOnLine([buildWaypoint('Café', 510, 90)], LINE, createId)
    );

    expect(waypoint).toMatchObject({
      lon: expect.closeTo(ORIGIN.lon, 6),
      distM: expect.closeTo(510, 1),
    });
  });

  it('leaves out a waypoint more than 100 m away', async () => {
    expect(
      await runSteps(selectWaypointsOnLine([buildWaypoint('Hotel', 500, 110)], LINE, createId))
    ).toEqual([]);
  });

  it('uses the first pass of an out-and-back line', async () => {
    const line = [...LINE, ...[...LINE].reverse()];

    const waypoints = await runSteps(
      selectWaypointsOnLine([buildWaypoint('Gate', 300)], line, createId)
    );

    expect(waypoints).toMatchObject([{ distM: expect.closeTo(300) }]);
  });
});
