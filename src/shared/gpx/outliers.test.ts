import { movePosition, type Position } from '@dustbook/core/geometry';
import { buildLine, formatTrack, ORIGIN, readContent } from '@test/gpxFactory';

const RIDE = buildLine({ pointCount: 20, spacingM: 10 });
const FAR_POSITION = movePosition(ORIGIN, 90, 3000);

async function readPoints(line: Position[]) {
  const { tracks } = await readContent(`<gpx>${formatTrack(line, 1)}</gpx>`);
  return tracks[0].points;
}

it.each([
  ['a stale first fix', 0, 1],
  ['a repeated stale first fix', 0, 3],
  ['a spike at the second point', 1, 1],
  ['a spike of three points', 10, 3],
])('drops %s', async (_title, index, count) => {
  const line = [...RIDE.slice(0, index), ...Array(count).fill(FAR_POSITION), ...RIDE.slice(index)];

  const content = await readContent(`<gpx>${formatTrack(line, 1)}</gpx>`);

  expect(content).toMatchObject({
    tracks: [{ points: RIDE }],
    skipped: { outlierPointCount: count },
  });
});

it('keeps the long first leg of a planned track with placeholder times', async () => {
  const line = [FAR_POSITION, ...buildLine({ pointCount: 20, spacingM: 100 })];

  expect(await readPoints(line)).toHaveLength(21);
});

it('keeps a jump after which the ride continues', async () => {
  const line = [...RIDE, ...buildLine({ start: FAR_POSITION, pointCount: 20, spacingM: 10 })];

  expect(await readPoints(line)).toHaveLength(40);
});
