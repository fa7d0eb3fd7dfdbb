import { expect, it } from 'vitest';
import { createReadyRoute } from '../../test/routeFactory';
import { setUpTestServer } from '../../test/testServer';
import { loadDemoRegion } from './demoRegion';
import { buildDemoTrack } from './demoTracks';

const server = setUpTestServer();

const name = 'Tamrout valley ride';
const points = buildDemoTrack({
  name,
  stops: `westTurn roundaboutWest roundaboutSouth bridgeNorth bridgeSouth aitNour gardens tiniri
          tassilt ruin acacia foothill quarry spring`,
}).points.slice(0, 1000);

it('has 1,000 points in the sample ride', () => {
  expect(points).toHaveLength(1000);
});

// After a change to the demo region, `vitest run --update` rewrites the file.
it('has the sample ride as a GPX file', async () => {
  const trackPoints = points.map(
    ({ lat, lon, ele, t }) =>
      `      <trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele><time>${new Date(t ?? 0).toISOString()}</time></trkpt>`
  );

  await expect(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Dustbook" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${name}</name>
    <trkseg>
${trackPoints.join('\n')}
    </trkseg>
  </trk>
</gpx>
`).toMatchFileSnapshot('../../../dev/samples/tamrout-valley-ride.gpx');
});

it('converts the sample ride to road and off-road segments', async () => {
  await loadDemoRegion(server.getContext().database);

  const route = await createReadyRoute(server, await server.createUser(), { points });

  expect(route.segments.map(({ surface }) => surface)).toEqual(['paved', 'track']);
});
