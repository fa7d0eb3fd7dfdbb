import { describe, expect, it } from 'vitest';
import { buildWay, parseLine, replaceRoads } from '../../../test/roadFactory';
import { buildRecording } from '../../../test/roadMatching';
import { setUpTestServer } from '../../../test/testServer';
import { loadRoadNetwork } from './roadNetwork';
import { createRouteSearch } from './routeSearch';
import { cleanTrack } from './trackCleaning';
import type { TrackProfile } from './trackProfile';

const server = setUpTestServer();
const profile: TrackProfile = {
  noiseM: 5,
  spacingM: 30,
  onewayScope: 'none',
  avoidsCycleways: false,
};

/** Returns the start of each of ten consecutive edges that are 100 m long. */
async function loadEdgeStarts() {
  const { database } = server.getContext();
  const ways = Array.from({ length: 10 }, (_, index) =>
    buildWay(parseLine(`${100 * index},0 ${100 * (index + 1)},0`))
  );
  await replaceRoads(database, ways);
  const track = cleanTrack({ points: buildRecording(parseLine('0,0 1000,0')), legs: null });
  const { graph } = await loadRoadNetwork(database, track);
  return graph.forwardEdges.map((edge) => ({ edge, distM: 0 }));
}

describe('createRouteSearch', () => {
  it('measures a route over several edges', async () => {
    const starts = await loadEdgeStarts();

    const route = createRouteSearch(profile)(starts[0], starts[9], 1000);

    expect(route?.lengthM).toBeCloseTo(900, 0);
  });

  it('throws once its searches exceed maxVisitCount', async () => {
    const starts = await loadEdgeStarts();
    const findRoute = createRouteSearch(profile, 5);

    findRoute(starts[0], starts[9], 1000);

    expect(() => findRoute(starts[1], starts[9], 1000)).toThrow('maxVisitCount=5');
  });
});
